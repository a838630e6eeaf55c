// Fakes of the native modules for settings, the keychain and SQLite.

import initSqlJs from 'sql.js';

export function createFakeAsyncStorage() {
  const entries = new Map();
  return {
    entries,
    legacy_multiGet: async keys =>
      keys.map(key => [key, entries.get(key) ?? null]),
    legacy_multiSet: async pairs =>
      pairs.forEach(([key, value]) => entries.set(key, value)),
    legacy_multiRemove: async keys => keys.forEach(key => entries.delete(key)),
    legacy_getAllKeys: async () => [...entries.keys()],
  };
}

export function createFakeKeychain() {
  const items = new Map();
  return {
    items,
    async setGenericPasswordForOptions(options, username, password) {
      items.set(options.service, { ...options, username, password });
      return { service: options.service, storage: options.storage };
    },
    getGenericPasswordForOptions: async ({ service }) =>
      items.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) =>
      items.delete(service),
    getAllGenericPasswordServices: async () => [...items.keys()],
  };
}

export function createFakeSqlite() {
  let database;

  // Both platforms go on to the next statement after a failed one.
  function executeStatement({ qid, sql, params }) {
    try {
      const rows = [];
      database.each(sql, params, row => rows.push(row));
      return { qid, type: 'success', result: rows.length > 0 ? { rows } : {} };
    } catch (error) {
      return { qid, type: 'error', result: { message: error.message } };
    }
  }

  return {
    open: jest.fn(async (_options, onSuccess) => {
      database ??= new (await initSqlJs()).Database();
      onSuccess('database open');
    }),
    close: (_options, onSuccess) => onSuccess('database removed'),
    backgroundExecuteSqlBatch({ executes }, onSuccess) {
      setTimeout(() => onSuccess(executes.map(executeStatement)), 0);
    },
  };
}
