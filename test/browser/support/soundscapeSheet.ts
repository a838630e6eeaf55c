// Operates the soundscape sheet on a page whose clock is paused.

import { expect } from 'vitest';

import { pollOnClock } from './pollOnClock';
import { runUntilVisible } from './runUntilVisible';
import { skipAhead } from './skipAhead';

export function getPlayingLoops(page) {
  return page.evaluate(() => window.nodkin.device.audio.getPlayingLoops());
}

export function measureOutputRms(page) {
  return page.evaluate(() => window.nodkin.device.audio.measureOutputRms());
}

export async function openSoundscapeSheet(page) {
  const button = page.getByRole('button', { name: 'Sounds' });
  await runUntilVisible(page, button);
  await button.click();
  const sheet = page.getByRole('dialog', { name: 'Soundscapes' });
  await runUntilVisible(page, sheet);
  await pollOnClock(page, 250, async () => {
    const { y, height } = await sheet.boundingBox();
    return Math.floor(y + height);
  }).toBeLessThanOrEqual(page.viewportSize().height);
  return sheet;
}

/** Chooses Rain, and waits until the browser outputs it at its full volume. */
export async function playRain(page) {
  await page.getByRole('radio', { name: 'Rain' }).click();
  await expect.poll(() => getPlayingLoops(page)).toHaveLength(2);
  await skipAhead(page, 1000);
  await expect.poll(() => measureOutputRms(page)).toBeGreaterThan(0.01);
}
