// The simulated car's true motion. The app never sees these values.

import {
  GRAVITY_MPS2,
  RADIANS_PER_DEGREE,
  SECOND_MS,
} from '@nodkin/mobile/src/config/units';
import { clamp, lerp } from '@nodkin/mobile/src/helpers/math';
import {
  getFilterGain,
  wrapHeadingDeg,
} from '@nodkin/mobile/src/services/drive/scalar';

const FORCE_RESPONSE_MS = 150;
const GRADE_RESPONSE_MS = 3000;
const MIN_TURN_RADIUS_M = 5;

export interface VehicleState {
  /** Negative in reverse. */
  speedMps: number;
  /** Where the bonnet points, clockwise from north. */
  headingDeg: number;
  longitudinalG: number;
  lateralG: number;
  /** Uphill is positive. */
  pitchRad: number;
  pitchRadPerSec: number;
  /** Left is positive. */
  yawRadPerSec: number;
}

/** What the driver and the road ask of the car. */
export interface VehicleDemand {
  longitudinalG: number;
  lateralG: number;
  gradePercent: number;
}

export function createVehicleState(speedMps: number): VehicleState {
  return {
    speedMps,
    headingDeg: 0,
    longitudinalG: 0,
    lateralG: 0,
    pitchRad: 0,
    pitchRadPerSec: 0,
    yawRadPerSec: 0,
  };
}

export function stepVehicle(
  state: VehicleState,
  demand: VehicleDemand,
  stepMs: number
): VehicleState {
  const stepSec = stepMs / SECOND_MS;
  const gain = getFilterGain(stepMs, FORCE_RESPONSE_MS);
  const longitudinalG = lerp(state.longitudinalG, demand.longitudinalG, gain);
  const speedMps = state.speedMps + longitudinalG * GRAVITY_MPS2 * stepSec;
  const isRolling = Math.abs(speedMps) > 0.1;

  const maxLateralG = speedMps ** 2 / MIN_TURN_RADIUS_M / GRAVITY_MPS2;
  const lateralG = clamp(
    lerp(state.lateralG, demand.lateralG, gain),
    -maxLateralG,
    maxLateralG
  );
  const yawRadPerSec = isRolling ? (lateralG * GRAVITY_MPS2) / speedMps : 0;
  const turnDeg = (yawRadPerSec * stepSec) / RADIANS_PER_DEGREE;

  const pitchErrorRad = Math.atan(demand.gradePercent / 100) - state.pitchRad;
  const pitchRadPerSec = isRolling
    ? (pitchErrorRad * SECOND_MS) / GRADE_RESPONSE_MS
    : 0;
  return {
    speedMps,
    headingDeg: wrapHeadingDeg(state.headingDeg - turnDeg),
    longitudinalG,
    lateralG,
    pitchRad: state.pitchRad + pitchRadPerSec * stepSec,
    pitchRadPerSec,
    yawRadPerSec,
  };
}
