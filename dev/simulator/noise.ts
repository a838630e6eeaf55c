// Seeded noise for the simulated sensors.

import type { Vector3 } from '@nodkin/mobile/src/device/motion';

import { createSeededRandom } from '../standIns/seededRandom';

export function createNoise(seed: string) {
  const getUniform = createSeededRandom(seed);

  /** Bell-shaped, and bounded at three standard deviations. */
  function getScalar(deviation: number): number {
    return 2 * deviation * (getUniform() + getUniform() + getUniform() - 1.5);
  }

  function getVector(deviation: number): Vector3 {
    return {
      x: getScalar(deviation),
      y: getScalar(deviation),
      z: getScalar(deviation),
    };
  }

  return { getUniform, getScalar, getVector };
}
