// What the director shares with its controllers.

import type { VoiceCue } from '../../buddies/voiceTypes';
import type { Clock } from '../../device/clock';
import type { ClipPlayer } from './clipPlayer';
import type { RandomPicker } from './randomPicker';
import type { PetContext } from './types';

export interface ControllerDependencies {
  clock: Clock;
  player: ClipPlayer;
  picker: RandomPicker;
  getContext: () => PetContext;
  /** Does nothing while the voice is off. */
  playVoice: (cue: VoiceCue) => void;
  /** A controller calls this when its lasting playback starts or ends. */
  updateBase: () => void;
}
