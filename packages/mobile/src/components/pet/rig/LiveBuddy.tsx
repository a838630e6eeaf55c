// An animated buddy. Give it a `key` for each buddy, since its springs differ.

import { memo, useState } from 'react';

import { getFirstPose } from '../../../animation/sequenceTrack';
import { createSignals } from '../../../animation/signals';
import { useRuntime } from '../../../context/RuntimeContext';
import { useIsMotionReduced } from '../../../hooks/useIsMotionReduced';
import { RigView } from './RigView';
import { useRig, type RigParts } from './useRig';
import { useRigAnimation, type RigControls } from './useRigAnimation';

interface Props extends RigParts {
  size: number;
  controls: RigControls;

  /** While false, no frame is computed or drawn. */
  isActive: boolean;
}

export const LiveBuddy = memo(function LiveBuddy({
  size,
  controls,
  isActive,
  ...parts
}: Props) {
  const { physique } = parts.buddy;
  const isMotionReduced = useIsMotionReduced();
  const { getRandom } = useRuntime().device;
  const [seed] = useState(() => Math.floor(getRandom() * 2 ** 32));
  const [initialSignals] = useState(() => {
    const pose = getFirstPose(controls.sequence.get());
    // A wheel or a prop that mounts later must start invisible.
    return createSignals({ ...pose, wheel: 0, propPresence: 0 }, physique);
  });
  const rig = useRig(
    { ...parts, hasEffects: parts.hasEffects && !isMotionReduced },
    initialSignals
  );
  useRigAnimation(rig, { physique, seed, controls, isActive, isMotionReduced });
  return <RigView rig={rig} size={size} />;
});
