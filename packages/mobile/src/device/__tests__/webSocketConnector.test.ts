import { createWebSocketConnector } from '../webSocketConnector';

function openSocket() {
  const webSocket = { readyState: 0, send: jest.fn(), close: jest.fn() };
  const handlers = {
    onOpen: jest.fn(),
    onFrame: jest.fn(),
    onClose: jest.fn(),
  };
  const connector = createWebSocketConnector(() => webSocket);
  const socket = connector.openSocket('ws://127.0.0.1:1', handlers);
  return { webSocket, handlers, socket };
}

describe('the WebSocket connector', () => {
  it('closes a socket that Android opens after close()', () => {
    const { webSocket, handlers, socket } = openSocket();
    socket.close();
    webSocket.onopen();
    expect(webSocket.close).toHaveBeenCalledTimes(2);
    expect(handlers.onOpen).not.toHaveBeenCalled();
  });

  it('reports an error and the close that follows it once', () => {
    const { webSocket, handlers } = openSocket();
    webSocket.onerror();
    webSocket.onclose();
    expect(handlers.onClose).toHaveBeenCalledTimes(1);
  });

  it('reports nothing after close()', () => {
    const { webSocket, handlers, socket } = openSocket();
    socket.close();
    webSocket.onmessage({ data: new ArrayBuffer(1) });
    webSocket.onclose();
    expect(handlers.onFrame).not.toHaveBeenCalled();
    expect(handlers.onClose).not.toHaveBeenCalled();
  });
});
