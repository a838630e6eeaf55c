// `npm run sounds`: writes every sound file and each buddy's voicePack.json.

import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { format } from 'prettier';

import { renderAllSounds } from './renderAllSounds';
import {
  getSoundUrl,
  listSoundNames,
  SOUNDS_DIRECTORY,
  writeSoundFile,
} from './soundFiles';
import { getVoicePackUrl } from './voice/voicePack';

const { files, voices } = await renderAllSounds();

mkdirSync(SOUNDS_DIRECTORY, { recursive: true });
files.forEach(writeSoundFile);
for (const { buddyId, voicePack } of voices) {
  const json = await format(JSON.stringify(voicePack), { parser: 'json' });
  writeFileSync(getVoicePackUrl(buddyId), json);
}

// The phone builds bundle the whole directory, so a stale file would ship.
const currentNames = new Set(files.map(file => file.soundName));
for (const soundName of listSoundNames()) {
  if (!currentNames.has(soundName)) rmSync(getSoundUrl(soundName));
}

console.log(
  `Wrote ${files.length} files to ${fileURLToPath(SOUNDS_DIRECTORY)}`
);
