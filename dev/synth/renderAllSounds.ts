// Renders every sound that the app bundles, in memory.

import { renderChime } from './chime';
import { renderSoundscapes } from './soundscapes';
import { listBuddyIds, renderVoice } from './voice/voicePack';

export async function renderAllSounds() {
  const voices = await Promise.all(
    listBuddyIds().map(async buddyId => ({
      buddyId,
      ...(await renderVoice(buddyId)),
    }))
  );
  const files = [
    ...voices.flatMap(voice => voice.files),
    renderChime(),
    ...renderSoundscapes(),
  ];
  return { files, voices };
}
