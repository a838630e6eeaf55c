// The app's rig, showing one moment of a catalog entry.

import type { Buddy } from '@nodkin/mobile/src/buddies/types';
import { updateFaceValues } from '@nodkin/mobile/src/components/pet/rig/faceValues';
import { updateMotionNodes } from '@nodkin/mobile/src/components/pet/rig/rigNodes';
import { RigView } from '@nodkin/mobile/src/components/pet/rig/RigView';
import { useRig } from '@nodkin/mobile/src/components/pet/rig/useRig';
import { useEffect, useMemo } from 'react';

import type { CatalogEntry } from './catalog';
import { getFrameAt, recordFrames } from './recordFrames';

interface Props {
  buddy: Buddy;
  entry: CatalogEntry;
  timeMs: number;
  size: number;
}

export function PosedBuddy({ buddy, entry, timeMs, size }: Props) {
  const frames = useMemo(() => recordFrames(buddy, entry), [buddy, entry]);
  const parts = {
    buddy,
    props: entry.clip.props,
    hasGlow: true,
    hasWheel: true,
    hasEffects: true,
  };
  const rig = useRig(parts, frames[0]);
  const signals = getFrameAt(frames, timeMs);
  useEffect(() => {
    for (const node of Object.values(rig.nodes))
      updateMotionNodes(node.motionNodes, signals);
    updateFaceValues(rig.face, signals);
  }, [rig, signals]);
  return <RigView rig={rig} size={size} />;
}
