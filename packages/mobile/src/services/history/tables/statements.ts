// Builds statements that take a variable number of parameters.

import { chunk } from 'es-toolkit/array/chunk';

import type { SqlRow, SqlStatement } from '../../../device/sqlite';

/** The limit of SQLite before version 3.32. */
export const MAX_PARAMETER_COUNT = 999;

/** Returns `(?, ?, ?)` for three values. */
export function formatPlaceholders(values: readonly unknown[]): string {
  // For `IN ()`, old versions of SQLite plan a scan of the whole table.
  if (values.length === 0) return '(NULL)';
  return `(${values.map(() => '?').join(', ')})`;
}

/** Every row must list the same columns in the same order. */
export function buildRowWrites(
  table: string,
  rows: readonly SqlRow[]
): SqlStatement[] {
  if (rows[0] === undefined) return [];
  const columns = Object.keys(rows[0]);
  const placeholders = formatPlaceholders(columns);
  const rowsPerStatement = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  return chunk(rows, rowsPerStatement).map(statementRows => [
    `INSERT OR REPLACE INTO ${table} (${columns.join(', ')})
      VALUES ${statementRows.map(() => placeholders).join(', ')}`,
    statementRows.flatMap(row => Object.values(row)),
  ]);
}
