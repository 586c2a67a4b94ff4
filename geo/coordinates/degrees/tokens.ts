import {kindOf, type WordKind} from '../words';
import {inOneNotation, MINUS} from './notation';

export interface Token {
  kind: WordKind | 'number' | 'separator' | 'colon' | 'dash' | 'unknown';
  text: string;
}

// Chinese, Japanese and Korean have no spaces, so each character is a word.
const PIECES =
  /[+−]?\.?\d(?:\.?\d)*|(?:(?![\u3400-\ud7af])[\p{L}\p{M}])+|[^\s.=@_*•<>()]/gu;

const SIGNS: Record<string, Token['kind']> = {
  '°': 'degrees',
  "'": 'minutes',
  '"': 'seconds',
  ',': 'separator',
  ';': 'separator',
  '/': 'separator',
  '|': 'separator',
  '&': 'separator',
  '・': 'separator',
  '+': 'filler',
  ':': 'colon',
  '-': 'dash',
};

const kindOfPiece = (piece: string): Token['kind'] =>
  /\d/.test(piece) ? 'number' : (SIGNS[piece] ?? kindOf(piece) ?? 'unknown');

/** "N48°12,5'" gives hemisphere, number, degrees, number, minutes. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (const piece of inOneNotation(text).match(PIECES) ?? []) {
    // Two pieces may be one word, as "O. L." and 緯度 are.
    const joined = (tokens.at(-1)?.text ?? ' ') + piece;
    const joinedKind = kindOf(joined);
    if (joinedKind) {
      tokens.splice(-1, 1, {kind: joinedKind, text: joined});
    } else {
      tokens.push({kind: kindOfPiece(piece), text: piece.replace(MINUS, '-')});
    }
  }
  return tokens.filter(({kind}) => kind !== 'filler');
}
