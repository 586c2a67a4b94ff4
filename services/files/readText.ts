import {TextDecoder} from '@exodus/bytes/encoding.js';
import {getEncoding} from 'encoding-sniffer/sniffer';
import type {PickedFile} from './exchange';
import type {ReadableFiles} from './fileSystem';

// On a phone the bytes arrive as base64, which is decoded on the JS thread.
const PIECE_BYTES = 32 * 1024;
// Room for an XML declaration, but not for an HTML charset quoted in a note.
const DECLARATION_BYTES = 128;

/** The bytes are not text in the encoding that the file declares, or else in UTF-8. */
export class UndecodableText extends Error {}

/** Hands a file's text over in pieces, which may end anywhere but inside a character. */
export async function readText(
  fileSystem: ReadableFiles,
  {path, sizeBytes}: Pick<PickedFile, 'path' | 'sizeBytes'>,
  onText: (text: string, fractionRead: number) => Promise<void>,
): Promise<void> {
  let decoder;
  for (let start = 0; start < sizeBytes; start += PIECE_BYTES) {
    const end = Math.min(start + PIECE_BYTES, sizeBytes);
    const bytes = await fileSystem.readBytes(path, start, end - start);
    decoder ??= new TextDecoder(
      getEncoding(bytes, {
        defaultEncoding: 'utf-8',
        maxBytes: DECLARATION_BYTES,
      }),
      {fatal: true},
    );
    let text;
    try {
      text = decoder.decode(bytes, {stream: end < sizeBytes});
    } catch {
      throw new UndecodableText();
    }
    await onText(text, end / sizeBytes);
  }
}
