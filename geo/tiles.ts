import type {MapCoverage, TileId} from '../models/map';
import type {LatLon} from '../models/position';
import {toDegrees, toRadians, wrap180} from './angles';

/** Enlarged more than 32 times, a tile is a blur that tells less than the grid. */
export const MAX_ENLARGED_LEVELS = 5;

/** The tile itself, then each coarser one that may stand in for it. */
export const withCoarserTiles = ({z, x, y}: TileId): TileId[] =>
  Array.from({length: Math.min(z, MAX_ENLARGED_LEVELS) + 1}, (_, up) => ({
    z: z - up,
    x: Math.floor(x / 2 ** up),
    y: Math.floor(y / 2 ** up),
  }));

export const tileKey = (layerName: string, {z, x, y}: TileId) =>
  `${layerName}_${z}_${x}_${y}`;

/** Whether a map file shows in any part of a tile. */
export function showsInTile(
  {bounds, minZoom, maxZoom}: MapCoverage,
  {z, x, y}: TileId,
): boolean {
  const lonAt = (column: number) => (column / 2 ** z) * 360 - 180;
  const latAt = (row: number) =>
    toDegrees(Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))));
  return (
    z >= minZoom &&
    z <= maxZoom + MAX_ENLARGED_LEVELS &&
    latAt(y) > bounds.south &&
    latAt(y + 1) < bounds.north &&
    [0, 360].some(
      turn =>
        lonAt(x) + turn < bounds.east && lonAt(x + 1) + turn > bounds.west,
    )
  );
}

/**
 * Points that frame a map, or its middle if the whole would be too far out for its
 * coarsest tiles. The centre is among them, to tell which way round the earth it lies.
 */
export function framingPoints({bounds, minZoom}: MapCoverage): LatLon[] {
  const {west, south, east, north} = bounds;
  const lat = (south + north) / 2;
  const lon = (west + east) / 2;
  // Even a small phone shows half a tile at full size.
  const reachDeg = 360 / 2 ** minZoom / 4;
  const halfWidthDeg = Math.min(east - lon, reachDeg);
  const halfHeightDeg = Math.min(
    north - lat,
    reachDeg * Math.cos(toRadians(lat)),
  );
  return [-1, 0, 1].map(side => ({
    lat: lat + side * halfHeightDeg,
    lon: wrap180(lon + side * halfWidthDeg),
  }));
}
