// Builds a platform's release bundle and compiles it to Hermes bytecode, with
// the options that the Gradle and Xcode builds use.

import { execFile } from 'node:child_process';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from './paths';

export const PLATFORMS = ['ios', 'android'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

const METRO_WORKER_COUNT = 2;
const CLI_PATH = join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMESC_PATH = join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

const runProcess = promisify(execFile);

export function runReactNativeCli(args: string[]) {
  return runProcess(process.execPath, [CLI_PATH, ...args], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
  });
}

export async function buildReleaseBundle(platform: PlatformName) {
  const outputDirectory = join(MOBILE_DIRECTORY, 'build', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = join(outputDirectory, 'index.map');
  const bytecodePath = join(outputDirectory, 'index.hbc');
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--max-workers=${METRO_WORKER_COUNT}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  await runProcess(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return { bundlePath, sourceMapPath, bytecodePath };
}
