// History with 7 days of retention, after storing sessions that ended 1, 8 and
// 40 days ago. `&retention=forever` keeps them all, and `&sessions=40` stores
// more. The sessions and the retention are stored once: a reload is a relaunch.

import { createHistoryServices } from '@nodkin/mobile/src/services/history/historyServices';
import { saveSettings } from '@nodkin/mobile/src/services/settings/settingsStorage';
import type { Root } from 'react-dom/client';
import { z } from 'zod';

import { createSampleBatch } from '../../history/sampleSessions';
import type { BrowserDevice } from '../device/browserDevice';
import { clearBrowserSqlite } from '../device/browserSqlite';
import { launchApp } from '../launchApp';
import { parseQuery } from '../parseQuery';

const STORAGE_NAME = 'history-scene';
const FIRST_AGES_DAYS = [1, 8, 40];
/** Any further sessions are spread over this period. */
const RECENT_PERIOD_DAYS = 6;

const querySchema = z.object({
  retention: z.enum(['7', 'forever']).default('7'),
  sessions: z.coerce
    .number()
    .int()
    .min(0)
    .max(1000)
    .default(FIRST_AGES_DAYS.length),
});

async function storeSamples(device: BrowserDevice): Promise<void> {
  const { retention, sessions: sessionCount } = parseQuery(querySchema);
  await clearBrowserSqlite(STORAGE_NAME);
  const { storage } = createHistoryServices(device);
  const nowMs = device.clock.getEpochMs();
  for (let index = 0; index < sessionCount; index += 1) {
    const ageDays =
      FIRST_AGES_DAYS[index] ?? (index / sessionCount) * RECENT_PERIOD_DAYS;
    await storage.saveBatch(createSampleBatch(index, ageDays, nowMs));
  }
  await saveSettings(device.settingsStore, {
    retentionDays: retention === 'forever' ? null : 7,
  });
}

export async function mountScene(root: Root): Promise<void> {
  // history.state survives a reload, but not a new visit to the address.
  const isReload = history.state === STORAGE_NAME;
  await launchApp(root, {
    settings: {},
    storageName: STORAGE_NAME,
    prepareDevice: isReload ? undefined : storeSamples,
    initialNavigationState: {
      routes: [{ name: 'Home' }, { name: 'Agents' }, { name: 'History' }],
    },
  });
  history.replaceState(STORAGE_NAME, '');
}
