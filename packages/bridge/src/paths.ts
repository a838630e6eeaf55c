// Where the bridge keeps its own files.

import { join } from 'node:path';

export const HOOK_SCRIPT_NAME = 'nodkin-hook.cjs';

/** Passed in, so that no module reads the real home directory by itself. */
export interface Environment {
  homeDirectory: string;
  variables: Record<string, string | undefined>;
}

export function getStateDirectory({ homeDirectory }: Environment): string {
  return join(homeDirectory, '.nodkin');
}

export function getHookScriptPath(environment: Environment): string {
  return join(getStateDirectory(environment), HOOK_SCRIPT_NAME);
}
