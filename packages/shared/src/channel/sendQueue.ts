// Batches events into small frames, and sends them as the phone acknowledges.

import { length as getUtf8Length } from '@protobufjs/utf8';

import { MAX_UNACKNOWLEDGED_FRAMES, TARGET_FRAME_BYTES } from '../constants';
import type { BridgeEvent } from '../messages';

type BridgeMessage = BridgeEvent | { type: 'heartbeat' };

interface Batch {
  messages: BridgeMessage[];
  byteCount: number;
}

export interface SendQueue {
  enqueueMessages(messages: BridgeMessage[]): void;
  acknowledgeFrame(): void;
  getQueuedFrameCount(): number;
}

export function createSendQueue(
  sendBatch: (messages: BridgeMessage[]) => void
): SendQueue {
  const batches: Batch[] = [];
  let unacknowledgedCount = 0;

  function appendMessage(message: BridgeMessage) {
    const byteCount = getUtf8Length(JSON.stringify(message));
    const lastBatch = batches[batches.length - 1];
    if (lastBatch && lastBatch.byteCount + byteCount <= TARGET_FRAME_BYTES) {
      lastBatch.messages.push(message);
      lastBatch.byteCount += byteCount;
    } else {
      batches.push({ messages: [message], byteCount });
    }
  }

  function flushBatches() {
    while (unacknowledgedCount < MAX_UNACKNOWLEDGED_FRAMES) {
      const batch = batches.shift();
      if (batch === undefined) return;
      unacknowledgedCount += 1;
      sendBatch(batch.messages);
    }
  }

  return {
    enqueueMessages(messages) {
      messages.forEach(appendMessage);
      flushBatches();
    },
    acknowledgeFrame() {
      unacknowledgedCount = Math.max(0, unacknowledgedCount - 1);
      flushBatches();
    },
    getQueuedFrameCount: () => batches.length,
  };
}
