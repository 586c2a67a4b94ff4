import {toBase64} from '@exodus/bytes/base64.js';
import axios from 'axios';
import {tileUrl, type ProviderAccount} from './provider';
import {TileRefused, type TileSource} from './tileSource';

export const createProviderTiles = (
  account: ProviderAccount,
  timeoutMs = 15_000,
): TileSource => ({
  async fetchTile(tile, signal) {
    const {status, headers, data} = await axios.get<ArrayBuffer>(
      tileUrl(account, tile),
      {
        signal,
        timeout: timeoutMs,
        responseType: 'arraybuffer',
        validateStatus: null,
      },
    );
    // A refused key is answered with a picture too.
    if (
      status !== 200 ||
      !String(headers['content-type']).startsWith('image/')
    ) {
      throw new TileRefused();
    }
    return toBase64(new Uint8Array(data));
  },
});
