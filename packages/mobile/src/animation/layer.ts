// Art as data: a tree of still pictures, each moved by the animator's signals.

import type { Signal } from './signals';
import type { Bounds, Point } from './stage';

/** `base` plus the weighted sum of the named signals, within `min` and `max`. */
export type Binding = Partial<Record<Signal | 'base' | 'min' | 'max', number>>;

export type MotionProperty =
  'x' | 'y' | 'rotation' | 'scale' | 'scaleX' | 'scaleY' | 'opacity';

/**
 * A repeating motion. Each list holds evenly spaced values from the start of the
 * period to its end. Scales and opacity multiply the bindings; the others add.
 */
export interface Cycle extends Partial<
  Record<MotionProperty, readonly number[]>
> {
  periodMs: number;
  /** From 0 to 1. */
  phase?: number;
  /** Starts with the clip's loop, so that it keeps in step with the hands. */
  isSynced?: boolean;
  /** 30 by default. Slow motion needs fewer. */
  framesPerSecond?: number;
}

export interface Layer {
  /** SVG elements in stage coordinates, cropped to `bounds`. */
  svg?: string;
  /** Draws the face's morphing paths in `bounds`, instead of `svg`. */
  facePart?: 'eyes' | 'mouth';
  bounds?: Bounds;
  /** The centre of rotation and scale. By default the centre of `bounds`. */
  pivot?: Point;
  motion?: Partial<Record<MotionProperty, Binding>>;
  cycle?: Cycle;
  /** Drawn over this layer, and moved with it. */
  children?: readonly Layer[];
  testID?: string;
}

export function getPivot({ pivot, bounds = [0, 0, 0, 0] }: Layer): Point {
  const [x, y, width, height] = bounds;
  return pivot ?? [x + width / 2, y + height / 2];
}
