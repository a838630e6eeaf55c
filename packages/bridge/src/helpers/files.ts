// File access for the state directory and the agents' settings.

import { chmodSync, mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import { hasErrorCode } from './errors';

export function readOptionalFile(path: string): Buffer | null {
  try {
    return readFileSync(path);
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return null;
    throw error;
  }
}

export function createPrivateDirectory(path: string): void {
  mkdirSync(path, { recursive: true, mode: 0o700 });
  chmodSync(path, 0o700);
}

export function writePrivateFile(path: string, text: string): void {
  createPrivateDirectory(dirname(path));
  writeFileAtomic.sync(path, text, { mode: 0o600 });
}
