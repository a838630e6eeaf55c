import { expect, it } from 'vitest';

import { openPairedApp } from './support/openPairedApp';
import { runUntilVisible } from './support/runUntilVisible';
import { skipAhead } from './support/skipAhead';

it('acceptance check 11: StandBy closes the socket, stops location and starts a pastime after 90 s', async () => {
  // From Auto, because Code alone never starts location.
  const { page, bridge } = await openPairedApp({
    mode: 'auto',
    isClockPaused: true,
  });
  const countLocationSubscribers = () =>
    page.evaluate(() => window.nodkin.device.location.subscribers.size);
  async function selectMode(name) {
    await runUntilVisible(page, page.getByRole('radio', { name }));
    await page.getByRole('radio', { name }).click();
  }
  expect(await countLocationSubscribers()).toBe(1);
  await selectMode('Code');
  await expect.poll(bridge.getConnectionCount).toBe(1);

  await selectMode('StandBy');
  await expect.poll(bridge.getConnectionCount).toBe(0);
  expect(await countLocationSubscribers()).toBe(0);

  const pastime = page.getByTestId('pastime');
  await skipAhead(page, 89_000);
  await page.clock.runFor(100);
  expect(await pastime.count()).toBe(0);
  await page.clock.runFor(1000);
  await expect.poll(() => pastime.count()).toBe(1);
});
