// Runs a script in a temporary home. NODKIN_BRIDGE_NODE selects another Node
// binary, which is how the built files are tested on Node 18.

import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';

import { getHookScriptPath } from '../src/paths';
import type { TemporaryHome } from './temporaryHome';

export interface ProcessResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export interface NodeProcess {
  child: ChildProcessWithoutNullStreams;
  /** What the process has printed so far. */
  output: Omit<ProcessResult, 'exitCode'>;
  result: Promise<ProcessResult>;
}

export function spawnNode(
  home: TemporaryHome,
  nodeArguments: string[],
  input: string | Buffer = ''
): NodeProcess {
  const nodePath = process.env.NODKIN_BRIDGE_NODE || process.execPath;
  const child = spawn(nodePath, nodeArguments, {
    cwd: home.homeDirectory,
    // Nothing here uses TLS, and extra certificates multiply Node's start time.
    env: { ...process.env, ...home.variables, NODE_EXTRA_CA_CERTS: undefined },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].setEncoding('utf8');
    child[name].on('data', (chunk: string) => (output[name] += chunk));
  }
  // The process may exit without reading its input.
  child.stdin.on('error', () => {}).end(input);
  const result = once(child, 'close').then(() => ({
    exitCode: child.exitCode,
    ...output,
  }));
  return { child, output, result };
}

/** Runs the real hook, which the bridge writes to the home when it starts. */
export function spawnHook(
  home: TemporaryHome,
  agentKind: string,
  input: string | Buffer
): NodeProcess {
  return spawnNode(home, [getHookScriptPath(home), agentKind], input);
}
