// Keeps one paired host connected: resumes from the stored cursor, and retries
// with exponential back-off.

import type { BridgeEvent, Decision, Welcome } from '@nodkin/shared';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import {
  FIRST_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
  OFFLINE_FAILURE_COUNT,
  REFETCH_DELAY_MS,
} from '../../config/agents';
import type { Device } from '../../device';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import {
  type BridgeConnection,
  openBridgeConnection,
} from './bridgeConnection';
import type { BridgeEndpoint, ConnectionFailure, StoredHost } from './types';

interface HostLinkOptions {
  host: StoredHost;
  loadPairToken: () => Promise<string | null>;
  loadCursor: () => Promise<string | null>;
  onConnected: (welcome: Welcome, endpoint: BridgeEndpoint) => void;
  /** Resolves to whether the events were stored. */
  storeEvents: (events: BridgeEvent[]) => Promise<boolean>;
  onDisconnected: () => void;
  onOffline: (failure: ConnectionFailure) => void;
}

export type HostLink = ReturnType<typeof startHostLink>;

export function startHostLink(device: Device, options: HostLinkOptions) {
  const { id: bridgeId, address, port } = options.host;
  const retryTimer = createRestartableTimer(device.clock);
  let verifiedEndpoint: BridgeEndpoint = { address, port };
  let discoveredEndpoint: BridgeEndpoint | null = null;
  let connection: BridgeConnection | null = null;
  let isConnected = false;
  let attemptId = 0;
  let failureCount = 0;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function abortAttempt() {
    attemptId += 1;
    retryTimer.cancel();
    connection?.close();
    connection = null;
  }

  function scheduleRetry(
    failure: ConnectionFailure,
    failedEndpoint: BridgeEndpoint
  ) {
    abortAttempt();
    // Discovery is not authenticated, so it never displaces the verified
    // endpoint: the attempts alternate between the two.
    const endpoint =
      failedEndpoint === verifiedEndpoint
        ? (discoveredEndpoint ?? verifiedEndpoint)
        : verifiedEndpoint;
    retryTimer.start(retryDelayMs, () => void openConnection(endpoint));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    if (isConnected) {
      isConnected = false;
      options.onDisconnected();
      return;
    }
    failureCount += 1;
    if (failureCount >= OFFLINE_FAILURE_COUNT) options.onOffline(failure);
  }

  function handleReady(welcome: Welcome, endpoint: BridgeEndpoint) {
    isConnected = true;
    failureCount = 0;
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    verifiedEndpoint = endpoint;
    discoveredEndpoint = null;
    options.onConnected(welcome, endpoint);
  }

  /** Once storage works again, a reconnection fetches what it had refused. */
  function createEventHandler() {
    let isStorageWorking = true;
    let refetchTimeMs = Infinity;
    return async (events: BridgeEvent[]) => {
      const nowMs = device.clock.getMonotonicMs();
      if (isStorageWorking && nowMs >= refetchTimeMs) {
        return scheduleRetry('unreachable', verifiedEndpoint);
      }
      if (events.length === 0) return;
      isStorageWorking = await options.storeEvents(events);
      if (!isStorageWorking) {
        refetchTimeMs = Math.min(refetchTimeMs, nowMs + REFETCH_DELAY_MS);
      }
    };
  }

  async function openConnection(endpoint: BridgeEndpoint) {
    abortAttempt();
    const currentAttemptId = attemptId;
    try {
      const [pairToken, cursor] = await Promise.all([
        options.loadPairToken(),
        options.loadCursor(),
      ]);
      if (currentAttemptId !== attemptId) return;
      if (pairToken === null) return scheduleRetry('not_paired', endpoint);
      connection = openBridgeConnection(device, {
        endpoint,
        credential: { bridgeId, pairToken },
        cursor,
        onReady: welcome => handleReady(welcome, endpoint),
        onEvents: createEventHandler(),
        onClose: failure => scheduleRetry(failure, endpoint),
      });
    } catch {
      // The secure store rejects until the first unlock after a reboot.
      if (currentAttemptId === attemptId)
        scheduleRetry('unreachable', endpoint);
    }
  }

  void openConnection(verifiedEndpoint);

  return {
    sendDecision: (requestId: string, decision: Decision) =>
      connection?.sendDecision(requestId, decision) ?? false,

    retryNow() {
      if (!isConnected)
        void openConnection(discoveredEndpoint ?? verifiedEndpoint);
    },

    tryDiscoveredEndpoint(endpoint: BridgeEndpoint) {
      if (isConnected || isEqual(endpoint, discoveredEndpoint)) return;
      const isBeingTried =
        isEqual(endpoint, verifiedEndpoint) && !retryTimer.isPending();
      if (isBeingTried) return;
      discoveredEndpoint = endpoint;
      void openConnection(endpoint);
    },

    stop() {
      isConnected = false;
      abortAttempt();
    },
  };
}
