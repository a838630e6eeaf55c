// Packs messages into small frames, and sends them as the phone acknowledges.

import { concatBytes } from '@noble/hashes/utils';

import {
  MAX_FRAME_PAYLOAD_BYTES,
  MAX_UNACKNOWLEDGED_FRAMES,
} from '../constants';
import type { BridgeEvent } from '../messages';
import { encodeMessage } from './frames';

type BridgeMessage = BridgeEvent | { type: 'heartbeat' };

interface Payload {
  parts: Uint8Array[];
  byteCount: number;
}

export interface SendQueue {
  enqueueMessages(messages: BridgeMessage[]): void;
  acknowledgeFrame(): void;
  getQueuedFrameCount(): number;
}

function isUtf8ContinuationByte(byte = 0): boolean {
  return (byte & 0xc0) === 0x80;
}

/** Splits between characters, so that each frame can be decoded by itself. */
function splitIntoParts(bytes: Uint8Array): Uint8Array[] {
  if (bytes.length <= MAX_FRAME_PAYLOAD_BYTES) return [bytes];
  let index = MAX_FRAME_PAYLOAD_BYTES;
  while (isUtf8ContinuationByte(bytes[index])) index -= 1;
  return [bytes.subarray(0, index), ...splitIntoParts(bytes.subarray(index))];
}

export function createSendQueue(
  sendPayload: (payload: Uint8Array) => void
): SendQueue {
  const payloads: Payload[] = [];
  let unacknowledgedCount = 0;

  function appendPart(part: Uint8Array) {
    const last = payloads[payloads.length - 1];
    if (last && last.byteCount + part.length <= MAX_FRAME_PAYLOAD_BYTES) {
      last.parts.push(part);
      last.byteCount += part.length;
    } else {
      payloads.push({ parts: [part], byteCount: part.length });
    }
  }

  function flushPayloads() {
    while (unacknowledgedCount < MAX_UNACKNOWLEDGED_FRAMES) {
      const payload = payloads.shift();
      if (payload === undefined) return;
      unacknowledgedCount += 1;
      sendPayload(concatBytes(...payload.parts));
    }
  }

  return {
    enqueueMessages(messages) {
      messages.map(encodeMessage).flatMap(splitIntoParts).forEach(appendPart);
      flushPayloads();
    },
    acknowledgeFrame() {
      unacknowledgedCount = Math.max(0, unacknowledgedCount - 1);
      flushPayloads();
    },
    getQueuedFrameCount: () => payloads.length,
  };
}
