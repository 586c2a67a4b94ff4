type Tidy = (text: string) => string;

// Spreadsheets run a cell that starts with one of these. An apostrophe makes it text.
const FORMULA = /^['\s]*[=+\-@＝＋－＠]/;

/** The apostrophe also marks text that reading would otherwise tidy. */
function needsGuard(text: string, tidy: Tidy) {
  const bare = text.replace(/^'+/, '');
  return FORMULA.test(text) || text.includes('\0') || tidy(bare) !== bare;
}

export const writeCellText = (text: string, tidy: Tidy) =>
  needsGuard(text, tidy) ? `'${text}` : text;

export const readCellText = (cell: string, tidy: Tidy) =>
  cell.startsWith("'") && needsGuard(cell.slice(1), tidy)
    ? cell.slice(1)
    : // Fixed-width exports pad with NUL.
      tidy(cell.replaceAll('\0', ''));
