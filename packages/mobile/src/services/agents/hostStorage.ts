// Stores each paired host in the settings store, and its pairToken in the
// secure store, both under the same key.

import { z } from 'zod';

import type { Device } from '../../device';
import { parseJson } from '../../helpers/parseJson';
import type { StoredHost } from './types';

const HOST_KEY_PREFIX = 'host.v1.';
const UNFOLLOWED_SESSIONS_KEY = 'unfollowedSessions.v1';

const hostSchema = z.object({
  id: z.string().min(1),
  label: z.string(),
  address: z.string().min(1),
  port: z.int().positive(),
  lastSeenAt: z.number(),
}) satisfies z.ZodType<StoredHost>;

const isHostKey = (key: string) => key.startsWith(HOST_KEY_PREFIX);
const getHostKey = (hostId: string) => HOST_KEY_PREFIX + hostId;

export type HostStorage = ReturnType<typeof createHostStorage>;

export function createHostStorage({ settingsStore, secureStore }: Device) {
  return {
    /** A record that cannot be parsed is skipped, and stays in storage. */
    async loadHosts(): Promise<StoredHost[]> {
      const keys = (await settingsStore.getAllKeys()).filter(isHostKey);
      const records = await Promise.all(
        keys.map(key => settingsStore.getItem(key))
      );
      return records.flatMap(json => parseJson(hostSchema, json) ?? []);
    },

    saveHost: (host: StoredHost) =>
      settingsStore.setItem(
        getHostKey(host.id),
        JSON.stringify(hostSchema.parse(host))
      ),

    async removeHost(hostId: string) {
      await secureStore.removeItem(getHostKey(hostId));
      await settingsStore.removeItem(getHostKey(hostId));
    },

    loadPairToken: (hostId: string) => secureStore.getItem(getHostKey(hostId)),

    savePairToken: (hostId: string, pairToken: string) =>
      secureStore.setItem(getHostKey(hostId), pairToken),

    /** iOS keeps keychain items after an uninstall, but not the settings. */
    async removeOrphanedTokens() {
      const settingsKeys = await settingsStore.getAllKeys();
      const orphanedKeys = (await secureStore.getAllKeys()).filter(
        key => isHostKey(key) && !settingsKeys.includes(key)
      );
      await Promise.all(orphanedKeys.map(key => secureStore.removeItem(key)));
    },

    async loadUnfollowedSessionIds(): Promise<string[]> {
      const json = await settingsStore.getItem(UNFOLLOWED_SESSIONS_KEY);
      return parseJson(z.array(z.string()), json) ?? [];
    },

    saveUnfollowedSessionIds: (sessionIds: readonly string[]) =>
      settingsStore.setItem(
        UNFOLLOWED_SESSIONS_KEY,
        JSON.stringify(sessionIds)
      ),
  };
}
