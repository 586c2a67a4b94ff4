import type {TileSource} from '../../services/map/tileSource';
import {crossNetwork} from '../world/network';
import {logRequest} from '../world/phoneLog';
import {drawTile} from './map/drawTile';

export const tileSource: TileSource = {
  async fetchTile(tile, signal) {
    logRequest('Tile', `${tile.mode} ${tile.z}/${tile.x}/${tile.y}`);
    await crossNetwork();
    signal.throwIfAborted();
    return drawTile(tile);
  },
};
