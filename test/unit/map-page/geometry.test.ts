import fc from 'fast-check';
import {createExtent} from '../../../map-page/extent';
import {flatRing, path} from '../../../map-page/geometry';
import {createPieceCutter} from '../../../map-page/pieces';

const ACROSS_180 = [
  {lat: -16.8, lon: 179.99},
  {lat: -16.9, lon: -179.99},
];

test('a line takes the short way across the antimeridian', () => {
  expect(path(ACROSS_180)).toEqual([
    [179.99, -16.8],
    [expect.closeTo(180.01, 9), -16.9],
  ]);
});

test('Antarctica is closed over the pole, and an island across 180° is not', () => {
  const coast = [-180, -60, 60, -180].map(lon => [lon, -70]);
  const island = [179, -179, 179].map(lon => [lon, -17]);

  expect(flatRing(coast).slice(3).join(' ')).toBe(
    '180,-70 180,-90 -180,-90 -180,-70',
  );
  expect(flatRing(island).join(' ')).toBe('179,-17 181,-17 179,-17');
});

test('a long leg bends towards the pole, as its great circle does', () => {
  const lats = path([
    {lat: 45, lon: -45},
    {lat: 45, lon: 45},
  ]).map(([, lat]) => lat);

  expect(Math.max(...lats)).toBeCloseTo(54.7356, 2);
});

test.each([
  [ACROSS_180, 179.99, 180.01],
  [
    [
      {lat: 51, lon: -1},
      {lat: 52, lon: 2},
    ],
    -1,
    2,
  ],
  [
    [
      {lat: 40, lon: -105},
      {lat: 41, lon: -104},
    ],
    -105,
    -104,
  ],
])('points are framed the narrow way round (%#)', (points, west, east) => {
  expect(createExtent()(points)).toMatchObject({
    west: expect.closeTo(west, 9),
    east: expect.closeTo(east, 9),
  });
});

test('pieces hold every leg once, and none between segments, however points arrive', () => {
  const points = Array.from({length: 1700}, (_, index) => [
    index,
    0,
    [600, 601].filter(start => index >= start).length,
  ]);
  const legs = points.flatMap(([index, , segment]) =>
    points[index - 1]?.[2] === segment ? [`${index - 1}-${index}`] : [],
  );

  fc.assert(
    fc.property(fc.integer({min: 1, max: 1700}), batch => {
      const cut = createPieceCutter();
      const pieces = new Map();
      for (let start = 0; start < points.length; start += batch) {
        cut(points.slice(start, start + batch)).forEach((piece, index) =>
          pieces.set(index, [...piece]),
        );
      }
      const drawn = [...pieces.values()].flatMap(piece =>
        piece.slice(1).map(({lat}, index) => `${piece[index].lat}-${lat}`),
      );

      expect(drawn.join()).toBe(legs.join());
      expect([...pieces.values()].every(({length}) => length <= 500)).toBe(
        true,
      );
    }),
  );
});
