// Sakura's picture: a pink bunny, whose ears `special` folds over its eyes.

import type { FaceSet } from '../../animation/face/faceSet';
import type { Layer } from '../../animation/layer';
import { createEffectLayers } from '../art/effects';
import { createFaceLayer } from '../art/faceLayer';
import {
  createSprite,
  defineShading,
  drawStroke,
  FLOOR_SHADOW,
  mirrorToSide,
  SIDES,
} from '../art/svgParts';
import type { BuddyArt } from '../types';

const FUR_SHADING = defineShading('#FFEFF4', '#FFC9DB', '#EE96B6');
const PETAL_PATH = 'M0 0C-15-9-14-24-5-29L0-24L5-29C14-24 15-9 0 0Z';

const faceSet: FaceSet = {
  eyes: {
    offsetX: 50,
    y: 238,
    radiusX: 16,
    radiusY: 21,
    squareness: 0,
    irisColor: '#95506F',
    hasLashes: true,
  },
  mouth: {
    shape: 'cleftLips',
    y: 266,
    backColor: '#5E1F33',
    middleColor: '#FF7C96',
    frontColor: '#FF6F8E',
  },
  lineColor: '#2B2230',
  heartColor: '#F23D7B',
  starColor: '#FFFFFF',
  cheeks: { offsetX: 76, y: 270, color: '#FF5F87' },
};

function createEar(side: number): Layer {
  const svg = `${FUR_SHADING}
    <path d="M136 176C112 100 128 40 154 40C180 40 196 100 172 176Q154 190 136 176Z" fill="url(#shade)"/>
    <path d="M146 162C132 112 141 64 154 64C167 64 176 112 162 162Z" fill="#FF93B9" opacity="0.75"/>`;
  return {
    ...mirrorToSide(side, [122, 38, 64, 148], svg),
    pivot: [200 + side * 46, 168],
    motion: {
      rotation: {
        base: side * 11,
        sway: 17,
        spread: side * 46,
        special: -side * 8,
        min: side < 0 ? -62 : -6,
        max: side < 0 ? 6 : 62,
      },
      scaleY: { base: 1, special: -1.3, spread: -0.08, min: 0.34, max: 1 },
    },
  };
}

/** The part of an ear that hangs in front once the upright part has shrunk. */
function createFoldedEar(side: number): Layer {
  const svg = `${FUR_SHADING}
    <path d="M127 146C127 118 177 118 177 146C190 214 176 272 149 272C122 272 112 214 127 146Z" fill="url(#shade)" stroke="#EE96B6" stroke-width="2"/>`;
  return {
    ...mirrorToSide(side, [116, 121, 70, 155], svg),
    pivot: [200 + side * 48, 126],
    motion: {
      rotation: { spread: -side * 34, sway: -5 },
      scaleY: { base: -0.75, special: 1.75, min: 0.1 },
      opacity: { base: -4, special: 10 },
    },
  };
}

const blossom: Layer = {
  ...createSprite(
    [280, 166],
    32,
    [14, 86, 158, 230, 302]
      .map(
        angle =>
          `<path transform="rotate(${angle})" d="${PETAL_PATH}" fill="#FFFFFF" stroke="#FF8FB8" stroke-width="1.5"/>`
      )
      .join('') + '<circle r="6" fill="#FFC94D"/>'
  ),
  motion: { rotation: { particles: 72 } },
};

const PARTICLE_SVG = `<path transform="translate(0 11) scale(0.75)" d="${PETAL_PATH}" fill="#FFC2D8"/>`;

export const art: BuddyArt = {
  faceSet,
  ground: [FLOOR_SHADOW],
  body: [
    ...SIDES.map(createEar),
    {
      bounds: [80, 140, 240, 212],
      svg: `${FUR_SHADING}
        <ellipse cx="158" cy="337" rx="27" ry="12" fill="#F2A5C0"/>
        <ellipse cx="242" cy="337" rx="27" ry="12" fill="#F2A5C0"/>
        <path d="M200 142C262 142 300 180 314 240C330 306 280 338 200 338C120 338 70 306 86 240C100 180 138 142 200 142Z" fill="url(#shade)"/>`,
    },
    blossom,
    createFaceLayer(faceSet),
    ...SIDES.map(createFoldedEar),
  ],
  armColor: '#F7B2CA',
  handSvg: `<ellipse rx="16.5" ry="19" fill="#FFE3EC" stroke="#EE96B6" stroke-width="2.2"/>
    ${drawStroke('M-5-17v6M5-17v6', '#EE96B6', 2)}`,
  particleSvg: PARTICLE_SVG,
  effects: createEffectLayers('#FF7FAE', PARTICLE_SVG),
  handAnchors: {
    rest: [180, 308],
    out: [66, 268],
    raised: [76, 192],
    waving: [60, 224],
    chest: [184, 298],
    mouth: [185, 282],
    cheek: [118, 284],
    eye: [148, 242],
  },
};
