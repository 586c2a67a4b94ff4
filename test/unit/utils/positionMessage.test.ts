import {parseCoordinate} from '../../../geo/coordinates/parse';
import {distanceM} from '../../../geo/sphere';
import {COORDINATE_FORMATS} from '../../../models/settings';
import {positionMessage} from '../../../utils/positionMessage';

const FIX = {
  lat: -33.85678412,
  lon: -151.21529908,
  hAccM: 3.94,
  fixType: 'gps',
  time: '2026-06-01T14:32:07.000Z',
};

test('gives the position, its accuracy and time, and a link', () => {
  expect(positionMessage(FIX, {coordFormat: 'DD', units: 'imperial'})).toBe(
    '33.856784 S 151.215299 W\n+/-13 ft\n2026-06-01 14:32 UTC\ngeo:-33.856784,-151.215299',
  );
});

test.each(COORDINATE_FORMATS)(
  'in %s it fits one SMS, and reads back with or without its link',
  coordFormat => {
    const message = positionMessage(
      {...FIX, hAccM: 0.014},
      {coordFormat, units: 'metric'},
    );
    expect(message).toMatch(/^[\n -Za-z]{1,160}$/);
    expect(parseCoordinate(message).position).toEqual({
      lat: FIX.lat,
      lon: FIX.lon,
    });
    expect(
      distanceM(FIX, parseCoordinate(message.split('\n')[0]).position),
    ).toBeLessThan(1);
  },
);

test('beyond the grid it is in degrees, and an unknown accuracy is left out', () => {
  expect(
    positionMessage(
      {...FIX, lat: 89, hAccM: null},
      {coordFormat: 'MGRS', units: 'metric'},
    ),
  ).toMatch(/^89\.000000 N 151\.215299 W\n2026/);
});
