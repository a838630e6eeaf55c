import { statSync } from 'node:fs';
import { relative } from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { ROOT_DIRECTORY } from '../../dev/native/paths';
import { buildReleaseBundle, PLATFORMS } from '../../dev/native/releaseBundle';
import { readText } from './support';

describe.each(PLATFORMS)('the %s release bundle', platform => {
  let bundle;
  let sourcePaths;

  beforeAll(async () => {
    bundle = await buildReleaseBundle(platform);
    const { sources } = JSON.parse(readText(bundle.sourceMapPath));
    sourcePaths = sources.map(path => relative(ROOT_DIRECTORY, path));
  });

  it('compiles the app to Hermes bytecode', () => {
    expect(sourcePaths).toContain('packages/mobile/App.tsx');
    expect(statSync(bundle.bytecodePath).size).toBeGreaterThan(0);
  });

  it('holds no dev tooling, test code, bridge code or browser library', () => {
    const pattern =
      /^(dev|test|packages\/(bridge|mobile\/test)|node_modules\/(react-dom|react-native-web|sql\.js))\/|\/__tests__\//;
    expect(sourcePaths.filter(path => pattern.test(path))).toEqual([]);
  });

  it('holds no es-toolkit index, which would bring unused functions', () => {
    const pattern = /es-toolkit\/.*index\.m?js$/;
    expect(sourcePaths.filter(path => pattern.test(path))).toEqual([]);
  });

  it('holds one copy of React', () => {
    const pattern = /node_modules\/react\/index\.js$/;
    expect(sourcePaths.filter(path => pattern.test(path))).toHaveLength(1);
  });
});
