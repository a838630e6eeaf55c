// Reassembles the messages of an established connection from its frames.

import type * as z from 'zod';

import { MAX_MESSAGE_LENGTH } from '../constants';
import type { FrameCipher } from './frames';

/** Messages that schema rejects are dropped: a newer peer may send them. */
export function createMessageReader<Message>(
  cipher: FrameCipher,
  schema: z.ZodType<Message>
) {
  let partialLine = '';

  return function readMessages(frame: Uint8Array): Message[] {
    const lines = (partialLine + cipher.decryptFrame(frame)).split('\n');
    partialLine = lines.pop() ?? '';
    if (partialLine.length > MAX_MESSAGE_LENGTH) {
      throw new Error(`message exceeds ${MAX_MESSAGE_LENGTH} characters`);
    }
    return lines.flatMap(line => {
      const result = schema.safeParse(JSON.parse(line));
      return result.success ? [result.data] : [];
    });
  };
}
