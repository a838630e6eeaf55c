// Plays frames on the paused clock until an element has left the page.

import { expect } from 'vitest';

const STEP_MS = 250;

export async function runUntilDetached(page, locator) {
  await expect
    .poll(async () => {
      await page.clock.runFor(STEP_MS);
      return locator.count();
    })
    .toBe(0);
}
