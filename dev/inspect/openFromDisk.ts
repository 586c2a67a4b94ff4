import {openAsBlob} from 'node:fs';
import {readFile, stat} from 'node:fs/promises';
import {basename} from 'node:path';
import type {PickedFile} from '../../services/files/exchange';
import type {ReadableFiles} from '../../services/files/fileSystem';

/** A file of this computer as the picker would hand it over, and the means to read it. */
export async function openFromDisk(
  path: string,
): Promise<{fileSystem: ReadableFiles; file: PickedFile}> {
  // A pipe has no size until it has been read.
  const content = (await stat(path)).isFile()
    ? await openAsBlob(path)
    : new Blob([await readFile(path)]);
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
