// Builds a buddy's nodes. The wheel and the props come and go without
// rebuilding the body.

import { useMemo } from 'react';

import type { Layer } from '../../../animation/layer';
import type { Signals } from '../../../animation/signals';
import {
  createBodyLayers,
  createGlowLayer,
  createHandLayers,
  createPropsLayer,
  createWheelLayer,
} from '../../../buddies/art/rigLayers';
import type { Buddy } from '../../../buddies/types';
import { createFaceValues, type FaceValues } from './faceValues';
import { createRigNode, type RigNode } from './rigNodes';

export interface RigParts {
  buddy: Buddy;
  hasGlow?: boolean;
  hasWheel?: boolean;
  hasEffects?: boolean;
  props?: readonly Layer[];
}

export interface Rig {
  /** By part name, in drawing order. */
  nodes: Record<string, RigNode>;
  face: FaceValues;
}

/** `initialSignals` places each node until the first animation frame. */
export function useRig(
  { buddy, hasGlow, hasWheel, hasEffects, props }: RigParts,
  initialSignals: Signals
): Rig {
  const { face, createGroup, body, hands } = useMemo(() => {
    const createGroup = (children: readonly Layer[]) =>
      createRigNode({ children }, initialSignals);
    return {
      createGroup,
      face: createFaceValues(buddy.art.faceSet, initialSignals),
      body: createGroup([
        ...(hasGlow ? [createGlowLayer(buddy)] : []),
        ...createBodyLayers(buddy),
      ]),
      hands: createGroup(createHandLayers(buddy)),
    };
  }, [buddy, hasGlow, initialSignals]);
  const scenery = useMemo(
    () => createGroup(props ? [createPropsLayer(props)] : []),
    [createGroup, props]
  );
  const wheel = useMemo(
    () => createGroup(hasWheel ? [createWheelLayer(buddy)] : []),
    [createGroup, buddy, hasWheel]
  );
  const effects = useMemo(
    () => createGroup(hasEffects ? buddy.art.effects : []),
    [createGroup, buddy, hasEffects]
  );
  return useMemo(
    () => ({ face, nodes: { body, scenery, wheel, hands, effects } }),
    [face, body, scenery, wheel, hands, effects]
  );
}
