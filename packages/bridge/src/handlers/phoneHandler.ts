// Runs one phone's WebSocket: the handshake, the heartbeat, its feed and its
// decisions.

import {
  HEARTBEAT_INTERVAL_MS,
  openServerChannel,
  SILENCE_TIMEOUT_MS,
  type AuthenticatedPhone,
  type BridgeEvent,
  type DecisionMessage,
} from '@nodkin/shared';
import type { WebSocket } from 'ws';

import { MAX_QUEUE_FRAMES } from '../config';
import { getErrorMessage } from '../helpers/errors';
import type { Services } from '../services';
import { startPhoneFeed, type PhoneFeed } from '../services/phones/phoneFeed';
import type { PhoneConnection } from '../services/phones/phoneRegistry';

interface EstablishedLink {
  connection: PhoneConnection;
  feed: PhoneFeed;
  heartbeatTimer: NodeJS.Timeout;
  silenceTimer: NodeJS.Timeout;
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
    // A refusal must be flushed; an established link has nothing left to say.
    onFailure: () => (link ? closeLink() : socket.close()),
  });

  function closeLink() {
    socket.terminate();
    if (link === null) return;
    const { connection, feed, heartbeatTimer, silenceTimer } = link;
    link = null;
    clearInterval(heartbeatTimer);
    clearTimeout(silenceTimer);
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
      silenceTimer: setTimeout(closeLink, SILENCE_TIMEOUT_MS),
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
    link?.silenceTimer.refresh();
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
