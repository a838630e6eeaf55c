// Finds the buddies' voice recipes, and renders each to files and a VoicePack.

import { existsSync, readdirSync } from 'node:fs';

import type { VoiceRecipe } from '@nodkin/mobile/src/buddies/voiceRecipeTypes';
import {
  VOICE_CUES,
  type VoiceCue,
  type VoiceLine,
  type VoicePack,
} from '@nodkin/mobile/src/buddies/voiceTypes';

import { createSeededRandom } from '../../standIns/seededRandom';
import { normalizeLoudness } from '../dsp/level';
import { getDurationMs } from '../dsp/signal';
import type { SoundFile } from '../soundFiles';
import { measureMouthEnvelope, renderPhrase } from './phrase';

const BUDDIES_DIRECTORY = new URL(
  '../../../packages/mobile/src/buddies/',
  import.meta.url
);
const RECIPE_FILE_NAME = 'voiceRecipe.ts';
const LINE_LOUDNESS_LUFS = -20;
const MURMUR_LOUDNESS_LUFS = -22.5;

function getBuddyFileUrl(buddyId: string, fileName: string): URL {
  return new URL(`${buddyId}/${fileName}`, BUDDIES_DIRECTORY);
}

export function getVoicePackUrl(buddyId: string): URL {
  return getBuddyFileUrl(buddyId, 'voicePack.json');
}

/** The name of each buddy directory that has a voice recipe. */
export function listBuddyIds(): string[] {
  return readdirSync(BUDDIES_DIRECTORY).filter(name =>
    existsSync(getBuddyFileUrl(name, RECIPE_FILE_NAME))
  );
}

function renderCue(
  buddyId: string,
  cue: VoiceCue,
  { timbre, phrases }: VoiceRecipe
): SoundFile[] {
  const loudnessLufs =
    cue === 'murmur' ? MURMUR_LOUDNESS_LUFS : LINE_LOUDNESS_LUFS;
  return phrases[cue].map((phrase, index) => {
    const soundName = `${buddyId}_${cue}_${index + 1}`;
    // Seeding by name keeps every other file unchanged when one phrase changes.
    const line = renderPhrase(phrase, timbre, createSeededRandom(soundName));
    return { soundName, signal: normalizeLoudness(line, loudnessLufs) };
  });
}

function describeLine({ soundName, signal }: SoundFile): VoiceLine {
  return {
    soundName,
    durationMs: Math.ceil(getDurationMs(signal)),
    mouthEnvelope: measureMouthEnvelope(signal),
  };
}

export async function renderVoice(
  buddyId: string
): Promise<{ files: SoundFile[]; voicePack: VoicePack }> {
  const { voiceRecipe } = (await import(
    getBuddyFileUrl(buddyId, RECIPE_FILE_NAME).href
  )) as { voiceRecipe: VoiceRecipe };
  const files: SoundFile[] = [];
  const voicePack = {} as VoicePack;
  for (const cue of VOICE_CUES) {
    const cueFiles = renderCue(buddyId, cue, voiceRecipe);
    files.push(...cueFiles);
    voicePack[cue] = cueFiles.map(describeLine);
  }
  return { files, voicePack };
}
