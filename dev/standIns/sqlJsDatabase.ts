// A SqlDatabase on sql.js, with the restrictions of Android's driver, so that a
// statement which would misbehave on a phone does so here too.

import type {
  SqlDatabase,
  SqlRow,
  SqlValue,
} from '@nodkin/mobile/src/device/sqlite';
import { MAX_PARAMETER_COUNT } from '@nodkin/mobile/src/services/history/tables/statements';
import type { Database } from 'sql.js';

export interface SqlJsHooks {
  /** Runs before each statement, COMMIT included. It may throw to fail it. */
  beforeStatement?: (sql: string, params: readonly SqlValue[]) => void;
  afterCommit?: () => Promise<void>;
}

/** Android binds by type only for statements that start with these words. */
const TYPED_BINDING_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\s/i;

export function wrapSqlJsDatabase(
  database: Database,
  hooks: SqlJsHooks = {}
): SqlDatabase {
  function runStatement(sql: string, params: readonly SqlValue[] = []) {
    if (params.length > MAX_PARAMETER_COUNT) {
      throw new Error(`too many SQL variables: ${params.length}`);
    }
    const boundParams = TYPED_BINDING_PATTERN.test(sql)
      ? [...params]
      : params.map(value => String(value ?? ''));
    hooks.beforeStatement?.(sql, boundParams);
    const statement = database.prepare(sql, boundParams);
    try {
      const rows: SqlRow[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
      return rows;
    } finally {
      statement.free();
    }
  }

  function rollBack(): void {
    try {
      database.run('ROLLBACK');
    } catch {
      // After SQLITE_FULL, SQLite may have rolled back by itself.
    }
  }

  return {
    queryRows: (sql, params) =>
      new Promise(resolve => resolve(runStatement(sql, params))),

    async executeBatch(statements) {
      runStatement('BEGIN');
      try {
        statements.forEach(([sql, params]) => runStatement(sql, params));
        runStatement('COMMIT');
      } catch (error) {
        rollBack();
        throw error;
      }
      await hooks.afterCommit?.();
    },

    // Closing a sql.js database discards its file, so the owner keeps it open.
    close: () => Promise.resolve(),
  };
}
