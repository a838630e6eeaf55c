// SVG fragments and layer helpers that several pictures use.

import type { Layer } from '../../animation/layer';
import { type Bounds, CENTER_X, type Point } from '../../animation/stage';

/** A four-pointed star and a heart, each 20 units across, about the origin. */
export const STAR_PATH = 'M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10Z';
export const HEART_PATH =
  'M0 9C-6 4-10 1-10-3.5C-10-9.5-2.5-10.5 0-5C2.5-10.5 10-9.5 10-3.5C10 1 6 4 0 9Z';

/** Defines `url(#shade)`: a body lit from the upper left. */
export function defineShading(light: string, middle: string, dark: string) {
  return `<defs><radialGradient id="shade" cx="38%" cy="26%" r="85%">
    <stop offset="0" stop-color="${light}"/>
    <stop offset="0.6" stop-color="${middle}"/>
    <stop offset="1" stop-color="${dark}"/>
  </radialGradient></defs>`;
}

/** Defines `url(#glow)`: a colour that fades out toward the edge. */
export function defineGlow(color: string, opacity: number) {
  return `<defs><radialGradient id="glow" cx="50%" cy="50%" r="50%">
    <stop offset="0" stop-color="${color}" stop-opacity="${opacity}"/>
    <stop offset="0.55" stop-color="${color}" stop-opacity="${opacity * 0.42}"/>
    <stop offset="1" stop-color="${color}" stop-opacity="0"/>
  </radialGradient></defs>`;
}

/** Ids are local to a layer, so each one that is drawn needs its own `prefix`. */
export function prefixSvgIds(svg: string, prefix: string): string {
  return svg.replace(/\bid="|url\(#/g, match => match + prefix);
}

function getSquareBounds([x, y]: Point, radius: number): Bounds {
  return [x - radius, y - radius, 2 * radius, 2 * radius];
}

/** A layer at `center`, from SVG drawn within `radius` of the origin. */
export function createSprite(
  center: Point,
  radius: number,
  svg: string
): Layer {
  return {
    bounds: getSquareBounds(center, radius),
    svg: `<g transform="translate(${center.join(' ')})">${svg}</g>`,
  };
}

/** STAR_PATH or HEART_PATH as a layer. */
export function createSymbol(
  path: string,
  center: Point,
  radius: number,
  color: string
): Layer {
  const svg = `<path d="${path}" transform="scale(${radius / 10})" fill="${color}"/>`;
  return createSprite(center, radius + 1, svg);
}

export const SIDES = [-1, 1] as const;

/** Art drawn on the screen's left, as it is for `side` -1 or mirrored for 1. */
export function mirrorToSide(side: number, bounds: Bounds, svg: string): Layer {
  if (side < 0) return { bounds, svg };
  const [x, y, width, height] = bounds;
  return {
    bounds: [2 * CENTER_X - x - width, y, width, height],
    svg: `<g transform="translate(${2 * CENTER_X} 0) scale(-1 1)">${svg}</g>`,
  };
}

/** A round-capped line with no fill. */
export function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export const FLOOR_SHADOW: Layer = {
  bounds: [78, 339, 244, 30],
  svg: '<ellipse cx="200" cy="354" rx="120" ry="13" fill="#000" opacity="0.45"/>',
  motion: { x: { x: 1 }, scale: { zoom: 1, lift: -0.007 } },
};
