import { expect, it } from 'vitest';

import { feedSensors } from './support/feedSensors';
import { openScene } from './support/openScene';
import { runUntilDetached } from './support/runUntilDetached';
import { skipAhead } from './support/skipAhead';
import {
  getPlayingLoops,
  measureOutputRms,
  openSoundscapeSheet,
  playRain,
} from './support/soundscapeSheet';

async function openWithRain(query = 'scene=standby') {
  const page = await openScene(query, { isClockPaused: true, locale: 'en-GB' });
  const sheet = await openSoundscapeSheet(page);
  await playRain(page);
  return { page, sheet };
}

function getSavedVolume(page) {
  return page.evaluate(
    () => window.nodkin.runtime.store.getState().settings.volume
  );
}

/** Presses the thumb at volume 60, and returns a function that drags it. */
async function pressVolumeThumb(page) {
  const { x, y, width, height } = await page
    .getByRole('slider', { name: 'Volume' })
    .boundingBox();
  const moveTo = fraction =>
    page.mouse.move(x + width * fraction, y + height / 2, { steps: 3 });
  await moveTo(0.6);
  await page.mouse.down();
  return moveTo;
}

it('says that Fade with doze will stop the sound before a longer timer', async () => {
  const { sheet } = await openWithRain();
  await sheet.getByRole('radio', { name: '60 min' }).click();
  await expect.poll(() => sheet.textContent()).toContain('Stops at 13:00.');
  await sheet.getByRole('switch', { name: 'Fade with doze' }).click();
  await expect
    .poll(() => sheet.textContent())
    .toContain('Stops at about 12:11, after Classic dozes off.');
});

it('closes when the pet dozes, and the sound continues', async () => {
  const { page, sheet } = await openWithRain();
  await skipAhead(page, 10 * 60_000);
  await runUntilDetached(page, sheet);
  expect(await getPlayingLoops(page)).toHaveLength(2);
});

it('changes the volume while the slider is dragged', async () => {
  const { page } = await openWithRain();
  const dragTo = await pressVolumeThumb(page);
  await dragTo(1.05);
  await skipAhead(page, 1000);
  expect(await getSavedVolume(page)).toBe(100);
  expect(await getPlayingLoops(page)).toMatchObject([
    { volume: 1 },
    { volume: 1 },
  ]);
});

it('ends a drag of the slider when the car starts to move', async () => {
  const { page } = await openWithRain('scene=home');
  const dragTo = await pressVolumeThumb(page);
  await dragTo(1.05);
  await feedSensors(page, { speedKmh: 30 });
  await dragTo(0.1);
  await page.mouse.up();
  expect(await getSavedVolume(page)).toBe(100);
});

it('explains a pause for headphones, and resumes from it', async () => {
  const { page, sheet } = await openWithRain();
  await page.evaluate(() =>
    window.nodkin.device.audio.emitSessionEvent('headphonesDisconnected')
  );
  await sheet.getByText('Paused because your headphones').waitFor();
  await expect.poll(() => measureOutputRms(page)).toBe(0);
  await sheet.getByRole('button', { name: 'Resume' }).click();
  await expect.poll(() => getPlayingLoops(page)).toHaveLength(2);
});

it('says on Home that the sound is paused', async () => {
  const { page } = await openWithRain();
  await page.evaluate(() =>
    window.nodkin.device.audio.emitSessionEvent('headphonesDisconnected')
  );
  await expect
    .poll(() => page.getByTestId('soundscape-status').allTextContents())
    .toEqual(['Rain · paused']);
});
