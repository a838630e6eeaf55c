// Plays one lasting clip, and one-shot clips in its place, as sequences for the
// animator.

import {
  compileClip,
  getClipDurationMs,
  type ClipPart,
} from '../../buddies/compileClip';
import { REST_CLIPS } from '../../buddies/sharedClips/restClips';
import type { Buddy } from '../../buddies/types';
import type { Clock } from '../../device/clock';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import type { Labels, PetPresentation, Playback } from './types';

const PROP_FADE_MS = 280;

export interface BaseState {
  buddy: Buddy;
  hasWheel: boolean;
  playback: Playback;
  /** Used while the playing clip has no labels of its own. */
  labels: Labels;
}

export interface OneShot extends Playback {
  /** `whole` by default. */
  part?: ClipPart;
  /** A minor clip gives way to any other clip or change of activity. */
  isMinor?: boolean;
}

export function createClipPlayer(
  clock: Clock,
  initialBase: BaseState,
  onChange: (presentation: PetPresentation) => void
) {
  const oneShotTimer = createRestartableTimer(clock);
  const propTimer = createRestartableTimer(clock);
  let base = initialBase;
  let oneShot: OneShot | null = null;
  let props: PetPresentation['props'];
  let propsHiddenAtMs = 0;
  let presentation = createPresentation();

  /** Returns false while other props are still fading out. */
  function tryShowProps(nextProps: PetPresentation['props']): boolean {
    const nowMs = clock.getMonotonicMs();
    propTimer.cancel();
    if (nextProps && (nextProps === props || nowMs >= propsHiddenAtMs)) {
      props = nextProps;
      propsHiddenAtMs = Infinity;
      return true;
    }
    propsHiddenAtMs = Math.min(propsHiddenAtMs, nowMs + PROP_FADE_MS);
    if (nextProps) propTimer.start(propsHiddenAtMs - nowMs, restartPlayback);
    return nextProps === undefined;
  }

  function getCurrentLabels(): Labels {
    return oneShot?.labels ?? base.playback.labels ?? base.labels;
  }

  function createPresentation(): PetPresentation {
    const { buddy, hasWheel } = base;
    const { clip, isMirrored, intensity, pastimeId } = oneShot ?? base.playback;
    const part = oneShot ? (oneShot.part ?? 'whole') : 'sustained';
    const sequence = tryShowProps(clip.props)
      ? compileClip(buddy, clip, part, { hasWheel, isMirrored, intensity })
      : compileClip(buddy, REST_CLIPS.idle, 'sustained', { hasWheel });
    return {
      ...getCurrentLabels(),
      buddy,
      hasWheel,
      sequence,
      props,
      pastimeId,
    };
  }

  function restartPlayback(): void {
    presentation = createPresentation();
    onChange(presentation);
  }

  function stopOneShot(): void {
    oneShotTimer.cancel();
    if (oneShot === null) return;
    oneShot = null;
    restartPlayback();
  }

  return {
    getPresentation: () => presentation,
    getOneShot: () => oneShot,
    stopOneShot,

    /** A playing one-shot clip finishes before a new base clip starts. */
    setBase(next: BaseState): void {
      const previous = base;
      base = next;
      const isNewClip =
        next.playback.clip !== previous.playback.clip ||
        next.playback.isMirrored !== previous.playback.isMirrored;
      const isNewRig =
        next.buddy !== previous.buddy || next.hasWheel !== previous.hasWheel;
      if (isNewRig || (isNewClip && oneShot === null)) {
        restartPlayback();
      } else if (getCurrentLabels().caption !== presentation.caption) {
        presentation = { ...presentation, ...getCurrentLabels() };
        onChange(presentation);
      }
    },

    playOneShot(next: OneShot): void {
      oneShot = next;
      oneShotTimer.start(
        getClipDurationMs(next.clip, next.part ?? 'whole'),
        stopOneShot
      );
      restartPlayback();
    },

    cancelTimers(): void {
      oneShotTimer.cancel();
      propTimer.cancel();
    },
  };
}

export type ClipPlayer = ReturnType<typeof createClipPlayer>;
