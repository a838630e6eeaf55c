// Bundles the bridge into one file for Node 18: node build.mjs [outputPath]

import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

const commonOptions = {
  bundle: true,
  platform: 'node',
  target: 'node18',
  format: 'cjs',
  // jsonc-parser's `main` is a UMD file whose requires cannot be bundled.
  mainFields: ['module', 'main'],
  // Optional native accelerators of ws.
  external: ['bufferutil', 'utf-8-validate'],
};

// Agents start the hook for every tool call, so it is a small separate script
// that the bridge carries as a string and writes to its state directory.
const hookBuild = await build({
  ...commonOptions,
  entryPoints: [resolvePath('src/hook/main.ts')],
  absWorkingDir: resolvePath('.'),
  write: false,
});

await build({
  ...commonOptions,
  entryPoints: [resolvePath('src/main.ts')],
  outfile: process.argv[2] ?? resolvePath('dist/nodkin-bridge.cjs'),
  define: { HOOK_SCRIPT_SOURCE: JSON.stringify(hookBuild.outputFiles[0].text) },
});
