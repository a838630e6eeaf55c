// A temporary home that is removed when the current Vitest test finishes.

import { onTestFinished } from 'vitest';

import { createTemporaryHome } from './temporaryHome';

export function createTestHome() {
  const home = createTemporaryHome();
  onTestFinished(home.remove);
  return home;
}
