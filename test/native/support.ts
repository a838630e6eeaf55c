// Readers for the files of the phone app.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

import { MOBILE_DIRECTORY } from '../../dev/native/paths';

export const APP_ID = 'app.nodkin';

export const readText = (...segments) =>
  readFileSync(join(...segments), 'utf8');

export const readAppSource = path => readText(MOBILE_DIRECTORY, 'src', path);

export const appManifest = JSON.parse(readText(MOBILE_DIRECTORY, 'app.json'));
export const packageManifest = JSON.parse(
  readText(MOBILE_DIRECTORY, 'package.json')
);

export function parseXml(path) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(path), 'text/xml');
}

export function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && pattern.test(entry.name))
    .map(entry => join(entry.parentPath, entry.name));
}

/** The first group of each match. Fails if there is none, to expose a stale pattern. */
export function findMatches(text, pattern) {
  const matches = [...text.matchAll(pattern)].map(match => match[1]);
  if (matches.length === 0) throw new Error(`No match for ${pattern}`);
  return matches;
}
