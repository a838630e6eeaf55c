// Plays frames on the paused clock until an element shows. A view that waits for
// onLayout needs both real time and a timer tick.

import { expect } from 'vitest';

const FRAME_MS = 16;

export async function runUntilVisible(page, locator) {
  await expect
    .poll(async () => {
      await page.clock.runFor(FRAME_MS);
      return locator.isVisible();
    })
    .toBe(true);
}
