// SCAFFOLD
export function createTestSqlite() {
  return { openDatabase: () => Promise.reject(new Error('Not implemented')) };
}
