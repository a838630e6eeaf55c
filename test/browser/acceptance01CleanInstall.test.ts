import { expect, it } from 'vitest';

import { getButton } from './support/openPairedApp';
import { openScene } from './support/openScene';

const getSegment = (page, name) =>
  page.getByRole('radio', { name, exact: true });

async function pressButtons(page, names) {
  for (const name of names) await getButton(page, name).click();
}

function countSensorSubscribers(page) {
  return page.evaluate(() => ({
    location: window.nodkin.device.location.subscribers.size,
    motion: window.nodkin.device.motion.subscribers.size,
  }));
}

it('acceptance check 1: after skipping location, Home shows Classic and Drive is disabled', async () => {
  const page = await openScene('scene=app');
  await page.getByTestId('safety-notice').waitFor();
  await pressButtons(page, [
    'I understand',
    'Continue',
    'Skip',
    'Allow motion',
  ]);

  expect(await page.getByTestId('pet').getAttribute('aria-label')).toMatch(
    /^Classic/
  );
  const driveSegment = page.getByLabel('Drive, unavailable');
  await driveSegment.click();
  await page.getByRole('dialog', { name: 'Drive needs location' }).waitFor();
  expect(await driveSegment.isChecked()).toBe(false);
  expect(await countSensorSubscribers(page)).toEqual({
    location: 0,
    motion: 0,
  });
});

it('starts at the safety notice again after quitting halfway', async () => {
  const page = await openScene('scene=app');
  await pressButtons(page, ['I understand', 'Continue']);
  await page.reload();
  await page.getByTestId('safety-notice').waitFor();
  expect(await page.getByRole('button').allInnerTexts()).toEqual([
    'I understand',
  ]);
});

it('relaunches on Home with the chosen buddy and mode', async () => {
  const page = await openScene('scene=app');
  await getButton(page, 'I understand').click();
  await page.getByRole('radio', { name: /^Neon/ }).click();
  await pressButtons(page, ['Continue', 'Allow location', 'Skip']);
  await expect
    .poll(() => countSensorSubscribers(page))
    .toEqual({ location: 1, motion: 0 });
  await getSegment(page, 'StandBy').click();

  await page.reload();
  expect(await page.getByTestId('pet').getAttribute('aria-label')).toMatch(
    /^Neon/
  );
  expect(await getSegment(page, 'StandBy').isChecked()).toBe(true);
});

it('explains each location problem, and starts Drive once it is solved', async () => {
  const page = await openScene('scene=home');
  const returnWithStatus = status =>
    page.evaluate(location => {
      window.nodkin.device.permissions.statuses.location = location;
      window.nodkin.device.lifecycle.setState('active');
    }, status);
  const readSheet = () => page.getByRole('dialog').innerText();

  await returnWithStatus('denied');
  await getSegment(page, 'Drive, unavailable').click();
  await expect.poll(readSheet).toContain('not allowed for Nodkin');
  await returnWithStatus('servicesOff');
  await expect.poll(readSheet).toContain('switched off for the whole phone');
  await returnWithStatus('approximate');
  await expect.poll(readSheet).toContain('turn on precise location');

  await returnWithStatus('granted');
  await page.getByTestId('dashboard').waitFor();
  expect(await getSegment(page, 'Drive').isChecked()).toBe(true);
});
