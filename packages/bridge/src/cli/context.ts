// What the commands take from the running process.

import { homedir } from 'node:os';
import { relative } from 'node:path';

import { PAIRING_CODE_LIFETIME_MS } from '@nodkin/shared';

import { writePrivateFile } from '../helpers/files';
import { getHookScriptPath, type Environment } from '../paths';

/** The bundle of src/hook/main.ts, which build.mjs inlines. */
declare const HOOK_SCRIPT_SOURCE: string;

export const environment: Environment = {
  homeDirectory: homedir(),
  variables: process.env,
};

/** How the user started this program, for use in hints. */
export const commandPrefix =
  process.env.npm_lifecycle_event === 'bridge'
    ? 'npm run bridge --'
    : `node ${relative('.', process.argv[1] ?? '')}`;

export function writeHookScript(): void {
  writePrivateFile(getHookScriptPath(environment), HOOK_SCRIPT_SOURCE);
}

export function formatPairingCode(code: string): string {
  const minutes = PAIRING_CODE_LIFETIME_MS / 60_000;
  return `Pairing code: ${code} (works once, for ${minutes} minutes)`;
}
