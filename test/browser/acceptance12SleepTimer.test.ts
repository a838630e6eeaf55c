import { expect, it } from 'vitest';

import { openScene } from './support/openScene';
import { runUntilDetached } from './support/runUntilDetached';
import { skipAhead } from './support/skipAhead';
import {
  getPlayingLoops,
  measureOutputRms,
  openSoundscapeSheet,
  playRain,
} from './support/soundscapeSheet';

it('acceptance check 12: the sleep timer fades Rain out and stops it', async () => {
  const page = await openScene('scene=standby', { isClockPaused: true });
  const status = page.getByTestId('soundscape-status');
  const sheet = await openSoundscapeSheet(page);
  await playRain(page);
  await sheet.getByRole('radio', { name: '15 min' }).click();
  await expect.poll(() => status.textContent()).toBe('Rain · 15 min left');
  const [{ volume: fullVolume }] = await getPlayingLoops(page);

  await skipAhead(page, 15 * 60_000);
  expect(await getPlayingLoops(page)).toMatchObject([
    { volume: fullVolume },
    { volume: fullVolume },
  ]);

  await skipAhead(page, 15_000);
  const [{ volume: fadedVolume }] = await getPlayingLoops(page);
  expect(fadedVolume).toBeCloseTo(fullVolume / 4);
  await expect.poll(() => status.textContent()).toBe('Rain · fading out');

  await skipAhead(page, 15_000);
  expect(await getPlayingLoops(page)).toEqual([]);
  await expect.poll(() => measureOutputRms(page)).toBe(0);
  await status.waitFor({ state: 'detached' });
  await runUntilDetached(page, sheet);
  await openSoundscapeSheet(page);
  await sheet.getByRole('button', { name: 'Play Rain' }).waitFor();
});
