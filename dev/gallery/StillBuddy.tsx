// The app's rig in one fixed pose. It leaves out invisible layers, so that a
// page can hold hundreds.

import type { Layer } from '@nodkin/mobile/src/animation/layer';
import type { Signals } from '@nodkin/mobile/src/animation/signals';
import type { Buddy } from '@nodkin/mobile/src/buddies/types';
import type { RigNode } from '@nodkin/mobile/src/components/pet/rig/rigNodes';
import { RigView } from '@nodkin/mobile/src/components/pet/rig/RigView';
import { useRig } from '@nodkin/mobile/src/components/pet/rig/useRig';
import { mapValues } from 'es-toolkit';

interface Props {
  buddy: Buddy;
  props: readonly Layer[] | undefined;
  signals: Signals;
  size: number;
}

function removeInvisibleNodes(node: RigNode): RigNode {
  const children = node.children
    .filter(child => child.transform?.get() !== null)
    .map(removeInvisibleNodes);
  return { ...node, children };
}

export function StillBuddy({ buddy, props, signals, size }: Props) {
  const rig = useRig(
    { buddy, props, hasGlow: true, hasWheel: true, hasEffects: true },
    signals
  );
  const nodes = mapValues(rig.nodes, removeInvisibleNodes);
  return <RigView rig={{ ...rig, nodes }} size={size} />;
}
