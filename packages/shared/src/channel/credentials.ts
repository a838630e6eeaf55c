// The long-term secret that a phone receives when it pairs.

import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, randomBytes } from '@noble/hashes/utils';

const PAIR_TOKEN_BYTES = 32;
const PHONE_ID_BYTES = 6;

export function generatePairToken(): string {
  return bytesToHex(randomBytes(PAIR_TOKEN_BYTES));
}

/** A public identifier for pairToken, from which it cannot be recovered. */
export function derivePhoneId(pairToken: string): string {
  const digest = sha256(`nodkin phone id ${pairToken}`);
  return bytesToHex(digest.subarray(0, PHONE_ID_BYTES));
}
