import {withPlainCharacters} from '../geo/coordinates/plainCharacters';
import {formatNumber, roundTo} from './numbers';

interface TypedNumber {
  /** Null when the text is blank or has a problem. */
  value: number | null;
  problem?: 'notANumber' | 'ambiguous';
}

const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
// Groups of two are the Indian way: 1,23,456.
const GROUPED =
  /^([1-9]\d{0,2}([ ',.٬])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

export const decimalMarkOf = (languageTag: string) =>
  formatNumber(0, 1, languageTag).includes(',') ? ',' : '.';

/**
 * Reads any script's digits, with a decimal comma or point. "1,234" fits both a
 * decimal and a thousand, so it is taken only with the language's decimal mark.
 */
export function parseTypedNumber(
  text: string,
  languageTag: string,
): TypedNumber {
  const plain = withPlainCharacters(text);
  if (plain === '') {
    return {value: null};
  }
  const unsigned = plain.replace(/^[+-] ?/, '');
  const ungrouped = /\d/.test(unsigned) ? UNGROUPED.exec(unsigned) : null;
  const grouped = GROUPED.exec(unsigned);
  if (ungrouped && grouped && grouped[2] !== decimalMarkOf(languageTag)) {
    return {value: null, problem: 'ambiguous'};
  }
  const whole = (ungrouped ?? grouped)?.[1]?.replace(/\D/g, '');
  const decimals = (ungrouped ? ungrouped[2] : grouped?.[3]) ?? '';
  const size = whole === undefined ? NaN : Number(`${whole}.${decimals}`);
  return Number.isFinite(size)
    ? {value: plain.startsWith('-') ? 0 - size : size}
    : {value: null, problem: 'notANumber'};
}

/** A number to put in a field: no grouping, and no zeros at the end. */
export const editableNumber = (
  value: number,
  maxDecimals: number,
  languageTag: string,
) =>
  String(roundTo(value, maxDecimals)).replace('.', decimalMarkOf(languageTag));
