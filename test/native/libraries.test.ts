import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from '../../dev/native/paths';
import { runReactNativeCli } from '../../dev/native/releaseBundle';
import { listFiles, packageManifest, readText } from './support';

const MODULES_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules');
const IOS_ONLY_LIBRARY = 'react-native-cloud-storage';

const { stdout, stderr } = await runReactNativeCli(['config']);
const linkedLibraries = Object.values(JSON.parse(stdout).dependencies);
const nativeLibraryNames = Object.keys(packageManifest.dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(join(MODULES_DIRECTORY, name)).some(file =>
      file.endsWith('.podspec')
    )
);

const listLinkedNames = platform =>
  linkedLibraries
    .filter(({ platforms }) => platforms[platform])
    .map(({ name }) => name)
    .sort();

const runScript = (path, args) =>
  execFileSync(process.execPath, [join(MODULES_DIRECTORY, path), ...args], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });

it('autolinks every native library on iOS', () => {
  expect(listLinkedNames('ios')).toEqual(nativeLibraryNames.toSorted());
});

it('autolinks every native library but the iCloud one on Android', () => {
  const expected = nativeLibraryNames.filter(name => name !== IOS_ONLY_LIBRARY);
  expect(listLinkedNames('android')).toEqual(expected.sort());
});

it('autolinks without a warning', () => {
  expect(stderr).toBe('');
});

it('applies each patch to the version that it was made for', () => {
  const output = runScript('patch-package/index.js', [
    '--error-on-fail',
    '--error-on-warn',
  ]);
  const patchCount = readdirSync(join(ROOT_DIRECTORY, 'patches')).length;
  expect(output.match(/✔/g)).toHaveLength(patchCount);
});

it('links no Android source that uses JCenter, Play Services or Firebase', () => {
  const offendingPaths = linkedLibraries
    .flatMap(({ platforms }) => platforms.android?.sourceDir ?? [])
    .flatMap(directory => listFiles(directory, /\.(gradle|kts|java|kt)$/))
    .filter(path =>
      /jcenter\(\)|com\.google\.(android\.gms|firebase)/.test(readText(path))
    );
  expect(offendingPaths).toEqual([]);
});

it('generates native code from the libraries’ module specs', () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'nodkin-codegen-'));
  onTestFinished(() => rmSync(outputDirectory, { recursive: true }));
  runScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${MOBILE_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const pattern = /^(RNSoundSpec\.h|NativeSoundAndroidSpec\.java)$/;
  expect(listFiles(outputDirectory, pattern).length).toBeGreaterThanOrEqual(2);
});
