import Papa from 'papaparse';
import {foldText} from '../../utils/foldText';
import {Refusal} from '../refusal';
import {OTHER_HEADERS, READ_HEADERS, type Column} from './headers';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 50;
const LONGEST_HEADER = 60;
const ASIDES =
  /\(.*\)|\[.*\]|[ _,/-](m|ft|feet|met(er|re)s|a?msl|deg(rees)?|decimal|dd|dms|ddm|wgs ?84|n\/s|e\/w)(?![a-z])/g;
export const SIGNS = /[\s!-/:-@[-`{-~°\u200b-\u200f]/g;

type Columns = Partial<Record<Column, number>>;

export interface Layout {
  delimiter: string;
  newline: '\n' | '\r';
  /** Counted from 1, as a spreadsheet does. */
  headerRow: number;
  headers: string[];
  columns: Columns;
}

const keyOf = (header: string) =>
  foldText(header.trim().slice(0, LONGEST_HEADER))
    .replace(/^(lat|long?)[ _]m$/, '$1min')
    .replace(ASIDES, '')
    .replace(SIGNS, '');

const MEANINGS = new Map(
  (Object.keys(READ_HEADERS) as Column[]).flatMap(column =>
    [READ_HEADERS[column], ...(OTHER_HEADERS[column]?.split(/\s+/) ?? [])].map(
      (header, rank) => [keyOf(header), {column, rank}] as const,
    ),
  ),
);

export function findColumns(headers: string[]): Columns {
  const ranked = headers
    .flatMap((header, index) => {
      const meaning = MEANINGS.get(keyOf(header));
      return meaning ? {...meaning, index} : [];
    })
    .sort((a, b) => b.rank - a.rank || b.index - a.index);
  return Object.fromEntries(ranked.map(({column, index}) => [column, index]));
}

/** The columns that give the position, the most exact kind first. */
export const positionColumns = (columns: Columns) =>
  (
    [
      ['lat', 'lon'],
      ['easting', 'northing'],
      ['coordinate'],
    ] satisfies Column[][]
  ).find(kind => kind.every(column => column in columns));

function refuseRepeated(headers: string[], columns: Columns, used: Column[]) {
  const keys = headers.map(keyOf);
  for (const column of used) {
    const index = columns[column]!;
    if (keys.lastIndexOf(keys[index]!) !== index) {
      throw new Refusal('repeatedColumn', {value: headers[index]!.trim()});
    }
  }
}

/** The header is the first row that names a position, under whichever delimiter makes it so. */
export function findLayout(start: string): Layout {
  const readings = DELIMITERS.map(delimiter =>
    Papa.parse<string[]>(start, {delimiter, preview: ROWS_SEARCHED}),
  );
  let nearMiss: string[] | undefined;
  for (let index = 0; index < ROWS_SEARCHED; index++) {
    for (const {data, meta} of readings) {
      const headers = data[index] ?? [];
      const columns = findColumns(headers);
      const used = positionColumns(columns);
      // "Coordinates" alone is a title if a fuller header follows, and "Lat;Lon" is two columns.
      const isLone = headers.filter(header => header.trim()).length === 1;
      if (
        used &&
        !(
          isLone &&
          readings.some(other => hasFullHeader(other.data.slice(index)))
        )
      ) {
        refuseRepeated(headers, columns, used);
        // A file may mix CRLF and LF, and a stray CR is trimmed off with the spaces.
        const newline = meta.linebreak === '\r' ? '\r' : '\n';
        return {
          delimiter: meta.delimiter,
          newline,
          headerRow: index + 1,
          headers,
          columns,
        };
      }
      if (!isLone && Object.keys(columns).length > 0) {
        nearMiss ??= headers;
      }
    }
  }
  throw nearMiss
    ? new Refusal('noPositionColumns', {
        value: nearMiss.join(', ').trim().slice(0, 200),
      })
    : new Refusal('noHeader');
}

const hasFullHeader = (rows: string[][]) =>
  rows.some(row => {
    const columns = findColumns(row);
    return Object.keys(columns).length > 1 && positionColumns(columns);
  });
