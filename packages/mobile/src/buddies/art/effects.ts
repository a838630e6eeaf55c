// The small effects around a buddy. A keyframe shows one by its channel.

import type { EffectChannel } from '../../animation/channels';
import type { Layer } from '../../animation/layer';
import type { Point } from '../../animation/stage';
import {
  createSprite,
  createSymbol,
  drawStroke,
  HEART_PATH,
  mirrorToSide,
  SIDES,
  STAR_PATH,
} from './svgParts';

const STAR_COLOR = '#FFE27A';
const FADE_IN_OUT = [0, 1, 1, 0];

export const NOTE_SVG = `${drawStroke('M2 8V-12Q6-5 12-5', '#C9D4FF', 3.5)}
  <ellipse cx="-3.5" cy="8" rx="7" ry="5.5" fill="#C9D4FF"/>`;
const CLOUD_SVG =
  '<path d="M-12 10A9 9 0 0 1-13-7A11 11 0 0 1 7-9A10 10 0 0 1 12 10Z" fill="#E6EAF5"/>';

/** Sprites that drift by `[x, y]` and fade, one after another. */
export function createStream(
  sprites: readonly Layer[],
  periodMs: number,
  [x, y]: Point,
  spinDeg = 0
): Layer[] {
  return sprites.map((sprite, index) => ({
    ...sprite,
    cycle: {
      periodMs,
      phase: index / sprites.length,
      x: [0, x],
      y: [0, y],
      rotation: [-spinDeg, spinDeg],
      opacity: FADE_IN_OUT,
    },
  }));
}

function createSwoosh(side: number): Layer {
  const svg = drawStroke(
    'M52 136Q22 186 32 246M24 150Q4 184 8 222',
    '#8B8FA0',
    5
  );
  return {
    ...mirrorToSide(side, [2, 130, 56, 122], svg),
    cycle: { periodMs: 700, x: [0, side * 5, 0] },
  };
}

function createRushLines(side: number, accent: string): Layer[] {
  const lines = ['M52 128L16 112M44 296L8 308', 'M38 184L-2 177M36 242L-4 246'];
  const sprites = lines.map(path =>
    mirrorToSide(side, [-8, 108, 64, 204], drawStroke(path, accent, 5))
  );
  return sprites.map((sprite, index) => ({
    ...sprite,
    cycle: {
      periodMs: 620,
      phase: index / 2,
      x: [0, side * 12, 0],
      opacity: [0.85, 0.5, 0.85],
    },
  }));
}

export function createTwinkle(
  center: Point,
  radius: number,
  phase: number,
  periodMs = 900
): Layer {
  return {
    ...createSymbol(STAR_PATH, center, radius, STAR_COLOR),
    cycle: { periodMs, phase, scale: [1, 0.6, 1] },
  };
}

function createOrbitStar(phase: number): Layer {
  return {
    ...createSymbol(STAR_PATH, [200, 100], 14, STAR_COLOR),
    cycle: {
      periodMs: 1500,
      phase,
      x: [0, 68, 96, 68, 0, -68, -96, -68, 0],
      y: [20, 14, 0, -14, -20, -14, 0, 14, 20],
      scale: [1.1, 0.6, 1.1],
    },
  };
}

/** The letters fade in place, which looks smooth at a low frame rate. */
function createSnoreLetter(index: number): Layer {
  const size = 7 + 3 * index;
  const path = `M${-size} ${-size}H${size}L${-size} ${size}H${size}`;
  const center: Point = [326 + 24 * index, 112 - 38 * index];
  return {
    ...createSprite(
      center,
      size + 4,
      drawStroke(path, '#A9B8FF', 4 + index / 2)
    ),
    cycle: {
      periodMs: 7200,
      phase: 1 - index / 5,
      opacity: [0.25, 0.9, 0.25],
      framesPerSecond: 5,
    },
  };
}

export function createEffectLayers(
  accent: string,
  particleSvg: string
): Layer[] {
  const createHeart = (center: Point, radius: number) =>
    createSymbol(HEART_PATH, center, radius, '#FF6F9C');
  const particleCenters: Point[] = [
    [52, 96],
    [352, 150],
    [30, 190],
    [330, 64],
    [368, 230],
    [88, 44],
  ];
  const effects: Record<EffectChannel, Layer[]> = {
    swooshLeft: [createSwoosh(-1)],
    swooshRight: [createSwoosh(1)],
    shock: [
      {
        bounds: [16, 42, 76, 88],
        svg: drawStroke('M86 74L74 48M62 96L38 76M48 124L22 116', '#E6EAF5', 6),
        pivot: [110, 140],
        motion: { scale: { base: 0.7, shock: 0.3 } },
      },
    ],
    rush: SIDES.flatMap(side => createRushLines(side, accent)),
    sparkles: [
      createTwinkle([48, 100], 21, 0),
      createTwinkle([346, 72], 17, 0.35),
      createTwinkle([372, 150], 12, 0.7),
    ],
    dust: SIDES.map(side => ({
      ...mirrorToSide(
        side,
        [38, 318, 72, 50],
        `<g opacity="0.55"><g transform="translate(82 352)">${CLOUD_SVG}</g></g>
        ${drawStroke('M70 330L60 323M54 344L43 340M53 360H42', '#8B8FA0', 4)}`
      ),
      motion: { x: { base: -side * 16, dust: side * 22 } },
    })),
    puff: [
      {
        ...createSprite(
          [262, 284],
          24,
          `<g stroke="#AEB8D0" stroke-width="2">${CLOUD_SVG}</g>`
        ),
        pivot: [214, 270],
        motion: { scale: { base: 0.45, puff: 0.55 } },
      },
    ],
    hearts: createStream(
      [
        createHeart([336, 130], 17),
        createHeart([60, 140], 14),
        createHeart([366, 180], 11),
      ],
      1700,
      [0, -56],
      12
    ),
    notes: createStream(
      [
        createSprite([340, 136], 16, NOTE_SVG),
        createSprite([366, 156], 16, NOTE_SVG),
      ],
      2000,
      [10, -50],
      12
    ),
    question: [
      {
        ...createSprite(
          [352, 92],
          28,
          drawStroke(
            'M-11-11C-11-26 13-26 13-11C13-2 1-2 1 8M1 21v0.1',
            accent,
            7
          )
        ),
        motion: { rotation: { base: -10, question: 24 } },
      },
    ],
    orbit: [0, 1 / 3, 2 / 3].map(createOrbitStar),
    snore: [0, 1, 2].map(createSnoreLetter),
    particles: createStream(
      particleCenters.map(center => createSprite(center, 14, particleSvg)),
      1600,
      [8, 64],
      70
    ),
  };
  return Object.entries(effects).map(([channel, children]) => ({
    motion: { opacity: { [channel]: 1 } },
    children,
  }));
}
