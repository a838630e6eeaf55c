// A KeyValueStore in localStorage, under a key prefix.

import type { KeyValueStore } from '@nodkin/mobile/src/device/storage';

export function createLocalStorageStore(prefix: string): KeyValueStore {
  return {
    getItem: key => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem: (key, value) =>
      Promise.resolve().then(() => localStorage.setItem(prefix + key, value)),
    removeItem: key => Promise.resolve(localStorage.removeItem(prefix + key)),
    getAllKeys: () =>
      Promise.resolve(
        Object.keys(localStorage)
          .filter(key => key.startsWith(prefix))
          .map(key => key.slice(prefix.length))
      ),
  };
}
