import {
  Compression,
  PMTiles,
  SharedPromiseCache,
  TileType,
  bytesToHeader,
  type Header,
} from 'pmtiles';
import type {MapCoverage} from '../../models/map';
import {isOnEarth} from '../../models/position';
import type {FileSystem} from '../files/fileSystem';

const HEADER_BYTES = 127;
const FORMAT_VERSION = 3;
const DIRECTORIES_KEPT = 16;
/** No tile or directory is this long, but a damaged file may claim so. */
const MAX_RANGE_BYTES = 16e6;
/** On Android, react-native-fs cannot read further into a file. */
const MAX_FILE_BYTES = 2 ** 31;
const MAX_ZOOM = 26;
const PICTURE_TYPES = [TileType.Png, TileType.Jpeg, TileType.Webp];
const VECTOR_TYPES = [TileType.Mvt, TileType.Mlt];
const COMPRESSIONS = [Compression.Unknown, Compression.None, Compression.Gzip];

export class MapFileRefused extends Error {
  constructor(
    readonly reason:
      | 'notPmtiles'
      | 'mbtiles'
      | 'vector'
      | 'unsupported'
      | 'tooLarge'
      | 'damaged',
  ) {
    super(reason);
  }
}

interface MapFile {
  path: string;
  sizeBytes: number;
}

async function readRange(
  fileSystem: FileSystem,
  {path, sizeBytes}: MapFile,
  offset: number,
  length: number,
) {
  const available = Math.min(length, sizeBytes - offset);
  if (available <= 0 || available > MAX_RANGE_BYTES) {
    throw new MapFileRefused('damaged');
  }
  // Copied, since the bytes may be a view of a larger buffer.
  return new Uint8Array(await fileSystem.readBytes(path, offset, available))
    .buffer;
}

/** Reads only the ranges that it needs, so memory does not grow with the file. */
export const openArchive = (fileSystem: FileSystem, file: MapFile) =>
  new PMTiles(
    {
      getKey: () => file.path,
      getBytes: async (offset, length) => ({
        data: await readRange(fileSystem, file, offset, length),
      }),
    },
    new SharedPromiseCache(DIRECTORIES_KEPT),
  );

function parseHeader(bytes: ArrayBuffer): Header {
  const opening = String.fromCharCode(...new Uint8Array(bytes));
  if (!opening.startsWith('PMTiles')) {
    throw new MapFileRefused(
      opening.startsWith('SQLite') ? 'mbtiles' : 'notPmtiles',
    );
  }
  if (bytes.byteLength < HEADER_BYTES) {
    throw new MapFileRefused('damaged');
  }
  if (opening.charCodeAt(7) !== FORMAT_VERSION) {
    throw new MapFileRefused('unsupported');
  }
  return bytesToHeader(bytes);
}

const isSound = (header: Header, sizeBytes: number) =>
  header.tileDataOffset + (header.tileDataLength ?? 0) <= sizeBytes &&
  header.leafDirectoryOffset + (header.leafDirectoryLength ?? 0) <= sizeBytes &&
  header.minZoom <= header.maxZoom &&
  header.maxZoom <= MAX_ZOOM &&
  header.minLat < header.maxLat &&
  header.minLon !== header.maxLon &&
  isOnEarth(header.minLat, header.minLon) &&
  isOnEarth(header.maxLat, header.maxLon);

/** Rejects with `MapFileRefused` unless the file is a map that can be shown. */
export async function readCoverage(
  fileSystem: FileSystem,
  file: MapFile,
): Promise<MapCoverage> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new MapFileRefused('tooLarge');
  }
  const header = parseHeader(
    await readRange(fileSystem, file, 0, HEADER_BYTES),
  );
  const {tileType, minLon, minLat, maxLon, maxLat, minZoom, maxZoom} = header;
  if (VECTOR_TYPES.includes(tileType)) {
    throw new MapFileRefused('vector');
  }
  if (
    !PICTURE_TYPES.includes(tileType) ||
    !COMPRESSIONS.includes(header.internalCompression) ||
    !COMPRESSIONS.includes(header.tileCompression)
  ) {
    throw new MapFileRefused('unsupported');
  }
  // Asking the library for the header makes it read the root directory too.
  const readable =
    isSound(header, file.sizeBytes) &&
    (await openArchive(fileSystem, file)
      .getHeader()
      .catch(() => null));
  if (!readable) {
    throw new MapFileRefused('damaged');
  }
  const east = maxLon < minLon ? maxLon + 360 : maxLon;
  return {
    bounds: {west: minLon, south: minLat, east, north: maxLat},
    minZoom,
    maxZoom,
  };
}
