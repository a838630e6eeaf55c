import { expect, it } from 'vitest';

import { DAY_MS } from '../../packages/mobile/src/config/units';
import { createFinishedBatch } from '../support/historyFixtures';
import { openScene } from './support/openScene';

it('acceptance check 10: a relaunch removes a session that ended 8 days ago when retention is 7 days', async () => {
  const page = await openScene('scene=history');
  const readRows = () => page.getByTestId('history-session').allInnerTexts();
  const recentRow = expect.stringContaining('Add a frost warning');
  // The first launch has removed the sessions that ended 8 and 40 days ago.
  await expect.poll(readRows).toEqual([recentRow]);

  await page.evaluate(
    batch => window.nodkin.runtime.services.history.storage.saveBatch(batch),
    createFinishedBatch('expired', { endedAt: Date.now() - 8 * DAY_MS })
  );
  await expect
    .poll(readRows)
    .toEqual([recentRow, expect.stringContaining('Prompt of expired')]);
  await page.evaluate(
    batch => window.nodkin.runtime.services.history.storage.saveBatch(batch),
    createFinishedBatch('kept', { endedAt: Date.now() - 6 * DAY_MS })
  );

  await page.reload();

  await expect
    .poll(readRows)
    .toEqual([recentRow, expect.stringContaining('Prompt of kept')]);
});
