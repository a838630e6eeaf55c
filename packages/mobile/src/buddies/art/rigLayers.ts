// The layers that every buddy has: glow, body, steering wheel, props and hands.

import type { Layer } from '../../animation/layer';
import { CENTER_X, WHEEL_CENTER } from '../../animation/stage';
import type { Buddy } from '../types';
import { attachToHand } from './heldProp';
import { createSprite, defineGlow } from './svgParts';

const HAND_SIDES = ['left', 'right'] as const;

/** Fades out as the hand moves in front, where the arm could poke out below. */
const ARM_OPACITY = {
  left: { base: 8, leftHandX: -1 / 15 },
  right: { base: 8 - (2 * CENTER_X) / 15, rightHandX: 1 / 15 },
};

export function createGlowLayer({ accent }: Buddy): Layer {
  const svg = `${defineGlow(accent, 0.2)}<circle r="196" fill="url(#glow)"/>`;
  return createSprite([200, 218], 196, svg);
}

/** Drawn behind the body, so an arm shows only when its hand reaches out. */
function createArmLayers(color: string): Layer[] {
  return HAND_SIDES.map(side =>
    attachToHand(side, {
      bounds: [-2, -21, 74, 42],
      svg: `<path d="M0-11L70-19V19L0 11Z" fill="${color}"/>`,
      motion: {
        rotation: { [`${side}ArmRotation`]: 1 },
        opacity: ARM_OPACITY[side],
      },
    })
  );
}

export function createBodyLayers({ art, physique }: Buddy): Layer[] {
  const { pivot, softness } = physique;
  // Android drops skew from a view's transform. Scaling along the diagonals,
  // between two opposite rotations, gives the same shear.
  const sheared: Layer = {
    pivot,
    motion: {
      rotation: { base: 45 },
      scaleX: { base: 1, bodyShear: -1 },
      scaleY: { base: 1, bodyShear: 1 },
    },
    children: [
      { pivot, motion: { rotation: { base: -45 } }, children: art.body },
    ],
  };
  return [
    ...art.ground,
    ...createArmLayers(art.armColor),
    {
      pivot,
      motion: {
        x: { x: 1 },
        y: { lift: -1 },
        rotation: { bodyRotation: 1 },
        scaleX: { bodyScaleX: 1 },
        scaleY: { bodyScaleY: 1 },
      },
      children: softness > 0 ? [sheared] : art.body,
    },
  ];
}

export function createWheelLayer({ accent }: Buddy): Layer {
  const svg = `<circle r="46" fill="none" stroke="#14161E" stroke-width="16"/>
    <path d="M-43 0H43M0 0V43" stroke="#3E4456" stroke-width="11"/>
    <circle r="46" fill="none" stroke="#545C73" stroke-width="11"/>
    <path d="M-33-35A48 48 0 0 1 33-35" fill="none" stroke="#78819C" stroke-width="2.5" stroke-linecap="round"/>
    <path d="M-6-45.7H6" stroke="${accent}" stroke-width="11"/>
    <circle r="15" fill="#2A2E3C"/><circle r="6" fill="${accent}"/>`;
  return {
    ...createSprite(WHEEL_CENTER, 55, svg),
    testID: 'steering-wheel',
    motion: {
      x: { wheelOffsetX: 1 },
      y: { base: 26, wheel: -26, wheelOffsetY: 1 },
      rotation: { base: -50, wheel: 50, steer: 1 },
      scale: { base: 0.5, wheel: 0.5 },
      opacity: { wheel: 2.5 },
    },
  };
}

export function createPropsLayer(props: readonly Layer[]): Layer {
  return { motion: { opacity: { propPresence: 1.2 } }, children: props };
}

export function createHandLayers({ art }: Buddy): Layer[] {
  return HAND_SIDES.map(side =>
    attachToHand(side, {
      ...createSprite([0, 0], 25, art.handSvg),
      motion: { rotation: { [`${side}HandRotation`]: 1 } },
    })
  );
}
