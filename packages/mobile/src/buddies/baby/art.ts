// Baby's picture: a chick that `sink` ducks into its shell, or hops out of it.

import type { FaceSet } from '../../animation/face/faceSet';
import type { Layer } from '../../animation/layer';
import type { Point } from '../../animation/stage';
import { createEffectLayers } from '../art/effects';
import { createFaceLayer } from '../art/faceLayer';
import { defineShading, drawStroke, FLOOR_SHADOW } from '../art/svgParts';
import type { BuddyArt } from '../types';

/** Where the left wing rests on the shell. */
export const SHELL_RIM: Point = [104, 288];

const faceSet: FaceSet = {
  eyes: {
    offsetX: 45,
    y: 214,
    radiusX: 20,
    radiusY: 24,
    squareness: 0,
    irisColor: '#557C98',
    hasLashes: false,
  },
  mouth: {
    shape: 'beak',
    y: 243,
    backColor: '#E8691B',
    middleColor: '#7A1F2B',
    frontColor: '#FF9433',
  },
  gazeTravel: { x: 11, y: 8 },
  lineColor: '#2B2230',
  heartColor: '#FF4F7B',
  starColor: '#FFFFFF',
  cheeks: { offsetX: 64, y: 247, color: '#FF6F7E' },
};

const tuft: Layer = {
  bounds: [166, 88, 72, 62],
  svg: `<g fill="#FFD23F">
    <path d="M200 146C186 120 192 96 204 92C216 100 212 124 200 146Z"/>
    <path d="M198 146C176 136 166 118 172 108C186 108 198 126 198 146Z"/>
    <path d="M202 146C208 126 222 112 234 116C236 128 222 140 202 146Z"/></g>`,
  pivot: [200, 143],
  motion: {
    rotation: { sway: 30, spread: -16 },
    scaleX: { base: 1, spread: 0.25, special: 0.3 },
    scaleY: { base: 1, spread: -0.3, special: 0.25 },
  },
};

const chick: Layer = {
  pivot: [200, 330],
  motion: {
    y: { sink: 56, min: -66, max: 8 },
    scaleX: { base: 1, sink: -0.05, max: 1 },
    scaleY: { base: 1, sink: -0.4, max: 1 },
  },
  children: [
    tuft,
    {
      bounds: [158, 318, 84, 40],
      svg: drawStroke(
        'M176 322v22l-11 8m11-8l8 9M224 322v22l11 8m-11-8l-8 9',
        '#FF9433',
        6
      ),
      motion: { y: { base: -26, sink: -34, min: -26, max: 0 } },
    },
    {
      bounds: [96, 134, 208, 198],
      svg: `${defineShading('#FFF6B8', '#FFDD55', '#F2AE2B')}
        <path d="M200 136C262 136 302 180 302 238C302 296 262 330 200 330C138 330 98 296 98 238C98 180 138 136 200 136Z" fill="url(#shade)"/>`,
    },
    createFaceLayer(faceSet),
  ],
};

const shell: Layer = {
  bounds: [86, 258, 228, 94],
  svg: `<defs><linearGradient id="shell" x1="0%" y1="0%" x2="0%" y2="100%">
      <stop offset="0" stop-color="#FFFFFF"/><stop offset="1" stop-color="#C3DFF0"/>
    </linearGradient></defs>
    <path d="M90 262L116 288L142 272L170 298L200 282L230 298L258 272L284 288L310 262C314 322 266 348 200 348C134 348 86 322 90 262Z" fill="url(#shell)" stroke="#EAF8FF" stroke-width="3" stroke-linejoin="round"/>
    <g fill="#7FD6FF"><circle cx="128" cy="311" r="8"/><circle cx="270" cy="314" r="6"/><circle cx="206" cy="328" r="9"/></g>`,
};

const effects = createEffectLayers({
  accent: '#7FD6FF',
  particleSvg: `<path d="M0 10C-9 2-6-9 2-12C8-5 7 4 0 10Z" fill="#FFE066"/>${drawStroke('M-1 12L1-4', '#F2AE2B', 1.5)}`,
  anchors: {
    shock: { origin: [122, 150], angleDeg: -46 },
    sparkles: [
      [44, 96],
      [346, 72],
      [378, 150],
    ],
    hearts: [
      [330, 140],
      [66, 146],
      [366, 190],
    ],
    notes: [
      [316, 160],
      [344, 180],
    ],
    question: [318, 116],
    orbit: [200, 104],
    snore: [280, 160],
  },
});

export const art: BuddyArt = {
  faceSet,
  ground: [FLOOR_SHADOW],
  body: [chick, shell],
  armColor: '#F9C640',
  handSvg:
    '<path d="M0 20C-16 20-20 2-16-12Q-12-17-8-12Q-5-23 0-23Q5-23 8-12Q12-17 16-12C20 2 16 20 0 20Z" fill="#FFE066" stroke="#E59A1C" stroke-width="2.6" stroke-linejoin="round"/>',
  effects,
  handAnchors: {
    rest: [92, 252],
    out: [82, 222],
    raised: [96, 158],
    waving: [86, 192],
    chest: [168, 286],
    mouth: [180, 266],
    cheek: [122, 262],
    chin: [158, 280],
  },
};
