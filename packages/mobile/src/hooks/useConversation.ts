// The loaded items of a session, kept up to date.

import { useMemo, useSyncExternalStore } from 'react';

import { useRuntime } from '../context/RuntimeContext';
import { createConversationFeed } from '../services/agents/conversationFeed';

export function useConversation(sessionId: string) {
  const { services, device } = useRuntime();
  const feed = useMemo(
    () =>
      createConversationFeed(services.history.storage, device.clock, sessionId),
    [services, device, sessionId]
  );
  const snapshot = useSyncExternalStore(feed.subscribe, feed.getSnapshot);
  return { feed, snapshot };
}
