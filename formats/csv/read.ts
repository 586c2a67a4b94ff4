import Papa from 'papaparse';
import {addRemark, noContents, type FormatReader} from '../contents';
import {Refusal} from '../refusal';
import {findLayout} from './layout';
import {createRowReader} from './readRow';

/** A longer row is a quote that was never closed. Excel's longest cell is a quarter of this. */
const MAX_ROW_LENGTH = 128 * 1024;

const isFilled = (cell: string) => cell.trim() !== '';

/** `start` is the beginning of the file, to find the header in. It must be written too. */
export function createCsvReader(start: string): FormatReader {
  const layout = findLayout(start);
  const {delimiter, newline, headerRow, headers, columns} = layout;
  const contents = noContents();
  const readRow = createRowReader(layout, contents);
  let unread = '';
  let row = 0;

  const known = Object.values(columns);
  headers
    .filter((header, index) => isFilled(header) && !known.includes(index))
    .forEach(header => addRemark(contents, 'unknownColumn', header.trim()));

  const repeatsHeader = (cells: string[]) =>
    headers.every((header, index) => header.trim() === cells[index]?.trim());

  function takeRow(
    {data: cells, errors}: Papa.ParseStepResult<string[]>,
    endsInCrLf: boolean,
  ) {
    row++;
    if (errors.length > 0) {
      throw new Refusal('unclosedQuote', {row});
    }
    if (row <= headerRow || !cells.some(isFilled) || repeatsHeader(cells)) {
      return;
    }
    // As with decimal commas between commas, where every later cell would be misread.
    if (cells.slice(headers.length).some(isFilled)) {
      throw new Refusal('extraCells', {row});
    }
    if (endsInCrLf) {
      cells.push(cells.pop()!.slice(0, -1));
    }
    readRow(cells, row);
  }

  /** Until the file has ended, its last row may still be growing. */
  function parseUnread(ended: boolean) {
    const rows: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(unread, {
      delimiter,
      newline,
      step: parsed => rows.push(parsed),
    });
    let rowEnd = 0;
    for (const parsed of ended ? rows : rows.slice(0, -1)) {
      rowEnd = parsed.meta.cursor;
      const last = parsed.data.at(-1)!;
      takeRow(
        parsed,
        last.endsWith('\r') && unread.endsWith(`${last}\n`, rowEnd),
      );
    }
    unread = unread.slice(rowEnd);
    if (unread.length > MAX_ROW_LENGTH) {
      throw new Refusal('unclosedQuote', {row: row + 1});
    }
  }

  return {
    write(text) {
      unread += text;
      parseUnread(false);
    },
    end() {
      parseUnread(true);
      return contents;
    },
  };
}
