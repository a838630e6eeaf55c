// The coordinate system of all buddy art: x to the right and y down, in stage
// units. A buddy stands centred on CENTER_X, with its feet near y = 345.

export type Point = readonly [x: number, y: number];
export type Bounds = readonly [
  x: number,
  y: number,
  width: number,
  height: number,
];

export const STAGE = { x: -25, y: -35, size: 450 } as const;
export const CENTER_X = 200;
export const WHEEL_CENTER: Point = [CENTER_X, 350];

export function mirrorPoint([x, y]: Point): Point {
  return [2 * CENTER_X - x, y];
}
