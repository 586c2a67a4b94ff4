import uuid from 'react-native-uuid';
import {safeFileName} from './fileName';
import type {FileSystem} from './fileSystem';

// On a phone the text is turned into base64 on the JS thread.
const FLUSH_AT_LENGTH = 32 * 1024;

export type WriteText = (text: string) => Promise<void>;

const exportsFolder = ({temporaryFolder}: FileSystem) =>
  `${temporaryFolder}/exports`;

/** Streams text into a new temporary file and gives its path. A failure leaves nothing. */
export async function writeExportFile(
  fileSystem: FileSystem,
  {name, extension}: {name: string; extension: string},
  fill: (write: WriteText) => Promise<void>,
): Promise<string> {
  // A folder of its own, as another app may still be reading an earlier export.
  const folder = `${exportsFolder(fileSystem)}/${uuid.v4()}`;
  const path = `${folder}/${safeFileName(name, extension)}`;
  let unwritten = '';
  try {
    await fileSystem.makeFolder(folder);
    await fill(async text => {
      unwritten += text;
      if (unwritten.length >= FLUSH_AT_LENGTH) {
        await fileSystem.appendText(path, unwritten);
        unwritten = '';
      }
    });
    await fileSystem.appendText(path, unwritten);
    return path;
  } catch (error) {
    await fileSystem.remove(folder);
    throw error;
  }
}

/** For launch: the receiving app may read an export long after the share sheet closes. */
export const removeExportFiles = (fileSystem: FileSystem) =>
  fileSystem.remove(exportsFolder(fileSystem));
