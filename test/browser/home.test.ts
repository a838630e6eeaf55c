import { expect, it } from 'vitest';

import { countRendering } from '../../dev/automation/renderProbe';
import { feedSensors } from './support/feedSensors';
import { getButton } from './support/openPairedApp';
import { openScene } from './support/openScene';
import { skipAhead } from './support/skipAhead';
import { settlePage } from './support/visitScreens';

const WINDOW_SIZES = [
  [320, 568],
  [430, 932],
  [412, 420],
  [568, 320],
  [844, 390],
  [1180, 820],
];

async function openHome(mode, options = {}) {
  const page = await openScene(`scene=home&mode=${mode}`, {
    isClockPaused: true,
    ...options,
  });
  await page.getByTestId('home').waitFor();
  await settlePage(page);
  return page;
}

const getRect = locator =>
  locator.evaluate(element => element.getBoundingClientRect().toJSON());

const getDimming = page =>
  page
    .getByTestId('stage-dimmer')
    .evaluate(element => Number(getComputedStyle(element).opacity));

it('fits the pet, the dashboard and the modes side by side or stacked in any window', async () => {
  const page = await openHome('drive');
  for (const [width, height] of WINDOW_SIZES) {
    await page.setViewportSize({ width, height });
    await settlePage(page);
    const pet = await getRect(page.getByTestId('pet'));
    const dashboard = await getRect(page.getByTestId('dashboard'));
    const modes = await getRect(page.getByRole('radiogroup'));
    const size = `${width}x${height}`;
    expect(modes.bottom, size).toBeLessThan(dashboard.top);
    expect(dashboard.bottom, size).toBeLessThan(height);
    expect(dashboard.right, size).toBeLessThan(width);
    expect(
      pet.bottom <= dashboard.top || pet.right <= dashboard.left,
      size
    ).toBe(true);
  }
});

it('folds the modes into a chip under the lock, without moving the pet', async () => {
  const page = await openHome('drive', {
    viewport: { width: 320, height: 568 },
  });
  const petRect = await getRect(page.getByTestId('pet'));
  await feedSensors(page, { speedKmh: 30 });
  await page.getByRole('radiogroup').waitFor({ state: 'detached' });
  await settlePage(page);
  expect(await page.getByTestId('mode-chip').innerText()).toBe('Drive');
  expect(await getRect(page.getByTestId('pet'))).toEqual(petRect);
});

it('dims over several seconds for a dozing pet, and brightens at a touch anywhere', async () => {
  const page = await openHome('standby');
  await skipAhead(page, 601_000);
  await page.getByTestId('mode-chip').waitFor();
  await settlePage(page);
  expect(await getDimming(page)).toBeLessThan(0.2);
  await page.clock.fastForward(4000);
  expect(await getDimming(page)).toBeCloseTo(0.38);

  await page.mouse.click(20, 800);
  await page.getByRole('radiogroup').waitFor();
  await settlePage(page);
  await page.clock.fastForward(4000);
  expect(await getDimming(page)).toBe(0);
});

it('is dimmed at night', async () => {
  const page = await openHome('standby', { timezoneId: 'Pacific/Auckland' });
  expect(await getDimming(page)).toBeCloseTo(0.2);
});

it('drifts on both axes without a React commit', async () => {
  const page = await openHome('standby');
  const before = await getRect(getButton(page, 'Settings'));
  const { commitCount } = await countRendering(page, async () => {
    await skipAhead(page, 40_000);
    await settlePage(page);
  });
  const after = await getRect(getButton(page, 'Settings'));
  expect([after.x - before.x, after.y - before.y, commitCount]).toEqual([
    1, 1, 0,
  ]);
});

it('keeps an open sheet on screen through a rotation, with Reduce Motion too', async () => {
  const page = await openHome('standby', { reducedMotion: 'reduce' });
  await getButton(page, 'Sounds').click();
  await settlePage(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await settlePage(page);
  expect((await getRect(page.getByRole('dialog'))).top).toBeLessThan(50);
});
