// Judges the gyroscope by whether its yaw follows the heading through turns.
// Some phones emulate one in software, and that reports braking as a tilt.

const MIN_TURN_RAD_PER_SEC = 0.05;
/** A faster change of heading is a glitch of the receiver. */
const MAX_TURN_RAD_PER_SEC = 0.8;
/** Sum of squared turn rates: about half of a turn at a junction. */
const MIN_EVIDENCE = 0.15;
const MIN_RELIABLE_AGREEMENT = 0.8;
const MAX_USELESS_AGREEMENT = 0.5;
const RETENTION = 0.97;

export type GyroscopeVerdict = 'unproven' | 'reliable' | 'useless';

export function createGyroscopeCheck() {
  let productSum = 0;
  let gyroscopeSquareSum = 0;
  let headingSquareSum = 0;
  let verdict: GyroscopeVerdict = 'unproven';

  /** Both rates are in rad/s, over the same interval. */
  function compareYawRates(gyroscopeRate: number, headingRate: number): void {
    const turnRate = Math.abs(headingRate);
    if (turnRate < MIN_TURN_RAD_PER_SEC || turnRate > MAX_TURN_RAD_PER_SEC)
      return;
    productSum = productSum * RETENTION + gyroscopeRate * headingRate;
    gyroscopeSquareSum = gyroscopeSquareSum * RETENTION + gyroscopeRate ** 2;
    headingSquareSum = headingSquareSum * RETENTION + headingRate ** 2;
    if (headingSquareSum < MIN_EVIDENCE) return;
    // 1 for equal rates, and 0 for unrelated ones.
    const agreement =
      (2 * productSum) / (gyroscopeSquareSum + headingSquareSum);
    if (agreement >= MIN_RELIABLE_AGREEMENT) verdict = 'reliable';
    if (agreement <= MAX_USELESS_AGREEMENT) verdict = 'useless';
  }

  return { compareYawRates, getVerdict: () => verdict };
}
