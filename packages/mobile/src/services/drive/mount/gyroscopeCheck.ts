// Judges the gyroscope by whether its yaw follows the heading through turns.
// Some phones emulate one in software, and that reports braking as a tilt.

const MIN_TURN_RAD_PER_SEC = 0.05;
/** A faster change of heading is a glitch of the receiver. */
const MAX_TURN_RAD_PER_SEC = 0.8;
/** Sum of the turn rates compared: about half of a turn at a junction. */
const MIN_EVIDENCE = 0.7;
const MIN_RELIABLE_AGREEMENT = 0.75;
const MAX_USELESS_AGREEMENT = 0.5;
const RETENTION = 0.98;

/** A missing gyroscope is `unusable` too. */
export type GyroscopeStatus = 'unverified' | 'reliable' | 'unusable';

export function createGyroscopeCheck() {
  let agreementSum = 0;
  let evidence = 0;

  /** Both rates are in rad/s, over the same interval. */
  function compareYawRates(gyroscopeRate: number, headingRate: number): void {
    const turnRate = Math.abs(headingRate);
    if (turnRate < MIN_TURN_RAD_PER_SEC || turnRate > MAX_TURN_RAD_PER_SEC) {
      return;
    }
    // 1 for equal rates, and 0 for unrelated ones.
    const agreement =
      (2 * gyroscopeRate * headingRate) /
      (gyroscopeRate ** 2 + headingRate ** 2);
    agreementSum = agreementSum * RETENTION + turnRate * Math.max(agreement, 0);
    evidence = evidence * RETENTION + turnRate;
  }

  function getStatus(): GyroscopeStatus {
    if (evidence < MIN_EVIDENCE) return 'unverified';
    const agreement = agreementSum / evidence;
    if (agreement >= MIN_RELIABLE_AGREEMENT) return 'reliable';
    return agreement <= MAX_USELESS_AGREEMENT ? 'unusable' : 'unverified';
  }

  return { compareYawRates, getStatus };
}
