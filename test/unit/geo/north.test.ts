import {declinationDeg} from '../../../geo/north';
import cases from '../../fixtures/declination.json';

const timeMsOf = year => Date.UTC(Math.floor(year), 0, 1 + (year % 1) * 365);

test('declination matches the WMM2025 test values within 0.05°', () => {
  for (const {year, altitudeKm, lat, lon, declinationDeg: expected} of cases) {
    const place = {lat, lon, altitudeM: altitudeKm * 1000};
    expect(declinationDeg(place, timeMsOf(year))).toBeCloseTo(expected, 1);
  }
});

test('a clock that has fallen back to 1970 does not turn north', () => {
  const place = {lat: 48.25, lon: 16.4, altitudeM: null};
  expect(declinationDeg(place, 0)).toBe(declinationDeg(place, timeMsOf(2025)));
});
