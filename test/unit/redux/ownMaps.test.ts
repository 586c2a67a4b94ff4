import fc from 'fast-check';
import {TileType} from 'pmtiles';
import {framingPoints, showsInTile, tileKey} from '../../../geo/tiles';
import {deleteAllData} from '../../../redux/actions/libraryActions';
import {readTile} from '../../../redux/actions/mapActions';
import {
  importOwnMap,
  loadOwnMaps,
  showOwnMap,
} from '../../../redux/actions/ownMapActions';
import {selectMessage} from '../../../redux/slices/messageSlice';
import {selectOwnMaps} from '../../../redux/slices/ownMapSlice';
import {launch} from '../../../redux/store/launch';
import {readCoverage} from '../../../services/map/mapArchive';
import {fakeServices} from '../../support/fakeServices';
import {pmtilesFile, tileAt} from '../../support/pmtilesFile';

const PLACE = {lat: 47.42, lon: 10.98};
const TILE = tileAt(PLACE, 16);
const picture = tile => Buffer.from(tileKey('tile', tile).padEnd(2000));
const ARCHIVE = pmtilesFile(PLACE, {picture}).buffer;

async function start(services = fakeServices()) {
  const {store, started, runtime} = launch(services);
  await started;
  await store.dispatch(loadOwnMaps());
  const maps = () => selectOwnMaps(store.getState());
  return {
    services,
    runtime,
    store,
    maps,
    tile: tile => store.dispatch(readTile({ownMapId: maps()[0].id}, tile)),
    async importFile(content) {
      services.exchange.willPick('Höllental 1:25 000.PMTiles', content);
      await store.dispatch(importOwnMap());
      return selectMessage(store.getState())?.body;
    },
  };
}

const withByte = (offset, value) =>
  Buffer.from(ARCHIVE).fill(value, offset, offset + 1);

beforeEach(() => jest.useFakeTimers({advanceTimers: true}));
afterEach(() => jest.useRealTimers());

test('an imported map keeps its name and its switch across a restart', async () => {
  const first = await start();
  await first.importFile(ARCHIVE);
  first.store.dispatch(showOwnMap(first.maps()[0].id, false));
  const second = await start(first.services);

  expect(second.maps()).toMatchObject([
    {
      name: 'Höllental 1:25 000',
      shown: false,
      minZoom: 10,
      maxZoom: 16,
      bounds: {west: 10.96, north: 47.44},
    },
  ]);
});

test('a tile is read by its range, without the streams that Hermes lacks', async () => {
  const {DecompressionStream} = globalThis;
  globalThis.DecompressionStream = undefined;
  const app = await start();
  const reads = jest.spyOn(app.services.fileSystem, 'readBytes');
  await app.importFile(ARCHIVE);
  const tiles = [await app.tile(TILE), await app.tile({...TILE, x: 0})];
  globalThis.DecompressionStream = DecompressionStream;

  expect(tiles).toEqual([picture(TILE).toString('base64'), null]);
  expect(ARCHIVE.length).toBeGreaterThan(200_000);
  expect(
    reads.mock.calls.reduce((sum, [, , length]) => sum + length, 0),
  ).toBeLessThan(40_000);
});

test.each([
  ['vector tiles', pmtilesFile(PLACE, {tileType: TileType.Mvt}).buffer],
  ['not a PMTiles file', '<gpx></gpx>'],
  ['MBTiles', 'SQLite format 3\0'.padEnd(4096)],
  ['damaged or incomplete', ARCHIVE.subarray(0, -1)],
  ['damaged or incomplete', ARCHIVE.subarray(0, 60)],
  ['damaged or incomplete', ''],
  ['damaged or incomplete', withByte(128, 0)],
  ['damaged or incomplete', withByte(105, 127)],
  ['version 3', withByte(7, 4)],
  ['gzip', withByte(97, 4)],
])(
  'a file is refused with "%s", and nothing of it stays',
  async (cause, content) => {
    const app = await start();

    expect(await app.importFile(content)).toContain(cause);
    expect(app.maps()).toEqual([]);
    expect(app.services.fileSystem.paths()).toEqual([]);
  },
);

test('a file past the limit is refused unread', async () => {
  await expect(
    readCoverage({}, {path: '/huge', sizeBytes: 2 ** 31 + 1}),
  ).rejects.toMatchObject({reason: 'tooLarge'});
});

test('a damaged header is refused with a reason, or still describes a place on earth', async () => {
  const {fileSystem} = fakeServices();
  await fc.assert(
    fc.asyncProperty(fc.nat(140), fc.nat(255), async (offset, value) => {
      fileSystem.put('/data/map', withByte(offset, value));
      const {reason, bounds} = await readCoverage(fileSystem, {
        path: '/data/map',
        sizeBytes: ARCHIVE.length,
      }).catch(error => error);

      expect(
        reason ??
          (Math.abs(bounds.west) <= 180 &&
            bounds.east > bounds.west &&
            bounds.north <= 90),
      ).toBeTruthy();
    }),
    {numRuns: 600},
  );
});

test('a map whose entry was lost is listed again', async () => {
  const first = await start();
  await first.importFile(ARCHIVE);
  const second = await start(
    fakeServices({fileSystem: first.services.fileSystem}),
  );

  expect(await second.tile(TILE)).toBe(picture(TILE).toString('base64'));
});

test('a map across the antimeridian lies on both sides of it', async () => {
  const app = await start();
  await app.importFile(pmtilesFile({lat: -16.8, lon: 180}).buffer);
  const [map] = app.maps();
  const overlapsAt = lon => showsInTile(map, tileAt({lat: -16.8, lon}, 14));

  expect([179.99, -179.99, 0].map(overlapsAt)).toEqual([true, true, false]);
  expect(framingPoints(map).map(({lon}) => lon.toFixed(2))).toEqual([
    '179.98',
    '-180.00',
    '-179.98',
  ]);
});

test('deleting all data takes the maps and the viewed tiles with it', async () => {
  const app = await start();
  await app.importFile(ARCHIVE);
  await app.runtime.tileCache.save('viewed', 'AAAA');
  await app.store.dispatch(deleteAllData());

  expect(app.maps()).toEqual([]);
  expect(await app.runtime.tileCache.sizeBytes()).toBe(0);
  expect(app.services.fileSystem.paths()).toEqual([]);
});
