// Connects the two ends of the channel in memory, with manual frame delivery.

import {
  createPairingCode,
  derivePhoneId,
  openClientChannel,
  openServerChannel,
} from '../..';

export function createAuthority() {
  const pairTokens = new Map();
  const clock = { nowMs: 0 };
  const authority = {
    bridgeId: 'bridge-1',
    hostName: 'Studio',
    code: createPairingCode(() => clock.nowMs),
    clock,
    pairTokens,
    getPairingCode: () => authority.code,
    findPairToken: phoneId => pairTokens.get(phoneId),
    savePairing: token => pairTokens.set(derivePhoneId(token), token),
  };
  return authority;
}

export function openChannelPair(
  authority,
  credential = { code: authority.code.digits },
  cursor = null
) {
  const phone = { inbox: [], events: [], welcome: null, failure: null };
  const bridge = { inbox: [], decisions: [], phone: null, failure: null };
  const server = openServerChannel({
    authority,
    sendFrame: frame => phone.inbox.push(frame),
    onReady: value => (bridge.phone = value),
    onDecision: decision => bridge.decisions.push(decision),
    onFailure: reason => (bridge.failure = reason),
  });
  const client = openClientChannel({
    credential,
    cursor,
    phoneName: 'Test phone',
    sendFrame: frame => bridge.inbox.push(frame),
    onReady: welcome => (phone.welcome = welcome),
    onEvents: events => phone.events.push(...events),
    onFailure: reason => (phone.failure = reason),
  });

  function deliverRoundTrip() {
    bridge.inbox.splice(0).forEach(server.receiveFrame);
    phone.inbox.splice(0).forEach(client.receiveFrame);
  }

  function deliverAllFrames() {
    while (phone.inbox.length + bridge.inbox.length > 0) deliverRoundTrip();
  }

  return { phone, bridge, client, server, deliverRoundTrip, deliverAllFrames };
}

export function connectChannelPair(authority = createAuthority(), ...options) {
  const pair = openChannelPair(authority, ...options);
  pair.deliverAllFrames();
  return pair;
}

export function buildItem(text) {
  return {
    type: 'item',
    sessionId: 'session-1',
    id: 'item-1',
    seq: 1,
    kind: 'reply',
    text,
    toolName: null,
    toolStatus: null,
    createdAt: 0,
  };
}
