// Turns the car's true motion into a mounted phone's raw, noisy samples.

import { SECOND_MS } from '@nodkin/mobile/src/config/units';
import type { MotionSample, Vector3 } from '@nodkin/mobile/src/device/motion';
import { clamp, lerp } from '@nodkin/mobile/src/helpers/math';
import type { CarAxes } from '@nodkin/mobile/src/services/drive/types';
import {
  addScaled,
  getCrossProduct,
  ZERO_VECTOR,
} from '@nodkin/mobile/src/services/drive/vector';

import { getCarAxes, type Mount, toPhoneVector } from './mounts';
import { createNoise } from './noise';
import type { VehicleState } from './vehicle';

const IDLE_VIBRATION_G = 0.006;
const FULL_VIBRATION_SPEED_MPS = 8;
const BUMP_DURATION_MS = 120;
const REMOUNT_DURATION_MS = 1500;
const GYROSCOPE_BIAS_RAD_PER_SEC = 0.004;
const GYROSCOPE_NOISE_RAD_PER_SEC_PER_G = 0.4;
const USELESS_GYROSCOPE_NOISE_RAD_PER_SEC = 0.3;

/** An `unusable` gyroscope reports noise alone, like some emulated ones. */
export type GyroscopeQuality = 'good' | 'unusable' | 'none';

interface MotionModelOptions {
  seed: number;
  mount: Mount;
  gyroscope: GyroscopeQuality;
}

function interpolateMount(from: Mount, to: Mount, fraction: number): Mount {
  return {
    yawDeg: lerp(from.yawDeg, to.yawDeg, fraction),
    tiltDeg: lerp(from.tiltDeg, to.tiltDeg, fraction),
    rollDeg: lerp(from.rollDeg, to.rollDeg, fraction),
  };
}

/** The phone's angular velocity in the car, from how the car's axes moved. */
function getRemountRate(from: CarAxes, to: CarAxes, stepMs: number): Vector3 {
  const factor = SECOND_MS / (2 * stepMs);
  return (['forward', 'left', 'up'] as const).reduce(
    (sum, name) =>
      addScaled(sum, getCrossProduct(to[name], from[name]), factor),
    ZERO_VECTOR
  );
}

export function createMotionModel(options: MotionModelOptions) {
  const noise = createNoise(`motion-${options.seed}`);
  const accelerometerGain = 1 + noise.getScalar(0.008);
  const gyroscopeBias = noise.getVector(GYROSCOPE_BIAS_RAD_PER_SEC);
  let mount = options.mount;
  let axes = getCarAxes(mount);
  let remount: { from: Mount; to: Mount; elapsedMs: number } | null = null;
  let bump = { peakG: 0, elapsedMs: Infinity };

  /** Advances a remount, and returns the angular velocity that it causes. */
  function stepRemount(stepMs: number): Vector3 {
    if (remount === null) return ZERO_VECTOR;
    remount.elapsedMs += stepMs;
    const fraction = Math.min(1, remount.elapsedMs / REMOUNT_DURATION_MS);
    const previousAxes = axes;
    mount = interpolateMount(remount.from, remount.to, fraction);
    axes = getCarAxes(mount);
    if (fraction === 1) remount = null;
    return getRemountRate(previousAxes, axes, stepMs);
  }

  function stepBump(stepMs: number): number {
    bump.elapsedMs += stepMs;
    const phase = bump.elapsedMs / BUMP_DURATION_MS;
    return phase < 1 ? bump.peakG * Math.sin(Math.PI * phase) : 0;
  }

  function readGyroscope(rate: Vector3, vibrationG: number): Vector3 | null {
    // Drawn for every quality, so that it leaves the accelerometer's noise alone.
    const unitNoise = noise.getVector(1);
    switch (options.gyroscope) {
      case 'none':
        return null;
      case 'unusable':
        return addScaled(
          gyroscopeBias,
          unitNoise,
          USELESS_GYROSCOPE_NOISE_RAD_PER_SEC
        );
      case 'good':
        return addScaled(
          addScaled(rate, gyroscopeBias, 1),
          unitNoise,
          vibrationG * GYROSCOPE_NOISE_RAD_PER_SEC_PER_G
        );
    }
  }

  function readSensors(
    vehicle: VehicleState,
    roadVibrationG: number,
    stepMs: number
  ): Omit<MotionSample, 'timeMs'> {
    const remountRate = stepRemount(stepMs);
    const speedFraction = Math.abs(vehicle.speedMps) / FULL_VIBRATION_SPEED_MPS;
    const vibrationG =
      IDLE_VIBRATION_G + roadVibrationG * clamp(speedFraction, 0, 1);
    const force = toPhoneVector(
      axes,
      vehicle.longitudinalG + Math.sin(vehicle.pitchRad),
      vehicle.lateralG,
      Math.cos(vehicle.pitchRad) + stepBump(stepMs)
    );
    const { x, y, z } = noise.getVector(vibrationG);
    const vibration = toPhoneVector(axes, x, y, z);
    const { pitchRadPerSec, yawRadPerSec } = vehicle;
    const carRate = toPhoneVector(axes, 0, -pitchRadPerSec, yawRadPerSec);
    return {
      accelerationG: addScaled(vibration, force, accelerometerGain),
      rotationRadPerSec: readGyroscope(
        addScaled(carRate, remountRate, 1),
        vibrationG
      ),
    };
  }

  return {
    readSensors,
    startBump: (peakG: number) => {
      bump = { peakG, elapsedMs: 0 };
    },
    startRemount: (to: Mount) => {
      remount = { from: mount, to, elapsedMs: 0 };
    },
  };
}
