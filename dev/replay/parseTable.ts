// Reads named numeric columns from CSV text. Runs in Node and in the browser.

import Papa from 'papaparse';

const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

export class RecordingError extends Error {
  constructor(fileName: string, lineNumber: number | null, reason: string) {
    super(
      `${fileName}${lineNumber === null ? '' : `:${lineNumber}`}: ${reason}`
    );
  }
}

export interface TableRow<Column extends string> {
  /** Returns null for an empty cell. */
  getOptional: (column: Column) => number | null;
  getRequired: (column: Column) => number;
}

/** Throws a RecordingError that names the file and line of the first fault. */
export function parseTable<Column extends string, Result>(
  text: string,
  fileName: string,
  columns: readonly Column[],
  convertRow: (row: TableRow<Column>) => Result
): Result[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: ',' });
  const [error] = errors;
  if (error !== undefined) {
    throw new RecordingError(fileName, (error.row ?? 0) + 1, error.message);
  }
  const [header, ...rows] = data
    .map((cells, index) => ({ cells, lineNumber: index + 1 }))
    .filter(({ cells }) => cells.some(cell => cell.trim() !== ''));
  const names = header?.cells.map(cell => cell.trim().toLowerCase()) ?? [];
  const missingColumns = columns.filter(column => !names.includes(column));
  if (missingColumns.length > 0) {
    throw new RecordingError(
      fileName,
      header?.lineNumber ?? 1,
      `expected the header "${columns.join()}"; missing ${missingColumns.join(', ')}`
    );
  }

  return rows.map(({ cells, lineNumber }) => {
    function throwError(reason: string): never {
      throw new RecordingError(fileName, lineNumber, reason);
    }
    function getOptional(column: Column): number | null {
      const cell = cells[names.indexOf(column)]?.trim() ?? '';
      if (cell === '') return null;
      return DECIMAL_NUMBER.test(cell)
        ? Number(cell)
        : throwError(`${column} must be a number, got "${cell}"`);
    }
    function getRequired(column: Column): number {
      return getOptional(column) ?? throwError(`${column} must not be empty`);
    }
    if (cells.length !== names.length) {
      throwError(`expected ${names.length} fields, got ${cells.length}`);
    }
    return convertRow({ getOptional, getRequired });
  });
}
