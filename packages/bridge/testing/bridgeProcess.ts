// Builds the bridge into a temporary home, and runs it there on loopback.

import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { spawnNode, type NodeProcess } from './nodeProcess';
import type { TemporaryHome } from './temporaryHome';

const HOST = '127.0.0.1';
const BANNER = /Address: \S+:(\d+)\nPairing code: (\d{6})[^]* code\n/;

export type BridgeProcess = Awaited<ReturnType<typeof spawnBridge>>;

/** Builds once for each home, and returns the path of the built file. */
export async function buildBridge(home: TemporaryHome): Promise<string> {
  const bundlePath = join(home.homeDirectory, 'nodkin-bridge.cjs');
  if (!existsSync(bundlePath)) {
    const scriptPath = join(fileURLToPath(import.meta.url), '../../build.mjs');
    await promisify(execFile)(process.execPath, [scriptPath, bundlePath]);
  }
  return bundlePath;
}

/** Runs a subcommand, such as `['hooks', 'add']`, to its end. */
export async function runBridgeCommand(
  home: TemporaryHome,
  commandArguments: [string, ...string[]],
  input = ''
) {
  const bundlePath = await buildBridge(home);
  return spawnNode(home, [bundlePath, ...commandArguments], input).result;
}

function waitForBanner({ child, output, result }: NodeProcess) {
  return new Promise<{ port: number; code: string }>((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, port, code] = BANNER.exec(output.stdout) ?? [];
      if (code !== undefined) resolve({ port: Number(port), code });
    });
    result.then(({ exitCode, stderr }) => {
      reject(new Error(`bridge exited with code ${exitCode}: ${stderr}`));
    }, reject);
  });
}

export async function spawnBridge(
  home: TemporaryHome,
  options: { port?: number; nodeArguments?: string[] } = {}
) {
  const bridge = spawnNode(home, [
    ...(options.nodeArguments ?? []),
    await buildBridge(home),
    `--host=${HOST}`,
    `--port=${options.port ?? 0}`,
    '--no-discovery',
  ]);
  const { port, code } = await waitForBanner(bridge);

  return {
    ...bridge,
    host: HOST,
    port,
    address: `${HOST}:${port}`,
    /** The code that the bridge printed when it started. */
    code,

    async renewPairingCode(): Promise<string> {
      const { stdout, stderr } = await runBridgeCommand(home, ['code']);
      const newCode = /\d{6}/.exec(stdout)?.[0];
      if (newCode === undefined) throw new Error(`no code printed: ${stderr}`);
      return newCode;
    },

    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
      bridge.child.kill(signal);
      await bridge.result;
    },
  };
}
