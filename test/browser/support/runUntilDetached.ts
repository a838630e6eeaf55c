// Plays frames on the paused clock until an element has left the page.

import { pollOnClock } from './pollOnClock';

const STEP_MS = 250;

export async function runUntilDetached(page, locator) {
  await pollOnClock(page, STEP_MS, () => locator.count()).toBe(0);
}
