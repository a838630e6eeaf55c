// The JSON of a change file. Devices on different releases share these files,
// so its fields are versioned here, apart from those of the bridge's protocol.

import { AGENT_STATES, ITEM_KINDS, TOOL_STATUSES } from '@nodkin/shared';
import { z } from 'zod';

import { MAX_CHANGE_FILE_CHARS } from '../../config/history';
import { parseJson } from '../../helpers/parseJson';

const FORMAT_VERSION = 1;

const sessionSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  deviceId: z.string(),
  agentKind: z.string(),
  project: z.string(),
  state: z.enum(AGENT_STATES),
  tokPerSec: z.number(),
  startedAt: z.number(),
  updatedAt: z.number(),
  lastEventAt: z.number(),
  archived: z.boolean(),
});

const itemSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  seq: z.int(),
  kind: z.enum(ITEM_KINDS),
  text: z.string(),
  toolName: z.string().nullable(),
  toolStatus: z.enum(TOOL_STATUSES).nullable(),
  createdAt: z.number(),
});

const historyChangeSchema = z.object({
  kind: z.literal('history'),
  sessionId: z.string(),
  session: sessionSchema.nullable(),
  items: z.array(itemSchema).readonly(),
});

const tombstonesChangeSchema = z.object({
  kind: z.literal('tombstones'),
  tombstones: z.array(
    z.object({ sessionId: z.string(), updatedAt: z.number(), seq: z.int() })
  ),
});

const changeFileSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  change: z.discriminatedUnion('kind', [
    historyChangeSchema.refine(
      ({ sessionId, session, items }) =>
        (session === null || session.id === sessionId) &&
        items.every(item => item.sessionId === sessionId)
    ),
    tombstonesChangeSchema,
  ]),
});

export type HistoryChange = z.infer<typeof historyChangeSchema>;
export type Change = z.infer<typeof changeFileSchema>['change'];

export function serializeChange(change: Change): string {
  return JSON.stringify({ version: FORMAT_VERSION, change });
}

/** Returns null for a file that is damaged, too large or in a newer format. */
export function parseChange(content: string): Change | null {
  if (content.length > MAX_CHANGE_FILE_CHARS) return null;
  return parseJson(changeFileSchema, content)?.change ?? null;
}
