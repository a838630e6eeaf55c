import type { SocketConnector } from './socket';

// SCAFFOLD: on the global WebSocket, for the phone and the browser alike.
export function createWebSocketConnector(): SocketConnector {
  return { openSocket: () => ({ sendFrame() {}, close() {} }) };
}
