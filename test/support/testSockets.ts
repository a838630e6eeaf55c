// The app's socket connector on the ws package, since Node 20 has no WebSocket.

import WebSocket from 'ws';

import { createWebSocketConnector } from '../../packages/mobile/src/device/webSocketConnector';

export function createTestSockets() {
  /** The URL of every connection attempt. */
  const attemptedUrls = [];
  const webSockets = new Set();
  const connector = createWebSocketConnector(url => {
    if (new URL(url).hostname !== '127.0.0.1') {
      throw new Error(`Tests may connect to 127.0.0.1 only, not to ${url}`);
    }
    const webSocket = new WebSocket(url);
    attemptedUrls.push(url);
    webSockets.add(webSocket);
    webSocket.on('close', () => webSockets.delete(webSocket));
    return webSocket;
  });
  return {
    ...connector,
    attemptedUrls,
    /** Counts those that are still connecting too. */
    countOpenSockets: () =>
      [...webSockets].filter(({ readyState }) => readyState <= WebSocket.OPEN)
        .length,
  };
}
