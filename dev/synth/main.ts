// `npm run sounds`: synthesises every sound file and each buddy's voicePack.json.

import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { format } from 'prettier';

import { renderChime } from './chime';
import {
  getSoundUrl,
  listSoundNames,
  SOUNDS_DIRECTORY,
  writeSoundFile,
} from './soundFiles';
import { getVoicePackUrl, listBuddyIds, renderVoice } from './voice/voicePack';

// Everything is rendered first, so an invalid recipe changes no file.
const voices = await Promise.all(
  listBuddyIds().map(async buddyId => ({
    buddyId,
    ...(await renderVoice(buddyId)),
  }))
);
const files = [...voices.flatMap(voice => voice.files), renderChime()];

mkdirSync(SOUNDS_DIRECTORY, { recursive: true });
files.forEach(writeSoundFile);
for (const { buddyId, voicePack } of voices) {
  const json = await format(JSON.stringify(voicePack), { parser: 'json' });
  writeFileSync(getVoicePackUrl(buddyId), json);
}

const currentNames = new Set(files.map(file => file.soundName));
for (const soundName of listSoundNames()) {
  if (!currentNames.has(soundName)) rmSync(getSoundUrl(soundName));
}

console.log(
  `Wrote ${files.length} files to ${fileURLToPath(SOUNDS_DIRECTORY)}`
);
