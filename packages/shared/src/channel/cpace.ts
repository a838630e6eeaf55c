// CPace with ristretto255 and SHA-512, in the initiator-responder setting of
// draft-irtf-cfrg-cpace. Each run lets the peer test one guess of the password.

import { ristretto255 } from '@noble/curves/ed25519';
import { bytesToNumberLE } from '@noble/curves/utils';
import { sha512 } from '@noble/hashes/sha2';
import { concatBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils';

const DOMAIN = 'CPaceRistretto255';
const SCALAR_BYTES = 32;
const SCALAR_BITS = 252;

export interface CpaceInput {
  password: Uint8Array;
  channelId: Uint8Array;
  sessionId: Uint8Array;
}

export interface CpaceMessage {
  share: Uint8Array;
  associatedData?: Uint8Array;
}

function encodeLeb128(value: number): number[] {
  return value < 0x80
    ? [value]
    : [(value & 0x7f) | 0x80, ...encodeLeb128(value >> 7)];
}

/** The draft's `lv_cat`. */
function concatWithLengths(...fields: Uint8Array[]): Uint8Array {
  return concatBytes(
    ...fields.flatMap(field => [
      Uint8Array.from(encodeLeb128(field.length)),
      field,
    ])
  );
}

function calculateGenerator({ password, channelId, sessionId }: CpaceInput) {
  const prefix = concatWithLengths(utf8ToBytes(DOMAIN), password);
  const padding = new Uint8Array(
    Math.max(0, sha512.blockLen - 1 - prefix.length)
  );
  const suffix = concatWithLengths(padding, channelId, sessionId);
  // noble's replacement for this deprecated method hashes its input again.
  return ristretto255.Point.hashToCurve(sha512(concatBytes(prefix, suffix)));
}

export function generateScalar(): bigint {
  const randomValue = bytesToNumberLE(randomBytes(SCALAR_BYTES));
  return BigInt.asUintN(SCALAR_BITS, randomValue);
}

export function calculateShare(input: CpaceInput, scalar: bigint): Uint8Array {
  return calculateGenerator(input).multiply(scalar).toBytes();
}

/** Throws if peerShare is not a group element, or is the identity. */
export function calculateSharedPoint(
  peerShare: Uint8Array,
  scalar: bigint
): Uint8Array {
  const peerPoint = ristretto255.Point.fromBytes(peerShare);
  if (peerPoint.equals(ristretto255.Point.ZERO)) {
    throw new Error('peerShare is the identity element');
  }
  return peerPoint.multiply(scalar).toBytes();
}

/** The draft's intermediate session key, ISK. */
export function deriveSessionKey(
  sessionId: Uint8Array,
  sharedPoint: Uint8Array,
  transcript: [initiator: CpaceMessage, responder: CpaceMessage]
): Uint8Array {
  return sha512(
    concatBytes(
      concatWithLengths(utf8ToBytes(`${DOMAIN}_ISK`), sessionId, sharedPoint),
      ...transcript.map(({ share, associatedData = new Uint8Array() }) =>
        concatWithLengths(share, associatedData)
      )
    )
  );
}
