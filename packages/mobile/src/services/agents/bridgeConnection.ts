// One socket to a bridge: the handshake, the timeouts and back-pressure.

import {
  type BridgeEvent,
  type ClientChannel,
  type Credential,
  type Decision,
  IDLE_TIMEOUT_MS,
  openClientChannel,
  type Welcome,
} from '@nodkin/shared';

import { CONNECT_TIMEOUT_MS, LONG_TASK_MS } from '../../config/agents';
import type { Device } from '../../device';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import { formatEndpoint } from './pairingInput';
import type { BridgeEndpoint, ConnectionFailure } from './types';

/** Both platforms hide the phone's own name from apps. */
const PHONE_NAME = 'Nodkin app';

interface ConnectionOptions {
  endpoint: BridgeEndpoint;
  credential: Credential;
  cursor: string | null;
  onReady: (welcome: Welcome) => void;
  /** The next frame is not decrypted or acknowledged until this resolves. */
  onEvents?: (events: BridgeEvent[]) => Promise<void>;
  /** Called at most once, and never after `close`. */
  onClose: (failure: ConnectionFailure) => void;
}

export interface BridgeConnection {
  sendDecision(requestId: string, decision: Decision): boolean;
  close(): void;
}

export function openBridgeConnection(
  { clock, sockets }: Device,
  options: ConnectionOptions
): BridgeConnection {
  const yieldTimer = createRestartableTimer(clock);
  let channel: ClientChannel | null = null;
  let isClosed = false;
  let deadlineMs = clock.getMonotonicMs() + CONNECT_TIMEOUT_MS;
  let taskQueue = Promise.resolve();
  let eventHandling: Promise<void> | undefined;

  const socket = sockets.openSocket(
    `ws://${formatEndpoint(options.endpoint)}`,
    {
      onOpen: () => enqueueTask(openChannel),
      onFrame: frame => enqueueTask(() => channel?.receiveFrame(frame)),
      // Queued, so that a refusal that arrived before the close is read first.
      onClose: () => enqueueTask(() => failConnection('unreachable')),
    }
  );
  let cancelWatchdog = clock.setTimeout(checkDeadline, CONNECT_TIMEOUT_MS);

  function openChannel() {
    channel = openClientChannel({
      credential: options.credential,
      phoneName: PHONE_NAME,
      cursor: options.cursor,
      sendFrame: frame => socket.sendFrame(frame),
      onReady: options.onReady,
      onEvents(events) {
        eventHandling = options.onEvents?.(events);
      },
      onFailure: failConnection,
    });
  }

  async function runTask(task: () => void) {
    if (isClosed) return;
    const startMs = clock.getMonotonicMs();
    task();
    // The sensors and the lock share this thread, so they get a turn first.
    if (!isClosed && clock.getMonotonicMs() - startMs >= LONG_TASK_MS) {
      await new Promise<void>(resolve => yieldTimer.start(0, resolve));
    }
    await eventHandling;
  }

  function enqueueTask(task: () => void) {
    deadlineMs = clock.getMonotonicMs() + IDLE_TIMEOUT_MS;
    taskQueue = taskQueue
      .then(() => runTask(task))
      .catch(() => failConnection('invalid_frame'));
  }

  // A frame moves the deadline but not the timer: on iOS, even a cancelled
  // timer holds a background task until it is due.
  function checkDeadline() {
    const remainingMs = deadlineMs - clock.getMonotonicMs();
    if (remainingMs <= 0) failConnection('unreachable');
    else cancelWatchdog = clock.setTimeout(checkDeadline, remainingMs);
  }

  function close() {
    isClosed = true;
    channel = null;
    cancelWatchdog();
    yieldTimer.cancel();
    socket.close();
  }

  function failConnection(failure: ConnectionFailure) {
    if (isClosed) return;
    close();
    options.onClose(failure);
  }

  return {
    sendDecision: (requestId, decision) =>
      channel?.sendDecision(requestId, decision) ?? false,
    close,
  };
}
