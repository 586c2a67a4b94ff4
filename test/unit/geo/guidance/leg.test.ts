import {
  crossTrackM,
  etaS,
  nextArrowReference,
  speedMadeGoodMps,
} from '../../../../geo/guidance/leg';

test.each([
  ['compass', 1.1, 90, 'compass'],
  ['compass', 1.3, 90, 'course'],
  ['course', 0.9, 90, 'course'],
  ['course', 0.7, 90, 'compass'],
  ['course', 5, null, 'compass'],
  ['course', null, null, 'compass'],
])(
  'from %s at %s m/s on course %s the arrow follows the %s',
  (present, speedMps, courseDeg, next) => {
    expect(nextArrowReference(present, {speedMps, courseDeg})).toBe(next);
  },
);

test('a minute of latitude off an eastward leg on the equator is a sea mile', () => {
  const leg = [
    {lat: 0, lon: 179.5},
    {lat: 0, lon: -179.5},
  ];
  expect(crossTrackM(...leg, {lat: -1 / 60, lon: 180})).toBeCloseTo(1853.25, 1);
  expect(crossTrackM(...leg, {lat: 1 / 60, lon: -179.9})).toBeCloseTo(
    -1853.25,
    1,
  );
});

test('speed made good is halved at 60° off, and negative going away', () => {
  expect(speedMadeGoodMps({speedMps: 4, courseDeg: 30}, 330)).toBeCloseTo(2);
  expect(speedMadeGoodMps({speedMps: 4, courseDeg: 150}, 330)).toBeCloseTo(-4);
  expect(speedMadeGoodMps({speedMps: 0.2, courseDeg: null}, 330)).toBeNull();
});

test('there is an ETA only while moving', () => {
  expect(etaS(300, {speedMps: 1.5})).toBe(200);
  expect(etaS(300, {speedMps: 0.1})).toBeNull();
  expect(etaS(300, {speedMps: null})).toBeNull();
});

test('there is no cross-track error from a leg begun at the waypoint', () => {
  const marked = {lat: 45, lon: 13};
  expect(
    crossTrackM({lat: 45.00002, lon: 13}, marked, {lat: 45, lon: 13.01}),
  ).toBeNull();
});
