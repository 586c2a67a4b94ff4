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
const UNIT = /\s*(m|ft|feet)$/i;
const MAY_BE_THOUSANDS = /^[+-]?\d{1,3}[.,]\d{3}$/;
const NO_VALUE = /^([-–—]*|#?n\/?a|null|nan|none)$/i;

/** "1,234" is a decimal only where the row's position has a decimal comma too. */
function readAltitudeM(cell: string, header: string, positionCell: string) {
  const text = cell.replace(UNIT, '');
  const value =
    (MAY_BE_THOUSANDS.test(text) ? null : readDecimal(text)) ??
    parseTypedNumber(text, /^[^.]*\d,\d[^.]*$/.test(positionCell) ? 'de' : 'en')
      .value;
  const inFeet = FEET.test(text === cell ? header : cell);
  return value !== null && inFeet ? value * SHORT_UNIT.imperial.size : value;
}

export function createRowReader(
  {columns, headers}: Layout,
  contents: FileContents,
) {
  const [firstColumn, secondColumn] = positionColumns(columns)!;
  const altitudeHeader = headers[columns.altitudeM ?? headers.length] ?? '';

  function readPosition(cells: PositionCells) {
    if (firstColumn === 'easting') {
      return fromGrid(cells, 'zone' in columns);
    }
    return firstColumn === 'lat' ? fromDegrees(cells) : fromText(cells);
  }

  return (cells: string[], row: number) => {
    const whole = (column?: Column) =>
      cells[(column && columns[column]) ?? cells.length] ?? '';
    // Excel's apostrophe for "this is text" is often typed before a negative number.
    const cell = (column?: Column) => whole(column).trim().replace(/^'/, '');
    const name = readCellText(whole('name'), tidyName);
    const first = cell(firstColumn);
    const second = cell(secondColumn);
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
      : readAltitudeM(altitude, altitudeHeader, first);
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
