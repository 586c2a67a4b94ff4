import {expectRead, expectRefused, VIENNA} from './expectations';

test.each([
  'geo:48.2082,16.3738',
  'GEO:48.2082,16.3738,171;crs=WGS84;u=35',
  'geo: 48.2082, 16.3738',
  'geo:0,0?q=48.2082,16.3738(Camp%202)',
  'geo:48.2082,16.3738?q=water',
  'I am here: geo:48.2082,16.3738.',
  'https://www.google.com/maps/@48.2082,16.3738,15z',
  'https://maps.google.com/?q=48.2082,16.3738',
  'https://www.google.com/maps/search/?api=1&query=48.2082%2C16.3738',
  'https://www.google.at/maps/search/48.2082,+16.3738?entry=tts',
  'https://www.google.com/maps/place/Wien/@48.3,16.2,11z/data=!3m1!4b1!8m2!3d48.2082!4d16.3738',
  'https://maps.apple.com/?ll=48.2082,16.3738&q=Pin%201',
  'https://www.openstreetmap.org/?mlat=48.2082&mlon=16.3738#map=12/48.3/16.2',
  'https://www.openstreetmap.org/#map=17/48.2082/16.3738',
  '48.2082, 16.3738\nhttps://maps.app.goo.gl/abc123',
])('%j is Vienna', text => expectRead(text, VIENNA.lat, VIENNA.lon));

test.each([
  'geo:51.47,-5.0E-4',
  'geo:0,0?q=51.47,-5e-04',
  'https://www.google.com/maps/@51.47,-5.0E-4,15z',
  'https://www.openstreetmap.org/?mlat=51.47&mlon=-5.0E-4',
  'https://www.openstreetmap.org/#map=17/51.47/-5e-4',
])('%j is Greenwich', text => expectRead(text, 51.47, -0.0005));

test('whole degrees in a link are not one decimal number', () =>
  expectRead('geo:48,16', 48, 16));

test.each([
  ['geo:0,0?q=Stephansplatz+3', 'linkWithoutPosition', ''],
  ['geo:0,0?z=3&q=12,5th+Avenue', 'linkWithoutPosition', ''],
  ['geo:48,2082,16,3738', 'linkWithoutPosition', ''],
  ['geo:48.2082,16.37O8', 'linkWithoutPosition', ''],
  ['https://osm.org/?mlat=48,20&mlon=16,37', 'ambiguousComma', '48, 20'],
  ['geo:91,16', 'latitude', '91°'],
  ['geo:48.2,16.4;crs=moon-2011', 'otherDatum', 'moon-2011'],
  ['https://maps.app.goo.gl/abc123', 'linkWithoutPosition', ''],
  ['https://yandex.ru/maps/?ll=37.6173,55.7558', 'linkWithoutPosition', ''],
  [
    'https://www.google.com/maps/place/Wien/@48.3,16.2,11z',
    'linkWithoutPosition',
    '',
  ],
  ['geo:48.2,16.4 geo:47.1,15.4', 'severalPositions', ''],
])('%j is refused: %s', expectRefused);
