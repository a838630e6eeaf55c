import { describe, expect, it } from 'vitest';

import { feedSensors } from './support/feedSensors';
import { getButton } from './support/openPairedApp';
import { openScene } from './support/openScene';
import { skipAhead } from './support/skipAhead';
import { settlePage } from './support/visitScreens';

const isLocked = page => page.getByTestId('lock-overlay').isVisible();
const isHintVisible = page => page.getByText('Stopped?').isVisible();

async function openMovingCar() {
  const page = await openScene('scene=home', { isClockPaused: true });
  await feedSensors(page, { speedKmh: 0 });
  await skipAhead(page, 5000);
  await feedSensors(page, { speedKmh: 30 });
  await skipAhead(page, 3000);
  await page.getByTestId('lock-overlay').waitFor();
  await settlePage(page);
  return page;
}

async function loseFix(page) {
  await feedSensors(page, { speedKmh: null });
  await skipAhead(page, 10_000);
}

async function holdHint(page, durationMs) {
  await getButton(page, 'Stopped?').hover();
  await page.mouse.down();
  await page.clock.runFor(durationMs);
  await page.mouse.up();
}

describe('"Stopped?"', () => {
  it('appears for a while after an ignored tap', async () => {
    const page = await openMovingCar();
    expect(await isHintVisible(page)).toBe(false);
    await page.mouse.click(200, 400);
    await expect.poll(() => isHintVisible(page)).toBe(true);
    await settlePage(page);
    await skipAhead(page, 10_000);
    await expect.poll(() => isHintVisible(page)).toBe(false);
  });

  it('only explains the lock, to passengers too, while the fix is good', async () => {
    const page = await openMovingCar();
    await page.mouse.click(200, 400);
    await holdHint(page, 2200);
    expect(await page.getByRole('alert').innerText()).toContain('passenger');
    expect(await isLocked(page)).toBe(true);
  });

  it('appears with no fix, and unlocks after a hold of 2 s but no less', async () => {
    const page = await openMovingCar();
    await loseFix(page);
    await holdHint(page, 1800);
    expect(await isLocked(page)).toBe(true);
    await holdHint(page, 2200);
    await expect.poll(() => isLocked(page)).toBe(false);
  });
});

describe('a confirmed drive', () => {
  it('closes the sheet and the screen that were open', async () => {
    const page = await openScene('scene=settings', { isClockPaused: true });
    await getButton(page, /^Buddy/).click();
    await settlePage(page);
    await feedSensors(page, { speedKmh: 30 });
    await skipAhead(page, 8000);
    expect(await page.getByRole('dialog').count()).toBe(1);

    await skipAhead(page, 3000);
    await page.getByTestId('dashboard').waitFor();
    await settlePage(page);
    expect(await page.getByRole('dialog').count()).toBe(0);
  });

  it('returns from a screen that was opened at a red light', async () => {
    const page = await openMovingCar();
    await skipAhead(page, 12_000);
    await feedSensors(page, { speedKmh: 0 });
    await skipAhead(page, 4000);
    await getButton(page, 'Settings').click();
    await page.getByTestId('dashboard').waitFor({ state: 'hidden' });

    await feedSensors(page, { speedKmh: 30 });
    await expect
      .poll(() => page.getByTestId('dashboard').isVisible())
      .toBe(true);
  });
});
