import { expect, it } from 'vitest';

import { feedSensors } from './support/feedSensors';
import { getButton, openPairedApp } from './support/openPairedApp';
import { skipAhead } from './support/skipAhead';

it('acceptance check 8: at 30 km/h, a tap on Allow sends no decision', async () => {
  const { page, bridge } = await openPairedApp({
    mode: 'auto',
    isClockPaused: true,
  });
  bridge.emitSession();
  const request = bridge.emitRequest();
  const allowButton = page.getByText('Allow', { exact: true });
  await expect.poll(() => allowButton.isVisible()).toBe(true);
  await page.clock.runFor(100);
  await feedSensors(page, { speedKmh: 0 });
  await skipAhead(page, 1000);
  await expect.poll(() => getButton(page, 'Allow').isEnabled()).toBe(true);

  await feedSensors(page, { speedKmh: 30 });
  await allowButton.click({ force: true });
  // A screen reader's activation does not pass through the lock's overlay.
  await allowButton.dispatchEvent('click');

  // Once the drive is confirmed, the banner leaves the speed uncovered.
  await skipAhead(page, 10_500);
  await expect.poll(() => allowButton.count()).toBe(0);
  // Traffic on the link keeps the next skip within its silence timeout.
  bridge.emitSession({ tokPerSec: 1 });
  await expect
    .poll(() =>
      page.evaluate(
        () => window.nodkin.runtime.store.getState().agents.sessions
      )
    )
    .toMatchObject([{ tokPerSec: 1 }]);

  // Decisions arrive in order, so a Deny after stopping proves that none came.
  await feedSensors(page, { speedKmh: 0 });
  await skipAhead(page, 4000);
  await expect.poll(() => getButton(page, 'Deny').isEnabled()).toBe(true);
  await getButton(page, 'Deny').click({ force: true });
  await expect
    .poll(() => bridge.decisions)
    .toEqual([{ requestId: request.id, decision: 'deny' }]);
});
