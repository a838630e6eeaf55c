// A prop that moves with a hand.

import type { Layer } from '../../animation/layer';

/** `layer` is drawn with the hand at the origin. */
export function attachToHand(side: 'left' | 'right', layer: Layer): Layer {
  return {
    ...layer,
    pivot: [0, 0],
    motion: {
      ...layer.motion,
      x: { [`${side}HandStageX`]: 1 },
      y: { [`${side}HandStageY`]: 1 },
    },
  };
}
