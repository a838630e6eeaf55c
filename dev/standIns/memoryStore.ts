// A KeyValueStore in memory.

import type { KeyValueStore } from '@nodkin/mobile/src/device/storage';

export function createMemoryStore() {
  const entries = new Map<string, string>();
  const store: KeyValueStore = {
    getItem: key => Promise.resolve(entries.get(key) ?? null),
    setItem(key, value) {
      entries.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      entries.delete(key);
      return Promise.resolve();
    },
    getAllKeys: () => Promise.resolve([...entries.keys()]),
  };
  return { ...store, entries };
}
