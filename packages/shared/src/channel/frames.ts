// A frame is one type byte followed by JSON, as plaintext or as ciphertext.

import { chacha20poly1305 } from '@noble/ciphers/chacha';
import { numberToBytesBE } from '@noble/curves/utils';
import { hkdf } from '@noble/hashes/hkdf';
import { sha256 } from '@noble/hashes/sha2';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils';
import { read as readUtf8 } from '@protobufjs/utf8';
import * as z from 'zod';

import { MAX_FRAME_BYTES } from '../constants';

const PLAINTEXT_FRAME = 0;
const ENCRYPTED_FRAME = 1;
const KEY_BYTES = 32;
const NONCE_BYTES = 12;

const messageListSchema = z.array(z.unknown());

export type Role = 'phone' | 'bridge';

export interface FrameCipher {
  encryptFrame(payload: unknown): Uint8Array;
  /** Throws unless frame is the peer's next frame, unaltered. */
  decryptFrame(frame: Uint8Array): unknown;
}

function encodeJson(payload: unknown): Uint8Array {
  return utf8ToBytes(JSON.stringify(payload));
}

function decodeJson(bytes: Uint8Array): unknown {
  // Hermes has no TextDecoder.
  return JSON.parse(readUtf8(bytes, 0, bytes.length));
}

function getFrameBody(frame: Uint8Array, expectedType: number): Uint8Array {
  if (frame.length > MAX_FRAME_BYTES) {
    throw new Error(`frame exceeds ${MAX_FRAME_BYTES} bytes`);
  }
  if (frame[0] !== expectedType) {
    throw new Error(`expected frame type ${expectedType}, got ${frame[0]}`);
  }
  return frame.subarray(1);
}

export function isPlaintextFrame(frame: Uint8Array): boolean {
  return frame[0] === PLAINTEXT_FRAME;
}

export function encodePlaintextFrame(payload: unknown): Uint8Array {
  return concatBytes(Uint8Array.of(PLAINTEXT_FRAME), encodeJson(payload));
}

export function decodePlaintextFrame(frame: Uint8Array): unknown {
  return decodeJson(getFrameBody(frame, PLAINTEXT_FRAME));
}

/**
 * The nonce is a counter that is never transmitted, so a replayed, dropped or
 * reordered frame fails authentication.
 */
function createCipherSequence(sessionKey: Uint8Array, sender: Role) {
  const key = hkdf(
    sha256,
    sessionKey,
    undefined,
    `nodkin ${sender}`,
    KEY_BYTES
  );
  let frameCount = 0;
  return () =>
    chacha20poly1305(key, numberToBytesBE(frameCount++, NONCE_BYTES));
}

export function createFrameCipher(
  sessionKey: Uint8Array,
  role: Role
): FrameCipher {
  const peerRole = role === 'phone' ? 'bridge' : 'phone';
  const getNextSendCipher = createCipherSequence(sessionKey, role);
  const getNextReceiveCipher = createCipherSequence(sessionKey, peerRole);
  return {
    encryptFrame(payload) {
      const ciphertext = getNextSendCipher().encrypt(encodeJson(payload));
      return concatBytes(Uint8Array.of(ENCRYPTED_FRAME), ciphertext);
    },
    decryptFrame(frame) {
      const ciphertext = getFrameBody(frame, ENCRYPTED_FRAME);
      return decodeJson(getNextReceiveCipher().decrypt(ciphertext));
    },
  };
}

/** Drops the entries that schema rejects, which a newer peer may send. */
export function parseKnownMessages<Message>(
  schema: z.ZodType<Message>,
  payload: unknown
): Message[] {
  return messageListSchema.parse(payload).flatMap(entry => {
    const result = schema.safeParse(entry);
    return result.success ? [result.data] : [];
  });
}
