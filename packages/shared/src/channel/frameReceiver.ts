// Runs each incoming frame through the decoder and handler of the current step.

export interface FrameReceiver {
  receiveFrame: (frame: Uint8Array) => void;
  /**
   * Sets the step for the following frames. If decodeFrame throws, the receiver
   * stops and calls onInvalidFrame. An error in handleMessage propagates.
   */
  expectFrames<Message>(
    decodeFrame: (frame: Uint8Array) => Message,
    handleMessage: (message: Message) => void,
    onInvalidFrame: () => void
  ): void;
  stop(): void;
}

export function createFrameReceiver(): FrameReceiver {
  let handleFrame: ((frame: Uint8Array) => void) | null = null;

  return {
    receiveFrame: frame => handleFrame?.(frame),
    expectFrames(decodeFrame, handleMessage, onInvalidFrame) {
      handleFrame = frame => {
        let message;
        try {
          message = decodeFrame(frame);
        } catch {
          handleFrame = null;
          onInvalidFrame();
          return;
        }
        handleMessage(message);
      };
    },
    stop() {
      handleFrame = null;
    },
  };
}
