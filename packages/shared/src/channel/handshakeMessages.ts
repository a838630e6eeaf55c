// The handshake: hello, challenge, then the encrypted proof and welcome.

import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils';
import * as z from 'zod';

import { MAX_NAME_LENGTH, PROTOCOL_VERSION } from '../constants';
import { cursorSchema } from '../messages';
import type { CpaceInput } from './cpace';

export const HELLO_NONCE_BYTES = 32;

const hex32BytesSchema = z.string().regex(/^[0-9a-f]{64}$/);
const nameSchema = z.string().max(MAX_NAME_LENGTH);

/** The part of hello that no protocol version may change. */
export const helloVersionSchema = z.object({
  type: z.literal('hello'),
  version: z.int(),
});

export const helloSchema = helloVersionSchema.extend({
  nonce: hex32BytesSchema,
  share: hex32BytesSchema,
  /** Selects a pairToken. Null when the phone proves the pairing code. */
  pairing: z.object({ bridgeId: nameSchema, phoneId: nameSchema }).nullable(),
});

export const refusalSchema = z.object({
  type: z.literal('refusal'),
  reason: z.enum([
    'wrong_code',
    'not_paired',
    'wrong_bridge',
    'unsupported_version',
  ]),
});

export const helloReplySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('challenge'), share: hex32BytesSchema }),
  refusalSchema,
]);

export const proofSchema = z.object({
  type: z.literal('proof'),
  phoneName: nameSchema,
  cursor: cursorSchema.nullable(),
});

export const welcomeSchema = z.object({
  type: z.literal('welcome'),
  bridgeId: nameSchema.min(1),
  hostName: nameSchema,
  /** Set only on the connection that proved the pairing code. */
  pairToken: hex32BytesSchema.nullable(),
});

export type Hello = z.infer<typeof helloSchema>;
export type HelloReply = z.infer<typeof helloReplySchema>;
export type Proof = z.infer<typeof proofSchema>;
export type Welcome = z.infer<typeof welcomeSchema>;
export type RefusalReason = z.infer<typeof refusalSchema>['reason'];
export type ChannelFailure = RefusalReason | 'invalid_frame';

/** Binds the keys to the protocol version and to the plaintext ids in hello. */
export function createCpaceInput(
  password: string,
  { nonce, pairing }: Pick<Hello, 'nonce' | 'pairing'>
): CpaceInput {
  const ids = pairing === null ? [] : [pairing.bridgeId, pairing.phoneId];
  return {
    password: utf8ToBytes(password),
    channelId: utf8ToBytes(['nodkin', PROTOCOL_VERSION, ...ids].join('/')),
    sessionId: hexToBytes(nonce),
  };
}
