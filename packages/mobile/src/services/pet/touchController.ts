// The pet's answers to a tap and to petting.

import type { ControllerDependencies } from './controllerDependencies';
import { getLabels } from './petLabels';
import type { Playback } from './types';

export function createTouchController(dependencies: ControllerDependencies) {
  const { player, picker, getContext, playVoice, updateBase } = dependencies;
  let pettingPlayback: Playback | undefined;

  return {
    getPlayback: () => pettingPlayback,

    handleTap: (): void => {
      const { buddy, activity } = getContext();
      // The touch that woke the pet also ends as a tap.
      if (player.getOneShot()?.clip === buddy.clips.waking) return;
      // Only the car wakes a pet that dozes on the road.
      if (activity === 'dozing') {
        player.playOneShot({ clip: buddy.clips.stirring, isMinor: true });
        return;
      }
      const clip = picker.pickVariant(buddy.mannerisms.taps);
      player.playOneShot({ clip, labels: getLabels(buddy, 'tapped') });
      playVoice('tap');
    },

    startPetting: (): void => {
      const { buddy, activity } = getContext();
      if (activity === 'dozing') return;
      pettingPlayback = {
        clip: buddy.mannerisms.petted,
        labels: getLabels(buddy, 'petted'),
      };
      updateBase();
      player.stopOneShot();
      playVoice('petted');
    },

    stopPetting: (): void => {
      if (pettingPlayback === undefined) return;
      player.playOneShot({ ...pettingPlayback, part: 'end', isMinor: true });
      pettingPlayback = undefined;
      updateBase();
    },
  };
}
