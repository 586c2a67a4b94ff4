import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import fc from 'fast-check';
import {addWaypoint} from '../../redux/actions/waypointActions';
import {arbitraryDraft} from '../support/arbitraryWaypoints';
import {trackGpx} from '../support/generatedGpx';
import {libraryApp} from '../support/libraryApp';

const folder = mkdtempSync(join(tmpdir(), 'northing-exports-'));
const pathOf = format => join(folder, `export.${format}`);
const run = (program, ...args) =>
  execFileSync(program, args, {encoding: 'utf8', stdio: 'pipe'});

const placesIn = (text, pattern) =>
  Array.from(text.matchAll(pattern), ({groups: {lat, lon}}) => ({
    lat: Number(lat),
    lon: Number(lon),
  }));
const near = places =>
  places.map(({lat, lon}) => ({
    lat: expect.closeTo(lat, 8),
    lon: expect.closeTo(lon, 8),
  }));

let waypoints;
let points;

beforeAll(async () => {
  const app = await libraryApp();
  fc.sample(arbitraryDraft, 50).forEach(draft =>
    app.store.dispatch(addWaypoint(draft)),
  );
  await app.import(
    trackGpx(1500).replace(
      '</trkpt>\n',
      '</trkpt><trkpt lat="46" lon="10"/></trkseg><trkseg>',
    ),
  );
  waypoints = app.waypoints();
  [{points}] = await app.tracks();
  for (const format of ['gpx', 'csv', 'geojson', 'kml']) {
    writeFileSync(pathOf(format), await app.export(format));
  }
});

afterAll(() => rmSync(folder, {recursive: true}));

test.each(['gpx', 'kml'])('xmllint finds the %s well formed', format => {
  expect(run('xmllint', '--noout', '--nonet', pathOf(format))).toBe('');
});

test('gpsbabel reads the GPX back whole', () => {
  const rewritten = run(
    'gpsbabel',
    '-i',
    'gpx',
    '-f',
    pathOf('gpx'),
    '-o',
    'gpx',
    '-F',
    '-',
  );
  expect(
    placesIn(rewritten, /pt lat="(?<lat>.*?)" lon="(?<lon>.*?)"/g),
  ).toEqual(near([...waypoints, ...points]));
});

test.each([
  ['gpx', ['waypoints', 'tracks']],
  ['geojson', ['-al']],
  ['kml', ['-al']],
  [
    'csv',
    [
      '-al',
      '-oo',
      'X_POSSIBLE_NAMES=Longitude',
      '-oo',
      'Y_POSSIBLE_NAMES=Latitude',
    ],
  ],
])('ogrinfo reads every position in the %s', (format, options) => {
  const report = run('ogrinfo', '-ro', pathOf(format), ...options);
  const lines = report.match(/MULTILINESTRING.*/)?.[0] ?? '';

  expect(placesIn(report, /POINT (Z )?\((?<lon>\S+) (?<lat>[^ )]+)/g)).toEqual(
    near(waypoints),
  );
  expect(placesIn(lines, /[(,](?<lon>[\d.]+) (?<lat>[\d.]+)/g)).toEqual(
    format === 'csv' ? [] : near(points),
  );
});
