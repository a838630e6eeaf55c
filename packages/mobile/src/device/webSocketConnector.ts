// A SocketConnector on the standard WebSocket, for the phone and the browser.

import type { Socket, SocketConnector, SocketHandlers } from './socket';

const OPEN_READY_STATE = 1;

export function createWebSocketConnector(
  createWebSocket = (url: string) => new WebSocket(url)
): SocketConnector {
  function openSocket(url: string, handlers: SocketHandlers): Socket {
    // React Native supports binaryType, but its type declarations omit it.
    const webSocket = Object.assign(createWebSocket(url), {
      binaryType: 'arraybuffer',
    });
    let isClosed = false;

    webSocket.onopen = () => {
      // Android ignores close() while connecting, and opens the socket later.
      if (isClosed) webSocket.close();
      else handlers.onOpen();
    };
    webSocket.onmessage = ({ data }) => {
      if (isClosed || typeof data === 'string') return;
      handlers.onFrame(new Uint8Array(data as ArrayBuffer));
    };
    webSocket.onclose = webSocket.onerror = () => {
      if (isClosed) return;
      isClosed = true;
      handlers.onClose();
    };

    return {
      sendFrame(frame) {
        if (webSocket.readyState !== OPEN_READY_STATE) return;
        webSocket.send(frame.slice());
      },
      close() {
        isClosed = true;
        webSocket.close();
      },
    };
  }

  return { openSocket };
}
