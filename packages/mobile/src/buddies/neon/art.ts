// Neon's picture: a hovering robot with an LED face, which `special` glitches.

import type { FaceSet } from '../../animation/face/faceSet';
import type { Layer } from '../../animation/layer';
import { createEffectLayers } from '../art/effects';
import { createFaceLayer } from '../art/faceLayer';
import {
  defineGlow,
  defineShading,
  drawStroke,
  FLOOR_SHADOW,
  mirrorToSide,
  SIDES,
} from '../art/svgParts';
import type { BuddyArt } from '../types';

export const LED_COLOR = '#3DF2FF';
const FIN_COLOR = '#FF4FD8';
const SCREEN_COLOR = '#070818';

const faceSet: FaceSet = {
  eyes: {
    offsetX: 45,
    y: 212,
    radiusX: 22,
    radiusY: 24,
    squareness: 0.5,
    irisColor: null,
    hasLashes: false,
  },
  mouth: {
    shape: 'lips',
    y: 255,
    backColor: LED_COLOR,
    middleColor: '#17B4CC',
    frontColor: FIN_COLOR,
  },
  gazeTravel: { x: 16, y: 10 },
  lineColor: LED_COLOR,
  heartColor: FIN_COLOR,
  starColor: SCREEN_COLOR,
  cheeks: { offsetX: 62, y: 253, color: '#8E2F8A' },
};

function createFin(side: number): Layer {
  const svg = `<path d="M76 196L56 92Q50 82 48 96L55 200Z" fill="${FIN_COLOR}"/>`;
  return {
    ...mirrorToSide(side, [45, 84, 34, 118], svg),
    pivot: [200 + side * 134, 198],
    motion: {
      rotation: {
        sway: 13,
        spread: side * 28,
        lean: -0.7,
        x: -0.2,
        min: -30,
        max: 30,
      },
      scaleY: { base: 1, spread: -0.3, max: 1.08 },
    },
  };
}

const hoverRing: Layer = {
  bounds: [114, 328, 172, 40],
  svg: `${defineGlow(LED_COLOR, 0.55)}<ellipse cx="200" cy="348" rx="84" ry="18" fill="url(#glow)"/>
    <ellipse cx="200" cy="347" rx="48" ry="6" fill="none" stroke="${LED_COLOR}" stroke-width="3" opacity="0.8"/>`,
  motion: {
    opacity: { base: 1, wheel: -0.6 },
    x: { sway: 18 },
    scale: { base: 1, lift: 0.012, spread: 0.2 },
  },
};

const head: Layer = {
  bounds: [49, 108, 302, 222],
  svg: `${defineShading('#5B5F9E', '#34366B', '#1D1E42')}
    <rect x="51" y="180" width="34" height="80" rx="16" fill="#454889"/>
    <rect x="58" y="198" width="6" height="44" rx="3" fill="${FIN_COLOR}"/>
    <rect x="315" y="180" width="34" height="80" rx="16" fill="#454889"/>
    <rect x="336" y="198" width="6" height="44" rx="3" fill="${FIN_COLOR}"/>
    <path d="M148 110H252C300 110 322 138 322 184V258C322 306 296 328 250 328H150C104 328 78 306 78 258V184C78 138 100 110 148 110Z" fill="url(#shade)"/>
    <rect x="94" y="138" width="212" height="162" rx="50" fill="${SCREEN_COLOR}" stroke="#777CD0" stroke-opacity="0.5" stroke-width="2.5"/>
    <g opacity="0.2">${drawStroke('M108 176Q114 155 138 151', '#FFFFFF', 6)}</g>
    <rect x="178" y="120" width="44" height="7" rx="3.5" fill="${LED_COLOR}" opacity="0.9"/>`,
};

const eyeGlow: Layer = {
  bounds: [108, 165, 184, 94],
  svg: `${defineGlow(LED_COLOR, 0.32)}<circle cx="155" cy="212" r="46" fill="url(#glow)"/><circle cx="245" cy="212" r="46" fill="url(#glow)"/>`,
};

const glitchBars: Layer = {
  bounds: [108, 180, 184, 92],
  svg: `<path d="M116 201H284M116 221H284M150 258H250" stroke="${SCREEN_COLOR}" stroke-width="5"/>
    <path d="M114 193h44M232 229h52M168 268h30" stroke="${FIN_COLOR}" stroke-width="6"/>
    <path d="M214 185h56M122 236h38M182 211h30" stroke="${LED_COLOR}" stroke-width="4"/>`,
  motion: { opacity: { special: 1.3 } },
  cycle: { periodMs: 420, x: [-6, -6, 6, 6, -6] },
};

const effects = createEffectLayers({
  accent: LED_COLOR,
  particleSvg: `<rect x="-6" y="-6" width="12" height="12" rx="2" fill="${LED_COLOR}"/>`,
  anchors: {
    shock: { origin: [200, 112], angleDeg: 0 },
    sparkles: [
      [128, 40],
      [268, 26],
      [204, -4],
    ],
    hearts: [
      [206, 76],
      [142, 84],
      [266, 86],
    ],
    notes: [
      [222, 80],
      [254, 86],
    ],
    question: [232, 58],
    orbit: [200, 72],
    snore: [204, 90],
  },
});

export const art: BuddyArt = {
  faceSet,
  ground: [FLOOR_SHADOW, hoverRing],
  body: [
    ...SIDES.map(createFin),
    head,
    createFaceLayer(faceSet, [eyeGlow]),
    glitchBars,
  ],
  armColor: '#2A2C58',
  handSvg: `<ellipse rx="17" ry="19" fill="#7478C4" stroke="#1D1E42" stroke-width="2.2"/>
    <circle cy="-3" r="4.5" fill="${LED_COLOR}"/>`,
  effects,
  handAnchors: {
    rest: [72, 298],
    out: [44, 280],
    raised: [36, 172],
    waving: [30, 216],
    chest: [174, 316],
    mouth: [180, 282],
    cheek: [104, 278],
    chin: [156, 294],
  },
};
