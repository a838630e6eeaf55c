// SQLite access. Statements must stay within SQLite 3.9, which Android 7 ships.

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;
export type SqlStatement = readonly [sql: string, params?: readonly SqlValue[]];

export interface SqlDatabase {
  queryRows(sql: string, params?: readonly SqlValue[]): Promise<SqlRow[]>;
  /** Runs all statements in one transaction, or none of them. */
  executeBatch(statements: readonly SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openDatabase(fileName: string): Promise<SqlDatabase>;
}
