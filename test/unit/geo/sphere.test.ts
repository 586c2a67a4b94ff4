import fc from 'fast-check';
import {wrap180, wrap360} from '../../../geo/angles';
import {bearingDeg, destination, distanceM} from '../../../geo/sphere';

test('a degree of latitude is 111.195 km, due north or south', () => {
  const south = {lat: 47, lon: 11};
  const north = {lat: 48, lon: 11};
  expect(distanceM(south, north)).toBeCloseTo(111195.08, 1);
  expect(bearingDeg(south, north)).toBe(0);
  expect(bearingDeg(north, south)).toBe(180);
});

test('antipodes are half the globe apart, never NaN', () => {
  fc.assert(
    fc.property(fc.double({min: -90, max: 90, noNaN: true}), lat => {
      expect(distanceM({lat, lon: 10}, {lat: -lat, lon: -170})).toBeCloseTo(
        20015114.4,
        0,
      );
    }),
  );
});

test('the short way across the antimeridian is taken', () => {
  const west = {lat: 0, lon: 179.9995};
  const east = {lat: 0, lon: -179.9995};
  expect(distanceM(west, east)).toBeCloseTo(111.195, 2);
  expect(bearingDeg(west, east)).toBeCloseTo(90, 6);
});

test('a destination lies at the bearing and distance asked for', () => {
  fc.assert(
    fc.property(
      fc.record({
        lat: fc.integer({min: -89, max: 89}),
        lon: fc.integer({min: -180, max: 180}),
      }),
      fc.integer({min: 0, max: 359}),
      fc.integer({min: 1, max: 5e6}),
      (from, bearing, range) => {
        const to = destination(from, bearing, range);
        expect(distanceM(from, to)).toBeCloseTo(range, 4);
        expect(wrap180(bearingDeg(from, to) - bearing)).toBeCloseTo(0, 4);
      },
    ),
  );
});

test('an angle just below north never wraps to 360', () => {
  expect(wrap360(-1e-15)).toBe(0);
  expect(wrap360(-90)).toBe(270);
});
