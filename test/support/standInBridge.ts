// A scripted bridge for tests: the real handshake on a loopback WebSocket, one
// random code, events that the test emits, and a record of the decisions.

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import {
  type BridgeEvent,
  createPairingCode,
  type DecisionMessage,
  derivePhoneId,
  HEARTBEAT_INTERVAL_MS,
  type ItemEvent,
  openServerChannel,
  type PairingAuthority,
  type RequestEvent,
  type ResolvedEvent,
  type ServerChannel,
  type SessionEvent,
} from '@nodkin/shared';
import { type WebSocket, WebSocketServer } from 'ws';

const HOST = '127.0.0.1';
const DEFAULT_SESSION_ID = 'session-1';

export async function startStandInBridge({
  hostName = 'Test computer',
  confirmsDecisions = true,
} = {}) {
  const pairingCode = createPairingCode(Date.now);
  const pairTokens = new Map<string, string>();
  const authority: PairingAuthority = {
    bridgeId: randomUUID(),
    hostName,
    getPairingCode: () => pairingCode,
    findPairToken: phoneId => pairTokens.get(phoneId),
    savePairing: token => pairTokens.set(derivePhoneId(token), token),
  };
  const sessions = new Map<string, SessionEvent>();
  const requests = new Map<string, RequestEvent>();
  /** Every item event so far. The cursor is an index into it. */
  const itemLog: ItemEvent[] = [];
  const decisions: Omit<DecisionMessage, 'type'>[] = [];
  const channels = new Set<ServerChannel>();
  let requestCount = 0;
  let server: WebSocketServer;
  let port = 0;

  function broadcastEvents(events: BridgeEvent[]) {
    channels.forEach(channel => channel.sendEvents(events));
  }

  function listItemEvents(startIndex: number): BridgeEvent[] {
    return itemLog
      .slice(startIndex)
      .flatMap((item, index) => [
        item,
        { type: 'cursor', cursor: String(startIndex + index + 1) },
      ]);
  }

  function resolveRequest(
    requestId: string,
    outcome: ResolvedEvent['outcome'] = 'answered_on_computer'
  ) {
    if (requests.delete(requestId)) {
      broadcastEvents([{ type: 'resolved', requestId, outcome }]);
    }
  }

  function acceptSocket(socket: WebSocket) {
    const channel = openServerChannel({
      authority,
      sendFrame: frame => socket.send(frame),
      onReady({ cursor }) {
        channels.add(channel);
        channel.sendEvents([
          ...sessions.values(),
          ...requests.values(),
          ...listItemEvents(Number(cursor)),
        ]);
      },
      onDecision({ requestId, decision }) {
        decisions.push({ requestId, decision });
        if (!confirmsDecisions) return;
        resolveRequest(requestId, decision === 'allow' ? 'allowed' : 'denied');
      },
      onFailure: () => socket.close(),
    });
    const heartbeat = setInterval(channel.sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    socket.on('message', frame => channel.receiveFrame(frame as Buffer));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      clearInterval(heartbeat);
      channels.delete(channel);
    });
  }

  function dropConnections() {
    server.clients.forEach(socket => socket.terminate());
  }

  /** After close(), serves the same identity. A nextPort of 0 picks any port. */
  async function listen(nextPort = port) {
    server = new WebSocketServer({ host: HOST, port: nextPort });
    server.on('connection', acceptSocket);
    await once(server, 'listening');
    port = (server.address() as AddressInfo).port;
  }

  await listen();

  return {
    bridgeId: authority.bridgeId,
    code: pairingCode.digits,
    host: HOST,
    get port() {
      return port;
    },
    get address() {
      return `${HOST}:${port}`;
    },
    decisions,
    getConnectionCount: () => channels.size,

    /** Fields that are left out keep their previous values, except the times. */
    emitSession(fields: Partial<SessionEvent> = {}) {
      const { id = DEFAULT_SESSION_ID, ageMs = 0 } = fields;
      const updatedAt = fields.updatedAt ?? Date.now() - ageMs;
      const session: SessionEvent = {
        type: 'session',
        project: 'garden',
        agentKind: 'claude',
        state: 'thinking',
        tokPerSec: 0,
        startedAt: updatedAt,
        ...sessions.get(id),
        ...fields,
        id,
        updatedAt,
        ageMs,
      };
      sessions.set(id, session);
      broadcastEvents([session]);
      return session;
    },

    /** To change an item, emit the returned value again with other fields. */
    emitItem(fields: Partial<ItemEvent> = {}) {
      const seq = itemLog.length + 1;
      const isTool = fields.kind === 'tool';
      const item: ItemEvent = {
        type: 'item',
        sessionId: DEFAULT_SESSION_ID,
        id: `item-${seq}`,
        seq,
        kind: 'reply',
        text: `Item ${seq}`,
        toolName: isTool ? 'Bash' : null,
        toolStatus: isTool ? 'ok' : null,
        createdAt: Date.now(),
        ...fields,
      };
      itemLog.push(item);
      broadcastEvents(listItemEvents(itemLog.length - 1));
      return item;
    },

    emitRequest(fields: Partial<RequestEvent> = {}) {
      requestCount += 1;
      const request: RequestEvent = {
        type: 'request',
        id: `request-${requestCount}`,
        sessionId: DEFAULT_SESSION_ID,
        tool: 'Bash',
        summary: 'npm install',
        actionable: true,
        createdAt: Date.now(),
        expiresInMs: null,
        ...fields,
      };
      requests.set(request.id, request);
      broadcastEvents([request]);
      return request;
    },

    emitTimeout(requestId: string) {
      requests.delete(requestId);
      broadcastEvents([{ type: 'timeout', requestId }]);
    },

    resolveRequest,
    /** Sends events as they are, without recording them for later connections. */
    broadcastEvents,
    sendHeartbeat: () => channels.forEach(channel => channel.sendHeartbeat()),
    revokePairings() {
      pairTokens.clear();
      dropConnections();
    },
    dropConnections,
    listen,
    async close() {
      dropConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
}
