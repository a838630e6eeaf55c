// Connects the pet director and the car's forces to a rig, without rendering.

import { useEffect } from 'react';

import { NO_FORCES } from '../../animation/types';
import { useRuntime } from '../../context/RuntimeContext';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import { usePetPresentation } from '../../hooks/usePetPresentation';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsDriveActivity } from '../../store/modes/modeSelectors';
import type { RigControls } from './rig/useRigAnimation';
import { useRigControls } from './rig/useRigControls';

export function usePetControls(): RigControls {
  const { pet, drive } = useRuntime().services;
  const isDriveActivity = useAppSelector(selectIsDriveActivity);
  const buddy = usePetPresentation('buddy');
  const controls = useRigControls(() => pet.getPresentation().sequence);

  // Each buddy gets a new animator, which would replay the last envelope.
  useEffect(() => controls.mouthEnvelope.set([]), [buddy, controls]);

  useEffect(() => {
    // On a phone each write arrives as a new copy, which would restart the clip.
    let sentSequence = pet.getPresentation().sequence;
    controls.sequence.set(sentSequence);
    return combineSubscriptions([
      pet.events.on('presentation', ({ sequence }) => {
        if (sequence !== sentSequence) controls.sequence.set(sequence);
        sentSequence = sequence;
      }),
      pet.events.on('speech', line =>
        controls.mouthEnvelope.set([...line.mouthEnvelope])
      ),
    ]);
  }, [controls, pet]);

  useEffect(() => {
    if (!isDriveActivity) return undefined;
    let speedMps = 0;
    const unsubscribe = drive.events.on('telemetry', telemetry => {
      const { longitudinalG, lateralG, verticalG } = telemetry;
      // The wind keeps blowing in a tunnel, where the speed is unknown.
      speedMps = telemetry.speedMps ?? speedMps;
      controls.forces.set({ longitudinalG, lateralG, verticalG, speedMps });
    });
    return () => {
      unsubscribe();
      controls.forces.set(NO_FORCES);
    };
  }, [controls, drive, isDriveActivity]);

  return controls;
}
