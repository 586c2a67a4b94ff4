import {skyAt} from '../../../dev/world/sky';
import {layOutSky} from '../../../geo/skyPlot';

const at = (elevationDeg, azimuthDeg) => ({
  constellation: 'GPS',
  svid: 1,
  elevationDeg,
  azimuthDeg,
});

const apart = (one, other) => Math.hypot(one.x - other.x, one.y - other.y);

const closestPair = markers =>
  Math.min(
    ...markers.flatMap((one, index) =>
      markers.slice(index + 1).map(other => apart(one, other)),
    ),
  );

test('north is up, east is right, and the zenith is the centre', () => {
  const markers = layOutSky(
    [at(0, 0), at(45, 90), at(90, 200), at(-3, 180)],
    100,
    20,
  );
  expect(markers.map(({x, y}) => [x, y])).toEqual(
    [
      [0, -100],
      [50, 0],
      [0, 0],
      [0, 100],
    ].map(point => point.map(value => expect.closeTo(value))),
  );
});

test('a satellite whose place is unknown is not plotted', () => {
  expect(layOutSky([at(null, null), at(30, null)], 100, 20)).toEqual([]);
});

test('satellites at one place stand side by side', () => {
  expect(
    closestPair(layOutSky([at(30, 150), at(30, 150), at(30, 150)], 100, 20)),
  ).toBeGreaterThan(19);
});

test('50 markers on a small phone stay clear of each other and near their places', () => {
  for (let hour = 0; hour < 6; hour += 0.1) {
    const markers = layOutSky(skyAt(hour * 3600_000, 50, true), 115, 23);
    expect(closestPair(markers)).toBeGreaterThan(20);
    expect(
      Math.max(...markers.map(marker => apart(marker, marker.place))),
    ).toBeLessThan(2 * 23);
  }
});
