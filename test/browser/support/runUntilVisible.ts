// Plays frames on the paused clock until an element shows. A view that waits for
// onLayout needs both real time and a timer tick.

import { pollOnClock } from './pollOnClock';

const FRAME_MS = 16;

export async function runUntilVisible(page, locator) {
  await pollOnClock(page, FRAME_MS, () => locator.isVisible()).toBe(true);
}
