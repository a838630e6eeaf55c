// Finds the npm packages that ship in the phone app.

import { existsSync, readFileSync, realpathSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export interface PackageManifest {
  name: string;
  license: string;
  private?: boolean;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

/** Declared dependencies of shipped packages that are not in a release build. */
const EXCLUDED_PATTERNS = [
  // Type declarations
  /^(@types\/.+|sf-symbols-typescript|type-fest)$/,
  // Compilers and command-line tools
  /^(@babel\/(?!runtime$).+|babel-.+|@jridgewell\/.+|convert-source-map|metro-source-map)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(argparse|commander|hermes-compiler|loose-envify|semver|tinyglobby|yargs)$/,
  // Debug builds only
  /^(anser|ansi-regex|pretty-format|react-devtools-core|react-refresh|ws)$/,
  // Browsers only
  /^(@egjs\/hammerjs|idb)$/,
];

function resolvePackageDirectory(
  name: string,
  parentDirectory: string
): string {
  const searchPaths = createRequire(
    join(parentDirectory, 'package.json')
  ).resolve.paths(`${name}/`);
  const directory = searchPaths?.map(path => join(path, name)).find(existsSync);
  if (directory === undefined) {
    throw new Error(
      `${name}, required by ${parentDirectory}, is not installed`
    );
  }
  return realpathSync(directory);
}

/** Returns the manifests of the dependency closure of `appDirectory`, by directory. */
export function findShippedPackages(
  appDirectory: string
): Map<string, PackageManifest> {
  const manifests = new Map<string, PackageManifest>();

  function visitPackage(directory: string) {
    if (manifests.has(directory)) return;
    const manifest = JSON.parse(
      readFileSync(join(directory, 'package.json'), 'utf8')
    ) as PackageManifest;
    manifests.set(directory, manifest);
    Object.keys(manifest.dependencies ?? {})
      .filter(name => !EXCLUDED_PATTERNS.some(pattern => pattern.test(name)))
      .forEach(name => visitPackage(resolvePackageDirectory(name, directory)));
  }

  visitPackage(appDirectory);
  return new Map([...manifests].filter(([, manifest]) => !manifest.private));
}
