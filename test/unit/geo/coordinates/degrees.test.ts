import {parseCoordinate} from '../../../../geo/coordinates/parse';
import typed from '../../../fixtures/typed.json';
import {expectRead, expectRefused, offersFor, VIENNA} from './expectations';

const dms = (degrees, minutes, seconds = 0) =>
  degrees + minutes / 60 + seconds / 3600;

test.each(typed.filter(row => !row.refuse))('reads $text', ({text, lat, lon}) =>
  expectRead(text, lat, lon),
);

test.each(typed.filter(row => row.refuse))(
  'refuses $text: $refuse',
  ({text}) => {
    expect(parseCoordinate(text).position).toBeNull();
  },
);

test.each([
  '48.2082,16.3738',
  '48,2082, 16,3738',
  '48,2082,16,3738',
  '48.2082\t16.3738\r\n',
  '48.2082 / 16.3738',
  '48.2082|16.3738',
  '48. 2082 , 16 .3738',
  '(48.2082, 16.3738).',
  '[48.2082; 16.3738]',
  '〔48.2082，16.3738〕',
  '*48.2082, 16.3738*',
  'λ 16.3738 φ 48.2082',
  '"48.2082, 16.3738"',
  '"48,2082","16,3738"',
  '«48,2082 16,3738»',
  '+48.2082+016.3738/',
  '48.2082° 16.3738°',
  '48.2082º N, 16.3738˚ E',
  '48.2082N16.3738E',
  'N48,2082,E16,3738',
  'N: 48.2082 E: 16.3738',
  'N 48.2082 16.3738 E',
  '16.3738 east 48.2082 north',
  '48.2082 N - 16.3738 E',
  '\u200e48.2082,\u00a0\u202a16.3738\u202c\ufeff',
  '４８．２０８２，１６．３７３８',
  '48。2082、16。3738',
  '४८.२०८२, १६.३७३८',
  '۴۸٫۲۰۸۲، ۱۶٫۳۷۳۸',
  '𝟜𝟠.𝟚𝟘𝟠𝟚 𝟣𝟨.𝟥𝟩𝟥𝟪',
  '📍 48.2082, 16.3738 ±5 m',
  '@48.2082,16.3738,15z',
  'GPS: 48.2082, 16.3738 (WGS 84)',
  'Lat: 48.2082 Lon: 16.3738',
  'Lat.48.2082 Long.16.3738',
  'Longitude 16.3738, Latitude 48.2082',
  '16.3738 lon 48.2082 lat',
  'Lon/Lat: 16.3738, 48.2082',
  'lat=48.2082&lng=16.3738',
  'lon="16.3738" lat="48.2082"',
  '{"lng": 16.3738, "lat": 48.2082}',
  'Länge 16,3738 Breite 48,2082',
  'Широта: 48,2082 Долгота: 16,3738',
  '经度：16.3738 纬度：48.2082',
  '위도 48.2082 경도 16.3738',
  '48,2082° Nord 16,3738° Ost',
  '48,2082° n. Br., 16,3738° ö. L.',
  '48,2082° N.B. 16,3738° O.L.',
  '48,2082° с. ш. 16,3738° в. д.',
  '48,2082° пн. ш. 16,3738° сх. д.',
  '48,2082°K 16,3738°D',
  '48,2082° LU 16,3738° BT',
  '48.2082° شمالاً 16.3738° شرقاً',
  '48.2082° उत्तर 16.3738° पूर्व',
  '东经16.3738度，北纬48.2082度',
])('%j is Vienna', text => expectRead(text, VIENNA.lat, VIENNA.lon));

test.each([
  '-12.0464 -77.0428',
  '-12,0464,-77,0428',
  '–12.0464, —77.0428',
  '－１２．０４６４　－７７．０４２８',
  '- 12.0464, - 77.0428',
  '-12.0464-077.0428/',
  '-12.0464° S, -77.0428° W',
  'Lat:-12.0464 Lon: -77.0428',
  '12,0464 sur 77,0428 oeste',
  '12,0464° de latitud sur, 77,0428° de longitud oeste',
  '12,0464 ZB 77,0428 WL',
  '12,0464 ю.ш. 77,0428 з.д.',
  '12,0464°G 77,0428°B',
  '12,0464 LS 77,0428 BB',
  '남위 12.0464 서경 77.0428',
])('%j is Lima', text => expectRead(text, -12.0464, -77.0428));

test.each([
  `48° 12' 29.5" N, 16° 22' 25.7" E`,
  `48°12'29,5''N 16°22'25,7''E`,
  '48º12´29.5´´N 16º22´25.7´´E',
  '48⁰12′29.5″N 16⁰22′25.7″E',
  `48*12'29.5"N 16*22'25.7"E`,
  `48o12'29.5"N 16o22'25.7"E`,
  `48°12'29.5'N 16°22'25.7'E`,
  `48°12'29".5N 016°22'25".7E`,
  '48:12:29.5N 16:22:25.7E',
  '48-12-29.5N 016-22-25.7E',
  '48,12,29.5,N,16,22,25.7,E',
  '48d12m29.5sN 16d22m25.7sE',
  `48 deg 12' 29.50" N, 16 deg 22' 25.70" E`,
  '481229.5N 0162225.7E',
  '北緯48度12分29.5秒 東経16度22分25.7秒',
  '북위 48도 12분 29.5초, 동경 16도 22분 25.7초',
  'Coordinates: 48°12′29.5″N 16°22′25.7″E\ufeff / \ufeff48.20819°N 16.37381°E\ufeff / 48.20819; 16.37381',
])('%j is DMS', text => {
  expectRead(text, dms(48, 12, 29.5), dms(16, 22, 25.7));
  expect(parseCoordinate(text).format).toBe('DMS');
});

test.each([
  `N 50° 46.123 W 001° 18.456`,
  `N50°46.123' W1°18.456'`,
  `50°46'.123N 1°18'.456W`,
  `50°46',123 N - 001°18',456 W`,
  '50-46.123N 001-18.456W',
  '5046.123,N,00118.456,W',
  '50 46.123, -1 18.456',
  `50°46.123' -1°18.456'`,
])('%j is DDM', text => {
  expectRead(text, dms(50, 46.123), -dms(1, 18.456));
  expect(parseCoordinate(text).format).toBe('DDM');
});

test('a minus before zero degrees counts', () =>
  expectRead('51 28.5, -0 30.0', 51.475, -0.5));

test('Google’s DDM needs no letters', () =>
  expectRead('41 24.2028, 2 10.4418', dms(41, 24.2028), dms(2, 10.4418)));

test('whole degrees are no grid reference', () => {
  expectRead('12 sur 77 oeste', -12, -77);
  expectRead('33S 151E', -33, 151);
  expectRead('4812N01622E', 48.2, dms(16, 22));
});

test.each([
  [' ', 'empty', ''],
  ['1'.repeat(2001), 'tooLong', ''],
  ['91, 10', 'latitude', '91°'],
  [`90°00'01"N 0°E`, 'latitude', '90°00′01″'],
  ['10, 181', 'longitude', '181°'],
  [`48°61'`, 'minutes', '61'],
  [`48°12'60"N 16°22'25"E`, 'seconds', '60'],
  ['N 48 12 045 E 16 22 025', 'seconds', '045'],
  ['48.2', 'incomplete', ''],
  ['48,2082', 'incomplete', ''],
  ['N 48 12.5', 'incomplete', ''],
  ['N 48 12.5 E', 'incomplete', ''],
  ['Lat 48 12.5', 'incomplete', ''],
  ['48° 12.5', 'incomplete', ''],
  ['48:12', 'incomplete', ''],
  ['48,2', 'ambiguousComma', '48,2'],
  ['48, 20 N 16, 37 E', 'ambiguousComma', '48, 20'],
  ['48.2 - 16.4', 'ambiguousDash', ''],
  ['12.04- 77.04-', 'ambiguousDash', ''],
  ['Lat-28.61 Long-77.20', 'ambiguousDash', ''],
  ['Lat:- 28.61 Long:- 77.20', 'ambiguousDash', ''],
  ['48,2° N 16,4° O', 'ambiguousLetter', 'O'],
  ['16.4 lat 48.2', 'ambiguousOrder', ''],
  ['Lat 16.4 E Lon 48.2 N', 'ambiguousOrder', ''],
  ['16.3738,48.2082,171', 'tooManyNumbers', ''],
  ['48.2, 16.4\n47.1, 15.4', 'tooManyNumbers', ''],
  ['48.2N 16.4E / 47.1N 15.4E', 'severalPositions', ''],
  ['48.208.200 16.373.800', 'malformedNumber', '48.208.200'],
  [`48.5°30'N 16°E`, 'earlyDecimals', '48.5'],
  [`48°29"N 16°25"E`, 'partsOutOfOrder', ''],
  ['40.7 N 74.0', 'hemisphereMissing', ''],
  ['48 12 29 16 22 25', 'hemisphereMissing', ''],
  [`50°46.123' 1°18.456'`, 'hemisphereMissing', ''],
  ['-48.2 N 16.4 E', 'signAgainstHemisphere', 'N'],
  ['N48.2 E-16.4', 'signAgainstHemisphere', 'E'],
  ['+12 S 77 W', 'signAgainstHemisphere', 'S'],
  ['48.2 N 16.4 S', 'twoLatitudes', ''],
  ['48.2 W 16.4 E', 'twoLongitudes', ''],
  ['55.7 N 37.6 B', 'unknownText', 'B'],
  ['48.2, 16.4 NAD27', 'unknownText', 'NAD'],
  ['POINT(16.4 48.2)', 'unknownText', 'POINT'],
  ['X: 16.4 Y: 48.2', 'unknownText', 'X'],
  ['48½ N 16 E', 'unknownText', '½'],
])('%#: refused for its cause', expectRefused);

test('O is east beside the Dutch Z', () =>
  expectRead('33,9 Z 18,4 O', -33.9, 18.4));

describe('offers', () => {
  test('both meanings of O, the nearer first', () => {
    expect(offersFor('40,4 N 3,7 O')).toEqual([
      '40.4° N 3.7° E',
      '40.4° N 3.7° W',
    ]);
    expect(offersFor('40,4 N 3,7 O', {lat: 41, lon: -4})[0]).toBe(
      '40.4° N 3.7° W',
    );
  });

  test('the swapped pair when the latitude is impossible', () => {
    expect(offersFor('151.2153, -33.8568')).toEqual(['33.8568° S 151.2153° E']);
    expect(offersFor('151.2, 133.8')).toEqual([]);
  });

  test('the swapped pair or a lost minus when that lies near the user', () => {
    expectRead('16.4, 48.2', 16.4, 48.2, VIENNA);
    expect(offersFor('16.4, 48.2', VIENNA)).toEqual(['48.2° N 16.4° E']);
    expect(offersFor('40.7, 74.0', {lat: 41, lon: -74})).toEqual([
      '40.7° N 74.0° W',
    ]);
    expect(offersFor('48.3, 16.4', VIENNA)).toEqual([]);
  });

  test('a zero for the letter O', () => {
    expectRefused('48.2O82, 16.3738', 'letterAmongDigits', 'O');
    expect(offersFor('48.2O82, 16.3738')).toEqual(['48.2082, 16.3738']);
  });

  test('the hemispheres that the signs leave open', () => {
    expect(offersFor(`-33°51'24" 151°12'55"`)).toEqual([
      '33°51′24″ S 151°12′55″ E',
      '33°51′24″ S 151°12′55″ W',
    ]);
  });

  test('the position inside a sentence', () => {
    expect(offersFor('Meet at 48.2082, 16.3738 tomorrow')).toEqual([
      '48.2082° N 16.3738° E',
    ]);
  });
});

test('a comma after the degree sign may begin decimals, unless minutes are marked', () => {
  expectRefused('48°,20 N 16°,37 E', 'ambiguousComma');
  expectRead("48°, 30' N 16°, 15' E", 48.5, 16.25);
});
