// Text about when the soundscape will stop, kept current as time passes.

import { useCallback, useSyncExternalStore } from 'react';

import { BUDDIES } from '../buddies';
import { SECOND_MS } from '../config/units';
import { useRuntime } from '../context/RuntimeContext';
import {
  type Fade,
  findStoppingFade,
  replaceFade,
} from '../services/sound/fades';
import { selectIdleDozeAtMs } from '../store/pet/petSlice';
import { selectSettings } from '../store/settings/settingsSlice';
import { selectSoundscapeSession } from '../store/sound/soundSlice';
import { selectIsForeground } from '../store/system/systemSlice';
import { useAppSelector } from './useStore';

export interface SoundscapeSchedule {
  /** The fade that will stop the sound, or would if it were played now. */
  fade: Fade | undefined;
  nowMs: number;
  epochMs: number;
  isStarted: boolean;
  fadeWithDoze: boolean;
  buddyName: string;
}

/** Polls each second, and renders only if the result of `formatText` changed. */
export function useSoundscapeText<Text extends string | null>(
  formatText: (schedule: SoundscapeSchedule) => Text
): Text {
  const { device, services } = useRuntime();
  const { clock } = device;
  const session = useAppSelector(selectSoundscapeSession);
  const { fadeWithDoze, buddyId } = useAppSelector(selectSettings);
  const dozeAtMs = useAppSelector(state =>
    fadeWithDoze ? selectIdleDozeAtMs(state) : null
  );
  const isForeground = useAppSelector(selectIsForeground);
  const subscribe = useCallback(
    (onChange: () => void) =>
      isForeground ? clock.setInterval(onChange, SECOND_MS) : () => {},
    [clock, isForeground]
  );

  function getExpectedFades(): Fade[] {
    const fades = session?.fades ?? services.sound.soundscape.getInitialFades();
    const hasDozeFade = fades.some(fade => fade.kind === 'doze');
    return hasDozeFade ? fades : replaceFade(fades, 'doze', dozeAtMs);
  }

  return useSyncExternalStore(subscribe, () =>
    formatText({
      fade: findStoppingFade(getExpectedFades()),
      nowMs: clock.getMonotonicMs(),
      epochMs: clock.getEpochMs(),
      isStarted: session !== null,
      fadeWithDoze,
      buddyName: BUDDIES[buddyId].name,
    })
  );
}
