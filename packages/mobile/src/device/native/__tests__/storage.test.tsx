import initSqlJs from 'sql.js';

import { awaitWithTimers, PLATFORMS, startPhone } from '../../../../test/phone';

jest.useFakeTimers();
beforeAll(() => initSqlJs());

describe.each(PLATFORMS)('key-value stores on %s', platform => {
  it.each(['settingsStore', 'secureStore'])(
    '%s keeps each key apart',
    async name => {
      const store = startPhone(platform).device[name];
      await store.setItem('first', '1');
      await store.setItem('second', '2');
      await store.removeItem('first');
      expect(await store.getItem('first')).toBeNull();
      expect(await store.getItem('second')).toBe('2');
      expect(await store.getAllKeys()).toEqual(['second']);
    }
  );

  it('keeps a secret on this phone, readable under the locked screen', async () => {
    const { device, modules } = startPhone(platform);
    await device.secureStore.setItem('host', 'token');
    expect([...modules.RNKeychainManager.items.values()]).toMatchObject([
      {
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      },
    ]);
  });

  it('does not list keychain items that it did not write', async () => {
    const { device, modules } = startPhone(platform);
    modules.RNKeychainManager.items.set('system.item', {});
    expect(await device.secureStore.getAllKeys()).toEqual([]);
  });
});

describe.each(PLATFORMS)('SQLite on %s', platform => {
  const INSERT = 'INSERT INTO notes VALUES (?, ?)';

  async function openDatabase() {
    const database =
      await startPhone(platform).device.sqlite.openDatabase('test.db');
    const executeBatch = statements =>
      awaitWithTimers(database.executeBatch(statements));
    const queryRows = (...args) => awaitWithTimers(database.queryRows(...args));
    await executeBatch([['CREATE TABLE notes (id INTEGER UNIQUE, text TEXT)']]);
    return { database, executeBatch, queryRows };
  }

  it('reads back the rows that it wrote', async () => {
    const { executeBatch, queryRows } = await openDatabase();
    await executeBatch([
      [INSERT, [1, 'one']],
      [INSERT, [1_800_000_000_000, null]],
    ]);
    expect(await queryRows('SELECT * FROM notes WHERE id > ?', [1])).toEqual([
      { id: 1_800_000_000_000, text: null },
    ]);
  });

  it('rolls back a batch in which one statement fails', async () => {
    const { executeBatch, queryRows } = await openDatabase();
    const statements = [1, 1, 2].map(id => [INSERT, [id, 'text']]);
    await expect(executeBatch(statements)).rejects.toThrow('UNIQUE constraint');
    expect(await queryRows('SELECT * FROM notes')).toEqual([]);
  });

  it('rejects a failed query with SQLite’s own message', async () => {
    const { queryRows } = await openDatabase();
    await expect(queryRows('SELECT * FROM absent')).rejects.toThrow(
      'no such table: absent'
    );
  });

  it('finishes a pending write before it closes', async () => {
    const { database } = await openDatabase();
    const results = await awaitWithTimers(
      Promise.allSettled([
        database.executeBatch([[INSERT, [1, 'one']]]),
        database.close(),
      ])
    );
    expect(results.map(({ status }) => status)).toEqual([
      'fulfilled',
      'fulfilled',
    ]);
  });

  it('rejects when the file cannot be opened', async () => {
    const { device, modules } = startPhone(platform);
    modules.SQLite.open.mockImplementation((_options, _onSuccess, onError) =>
      onError('Unable to open DB')
    );
    await expect(device.sqlite.openDatabase('test.db')).rejects.toThrow(
      'Could not open database: Unable to open DB'
    );
  });
});
