// Creates the shared values through which a live buddy is directed.

import { useState } from 'react';
import { makeMutable } from 'react-native-reanimated';

import type { Point } from '../../../animation/stage';
import { NO_FORCES, type Sequence } from '../../../animation/types';
import type { RigControls } from './useRigAnimation';

export function useRigControls(
  getInitialSequence: () => Sequence
): RigControls {
  const [controls] = useState(() => ({
    sequence: makeMutable(getInitialSequence()),
    forces: makeMutable(NO_FORCES),
    mouthEnvelope: makeMutable<readonly number[]>([]),
    pointer: makeMutable<Point | null>(null),
  }));
  return controls;
}
