// Serves a production build on a free loopback port.

import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { preview } from 'vite';

export interface AppServer {
  url: string;
  close: () => Promise<void>;
}

const resolvePath = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

/** With NODKIN_URL set, uses that running server and builds nothing. */
export async function startAppServer(): Promise<AppServer> {
  if (process.env.NODKIN_URL) {
    return { url: process.env.NODKIN_URL, close: () => Promise.resolve() };
  }
  const configFile = resolvePath('../vite.config.mts');
  const outDir = await mkdtemp(join(tmpdir(), 'nodkin-web-'));
  // A child process, because Vitest sets NODE_ENV=test in this one.
  execFileSync(
    process.execPath,
    [
      resolvePath('../../node_modules/vite/bin/vite.js'),
      'build',
      `--config=${configFile}`,
      `--outDir=${outDir}`,
      '--logLevel=error',
    ],
    { env: { ...process.env, NODE_ENV: 'production' }, stdio: 'inherit' }
  );
  const server = await preview({
    configFile,
    build: { outDir },
    preview: { port: 0 },
  });
  const url = server.resolvedUrls?.local[0];
  if (url === undefined) throw new Error('The preview server has no local URL');
  return {
    url,
    close: async () => {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
