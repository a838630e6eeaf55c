// Fades as deadlines on the monotonic clock. A fade's level depends only on the
// time, so it is correct however long the app was suspended.

import { minBy } from 'es-toolkit/array/minBy';

import { FADE_DURATIONS_MS, FADE_STEP_MS } from '../../config/sound';
import { clamp } from '../../helpers/math';

export type FadeKind = keyof typeof FADE_DURATIONS_MS;

export interface Fade {
  kind: FadeKind;
  startMs: number;
}

export function getFadeEndMs({ kind, startMs }: Fade): number {
  return startMs + FADE_DURATIONS_MS[kind];
}

/** Replaces the fade of that `kind`. A null `startMs` removes it. */
export function replaceFade(
  fades: readonly Fade[],
  kind: FadeKind,
  startMs: number | null
): Fade[] {
  const otherFades = fades.filter(fade => fade.kind !== kind);
  return startMs === null ? otherFades : [...otherFades, { kind, startMs }];
}

/** The fade that ends first, and so stops the sound. */
export function findStoppingFade(fades: readonly Fade[]): Fade | undefined {
  return minBy(fades, getFadeEndMs);
}

/** From 1 before any fade starts to 0 once one has ended. */
export function getFadeLevel(fades: readonly Fade[], nowMs: number): number {
  return fades.reduce((level, fade) => {
    const remainingMs = getFadeEndMs(fade) - nowMs;
    return level * clamp(remainingMs / FADE_DURATIONS_MS[fade.kind], 0, 1);
  }, 1);
}

/** When the level must next be updated, or Infinity without any fade. */
export function getNextStepMs(fades: readonly Fade[], nowMs: number): number {
  return Math.min(
    ...fades.map(fade =>
      clamp(nowMs + FADE_STEP_MS, fade.startMs, getFadeEndMs(fade))
    )
  );
}
