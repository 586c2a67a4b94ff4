import type {LatLon} from '../../models/position';
import {readMgrs} from './mgrs';
import type {Reading} from './reading';
import {readShortReference} from './shortReference';
import {readUtm} from './utm';
import {kindOf} from './words';

// A dash with a space only before it is a minus, which no grid reference has.
const PUNCTUATION = /[ :;=/|_"*•<>()]+(?:- )?|\b-\b/g;
// Two Latin letters may name a square.
const FIRST_WORD = /^(?![A-Z]{2}(?![A-Z]))([\p{L}\p{M}]+)\.? ?/u;

/** Takes off "UTM zone", "Grid ref." and their like. */
function withoutCaption(text: string): string {
  const [caption, word = ''] = FIRST_WORD.exec(text) ?? [];
  return caption && kindOf(word) === 'filler'
    ? withoutCaption(text.slice(caption.length))
    : text;
}

/** UTM, MGRS or a short reference. Null if the text looks like none of them. */
export function readGridReference(text: string, near?: LatLon): Reading | null {
  const bare = withoutCaption(
    text.replace(PUNCTUATION, ' ').replace(/^[ ']+|[ '.,]+$/g, ''),
  );
  const reference = readShortReference(bare, near) ?? readMgrs(bare);
  if (reference?.position) {
    return reference;
  }
  // "18 SUR 277617 8667488" begins as square UR in band S would.
  const utm = readUtm(bare, near);
  return utm?.position ? utm : (reference ?? utm);
}
