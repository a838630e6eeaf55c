import { expect, it } from 'vitest';

import { feedSensors } from './support/feedSensors';
import { openConfirmedDrive } from './support/openConfirmedDrive';
import { skipAhead } from './support/skipAhead';

it('acceptance check 4: the pet dozes after 60 s stopped, and wakes at 10 km/h', async () => {
  const page = await openConfirmedDrive();
  const readPetLabel = () => page.getByTestId('pet').getAttribute('aria-label');

  await feedSensors(page, { speedKmh: 0 });
  await skipAhead(page, 58_000);
  await page.clock.runFor(1000);
  expect(await readPetLabel()).not.toBe('Classic, dozing');

  await page.clock.runFor(1000);
  await expect.poll(readPetLabel).toBe('Classic, dozing');

  await feedSensors(page, { speedKmh: 10 });
  await page.clock.runFor(1000);
  await expect.poll(readPetLabel).toBe('Classic, waking up');
});
