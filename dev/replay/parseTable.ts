// Reads named numeric columns from CSV text, as loggers and spreadsheets save
// it. Runs in Node and in the browser.

import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
/** A title or comments may take this many lines above the header. */
const MAX_HEADER_LINE_NUMBER = 20;
const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const UNKNOWN_VALUE = /^(|nan|null|n\/?a)$/i;

export class RecordingError extends Error {
  constructor(fileName: string, lineNumber: number | null, reason: string) {
    const location =
      lineNumber === null ? fileName : `${fileName}:${lineNumber}`;
    super(`${location}: ${reason}`);
  }
}

interface TableRow<Column extends string> {
  /** Returns null for an empty cell. */
  getOptional: (column: Column) => number | null;
  getRequired: (column: Column) => number;
}

/** The header is the line, and the delimiter, that yield the most columns. */
function findHeader(
  text: string,
  fileName: string,
  columns: readonly string[]
) {
  const [header] = DELIMITERS.flatMap(delimiter => {
    const options = { delimiter, preview: MAX_HEADER_LINE_NUMBER };
    return Papa.parse<string[]>(text, options).data.map((cells, index) => {
      const names = cells.map(cell => cell.trim().toLowerCase());
      const missing = columns.filter(column => !names.includes(column));
      return { delimiter, names, missing, lineNumber: index + 1 };
    });
  }).sort((a, b) => a.missing.length - b.missing.length);

  if (header?.missing.length === 0) return header;
  const missing = header?.missing ?? columns;
  throw new RecordingError(
    fileName,
    header?.lineNumber ?? 1,
    `expected a header with the columns ${columns.join()}; missing ${missing.join()}`
  );
}

/** Throws a RecordingError that names the file and line of the first fault. */
export function parseTable<Column extends string, Result>(
  fileText: string,
  fileName: string,
  columns: readonly Column[],
  convertRow: (row: TableRow<Column>) => Result
): Result[] {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text, fileName, columns);
  const { delimiter, names } = header;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [error] = errors;
  if (error !== undefined) {
    throw new RecordingError(fileName, (error.row ?? 0) + 1, error.message);
  }

  function parseRow(cells: string[], lineNumber: number): Result {
    function throwError(reason: string): never {
      throw new RecordingError(fileName, lineNumber, reason);
    }
    function getOptional(column: Column): number | null {
      const cell = cells[names.indexOf(column)]?.trim() ?? '';
      if (UNKNOWN_VALUE.test(cell)) return null;
      // Spreadsheets use semicolons where the comma is the decimal separator.
      const digits = delimiter === ';' ? cell.replace(',', '.') : cell;
      return DECIMAL_NUMBER.test(digits)
        ? Number(digits)
        : throwError(`${column} must be a number, got "${cell}"`);
    }
    function getRequired(column: Column): number {
      return getOptional(column) ?? throwError(`${column} has no value`);
    }
    if (hasContent(cells.slice(names.length))) {
      throwError(`expected ${names.length} fields, got ${cells.length}`);
    }
    return convertRow({ getOptional, getRequired });
  }

  return data.flatMap((cells, index) =>
    index >= header.lineNumber && hasContent(cells)
      ? [parseRow(cells, index + 1)]
      : []
  );
}

function hasContent(cells: string[]): boolean {
  return cells.some(cell => cell.trim() !== '');
}
