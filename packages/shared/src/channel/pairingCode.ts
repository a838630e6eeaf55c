// A random code that works once, expires, and allows a few wrong attempts.

import { bytesToNumberBE } from '@noble/curves/utils';
import { randomBytes } from '@noble/hashes/utils';

import {
  MAX_PAIRING_ATTEMPTS,
  PAIRING_CODE_DIGITS,
  PAIRING_CODE_LIFETIME_MS,
} from '../constants';

/** Enough that the bias of the modulo is negligible. */
const RANDOM_BYTES = 16;

export interface PairingCode {
  readonly digits: string;
  isValid(): boolean;
  recordWrongAttempt(): void;
  /** Consumes the code. Returns false if it was no longer valid. */
  redeem(): boolean;
}

export function createPairingCode(getNowMs: () => number): PairingCode {
  const value =
    bytesToNumberBE(randomBytes(RANDOM_BYTES)) %
    BigInt(10 ** PAIRING_CODE_DIGITS);
  const expiresAtMs = getNowMs() + PAIRING_CODE_LIFETIME_MS;
  let remainingAttempts = MAX_PAIRING_ATTEMPTS;
  const isValid = () => remainingAttempts > 0 && getNowMs() < expiresAtMs;

  return {
    digits: value.toString().padStart(PAIRING_CODE_DIGITS, '0'),
    isValid,
    recordWrongAttempt() {
      remainingAttempts -= 1;
    },
    redeem() {
      const wasValid = isValid();
      remainingAttempts = 0;
      return wasValid;
    },
  };
}
