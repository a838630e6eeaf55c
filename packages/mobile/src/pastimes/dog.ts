// Patting a little dog. `propMove` tilts its head, and `propProgress` lifts it.

import type { Layer } from '../animation/layer';
import { createStream } from '../buddies/art/effects';
import { createSymbol, drawStroke, HEART_PATH } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const FUR_COLOR = '#D99A5B';
const BESIDE_DOG = { x: -22, zoom: 0.95, gazeX: 1, gazeY: 0.5 };

const tail: Layer = {
  bounds: [376, 302, 38, 50],
  svg: drawStroke('M384 344Q406 336 405 310', FUR_COLOR, 11),
  pivot: [384, 344],
  cycle: { periodMs: 420, rotation: [-16, 14, -16] },
};

const body: Layer = {
  bounds: [312, 296, 86, 72],
  svg: `<path d="M354 298C378 298 392 326 392 346Q392 362 376 362H332Q316 362 316 346C316 326 330 298 354 298Z" fill="${FUR_COLOR}"/>
    <g fill="#FFF1DC"><ellipse cx="354" cy="334" rx="15" ry="22"/><ellipse cx="336" cy="359" rx="13" ry="8"/><ellipse cx="372" cy="359" rx="13" ry="8"/></g>
    ${drawStroke('M332 311Q354 324 376 311', '#F0524F', 7)}<circle cx="354" cy="324" r="5" fill="#FFD23F"/>`,
};

const head: Layer = {
  bounds: [302, 244, 104, 74],
  svg: `<ellipse cx="354" cy="280" rx="38" ry="33" fill="${FUR_COLOR}"/>
    <path d="M332 251C312 248 300 274 305 296C318 304 330 280 332 251ZM376 251C396 248 408 274 403 296C390 304 378 280 376 251Z" fill="#8A5A33"/>
    <ellipse cx="352" cy="294" rx="19" ry="15" fill="#FFF1DC"/><path d="M346 299H358V308A6 6 0 0 1 346 308Z" fill="#FF7C96"/>
    <g fill="#2B2230"><circle cx="338" cy="276" r="5"/><circle cx="366" cy="276" r="5"/><ellipse cx="352" cy="287" rx="7" ry="5"/></g>
    <g fill="#FFFFFF"><circle cx="336.5" cy="274" r="1.8"/><circle cx="364.5" cy="274" r="1.8"/></g>
    ${drawStroke('M341 296Q347 302 352 295Q357 302 363 296', '#2B2230', 2.5)}`,
  pivot: [354, 308],
  motion: { rotation: { propMove: 14 } },
};

/** Shown while the dog tilts its head toward the patting hand. */
const hearts: Layer = {
  motion: { opacity: { propMove: -2.5 } },
  children: createStream(
    [13, 10].map(radius =>
      createSymbol(HEART_PATH, [394, 232], radius, '#FF6F9C')
    ),
    1400,
    [6, -64],
    12
  ),
};

export const dog: Pastime = {
  id: 'dog',
  name: 'Patting the dog',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [
      { motion: { y: { propProgress: -30 } }, children: [tail, body, head] },
      hearts,
    ],
    pose: BESIDE_DOG,
    start: [
      { ms: 400, holdMs: 200, face: 'amazed' },
      { ms: 200, face: 'happy', propProgress: 1, hands: 'cheek' },
      { ms: 200, holdMs: 400, hands: 'cheek' },
    ],
    loop: [
      { ms: 400, face: 'pleased', rightHand: [356, 212], lean: 5 },
      { ms: 260, rightHand: [358, 226], lean: 6, propMove: -0.7 },
      {
        ms: 260,
        face: 'content',
        rightHand: [352, 206],
        lean: 5,
        propMove: -0.4,
      },
      {
        ms: 260,
        holdMs: 300,
        rightHand: [358, 226],
        lean: 6,
        propMove: -1,
      },
      { ms: 400, holdMs: 500, face: 'happy', propMove: 1 },
      { ms: 200, face: 'beaming', propProgress: 1, rightHand: 'raised' },
      { ms: 200, holdMs: 500, rightHand: 'raised' },
    ],
    end: [
      { ...BESIDE_DOG, ms: 300, face: 'happy', rightHand: 'raised' },
      { ...BESIDE_DOG, ms: 240, rightHand: 'waving', propMove: 1 },
      { ...BESIDE_DOG, ms: 240, holdMs: 400, rightHand: 'raised', propMove: 1 },
    ],
  },
};
