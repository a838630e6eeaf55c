// `npm run check:native`: what can be checked of the phone builds without an SDK.

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/native/*.test.ts'],
    testTimeout: 900_000,
    hookTimeout: 900_000,
  },
});
