import {parseTypedNumber} from '../../utils/typedNumber';
import {SHORT_UNIT} from '../../utils/units';
import {addRemark, addWaypoint, type FileContents} from '../contents';
import {readFixType, readQuality} from '../quality';
import {readDecimal, readIsoTime, tidyName, tidyText} from '../values';
import {readCellText} from './cellText';
import type {Column} from './headers';
import {positionColumns, type Layout} from './layout';
import {
  fromDegrees,
  fromGrid,
  fromText,
  type PositionCells,
} from './readPosition';

const FEET = /(^|[^a-z])(ft|feet)([^a-z]|$)/i;
const SOUTH_OR_WEST = /[([](°|deg\w*)? ?(s|w|south|west)[)\]]/i;
const UNIT = /\s*(m|ft|feet)$/i;
const MAY_BE_THOUSANDS = /^[+-]?\d{1,3}[.,]\d{3}$/;
const HIGHEST_SUMMIT_FT = 29_100;
const NO_VALUE = /^([-–—]*|#?n\/?a|null|nan|none)$/i;

/** "3,128" is thousands where the rest of the row shows that its decimal mark is a point. */
function readAltitude(text: string, positionCell: string, delimiter: string) {
  if (!MAY_BE_THOUSANDS.test(text)) {
    return readDecimal(text) ?? parseTypedNumber(text, 'en').value;
  }
  const decimalMark = /\d([.,])\d+[^\d.,]*$/.exec(positionCell)?.[1];
  const mark = text.slice(-4, -3);
  if (mark === (decimalMark ?? (delimiter === ';' ? ',' : '.'))) {
    return readDecimal(text);
  }
  const thousands = Number(text.replace(mark, ''));
  // Semicolons speak for decimal commas, whatever the position has.
  const isClear = decimalMark && !(mark === ',' && delimiter === ';');
  return isClear && Math.abs(thousands) < HIGHEST_SUMMIT_FT ? thousands : null;
}

function readAltitudeM(
  cell: string,
  positionCell: string,
  {columns, headers, delimiter}: Layout,
) {
  const text = cell.replace(UNIT, '');
  const value = readAltitude(text, positionCell, delimiter);
  const inFeet = FEET.test(text === cell ? headers[columns.altitudeM!]! : cell);
  return value !== null && inFeet ? value * SHORT_UNIT.imperial.size : value;
}

/** Undoes a spreadsheet's ways with numbers: '-49.3, (49.3) and 49.3- are all −49.3. */
const plainCell = (cell: string) =>
  cell &&
  cell
    .trim()
    .replace(/^'/, '')
    .replace(/^\(([\d.,]+)\)$|^([\d.,]+)-$/, '-$1$2');

/** Under "Longitude (°W)", 70.6 is −70.6. */
const signed = (cell: string, isNegative?: boolean) =>
  isNegative && /^\d[^a-z]*$/i.test(cell) ? `-${cell}` : cell;

export function createRowReader(layout: Layout, contents: FileContents) {
  const {columns, headers} = layout;
  const [firstColumn, secondColumn] = positionColumns(columns)!;
  const [firstIsNegative, secondIsNegative] = [columns.lat, columns.lon].map(
    index => firstColumn === 'lat' && SOUTH_OR_WEST.test(headers[index!]!),
  );

  function readPosition(cells: PositionCells) {
    if (firstColumn === 'easting') {
      return fromGrid(cells, 'zone' in columns);
    }
    return firstColumn === 'lat' ? fromDegrees(cells) : fromText(cells);
  }

  return (cells: string[], row: number) => {
    const whole = (column?: Column) =>
      cells[(column && columns[column]) ?? cells.length] ?? '';
    const cell = (column?: Column) => plainCell(whole(column));
    const name = readCellText(whole('name'), tidyName);
    const first = signed(cell(firstColumn), firstIsNegative);
    const second = signed(cell(secondColumn), secondIsNegative);
    const position = readPosition({
      row,
      first,
      second,
      zone: cell('zone'),
      hemisphere: cell('hemisphere'),
    });
    if (!position) {
      addRemark(
        contents,
        'invalidPosition',
        name || cells.join(' ').trim(),
        row,
      );
      return;
    }
    const altitude = cell('altitudeM');
    const altitudeM = NO_VALUE.test(altitude)
      ? undefined
      : readAltitudeM(altitude, first, layout);
    if (altitudeM === null) {
      addRemark(contents, 'unreadableAltitude', altitude, row);
    }
    const fixTime = readIsoTime(cell('fixTime'));
    addWaypoint(contents, {
      name,
      lat: position.lat,
      lon: position.lon,
      altitudeM: altitudeM ?? null,
      notes: readCellText(whole('notes'), tidyText),
      symbol: readCellText(whole('symbol'), tidyName),
      createdAt: readIsoTime(cell('createdAt')),
      quality:
        fixTime === null
          ? null
          : readQuality(
              fixTime,
              readFixType(cell('fixType')) ?? 'unknown',
              figure => readDecimal(cell(figure)),
            ),
    });
  };
}
