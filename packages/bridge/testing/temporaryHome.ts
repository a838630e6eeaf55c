// A throwaway home directory, so that no run touches the user's own agents.

import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export type TemporaryHome = ReturnType<typeof createTemporaryHome>;

/** The result can be passed to createBridge as its environment. */
export function createTemporaryHome() {
  const homeDirectory = mkdtempSync(join(tmpdir(), 'nodkin-'));
  const variables = {
    HOME: homeDirectory,
    USERPROFILE: homeDirectory,
    CLAUDE_CONFIG_DIR: join(homeDirectory, 'claude-config'),
    CODEX_HOME: join(homeDirectory, 'codex-home'),
  };
  mkdirSync(variables.CLAUDE_CONFIG_DIR);
  mkdirSync(variables.CODEX_HOME);
  return {
    homeDirectory,
    variables,
    remove: () => rmSync(homeDirectory, { recursive: true, force: true }),
  };
}
