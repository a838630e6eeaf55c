// What one phone has received. It refers only to the transcripts themselves, so
// it stays valid when the bridge restarts.

import { createHash } from 'node:crypto';

import * as z from 'zod';

import {
  CURSOR_LAG_MS,
  MAX_CURSOR_ENTRIES,
  NEW_PHONE_HISTORY_MS,
} from '../../config';
import { createBoundedMap } from '../../helpers/boundedMap';
import { parseJson } from '../../helpers/json';

const CURSOR_VERSION = 1;
const FILE_KEY_LENGTH = 8;

const storedCursorSchema = z.object({
  version: z.literal(CURSOR_VERSION),
  /** The revision of every file that has no entry. */
  baseRevision: z.int(),
  revisions: z.record(z.string(), z.int()),
});

function getFileKey(path: string): string {
  const digest = createHash('sha256').update(path).digest('base64url');
  return digest.slice(0, FILE_KEY_LENGTH);
}

/** A missing or unreadable text gives the cursor of a new phone. */
export function parseCursor(text: string | null) {
  const stored = storedCursorSchema.safeParse(parseJson(text ?? '')).data;
  const revisions = createBoundedMap<number>(MAX_CURSOR_ENTRIES);
  for (const [key, revision] of Object.entries(stored?.revisions ?? {})) {
    revisions.set(key, revision);
  }
  // The minimum covers a computer whose clock has since been set back.
  let baseRevision = stored
    ? Math.min(stored.baseRevision, Date.now() - CURSOR_LAG_MS)
    : Date.now() - NEW_PHONE_HISTORY_MS;

  return {
    getBaseRevision: () => baseRevision,
    getRevision: (path: string) =>
      revisions.get(getFileKey(path)) ?? baseRevision,

    setRevision(path: string, revision: number) {
      revisions.set(getFileKey(path), revision);
    },

    /** Call only when the phone has been sent everything written before atMs. */
    advanceBase(atMs: number) {
      baseRevision = atMs - CURSOR_LAG_MS;
    },

    serialize(): string {
      const newerEntries = [...revisions].filter(
        ([, revision]) => revision > baseRevision
      );
      return JSON.stringify({
        version: CURSOR_VERSION,
        baseRevision,
        revisions: Object.fromEntries(newerEntries),
      } satisfies z.infer<typeof storedCursorSchema>);
    },
  };
}
