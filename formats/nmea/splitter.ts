/** A sentence's fields, with its name (`GPGGA`) as field 0. */
export type Fields = string[];

// Survey receivers overrun the standard's 82 characters, but none by this much.
const MAX_SENTENCE_LENGTH = 400;

/** The types that are read, from any talker. Fields hold any printable ASCII but `$` and `*`. */
const SENTENCE =
  /\$\w\w(?:GGA|GNS|RMC|GLL|VTG|GSA|GSV|GST|ZDA),[ -#%-)+-~]*\*[\dA-Fa-f]{2}/g;

export function checksumOf(body: string): number {
  let checksum = 0;
  for (let index = body.length; index--;) {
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

  return piece => {
    const text = unfinished + piece;
    const sentences: Fields[] = [];
    // Most small packets finish no sentence, and this search is much the quicker.
    const found = (text.includes('*') && text.match(SENTENCE)) || [];
    for (const sentence of found) {
      const body = sentence.slice(1, -3);
      if (checksumOf(body) === parseInt(sentence.slice(-2), 16)) {
        sentences.push(body.split(','));
      }
    }
    const rest = text.slice(text.lastIndexOf('$'));
    const isRead = found.length > 0 && rest.startsWith(found.at(-1)!);
    unfinished = isRead || rest.length > MAX_SENTENCE_LENGTH ? '' : rest;
    return sentences;
  };
}
