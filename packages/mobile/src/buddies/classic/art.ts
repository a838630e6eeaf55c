// Classic's picture: a cream mochi with an amber antenna, which `special` lights.

import type { FaceSet } from '../../animation/face/faceSet';
import type { Layer } from '../../animation/layer';
import { createEffectLayers } from '../art/effects';
import { createFaceLayer } from '../art/faceLayer';
import {
  createSprite,
  defineGlow,
  defineShading,
  drawStroke,
  FLOOR_SHADOW,
} from '../art/svgParts';
import type { BuddyArt } from '../types';

const faceSet: FaceSet = {
  eyes: {
    offsetX: 52,
    y: 218,
    radiusX: 17,
    radiusY: 23,
    squareness: 0,
    irisColor: '#956A37',
    hasLashes: false,
  },
  mouth: {
    shape: 'lips',
    y: 254,
    backColor: '#5E1F33',
    middleColor: '#FF7C96',
    frontColor: '#FF7C96',
  },
  gazeTravel: { x: 18, y: 12 },
  lineColor: '#2B2230',
  heartColor: '#FF5C86',
  starColor: '#FFE9A8',
  cheeks: { offsetX: 79, y: 250, color: '#FF6F8E' },
};

const bulb: Layer = {
  bounds: [170, 26, 64, 70],
  svg: `${defineGlow('#FFB23E', 0.6)}${drawStroke('M199 91Q199 78 202 66', '#D9BC9A', 7)}
    <circle cx="202" cy="58" r="31" fill="url(#glow)"/>
    <circle cx="202" cy="58" r="15" fill="#FFB23E"/>
    <circle cx="197" cy="53" r="4.5" fill="#FFF0C9"/>`,
  pivot: [199, 91],
  motion: { rotation: { sway: 17, spread: -20 } },
  children: [
    {
      ...createSprite(
        [202, 58],
        34,
        `${defineGlow('#FFD27A', 0.9)}<circle r="33" fill="url(#glow)"/><circle r="13" fill="#FFE9B8"/>`
      ),
      motion: { opacity: { special: 1 } },
    },
  ],
};

/** Two segments, so that the antenna bends instead of hinging. */
const antenna: Layer = {
  bounds: [192, 85, 16, 42],
  svg: drawStroke('M200 121Q198 104 199 91', '#D9BC9A', 7),
  pivot: [200, 114],
  motion: { rotation: { sway: 24, spread: -28 } },
  children: [bulb],
};

const effects = createEffectLayers({
  accent: '#FFB23E',
  particleSvg:
    '<rect x="-8" y="-5" width="16" height="10" rx="5" fill="#FFB23E"/>',
  anchors: {
    shock: { origin: [104, 136], angleDeg: -48 },
    sparkles: [
      [44, 84],
      [346, 66],
      [392, 122],
    ],
    hearts: [
      [346, 130],
      [52, 140],
      [376, 184],
    ],
    notes: [
      [340, 136],
      [366, 156],
    ],
    question: [340, 88],
    orbit: [200, 96],
    snore: [304, 126],
  },
});

export const art: BuddyArt = {
  faceSet,
  ground: [FLOOR_SHADOW],
  body: [
    antenna,
    {
      bounds: [66, 104, 268, 250],
      svg: `${defineShading('#FFFDF7', '#F6E7D0', '#D9BC9A')}
        <ellipse cx="148" cy="336" rx="30" ry="14" fill="#E4CBAB"/>
        <ellipse cx="252" cy="336" rx="30" ry="14" fill="#E4CBAB"/>
        <path d="M200 108C282 108 328 166 330 244C332 312 284 338 200 338C116 338 68 312 70 244C72 166 118 108 200 108Z" fill="url(#shade)"/>
        <g opacity="0.85">${drawStroke('M118 160Q142 128 180 123', '#FFFFFF', 9)}</g>`,
    },
    createFaceLayer(faceSet),
  ],
  armColor: '#E9D3B6',
  handSvg:
    '<ellipse rx="17" ry="20" fill="#FFF6E6" stroke="#CDAA80" stroke-width="2.6"/>',
  effects,
  handAnchors: {
    rest: [78, 284],
    out: [52, 244],
    raised: [64, 152],
    waving: [46, 188],
    chest: [176, 304],
    mouth: [182, 276],
    cheek: [112, 268],
    chin: [158, 290],
  },
};
