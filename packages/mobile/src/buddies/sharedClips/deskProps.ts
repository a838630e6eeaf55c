// The props of the desk clips.

import type { Layer } from '../../animation/layer';
import type { Point } from '../../animation/stage';
import { createStream } from '../art/effects';
import { attachToHand } from '../art/heldProp';
import { createSprite, drawStroke } from '../art/svgParts';

function drawLaptop(lidColor: string, emblemPath: string): Layer {
  return {
    bounds: [116, 288, 168, 80],
    svg: `<path d="M140 290H260Q269 290 268 299L263 356H137L132 299Q131 290 140 290Z" fill="${lidColor}"/>
      <rect x="118" y="354" width="164" height="11" rx="5.5" fill="#5C6379"/>
      ${drawStroke(emblemPath, '#FFFFFF', 5)}`,
  };
}

export const LAPTOP = [
  drawLaptop('#8F97AF', 'M190 312L179 323L190 334M210 312L221 323L210 334'),
];

export const BROKEN_LAPTOP = [
  drawLaptop('#D9534F', 'M189 312L211 334M211 312L189 334'),
  ...createStream(
    [13, 10, 15].map(radius =>
      createSprite(
        [286, 326],
        16,
        `<circle r="${radius}" fill="#7B8196" opacity="0.8"/>`
      )
    ),
    2100,
    [104, -44]
  ),
];

export const THOUGHT_BUBBLE: Layer[] = [
  {
    bounds: [286, 8, 126, 132],
    svg: `<g fill="#E6EAF5"><circle cx="318" cy="130" r="6"/><circle cx="333" cy="107" r="10"/>
      <path d="M316 86A25 25 0 0 1 309 37A29 29 0 0 1 358 24A26 26 0 0 1 394 44A23 23 0 0 1 380 86Z"/></g>`,
  },
  ...[0, 1, 2].map(index => ({
    ...createSprite(
      [325 + 23 * index, 57],
      8,
      '<circle r="7" fill="#545C73"/>'
    ),
    cycle: { periodMs: 1500, phase: 1 - index / 6, y: [0, -8, 0, 0, 0] },
  })),
];

/** A page turns in the last 500 ms of every 4 s of the clip's loop. */
export const BOOK: Layer[] = [
  {
    bounds: [126, 280, 148, 40],
    svg: '<path d="M134 286Q172 278 200 298Q228 278 266 286V318H134Z" fill="#FFFDF7" stroke="#C9CEDC" stroke-width="2"/>',
  },
  {
    bounds: [198, 270, 66, 50],
    svg: '<path d="M200 298Q224 270 260 275V316H200Z" fill="#FFFFFF" stroke="#C9CEDC" stroke-width="2"/>',
    pivot: [200, 300],
    cycle: {
      periodMs: 4000,
      isSynced: true,
      scaleX: [1, 1, 1, 1, 1, 1, 1, 1, -1],
      opacity: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 0],
    },
  },
  {
    bounds: [122, 290, 156, 82],
    svg: `<path d="M124 292L200 304L276 292V358L200 370L124 358Z" fill="#4F7BE8"/>
      <path d="M193 303L200 304L207 303V369L200 370L193 369Z" fill="#3559B8"/>
      ${drawStroke('M222 321L256 316M222 335L246 331', '#DCE6FF', 4)}`,
  },
];

export const TEST_FLASK: Layer[] = [
  {
    bounds: [300, 254, 98, 110],
    svg: `<path d="M338 262V296L308 346Q301 360 317 360H381Q397 360 390 346L360 296V262Z" fill="#27304A"/>
      <path d="M325 318L308 346Q301 360 317 360H381Q397 360 390 346L373 318Z" fill="#4ADE80"/>
      ${drawStroke('M338 260V296L308 346Q301 360 317 360H381Q397 360 390 346L360 296V260M331 259H367', '#DCE6FF', 4)}
      <g fill="#D5FFE3"><circle cx="338" cy="343" r="5"/><circle cx="360" cy="333" r="3.5"/></g>`,
  },
  ...createStream(
    [7, 5, 9].map((radius, index) =>
      createSprite(
        [344 + 7 * index, 250],
        10,
        `<circle r="${radius}" fill="#4ADE80"/>`
      )
    ),
    1800,
    [18, -64]
  ),
];

export const QUESTION_SIGN: Layer[] = [
  attachToHand('right', {
    bounds: [-46, -150, 92, 172],
    svg: `${drawStroke('M0 16V-70', '#B98A5A', 8)}
      <rect x="-42" y="-146" width="84" height="80" rx="16" fill="#FFD23F"/>
      ${drawStroke('M-12-118C-12-135 14-135 14-118C14-108 1-108 1-98M1-83v0.1', '#2B2230', 8)}`,
    motion: { rotation: { base: 8, propMove: 7 } },
  }),
];

const CONFETTI_COLORS = ['#FFD23F', '#FF6F9C', '#4ADE80', '#7FD6FF', '#B79CFF'];
const CONFETTI_ORIGINS: Point[] = [
  [30, 70],
  [300, 10],
  [100, 20],
  [376, 90],
  [60, 150],
  [340, 40],
  [150, -10],
  [360, 170],
  [14, 130],
  [256, -10],
];

export const CONFETTI = createStream(
  CONFETTI_ORIGINS.map((origin, index) =>
    createSprite(
      origin,
      10,
      `<rect x="-9" y="-5" width="18" height="10" rx="2" fill="${CONFETTI_COLORS[index % CONFETTI_COLORS.length]}"/>`
    )
  ),
  1700,
  [0, 120],
  170
);
