import {fromBase64} from '@exodus/bytes/base64.js';
import type {Exchange} from '../../services/files/exchange';
import {logRequest} from '../world/phoneLog';
import {fileSystem} from './fileSystem';

function download(name: string, content: Blob) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The browser's file chooser plays the picker, and a download the share sheet. */
export const exchange: Exchange = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? fileSystem.lend(file.name, file) : null);
      };
      document.body.append(input);
      input.click();
    }),
  async shareFile(path, type) {
    const bytes = fromBase64(await fileSystem.readBase64(path));
    const name = path.slice(path.lastIndexOf('/') + 1);
    logRequest('Shared file', name);
    download(name, new Blob([bytes], {type}));
  },
  shareText: async text => logRequest('Shared text', text),
};
