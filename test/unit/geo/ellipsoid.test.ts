import {geodesicBetween, geodesicEnd} from '../../../geo/ellipsoid';

// From GeographicLib's published test set.
const FROM = {lat: 35.60777, lon: -139.44815};
const TO = {lat: -11.17491, lon: -69.95921};
const LEG = {distanceM: 8935244.56048183, bearingDeg: 111.09874842956033};

test('the inverse problem, to a micrometre', () => {
  expect(geodesicBetween(FROM, TO)).toEqual({
    distanceM: expect.closeTo(LEG.distanceM, 6),
    bearingDeg: expect.closeTo(LEG.bearingDeg, 9),
  });
});

test('a westward bearing is not negative', () => {
  expect(geodesicBetween(TO, FROM).bearingDeg).toBeCloseTo(309.289270889709, 9);
});

test('the direct problem, to a micrometre', () => {
  expect(geodesicEnd(FROM, LEG)).toEqual({
    lat: expect.closeTo(TO.lat, 11),
    lon: expect.closeTo(TO.lon, 11),
  });
});
