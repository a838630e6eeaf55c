// A WebSocket client that carries binary frames.

export interface SocketHandlers {
  onOpen: () => void;
  onFrame: (frame: Uint8Array) => void;
  /** Called once, for errors too. Not called after Socket.close. */
  onClose: () => void;
}

export interface Socket {
  sendFrame(frame: Uint8Array): void;
  close(): void;
}

export interface SocketConnector {
  openSocket(url: string, handlers: SocketHandlers): Socket;
}
