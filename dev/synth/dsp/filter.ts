// A two-pole state-variable filter, which stays stable while its cutoff moves.

/** Gain of each of the filter's three outputs. */
export interface FilterResponse {
  low: number;
  band: number;
  high: number;
}

export const LOW_PASS: FilterResponse = { low: 1, band: 0, high: 0 };
export const BAND_PASS: FilterResponse = { low: 0, band: 1, high: 0 };
export const HIGH_PASS: FilterResponse = { low: 0, band: 0, high: 1 };

const MAX_CUTOFF_RATIO = 0.47;

/** Returns a stateful function that filters one sample for each call. */
export function createFilter(
  response: FilterResponse,
  sampleRateHz: number,
  qualityFactor = Math.SQRT1_2
): (input: number, cutoffHz: number) => number {
  const damping = 1 / qualityFactor;
  const state = { band: 0, low: 0, cutoffHz: 0, coefficient: 0 };
  return (input, cutoffHz) => {
    if (cutoffHz !== state.cutoffHz) {
      const cutoffRatio = Math.min(MAX_CUTOFF_RATIO, cutoffHz / sampleRateHz);
      state.cutoffHz = cutoffHz;
      state.coefficient = Math.tan(Math.PI * cutoffRatio);
    }
    const { coefficient } = state;
    const high =
      (input - (damping + coefficient) * state.band - state.low) /
      (1 + coefficient * (damping + coefficient));
    const band = coefficient * high + state.band;
    const low = coefficient * band + state.low;
    state.band = coefficient * high + band;
    state.low = coefficient * band + low;
    return (
      response.low * low + response.band * damping * band + response.high * high
    );
  };
}
