import {toBase64} from '@exodus/bytes/base64.js';
import axios from 'axios';
import {tileUrl, type ProviderAccount} from './provider';
import type {TileSource} from './tileSource';

export const createProviderTiles = (
  account: ProviderAccount,
  timeoutMs = 15_000,
): TileSource => ({
  async fetchTile(tile, signal) {
    const {data, headers} = await axios.get<ArrayBuffer>(
      tileUrl(account, tile),
      {
        signal,
        timeout: timeoutMs,
        responseType: 'arraybuffer',
        // A refused key is answered with a picture too.
        validateStatus: status => status === 200,
      },
    );
    if (!String(headers['content-type']).startsWith('image/')) {
      throw new Error('The reply is not a picture');
    }
    return toBase64(new Uint8Array(data));
  },
});
