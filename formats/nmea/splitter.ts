/** A sentence's fields, with its name (`GPGGA`) as field 0. */
export type Fields = string[];

// Survey receivers overrun the standard's 82 characters, but none by this much.
const MAX_SENTENCE_LENGTH = 400;

function checksumOf(body: string): number {
  let checksum = 0;
  for (let index = 0; index < body.length; index++) {
    // eslint-disable-next-line no-bitwise -- the checksum is defined as an XOR
    checksum ^= body.charCodeAt(index);
  }
  return checksum;
}

/**
 * Finds the sentences with a right checksum in text that is cut anywhere.
 * Whatever lies between them is passed over: line ends, binary packets, or a
 * logger's wrapping, as in `NMEA,$GPGGA,…*63,1699400577561`.
 */
export function createSplitter(): (text: string) => Fields[] {
  let unfinished = '';

  return text => {
    const pieces = (unfinished + text).split('$').slice(1);
    const sentences: Fields[] = [];
    unfinished = '';
    pieces.forEach((piece, index) => {
      const star = piece.indexOf('*');
      if (star < 0 || piece.length < star + 3) {
        if (index === pieces.length - 1 && piece.length < MAX_SENTENCE_LENGTH) {
          unfinished = `$${piece}`;
        }
        return;
      }
      const body = piece.slice(0, star);
      if (
        star + 3 <= MAX_SENTENCE_LENGTH &&
        !/[^ -~]/.test(body) &&
        checksumOf(body) === Number(`0x${piece.slice(star + 1, star + 3)}`)
      ) {
        sentences.push(body.split(','));
      }
    });
    return sentences;
  };
}
