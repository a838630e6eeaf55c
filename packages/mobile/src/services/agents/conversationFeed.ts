// The loaded part of one conversation: its newest page, older pages on request,
// and new items as they are stored.

import { Mutex } from 'async-mutex';
import { sortBy } from 'es-toolkit/array/sortBy';
import { unionBy } from 'es-toolkit/array/unionBy';

import {
  BULK_UPDATE_INTERVAL_MS,
  BULK_UPDATE_ITEM_COUNT,
  CONVERSATION_PAGE_ITEM_COUNT,
  CONVERSATION_UPDATE_INTERVAL_MS,
  CONVERSATION_WINDOW_ITEM_COUNT,
} from '../../config/agents';
import type { Clock } from '../../device/clock';
import type { Unsubscribe } from '../../device/subscription';
import { createThrottle } from '../../helpers/throttle';
import type { SessionStorage } from '../history/sessionStorage';
import type {
  ConversationItem,
  SessionChange,
  StoredSession,
} from '../history/types';

export interface ConversationSnapshot {
  status: 'loading' | 'ready' | 'failed';
  session: StoredSession | null;
  /** Oldest first. */
  items: ConversationItem[];
  hasOlder: boolean;
}

export type ConversationFeed = ReturnType<typeof createConversationFeed>;

function mergeItems(
  { items, hasOlder }: ConversationSnapshot,
  changedItems: ConversationItem[]
): ConversationItem[] {
  const merged = sortBy(
    unionBy(changedItems, items, item => item.id),
    ['seq', 'id']
  );
  // An item from before the loaded range would leave a gap after it.
  const startIndex = merged.findIndex(item => item.id === items[0]?.id);
  return hasOlder ? merged.slice(startIndex) : merged;
}

export function createConversationFeed(
  storage: SessionStorage,
  clock: Clock,
  sessionId: string
) {
  let snapshot: ConversationSnapshot = {
    status: 'loading',
    session: null,
    items: [],
    hasOlder: false,
  };
  let notifySubscriber: (() => void) | null = null;
  let isFollowing = true;
  let wasBulkUpdate = false;
  const changedItems = new Map<string, ConversationItem>();
  const mutex = new Mutex();

  /** Updates run in turn, so a page never overwrites a newer change. */
  function updateSnapshot(
    getChanges: () =>
      Partial<ConversationSnapshot> | Promise<Partial<ConversationSnapshot>>
  ) {
    void mutex.runExclusive(async () => {
      try {
        snapshot = { ...snapshot, ...(await getChanges()) };
      } catch {
        snapshot = { ...snapshot, status: 'failed' };
      }
      notifySubscriber?.();
    });
  }

  function loadNewestPage() {
    updateSnapshot(async () => {
      const [session, page] = await Promise.all([
        storage.loadSession(sessionId),
        storage.loadItems(sessionId, { limit: CONVERSATION_PAGE_ITEM_COUNT }),
      ]);
      return { ...page, session, status: 'ready' };
    });
  }

  function loadOlderPage() {
    const [before] = snapshot.items;
    if (!snapshot.hasOlder) return;
    updateSnapshot(async () => {
      if (snapshot.items[0]?.id !== before?.id) return {};
      const limit = CONVERSATION_PAGE_ITEM_COUNT;
      const page = await storage.loadItems(sessionId, { limit, before });
      return { ...page, items: [...page.items, ...snapshot.items] };
    });
  }

  function takeChangedItems() {
    const items = mergeItems(snapshot, [...changedItems.values()]);
    wasBulkUpdate = changedItems.size >= BULK_UPDATE_ITEM_COUNT;
    changedItems.clear();
    return isFollowing && items.length > CONVERSATION_WINDOW_ITEM_COUNT
      ? { items: items.slice(-CONVERSATION_WINDOW_ITEM_COUNT), hasOlder: true }
      : { items };
  }

  const throttle = createThrottle(clock, CONVERSATION_UPDATE_INTERVAL_MS, () =>
    updateSnapshot(takeChangedItems)
  );

  function handleChanges(changes: readonly SessionChange[]) {
    const change = changes.find(entry => entry.sessionId === sessionId);
    if (change?.isDeleted) {
      changedItems.clear();
      loadNewestPage();
    } else if (change !== undefined && change.items.length > 0) {
      change.items.forEach(item => changedItems.set(item.id, item));
      throttle.scheduleCall(
        wasBulkUpdate ? BULK_UPDATE_INTERVAL_MS : undefined
      );
    }
  }

  return {
    getSnapshot: () => snapshot,
    loadNewestPage,
    loadOlderPage,

    /** While the user reads older items, none of them is dropped from memory. */
    setFollowing: (value: boolean) => {
      isFollowing = value;
    },

    /** For one subscriber. Loading starts here. */
    subscribe: (onChange: () => void): Unsubscribe => {
      notifySubscriber = onChange;
      const unsubscribe = storage.subscribe(handleChanges);
      loadNewestPage();
      return () => {
        notifySubscriber = null;
        unsubscribe();
        throttle.cancelCall();
      };
    },
  };
}
