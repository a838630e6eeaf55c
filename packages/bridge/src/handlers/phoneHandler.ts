// Runs one phone's WebSocket: the handshake, the heartbeat, its feed and its
// decisions.

import {
  type AuthenticatedPhone,
  type BridgeEvent,
  type DecisionMessage,
  HEARTBEAT_INTERVAL_MS,
  IDLE_TIMEOUT_MS,
  openServerChannel,
} from '@nodkin/shared';
import type { WebSocket } from 'ws';

import { MAX_QUEUE_FRAMES } from '../config';
import { getErrorMessage } from '../helpers/errors';
import type { Services } from '../services';
import { type PhoneFeed, startPhoneFeed } from '../services/phones/phoneFeed';
import type { PhoneConnection } from '../services/phones/phoneRegistry';

interface EstablishedLink {
  connection: PhoneConnection;
  feed: PhoneFeed;
  heartbeatTimer: NodeJS.Timeout;
  idleTimer: NodeJS.Timeout;
}

export function handlePhoneSocket(
  services: Services,
  socket: WebSocket,
  onAuthenticated: () => void
): void {
  const { phones, requests, onNotice } = services;
  let link: EstablishedLink | null = null;

  const channel = openServerChannel({
    authority: phones.authority,
    sendFrame: frame => socket.send(frame),
    onReady: establishLink,
    onDecision: applyDecision,
    onDrain: () => link?.feed.resume(),
    // close() flushes a refusal. An established link has nothing to flush.
    onFailure: () => (link ? closeLink() : socket.close()),
  });

  function closeLink() {
    socket.terminate();
    if (link === null) return;
    const { connection, feed, heartbeatTimer, idleTimer } = link;
    link = null;
    clearInterval(heartbeatTimer);
    clearTimeout(idleTimer);
    feed.stop();
    phones.removeConnection(connection);
  }

  function sendEvents(events: BridgeEvent[]) {
    channel.sendEvents(events);
    if (channel.getQueuedFrameCount() > MAX_QUEUE_FRAMES) socket.terminate();
  }

  function establishLink({ phoneId, cursor }: AuthenticatedPhone) {
    onAuthenticated();
    link = {
      connection: { phoneId, close: closeLink },
      feed: startPhoneFeed(services, { ...channel, sendEvents }, cursor),
      heartbeatTimer: setInterval(channel.sendHeartbeat, HEARTBEAT_INTERVAL_MS),
      idleTimer: setTimeout(closeLink, IDLE_TIMEOUT_MS),
    };
    phones.addConnection(link.connection);
  }

  function applyDecision({ requestId, decision }: DecisionMessage) {
    if (link === null || !phones.isPaired(link.connection.phoneId)) {
      return closeLink();
    }
    requests.decideRequest(requestId, decision);
  }

  socket.on('message', (frame: Buffer) => {
    link?.idleTimer.refresh();
    try {
      channel.receiveFrame(frame);
    } catch (error) {
      onNotice(`Closed a phone's connection: ${getErrorMessage(error)}`);
      closeLink();
    }
  });
  socket.on('error', closeLink);
  socket.on('close', closeLink);
}
