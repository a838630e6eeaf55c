// Alerts the user to new requests and unconfirmed decisions, and denies the
// request that the banner shows when the user leaves the app.

import { uniq } from 'es-toolkit/array/uniq';
import { noop } from 'es-toolkit/function/noop';

import { REQUEST_BURST_GAP_MS } from '../../config/agents';
import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import type { PendingRequest } from '../../services/agents/types';
import { selectIsLocked } from '../drive/driveSlice';
import { showError } from '../notices/noticesSlice';
import { observeStore } from '../observeStore';
import { selectIsForeground } from '../system/systemSlice';
import type { ListenerContext, RootState } from '../types';
import {
  selectBannerRequests,
  selectHost,
  selectRequests,
  selectSession,
} from './agentSelectors';
import { sendDecision } from './decisionThunks';

const NOTIFICATION_ID = 'input-needed';
const MAX_SEEN_REQUEST_COUNT = 500;

/**
 * Returns a function that tells whether any request is new to it. Each new
 * connection repeats the open requests, which must not alert again.
 */
function createNewRequestDetector() {
  let seenKeys: string[] = [];
  return (requests: PendingRequest[]): boolean => {
    const allKeys = uniq([...seenKeys, ...requests.map(({ key }) => key)]);
    const hasNewRequest = allKeys.length > seenKeys.length;
    seenKeys = allKeys.slice(-MAX_SEEN_REQUEST_COUNT);
    return hasNewRequest;
  };
}

/** The lock screen shows this, so it never holds the command. */
function getNotificationBody(state: RootState): string {
  const projects = uniq(
    selectRequests(state).map(
      request => selectSession(state, request.sessionId)?.project
    )
  ).filter(Boolean);
  return projects.length === 0
    ? 'An agent is waiting for you.'
    : `Waiting for you in ${projects.join(', ')}.`;
}

function startAlerts({ store, services, device }: ListenerContext) {
  const { alerts } = services.sound;
  const detectNewRequest = createNewRequestDetector();
  const detectUnspokenRequest = createNewRequestDetector();
  let lastArrivalMs = -Infinity;
  let isNotificationShown = false;

  function detectBurstStart(requests: PendingRequest[]): boolean {
    if (!detectNewRequest(requests)) return false;
    const previousArrivalMs = lastArrivalMs;
    lastArrivalMs = device.clock.getMonotonicMs();
    return lastArrivalMs - previousArrivalMs >= REQUEST_BURST_GAP_MS;
  }

  // A notifier fails when notifications are off, and the banner still shows.
  function updateNotification(hasRequests: boolean, isBurstStart: boolean) {
    if (hasRequests && (isBurstStart || !isNotificationShown)) {
      const body = getNotificationBody(store.getState());
      device.notifier
        .show({ id: NOTIFICATION_ID, title: 'Input needed', body })
        .catch(noop);
    } else if (!hasRequests && isNotificationShown) {
      device.notifier.cancel(NOTIFICATION_ID).catch(noop);
    }
    isNotificationShown = hasRequests;
  }

  function handleRequests(requests: PendingRequest[]) {
    const state = store.getState();
    const isBurstStart = detectBurstStart(requests);
    updateNotification(requests.length > 0, isBurstStart);
    // In the background, the notification carries the sound.
    if (!selectIsForeground(state)) return;
    if (!selectIsLocked(state)) {
      if (isBurstStart) alerts.playChime();
    } else if (detectUnspokenRequest(requests) && isBurstStart) {
      alerts.speakInputNeeded();
    }
  }

  function handleLockChange(isLocked: boolean) {
    if (isLocked && detectUnspokenRequest(selectRequests(store.getState()))) {
      alerts.speakInputNeeded();
    }
  }

  return combineSubscriptions([
    observeStore(store, selectRequests, handleRequests),
    observeStore(store, selectIsLocked, handleLockChange),
  ]);
}

function startDenyOnLeave({ store }: ListenerContext) {
  return observeStore(
    store,
    selectIsForeground,
    (isForeground, wasForeground) => {
      const [request] = selectBannerRequests(store.getState());
      if (wasForeground && !isForeground && request !== undefined) {
        store.dispatch(sendDecision(request.key, 'deny'));
      }
    }
  );
}

/** The banner closes on expiry just as it does on a confirmation. */
function startUnconfirmedNotices({ store, services }: ListenerContext) {
  return services.agents.events.on('unconfirmedDecision', hostId => {
    const state = store.getState();
    const host = selectHost(state, hostId);
    // The message would draw a driver's eyes from the road.
    if (host === undefined || selectIsLocked(state)) return;
    store.dispatch(
      showError(
        `${host.label} did not confirm your answer. Check the request there.`
      )
    );
  });
}

export function startApprovalListener(context: ListenerContext): Unsubscribe {
  return combineSubscriptions([
    startAlerts(context),
    startDenyOnLeave(context),
    startUnconfirmedNotices(context),
  ]);
}
