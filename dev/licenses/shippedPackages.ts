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

/** React Native and Worklets declare these as dependencies, but only run them to build. */
const BUILD_TOOL_PATTERN =
  /^(@types\/.+|@babel\/(?!runtime$).+|babel-.+|metro-source-map|@react-native\/(codegen|community-cli-plugin|gradle-plugin)|argparse|commander|convert-source-map|hermes-compiler|loose-envify|react-devtools-core|react-refresh|tinyglobby|type-fest|ws|yargs)$/;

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
      .filter(name => !BUILD_TOOL_PATTERN.test(name))
      .forEach(name => visitPackage(resolvePackageDirectory(name, directory)));
  }

  visitPackage(appDirectory);
  return new Map([...manifests].filter(([, manifest]) => !manifest.private));
}
