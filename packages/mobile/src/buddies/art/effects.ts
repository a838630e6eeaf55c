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

/** Where one buddy's effects go, so that they clear its ears or fins. */
interface EffectAnchors {
  /** The point that the shock lines radiate from, and their clockwise angle from up. */
  shock: { origin: Point; angleDeg: number };
  /** In both lists the largest comes first. */
  sparkles: readonly Point[];
  hearts: readonly Point[];
  notes: readonly Point[];
  question: Point;
  orbit: Point;
  /** The first and smallest letter. */
  snore: Point;
}

interface EffectOptions {
  accent: string;
  /** SVG within 14 units of the origin. */
  particleSvg: string;
  anchors: EffectAnchors;
}

const STAR_COLOR = '#FFE27A';
const FADE_IN_OUT = [0, 1, 1, 0];

export const NOTE_SVG = `${drawStroke('M2 8V-12Q6-5 12-5', '#C9D4FF', 3.5)}
  <ellipse cx="-3.5" cy="8" rx="7" ry="5.5" fill="#C9D4FF"/>`;
const CLOUD_SVG =
  '<path d="M-12 10A9 9 0 0 1-13-7A11 11 0 0 1 7-9A10 10 0 0 1 12 10Z" fill="#E6EAF5"/>';

const PUFF_SVG = `${drawStroke('M-30-4L-18-7M-31 5L-19 8', '#8FB4E8', 3.5)}
  <path d="M-14 0Q-4-4-2-9A9 9 0 0 1 14-11A11 11 0 0 1 18 9A9 9 0 0 1 1 11Q-4 4-14 0Z" fill="#FFFFFF" stroke="#8FB4E8" stroke-width="3" stroke-linejoin="round"/>`;

/** Grows out of the mouth. */
const PUFF: Layer = {
  ...createSprite([246, 274], 34, PUFF_SVG),
  pivot: [206, 274],
  motion: { rotation: { base: 17 }, scale: { base: 0.7, puff: 0.6 } },
};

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
  const lines = ['M42 58L16 36M30 256L-8 262', 'M30 204L-8 200M42 304L8 318'];
  const sprites = lines.map(path =>
    mirrorToSide(side, [-12, 32, 58, 290], drawStroke(path, accent, 5))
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

function createShockLines({ origin, angleDeg }: EffectAnchors['shock']): Layer {
  const [x, y] = origin;
  const lines = drawStroke('M-28-48L-41-72M0-56V-86M28-48L41-72', '#E6EAF5', 6);
  return {
    bounds: [x - 46, y - 91, 92, 48],
    svg: `<g transform="translate(${x} ${y})">${lines}</g>`,
    pivot: origin,
    motion: { rotation: { base: angleDeg }, scale: { base: 0.7, shock: 0.3 } },
  };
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

function createOrbitStar(center: Point, phase: number): Layer {
  return {
    ...createSymbol(STAR_PATH, center, 14, STAR_COLOR),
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
function createSnoreLetter([x, y]: Point, index: number): Layer {
  const size = 7 + 3 * index;
  const path = `M${-size} ${-size}H${size}L${-size} ${size}H${size}`;
  const center: Point = [x + 24 * index, y - 36 * index];
  return {
    ...createSprite(
      center,
      size + 4,
      drawStroke(path, '#A9B8FF', 4 + index / 2)
    ),
    cycle: {
      periodMs: 7200,
      phase: 1 - index / 5,
      opacity: [0.35, 0.9, 0.35],
      framesPerSecond: 5,
    },
  };
}

export function createEffectLayers({
  accent,
  particleSvg,
  anchors,
}: EffectOptions): Layer[] {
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
    shock: [createShockLines(anchors.shock)],
    rush: SIDES.flatMap(side => createRushLines(side, accent)),
    sparkles: anchors.sparkles.map((center, index) =>
      createTwinkle(center, 20 - 4 * index, 0.35 * index)
    ),
    dust: SIDES.map(side => ({
      ...mirrorToSide(
        side,
        [38, 318, 72, 50],
        `<g opacity="0.55"><g transform="translate(82 352)">${CLOUD_SVG}</g></g>
        ${drawStroke('M70 330L60 323M54 344L43 340M53 360H42', '#8B8FA0', 4)}`
      ),
      motion: { x: { base: -side * 16, dust: side * 22 } },
    })),
    puff: [PUFF],
    hearts: createStream(
      anchors.hearts.map((center, index) =>
        createSymbol(HEART_PATH, center, 17 - 3 * index, '#FF6F9C')
      ),
      1700,
      [0, -56],
      12
    ),
    notes: createStream(
      anchors.notes.map(center => createSprite(center, 16, NOTE_SVG)),
      2000,
      [10, -50],
      12
    ),
    question: [
      {
        ...createSprite(
          anchors.question,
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
    orbit: [0, 1 / 3, 2 / 3].map(phase =>
      createOrbitStar(anchors.orbit, phase)
    ),
    snore: [0, 1, 2].map(index => createSnoreLetter(anchors.snore, index)),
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
