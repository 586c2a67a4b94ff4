import {openAsBlob} from 'node:fs';
import {basename} from 'node:path';
import type {PickedFile} from '../../services/files/exchange';
import type {ReadableFiles} from '../../services/files/fileSystem';

/** A file of this computer as the picker would hand it over, and the means to read it. */
export async function openFromDisk(
  path: string,
): Promise<{fileSystem: ReadableFiles; file: PickedFile}> {
  const content = await openAsBlob(path);
  return {
    fileSystem: {
      readBytes: async (_path, offset, length) =>
        new Uint8Array(
          await content.slice(offset, offset + length).arrayBuffer(),
        ),
    },
    file: {
      name: basename(path),
      path,
      sizeBytes: content.size,
      discard: async () => {},
    },
  };
}
