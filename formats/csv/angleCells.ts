import {fold, kindOf} from '../../geo/coordinates/words';
import {plainCell} from './cellText';
import {SIGNS, type Layout} from './layout';

/** Such as "Lat_Min", "LonS", "Dir", or nothing under a merged heading. */
const PART_HEADER =
  /^((lat(itude?)?|lo?ng?(itude?)?)?(m|min[a-z]*|s|se[ckg](ond|und)?[eons]*|dir[a-z]*|hem[a-z]*|ref|ns|ew))?$/i;
const WORD_IN_BRACKETS = /[([](?:°|deg[a-z]*)?[ _]?([^\s()[\]]+)[)\]]/i;
const UNSIGNED = /^\d[^a-z]*$/i;

const isSide = (word: string) =>
  /^[NSEW]$/.test(word) || (word !== '' && kindOf(fold(word)) === 'hemisphere');

/** The columns that carry on each angle. Both have some, or they are something else. */
export function findAngleParts({columns: {lat, lon}, headers}: Layout) {
  const isPart = (index: number) =>
    index < headers.length &&
    index !== lat &&
    index !== lon &&
    PART_HEADER.test(headers[index]!.replace(SIGNS, ''));
  function after(index = headers.length) {
    const indexes = [];
    while (isPart(++index)) {
      indexes.push(index);
    }
    return indexes;
  }
  const parts = {lat: after(lat), lon: after(lon)};
  return parts.lat.length && parts.lon.length ? parts : {lat: [], lon: []};
}

/** A sign keeps the angle a plain number, which is read many times faster. */
function withSide(angle: string, side: string | undefined) {
  if (!side || /^[NE]$/.test(side) || !UNSIGNED.test(angle)) {
    return angle;
  }
  return /^[SW]$/.test(side) ? `-${angle}` : `${angle} ${side}`;
}

/**
 * Gives a row's latitude or longitude as one text. Its minutes, seconds and
 * hemisphere may have columns of their own, and its header may say "(°W)".
 */
export function createAngleJoiner(layout: Layout, column: 'lat' | 'lon') {
  const {columns, headers} = layout;
  const index = columns[column]!;
  const partIndexes = findAngleParts(layout)[column];
  const sideIndex = column === 'lat' ? columns.hemisphere : columns.eastWest;
  const headerSide = WORD_IN_BRACKETS.exec(headers[index]!)
    ?.slice(1)
    .find(isSide);

  return (cells: string[]) => {
    const cellAt = (at = cells.length) => plainCell(cells[at] ?? '');
    const degrees = cellAt(index);
    const parts = partIndexes.map(cellAt);
    const finer = /^[^\d.,]*\d+°?$/.test(degrees)
      ? parts.filter(part => !isSide(part))
      : [];
    while (finer.at(-1) === '') {
      finer.pop();
    }
    return withSide(
      [degrees, ...finer.map(part => part || '0')].join(' '),
      [...parts, cellAt(sideIndex)].find(isSide) ?? headerSide,
    );
  };
}
