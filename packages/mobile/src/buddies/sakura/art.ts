// Sakura's picture: a pink bunny, whose ears `sink` lowers to its sides and
// `special` folds over its eyes.

import type { FaceSet } from '../../animation/face/faceSet';
import type { Layer } from '../../animation/layer';
import type { Point } from '../../animation/stage';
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

export const LOWERED_EARS = { sink: 1 };
/** Folded in front, and parted to show the eyes. */
export const PARTED_EARS = { special: 1, spread: 0.75 };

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
  gazeTravel: { x: 13, y: 9 },
  lineColor: '#2B2230',
  heartColor: '#F23D7B',
  starColor: '#FFFFFF',
  cheeks: { offsetX: 76, y: 270, color: '#FF5F87' },
};

function createEar(side: number): Layer {
  const svg = `${FUR_SHADING}
    <path d="M136 176C112 100 128 40 154 40C180 40 196 100 172 176C166 196 142 196 136 176Z" fill="url(#shade)"/>
    <path d="M146 162C132 112 141 64 154 64C167 64 176 112 162 162Z" fill="#FF93B9" opacity="0.75"/>`;
  const pivot: Point = [200 + side * 46, 168];
  // An ear foreshortens as it swings down, and regains its size as it hangs.
  const foreshortenedEar: Layer = {
    ...mirrorToSide(side, [122, 38, 64, 156], svg),
    pivot,
    motion: {
      scaleY: { base: 1, sink: -0.9, min: 0.7, max: 1 },
      scaleX: { base: 1.5, sink: -0.75, min: 0.75, max: 1 },
      scale: { base: -0.2, sink: 1.6, min: 1, max: 1.36 },
    },
  };
  return {
    pivot,
    motion: {
      x: { sink: side * 24 },
      rotation: {
        base: side * 11,
        sway: 17,
        spread: side * 46,
        sink: side * 150,
        special: -side * 30,
        min: side < 0 ? -130 : -1,
        max: side < 0 ? 1 : 130,
      },
      scaleY: { base: 1, special: -1.1, spread: -0.12, min: 0.36, max: 1 },
    },
    children: [foreshortenedEar],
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
      rotation: {
        spread: -side * 36,
        sway: -5,
        min: side < 0 ? 0 : -40,
        max: side < 0 ? 40 : 0,
      },
      scaleY: { base: -0.75, special: 1.75, min: 0.1 },
      opacity: { base: -4, special: 10 },
    },
  };
}

const blossom: Layer = {
  ...createSprite(
    [276, 158],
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

const effects = createEffectLayers({
  accent: '#FF7FAE',
  particleSvg: `<path transform="translate(0 11) scale(0.75)" d="${PETAL_PATH}" fill="#FFC2D8"/>`,
  anchors: {
    shock: { origin: [102, 150], angleDeg: -54 },
    sparkles: [
      [20, 70],
      [378, 52],
      [388, 196],
    ],
    hearts: [
      [360, 256],
      [24, 276],
      [398, 300],
    ],
    notes: [
      [356, 224],
      [382, 244],
    ],
    question: [366, 168],
    orbit: [200, 4],
    snore: [300, 116],
  },
});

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
    createFaceLayer(faceSet),
    ...SIDES.map(createFoldedEar),
    blossom,
  ],
  armColor: '#F7B2CA',
  handSvg: `<ellipse rx="16.5" ry="19" fill="#FFEEF3" stroke="#E283A8" stroke-width="2.6"/>
    ${drawStroke('M-5-17v6M5-17v6', '#EE96B6', 2)}`,
  effects,
  handAnchors: {
    rest: [178, 312],
    out: [66, 268],
    raised: [76, 192],
    waving: [60, 224],
    chest: [183, 302],
    mouth: [184, 290],
    cheek: [114, 288],
    chin: [158, 302],
  },
};
