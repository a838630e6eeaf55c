// One button for each voice line of a buddy.

import type { Buddy } from '@nodkin/mobile/src/buddies/types';
import { VOICE_CUES } from '@nodkin/mobile/src/buddies/voiceTypes';
import type { AudioOutput } from '@nodkin/mobile/src/device/audio';

interface Props {
  buddy: Buddy;
  audio: AudioOutput;
}

export function VoiceButtons({ buddy, audio }: Props) {
  async function playSound(soundName: string) {
    const player = await audio.loadSound(soundName);
    player.play({ volume: 1, loop: false });
  }

  return (
    <div
      className="gallery-voices"
      role="group"
      aria-label={`${buddy.name}’s voice`}
    >
      {VOICE_CUES.flatMap(cue =>
        buddy.voicePack[cue].map(({ soundName }, index) => (
          <button key={soundName} onClick={() => void playSound(soundName)}>
            {cue} {index + 1}
          </button>
        ))
      )}
    </div>
  );
}
