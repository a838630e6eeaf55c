import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { ASSETS_DIRECTORY, MOBILE_DIRECTORY } from '../../dev/native/paths';
import {
  CHIME_SOUND_NAME,
  SOUNDSCAPES,
} from '../../packages/mobile/src/config/sound';
import { findMatches, listFiles, readAppSource, readText } from './support';

const listAssets = kind => readdirSync(join(ASSETS_DIRECTORY, kind)).sort();

it('ships exactly the sounds that the app names', () => {
  const voiceLines = listFiles(
    join(MOBILE_DIRECTORY, 'src/buddies'),
    /^voicePack\.json$/
  ).flatMap(path => Object.values(JSON.parse(readText(path))).flat());
  const soundNames = [
    CHIME_SOUND_NAME,
    ...Object.values(SOUNDSCAPES).flatMap(({ layers }) => layers),
    ...voiceLines.map(({ soundName }) => soundName),
  ];
  expect(listAssets('sounds')).toEqual(
    soundNames.map(name => `${name}.wav`).sort()
  );
});

it('ships exactly the fonts that the theme names', () => {
  const fontNames = findMatches(
    readAppSource('theme/tokens.ts'),
    /'([A-Z]\w+-[A-Z]\w+)'/g
  );
  expect(listAssets('fonts')).toEqual(
    fontNames.map(name => `${name}.ttf`).sort()
  );
});
