// Removes the bubble of a finished session that the user has deleted, also when
// a bridge reports that session again.

import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import type { ListenerContext } from '../types';
import { selectSession } from './agentSelectors';
import { removeSession } from './agentsSlice';

export function startDeletedSessionListener({
  store,
  services,
}: ListenerContext): Unsubscribe {
  const { storage } = services.history;
  const hasFinishedBubble = (sessionId: string) =>
    selectSession(store.getState(), sessionId)?.state === 'done';

  async function removeBubbleIfDeleted(sessionId: string) {
    if (!hasFinishedBubble(sessionId)) return;
    const isDeleted = await storage.isSessionDeleted(sessionId);
    // A new turn may have started during the query.
    if (isDeleted && hasFinishedBubble(sessionId)) {
      store.dispatch(removeSession(sessionId));
    }
  }

  return combineSubscriptions([
    storage.subscribe(changes => {
      for (const { sessionId, isDeleted } of changes) {
        if (isDeleted) void removeBubbleIfDeleted(sessionId);
      }
    }),
    services.agents.events.on('sessions', sessions => {
      for (const { id } of sessions) void removeBubbleIfDeleted(id);
    }),
  ]);
}
