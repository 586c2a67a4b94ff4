import {hemispheresOf, kindOf} from './words';

/** As typed, but with a decimal point and no grouping. */
export interface Metres {
  easting: string;
  northing: string;
  /** The northing is marked S, as Google Earth does south of the equator. */
  markedSouth: boolean;
}

const AXIS_LABELS: Record<string, string> = {
  M: '',
  ME: 'E',
  MN: 'N',
  MS: 'S',
  X: 'E',
  Y: 'N',
  EASTING: 'E',
  NORTHING: 'N',
};

// 605004.25 5344996.75, also with commas for the points or for the space.
const PLAIN = /^(\d{4,}(?:\.\d+|,\d+(?=,? )|,\d{1,3})?)[ ,]+(\d+(?:[.,]\d+)?)$/;
// 6050045344996
const RUN_TOGETHER = /^(0?[1-9]\d{5})(\d{7})$/;
// 605,004 5,344,996 or 605 004 5 344 996
const GROUPED =
  /^(\d{3}([ ,.'])\d{3}(?:(?!\2)[.,]\d+)?),? +(\d{1,3}(?:\2\d{3}){1,2}(?:(?!\2)[.,]\d+)?)$/;

const axisOf = (word: string) =>
  AXIS_LABELS[word] ??
  (kindOf(word) === 'filler' ? '' : (hemispheresOf(word)[0] ?? word));

function numbersIn(text: string): string[] {
  const [, easting, mark, northing] = GROUPED.exec(text) ?? [];
  const numbers = mark
    ? [easting!, northing!].map(grouped => grouped.split(mark).join(''))
    : ((PLAIN.exec(text) ?? RUN_TOGETHER.exec(text))?.slice(1) ?? []);
  return numbers.map(number => number.replace(',', '.'));
}

/** An easting and a northing, in that order unless they are labelled. */
export function readMetres(text: string): Metres | null {
  const order = (text.match(/[A-Z]+/g) ?? []).map(axisOf).join('');
  const [first, second] = numbersIn(
    text.replace(/[A-Z ]+/g, ' ').replace(/^[ ,]+|[ ,]+$/g, ''),
  );
  if (!first || !second || !/^(?:E[NS]|[NS]E)?$/.test(order)) {
    return null;
  }
  const markedSouth = order.includes('S');
  return order.endsWith('E')
    ? {easting: second, northing: first, markedSouth}
    : {easting: first, northing: second, markedSouth};
}
