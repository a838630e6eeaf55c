// The continuous response to the car: lean, surge, jiggle, steering and wind.

import { getSine, smoothstep } from '../helpers/math';
import type { ChannelStates, Physique, RoadForces } from './types';

/** Responses saturate, so 0.1 g is plain to see and 1 g stays on the stage. */
const SATURATION_G = 0.3;
const FULL_WIND_MPS = 22;

export function applyRoadMotion(
  channels: ChannelStates,
  { forceResponse }: Physique,
  forces: RoadForces,
  timeMs: number
): void {
  'worklet';
  const leftward = Math.tanh(forces.lateralG / SATURATION_G);
  const forward = Math.tanh(forces.longitudinalG / SATURATION_G);

  const wind = Math.tanh(forces.speedMps / FULL_WIND_MPS);
  const alertness = 1 - channels.sleepDepth.value;

  // The body leans out of a bend while the eyes and the wheel turn into it.
  channels.lean.offset += forceResponse.leanDeg * leftward;
  channels.x.offset += forceResponse.slide * leftward;
  channels.sway.offset += 0.6 * leftward;
  channels.gazeX.offset -= 0.75 * leftward * alertness;
  const correction = 2 * getSine(timeMs, 3700) + 1.4 * getSine(timeMs, 1430);
  channels.steer.offset +=
    correction * smoothstep(0, 0.3, wind) - 44 * leftward;

  // Braking throws the buddy toward the viewer; acceleration presses it back.
  channels.zoom.offset -= 0.065 * forward;
  channels.gazeY.offset -= 0.3 * forward * alertness;
  channels.spread.offset += 0.4 * forward;

  // A dozing buddy only sways, so an idling engine does not shake it.
  const upward = alertness * Math.tanh(forces.verticalG / SATURATION_G);
  channels.stretch.offset -= forceResponse.squash * upward;
  channels.lift.offset -= forceResponse.hop * upward;

  const gust = 0.65 + 0.35 * getSine(timeMs, 5300);
  channels.spread.offset += wind * gust * (0.24 + 0.05 * getSine(timeMs, 410));
  channels.sway.offset += wind * gust * 0.07 * getSine(timeMs, 670);
}
