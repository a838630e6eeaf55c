// Statements for the items table.

import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';

import type { SqlStatement } from '../../../device/sqlite';
import type { HistoryDatabase } from '../historyDatabase';
import type { ConversationItem } from '../types';
import {
  buildRowWrites,
  formatPlaceholders,
  MAX_PARAMETER_COUNT,
} from './statements';

export const ITEM_COLUMNS = `id, session_id AS sessionId, seq, kind, text,
  tool_name AS toolName, tool_status AS toolStatus, created_at AS createdAt`;

/** Each item adds its id and at most one session id. */
const ITEMS_PER_LOOKUP = Math.floor(MAX_PARAMETER_COUNT / 2);

export interface ItemPageOptions {
  limit: number;
  /** The oldest item that the caller has. Omit it for the newest page. */
  before?: Pick<ConversationItem, 'seq' | 'id'>;
}

export interface ItemPage {
  /** In ascending `seq`. */
  items: ConversationItem[];
  hasOlder: boolean;
}

export async function queryItemPage(
  database: HistoryDatabase,
  sessionId: string,
  { limit, before = { seq: Number.MAX_SAFE_INTEGER, id: '' } }: ItemPageOptions
): Promise<ItemPage> {
  const rows = await database.queryRows<ConversationItem>(
    `SELECT ${ITEM_COLUMNS} FROM items
      WHERE session_id = ? AND seq <= ? AND (seq < ? OR id < ?)
      ORDER BY seq DESC, id DESC LIMIT ?`,
    [sessionId, before.seq, before.seq, before.id, limit + 1]
  );
  return {
    items: rows.slice(0, limit).reverse(),
    hasOlder: rows.length > limit,
  };
}

/** Returns at least the stored version of each of `items` that has one. */
export async function queryStoredVersions(
  database: HistoryDatabase,
  items: readonly ConversationItem[]
): Promise<ConversationItem[]> {
  const storedItems: ConversationItem[] = [];
  for (const lookupItems of chunk(items, ITEMS_PER_LOOKUP)) {
    const sessionIds = uniq(lookupItems.map(item => item.sessionId));
    const itemIds = lookupItems.map(item => item.id);
    const rows = await database.queryRows<ConversationItem>(
      `SELECT ${ITEM_COLUMNS} FROM items
        WHERE session_id IN ${formatPlaceholders(sessionIds)}
        AND id IN ${formatPlaceholders(itemIds)}`,
      [...sessionIds, ...itemIds]
    );
    storedItems.push(...rows);
  }
  return storedItems;
}

export function buildItemWrites(
  items: readonly ConversationItem[],
  isSynced: boolean
): SqlStatement[] {
  return buildRowWrites(
    'items',
    items.map(item => ({
      session_id: item.sessionId,
      id: item.id,
      seq: item.seq,
      kind: item.kind,
      tool_name: item.toolName,
      tool_status: item.toolStatus,
      created_at: item.createdAt,
      is_synced: Number(isSynced),
      // SQLite's length() and substr() stop at the first NUL.
      text: item.text.replaceAll('\0', '\uFFFD'),
    }))
  );
}
