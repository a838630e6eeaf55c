// What the browser keeps for an installation of the app, across reloads.

import { clearBrowserSqlite } from './browserSqlite';

/** The installation that the workbench shows. */
export const APP_STORAGE_NAME = 'app';

/** A flat record whose assignments are saved in localStorage under `key`. */
export function createPersistentRecord<Fields extends object>(
  key: string,
  defaults: Fields
): Fields {
  const storedFields = JSON.parse(localStorage.getItem(key) ?? '{}') as object;
  return new Proxy(
    { ...defaults, ...storedFields },
    {
      set(fields, name, value) {
        Reflect.set(fields, name, value);
        localStorage.setItem(key, JSON.stringify(fields));
        return true;
      },
    }
  );
}

/** Removes the settings, secrets, permissions and databases of `storageName`. */
export async function clearStorage(storageName: string): Promise<void> {
  Object.keys(localStorage)
    .filter(key => key.startsWith(`${storageName}/`))
    .forEach(key => localStorage.removeItem(key));
  await clearBrowserSqlite(storageName);
}
