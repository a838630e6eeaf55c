// Evaluates a layer's bindings and cycle into a view transform.

import { clamp, quantize } from '../helpers/math';
import type { Binding, Cycle, Layer, MotionProperty } from './layer';
import type { Signal, Signals } from './signals';

const DEFAULT_CYCLE_FRAMES_PER_SECOND = 30;

export interface LayerTransform {
  x: number;
  y: number;
  rotation: number;
  scaleX: number;
  scaleY: number;
  opacity: number;
}

interface CompiledProperty {
  isFactor: boolean;
  base: number;
  min: number;
  max: number;
  terms: { signal: Signal; weight: number }[];
  cycleValues: readonly number[] | null;
}

/** A null property is not animated. */
export interface CompiledMotion extends Record<
  MotionProperty,
  CompiledProperty | null
> {
  cycle: Pick<Cycle, 'periodMs' | 'phase' | 'isSynced'> | null;
  /** The longest time between frames while the layer is visible. */
  frameIntervalMs: number;
}

export function compileMotion({ motion, cycle }: Layer): CompiledMotion {
  function compileProperty(name: MotionProperty, isFactor: boolean) {
    if (!motion?.[name] && !cycle?.[name]) return null;
    const binding: Binding = motion?.[name] ?? { base: isFactor ? 1 : 0 };
    const { base = 0, min = -Infinity, max = Infinity, ...weights } = binding;
    const terms = Object.entries(weights).map(([signal, weight]) => ({
      signal: signal as Signal,
      weight,
    }));
    return {
      isFactor,
      base,
      min,
      max,
      terms,
      cycleValues: cycle?.[name] ?? null,
    };
  }

  const framesPerSecond =
    cycle?.framesPerSecond ?? DEFAULT_CYCLE_FRAMES_PER_SECOND;
  return {
    x: compileProperty('x', false),
    y: compileProperty('y', false),
    rotation: compileProperty('rotation', false),
    scale: compileProperty('scale', true),
    scaleX: compileProperty('scaleX', true),
    scaleY: compileProperty('scaleY', true),
    opacity: compileProperty('opacity', true),
    cycle: cycle ?? null,
    frameIntervalMs: cycle ? 1000 / framesPerSecond : Infinity,
  };
}

/** The harmonic mean of two slopes, which keeps a curve from overshooting. */
function getTangent(slopeBefore: number, slopeAfter: number): number {
  'worklet';
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

/** Monotone cubic interpolation of evenly spaced values, at 0 <= phase < 1. */
function sampleCurve(values: readonly number[], phase: number): number {
  'worklet';
  const position = phase * (values.length - 1);
  const index = Math.floor(position);
  const fraction = position - index;
  const from = values[index] ?? 0;
  const to = values[index + 1] ?? from;
  const slope = to - from;
  const isClosed = values[0] === values[values.length - 1];
  const before = index > 0 || !isClosed ? index - 1 : values.length - 2;
  const after = index + 2 < values.length || !isClosed ? index + 2 : 1;
  const startBend =
    getTangent(from - (values[before] ?? from - slope), slope) - slope;
  const endBend = slope - getTangent(slope, (values[after] ?? to + slope) - to);
  const bend = (1 - fraction) * startBend + fraction * endBend;
  return from + fraction * (slope + (1 - fraction) * bend);
}

function evaluateProperty(
  property: CompiledProperty | null,
  signals: Signals,
  phase: number
): number | null {
  'worklet';
  if (property === null) return null;
  let sum = property.base;
  for (const term of property.terms) sum += term.weight * signals[term.signal];
  const value = clamp(sum, property.min, property.max);
  if (property.cycleValues === null) return value;
  const cycleValue = sampleCurve(property.cycleValues, phase);
  return property.isFactor ? value * cycleValue : value + cycleValue;
}

function getCyclePhase({ cycle }: CompiledMotion, signals: Signals): number {
  'worklet';
  if (cycle === null) return 0;
  const timeMs = cycle.isSynced
    ? Math.max(0, signals.loopTimeMs)
    : signals.timeMs;
  return (timeMs / cycle.periodMs + (cycle.phase ?? 0)) % 1;
}

/** A scale of 0 is a singular matrix, which Android cannot decompose. */
function getSafeScale(scale: number): number {
  'worklet';
  return Math.abs(scale) < 0.01 ? 0.01 : quantize(scale, 1000);
}

/** Returns null for an invisible layer. Values are rounded below a pixel. */
export function evaluateMotion(
  motion: CompiledMotion,
  signals: Signals
): LayerTransform | null {
  'worklet';
  const phase = getCyclePhase(motion, signals);
  const opacity = evaluateProperty(motion.opacity, signals, phase) ?? 1;
  if (opacity < 0.02) return null;
  const scale = evaluateProperty(motion.scale, signals, phase) ?? 1;
  const scaleX = evaluateProperty(motion.scaleX, signals, phase) ?? 1;
  const scaleY = evaluateProperty(motion.scaleY, signals, phase) ?? 1;
  const rotation = evaluateProperty(motion.rotation, signals, phase) ?? 0;
  return {
    x: quantize(evaluateProperty(motion.x, signals, phase) ?? 0, 5),
    y: quantize(evaluateProperty(motion.y, signals, phase) ?? 0, 5),
    rotation: quantize(rotation, 10),
    scaleX: getSafeScale(scale * scaleX),
    scaleY: getSafeScale(scale * scaleY),
    opacity: quantize(Math.min(1, opacity), 50),
  };
}

export function isSameTransform(
  first: LayerTransform | null,
  second: LayerTransform | null
): boolean {
  'worklet';
  if (first === null || second === null) return first === second;
  return (
    first.x === second.x &&
    first.y === second.y &&
    first.rotation === second.rotation &&
    first.scaleX === second.scaleX &&
    first.scaleY === second.scaleY &&
    first.opacity === second.opacity
  );
}
