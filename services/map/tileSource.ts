import type {MapMode} from '../../models/map';

export interface TileAddress {
  mode: MapMode;
  z: number;
  x: number;
  y: number;
}

export interface TileSource {
  /** The picture as base64. Rejects on anything but a whole status 200 reply. */
  fetchTile(tile: TileAddress, signal: AbortSignal): Promise<string>;
}
