// expect.poll for a page whose clock is paused.

import { expect } from 'vitest';

/** Plays `stepMs` of frames before each call of `readValue`. */
export function pollOnClock(page, stepMs, readValue) {
  return expect.poll(async () => {
    await page.clock.runFor(stepMs);
    return readValue();
  });
}
