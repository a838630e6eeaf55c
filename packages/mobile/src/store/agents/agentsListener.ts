// Copies the agent services' state into the store, and ages the live sessions.

import { SESSION_AGING_INTERVAL_MS } from '../../config/agents';
import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import { observeStore } from '../observeStore';
import type { ListenerContext } from '../types';
import { selectIsLinkEnabled } from './agentSelectors';
import {
  ageSessions,
  clearSessions,
  setHasWifi,
  setHosts,
  setRequests,
  updateSessions,
} from './agentsSlice';
import { startApprovalListener } from './approvalListener';
import { startDeletedSessionListener } from './deletedSessionListener';
import { loadHosts } from './hostThunks';

function startSessionAging({ store, device: { clock } }: ListenerContext) {
  let cancelTimer: Unsubscribe | null = null;

  function setTimerRunning(isRunning: boolean) {
    cancelTimer?.();
    cancelTimer = isRunning
      ? clock.setInterval(
          () => store.dispatch(ageSessions(clock.getMonotonicMs())),
          SESSION_AGING_INTERVAL_MS
        )
      : null;
  }

  return combineSubscriptions([
    observeStore(
      store,
      state => state.agents.sessions.length > 0,
      setTimerRunning
    ),
    // A mode that closes the link keeps no session, and so no timer.
    observeStore(
      store,
      state => state.agents.sessions.length > 0 && !selectIsLinkEnabled(state),
      mustClear => {
        if (mustClear) store.dispatch(clearSessions());
      }
    ),
    () => setTimerRunning(false),
  ]);
}

export function startAgentsListener(context: ListenerContext): Unsubscribe {
  const { store, services, device } = context;
  const { events } = services.agents;
  const unsubscribe = combineSubscriptions([
    events.on('hosts', hosts => store.dispatch(setHosts(hosts))),
    events.on('sessions', sessions => {
      const nowMs = device.clock.getMonotonicMs();
      store.dispatch(updateSessions({ sessions, nowMs }));
    }),
    events.on('requests', requests => store.dispatch(setRequests(requests))),
    events.on('wifi', hasWifi => store.dispatch(setHasWifi(hasWifi))),
    startSessionAging(context),
    startDeletedSessionListener(context),
    startApprovalListener(context),
  ]);
  void store.dispatch(loadHosts());
  return unsubscribe;
}
