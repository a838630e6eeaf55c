// The WebSocket listener for phones, with its limits on unauthenticated peers.

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

import { HANDSHAKE_TIMEOUT_MS, MAX_FRAME_BYTES } from '@nodkin/shared';
import { WebSocketServer, type WebSocket } from 'ws';

import { MAX_HANDSHAKES, MAX_HANDSHAKES_PER_ADDRESS } from './config';
import { isLocalNetworkAddress } from './services/network/addresses';

const UPGRADE_REQUIRED_STATUS = 426;

export interface ListenOptions {
  /** Undefined listens on every interface. */
  host: string | undefined;
  port: number;
}

export async function startPhoneServer(
  { host, port }: ListenOptions,
  handleSocket: (socket: WebSocket, onAuthenticated: () => void) => void
) {
  const sockets = new Set<Socket>();
  const handshakeTimers = new Map<Socket, NodeJS.Timeout>();
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
  });
  const server = createServer((_request, response) => {
    response.writeHead(UPGRADE_REQUIRED_STATUS, { Connection: 'close' }).end();
  });

  function canAcceptPeer(address: string | undefined): boolean {
    const peerHandshakeCount = [...handshakeTimers.keys()].filter(
      socket => socket.remoteAddress === address
    ).length;
    return (
      address !== undefined &&
      handshakeTimers.size < MAX_HANDSHAKES &&
      peerHandshakeCount < MAX_HANDSHAKES_PER_ADDRESS &&
      isLocalNetworkAddress(address)
    );
  }

  function endHandshake(socket: Socket) {
    clearTimeout(handshakeTimers.get(socket));
    handshakeTimers.delete(socket);
  }

  server.on('connection', socket => {
    if (!canAcceptPeer(socket.remoteAddress)) return socket.destroy();
    sockets.add(socket);
    const timer = setTimeout(() => socket.destroy(), HANDSHAKE_TIMEOUT_MS);
    handshakeTimers.set(socket, timer);
    socket.on('close', () => {
      endHandshake(socket);
      sockets.delete(socket);
    });
  });
  server.on('upgrade', (request, socket, head) => {
    webSocketServer.handleUpgrade(request, socket, head, webSocket =>
      handleSocket(webSocket, () => endHandshake(request.socket))
    );
  });
  await once(server.listen({ host, port }), 'listening');

  return {
    address: server.address() as AddressInfo,
    stop: async () => {
      sockets.forEach(socket => socket.destroy());
      await new Promise(resolve => server.close(resolve));
    },
  };
}
