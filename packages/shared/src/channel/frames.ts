// A frame is one type byte, then JSON Lines as plaintext or as ciphertext.

import { chacha20poly1305 } from '@noble/ciphers/chacha';
import { numberToBytesBE } from '@noble/curves/utils';
import { hkdf } from '@noble/hashes/hkdf';
import { sha256 } from '@noble/hashes/sha2';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils';
import { read as readUtf8 } from '@protobufjs/utf8';

import { MAX_FRAME_BYTES } from '../constants';

const PLAINTEXT_FRAME = 0;
const ENCRYPTED_FRAME = 1;
const KEY_BYTES = 32;
const NONCE_BYTES = 12;

type Role = 'phone' | 'bridge';

export interface FrameCipher {
  /** payload is UTF-8 text. */
  encryptFrame(payload: Uint8Array): Uint8Array;
  /** Throws unless frame is the peer's next frame, unaltered. */
  decryptFrame(frame: Uint8Array): string;
}

export function encodeMessage(message: object): Uint8Array {
  return utf8ToBytes(`${JSON.stringify(message)}\n`);
}

function decodeText(bytes: Uint8Array): string {
  // Hermes has no TextDecoder.
  return readUtf8(bytes, 0, bytes.length);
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

export function encodePlaintextFrame(message: object): Uint8Array {
  return concatBytes(Uint8Array.of(PLAINTEXT_FRAME), encodeMessage(message));
}

export function decodePlaintextFrame(frame: Uint8Array): unknown {
  return JSON.parse(decodeText(getFrameBody(frame, PLAINTEXT_FRAME)));
}

/**
 * The nonce is a counter that is never transmitted, so a replayed, dropped or
 * reordered frame fails authentication.
 */
function createCipherSequence(sessionKey: Uint8Array, sender: Role) {
  const label = `nodkin ${sender}`;
  const key = hkdf(sha256, sessionKey, undefined, label, KEY_BYTES);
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
      const ciphertext = getNextSendCipher().encrypt(payload);
      return concatBytes(Uint8Array.of(ENCRYPTED_FRAME), ciphertext);
    },
    decryptFrame(frame) {
      const ciphertext = getFrameBody(frame, ENCRYPTED_FRAME);
      return decodeText(getNextReceiveCipher().decrypt(ciphertext));
    },
  };
}
