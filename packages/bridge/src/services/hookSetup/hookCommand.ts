// The command line that an agent runs for each hook event.

import type { AgentAdapter } from '../../agents/types';

/** Paths are absolute, because the hook's shell may not have Node in PATH. */
export function formatHookCommand(
  adapter: AgentAdapter,
  scriptPath: string,
  {
    execPath,
    platform,
  }: Pick<NodeJS.Process, 'execPath' | 'platform'> = process
): string {
  const isWindows = platform === 'win32';
  const quotedPaths = [execPath, scriptPath].map(path =>
    isWindows
      ? `"${path.replaceAll('\\', '/')}"`
      : `"${path.replace(/["$`\\]/g, '\\$&')}"`
  );
  const prefix = isWindows ? adapter.hooks.windowsCommandPrefix : '';
  return `${prefix}${quotedPaths.join(' ')} ${adapter.kind}`;
}
