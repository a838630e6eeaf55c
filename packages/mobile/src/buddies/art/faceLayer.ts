// The layers of a face. The gaze shifts the eyes more than the cheeks and the
// mouth, which reads as the head turning.

import type { FaceSet } from '../../animation/face/faceSet';
import type { Layer } from '../../animation/layer';
import { CENTER_X, type Point } from '../../animation/stage';
import {
  createSprite,
  createSymbol,
  defineGlow,
  drawStroke,
  HEART_PATH,
  SIDES,
  STAR_PATH,
} from './svgParts';

const SPIRAL_PATH =
  'M1 0A3.5 3.5 0 0 0-6 0A8 8 0 0 0 10 0A12.5 12.5 0 0 0-15 0A17 17 0 0 0 19 0A20 20 0 0 0 10-17';

function createCheeks({ cheeks }: FaceSet): Layer[] {
  const { offsetX, y, color } = cheeks;
  const bounds = [
    CENTER_X - offsetX - 28,
    y - 19,
    2 * offsetX + 56,
    38,
  ] as const;
  const drawPair = (drawCheek: (x: number) => string) =>
    SIDES.map(side => drawCheek(CENTER_X + side * offsetX)).join('');
  const glow = drawPair(
    x => `<ellipse cx="${x}" cy="${y}" rx="27" ry="18" fill="url(#glow)"/>`
  );
  const hatching = drawPair(x =>
    drawStroke(`M${x - 11} ${y + 4}l4-8m5 8l4-8m5 8l4-8`, color, 2.5)
  );
  return [
    {
      bounds,
      svg: defineGlow(color, 0.95) + glow,
      motion: { opacity: { blush: 1.1 } },
    },
    { bounds, svg: hatching, motion: { opacity: { base: -6, blush: 7 } } },
  ];
}

function createEyeSymbols(faceSet: FaceSet, side: number): Layer[] {
  const { eyes, heartColor, starColor, lineColor } = faceSet;
  const center: Point = [CENTER_X + side * eyes.offsetX, eyes.y];
  return [
    {
      ...createSymbol(STAR_PATH, center, eyes.radiusX, starColor),
      motion: { opacity: { starEyes: 3 }, scale: { starEyes: 1 } },
      cycle: { periodMs: 700, scale: [1, 0.85, 1] },
    },
    {
      ...createSymbol(HEART_PATH, center, 26, heartColor),
      motion: {
        opacity: { heartEyes: 3 },
        scale: { base: 0.4, heartEyes: 0.6 },
      },
      cycle: { periodMs: 800, scale: [1, 1.12, 1, 1] },
    },
    {
      ...createSprite(center, 24, drawStroke(SPIRAL_PATH, lineColor, 4.5)),
      motion: { opacity: { base: -0.5, spiralEyes: 1.5 } },
      cycle: { periodMs: 1100, phase: side / 4 + 0.25, rotation: [0, 360] },
    },
  ];
}

function createSweatDrop({ eyes }: FaceSet): Layer {
  const svg = `<path d="M0-18C5-7 11 0 11 7A11 11 0 0 1-11 7C-11 0-5-7 0-18Z" fill="#6EC8FA"/>
    ${drawStroke('M-5 6Q-5 12-1 13', '#FFFFFF', 2.5)}`;
  return {
    ...createSprite([CENTER_X - eyes.offsetX - 46, eyes.y - 44], 20, svg),
    motion: {
      opacity: { sweat: 1 },
      y: { base: -14, sweat: 14 },
      x: { gazeX: -10 },
    },
  };
}

export function createFaceLayer(
  faceSet: FaceSet,
  backdrop: Layer[] = []
): Layer {
  const { eyes, mouth, gazeTravel } = faceSet;
  const halfWidth = eyes.offsetX + 39;
  return {
    pivot: [CENTER_X, eyes.y],
    motion: { x: { gazeX: gazeTravel.x }, y: { gazeY: gazeTravel.y } },
    children: [
      ...backdrop,
      ...createCheeks(faceSet),
      createSweatDrop(faceSet),
      { facePart: 'mouth', bounds: [CENTER_X - 33, mouth.y - 19, 66, 61] },
      {
        motion: { x: { gazeX: 5 }, y: { gazeY: 4 } },
        children: [
          {
            facePart: 'eyes',
            bounds: [CENTER_X - halfWidth, eyes.y - 60, 2 * halfWidth, 98],
            motion: {
              opacity: { base: 1.3, heartEyes: -1.6, spiralEyes: -1.6 },
            },
          },
          ...SIDES.flatMap(side => createEyeSymbols(faceSet, side)),
        ],
      },
    ],
  };
}
