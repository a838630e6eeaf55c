// Pairs each moving layer with the shared value that carries its transform.

import { makeMutable, type SharedValue } from 'react-native-reanimated';

import type { Layer } from '../../../animation/layer';
import {
  compileMotion,
  evaluateMotion,
  isSameTransform,
  type CompiledMotion,
  type LayerTransform,
} from '../../../animation/layerMotion';
import type { Signals } from '../../../animation/signals';

/** The part of a node that the UI thread needs, without the SVG text. */
export interface MotionNode {
  motion: CompiledMotion;
  /** Null while the layer is invisible. */
  transform: SharedValue<LayerTransform | null>;
  children: MotionNode[];
}

export interface RigNode {
  layer: Layer;
  /** Null for a layer that only moves with its parent. */
  transform: MotionNode['transform'] | null;
  children: RigNode[];
  motionNodes: MotionNode[];
}

export function createRigNode(layer: Layer, signals: Signals): RigNode {
  const children = (layer.children ?? []).map(child =>
    createRigNode(child, signals)
  );
  const childMotionNodes = children.flatMap(child => child.motionNodes);
  if (!layer.motion && !layer.cycle) {
    return { layer, transform: null, children, motionNodes: childMotionNodes };
  }
  const motion = compileMotion(layer);
  const transform = makeMutable(evaluateMotion(motion, signals));
  const motionNodes = [{ motion, transform, children: childMotionNodes }];
  return { layer, transform, children, motionNodes };
}

/**
 * Writes the transforms that changed, skipping invisible subtrees. Returns the
 * time after which a visible cycle needs its next frame.
 */
export function updateMotionNodes(
  rootNodes: readonly MotionNode[],
  signals: Signals
): number {
  'worklet';
  let frameIntervalMs = Infinity;
  const pendingNodes = [...rootNodes];
  for (let node = pendingNodes.pop(); node; node = pendingNodes.pop()) {
    const transform = evaluateMotion(node.motion, signals);
    if (!isSameTransform(transform, node.transform.get())) {
      node.transform.set(transform);
    }
    if (transform !== null) {
      frameIntervalMs = Math.min(frameIntervalMs, node.motion.frameIntervalMs);
      pendingNodes.push(...node.children);
    }
  }
  return frameIntervalMs;
}
