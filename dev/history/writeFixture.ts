// Writes what this release stores, from made-up sessions, for later releases'
// tests to open. It refuses to overwrite the fixture of an existing version.

import { mkdirSync, writeFileSync } from 'node:fs';

import { createHostStorage } from '@nodkin/mobile/src/services/agents/hostStorage';
import { MIGRATIONS } from '@nodkin/mobile/src/services/history/migrations';
import { saveSettings } from '@nodkin/mobile/src/services/settings/settingsStorage';
import initSqlJs from 'sql.js';

import { wrapSqlJsDatabase } from '../standIns/sqlJsDatabase';
import { createNodeDevice, createNodeHistory, NOW_MS } from './nodeHistory';
import { createSampleBatch } from './sampleSessions';

const outputDirectory = new URL(
  `../../test/fixtures/storage/v${MIGRATIONS.length}/`,
  import.meta.url
);

function writeNewFile(fileName: string, content: string | Uint8Array): void {
  writeFileSync(new URL(fileName, outputDirectory), content, { flag: 'wx' });
}

const { Database } = await initSqlJs();
const database = new Database();
const connection = wrapSqlJsDatabase(database);
const device = createNodeDevice(connection);
const { archive, deletes, storage, syncOrThrow } = createNodeHistory(
  connection,
  device.cloud
);

await saveSettings(device.settingsStore, {
  mode: 'standby',
  buddyId: 'sakura',
  units: 'imperial',
  soundId: 'rain',
  volume: 35,
  sleepTimerMin: 30,
  fadeWithDoze: true,
  retentionDays: 30,
  syncEnabled: true,
  pastimesEnabled: false,
  reactionSounds: false,
  safetyAcked: true,
  motionConsent: true,
  onboardingComplete: true,
});

const hostStorage = createHostStorage(device);
await hostStorage.saveHost({
  id: 'sample-computer',
  label: 'Sample computer',
  address: '127.0.0.1',
  port: 47810,
  lastSeenAt: NOW_MS,
});
await hostStorage.savePairToken('sample-computer', 'made-up-token');
await hostStorage.saveUnfollowedSessionIds(['sample-4']);

// Sample 0 stays archived, 1 is deleted, 2 is purged, 3 is being deleted and 4 is live.
for (const [index, ageDays] of [1, 8, 40, 2].entries()) {
  await storage.saveBatch(createSampleBatch(index, ageDays, NOW_MS));
}
await storage.saveBatch({
  ...createSampleBatch(4, 0, NOW_MS, { state: 'typing' }),
  cursor: 'sample-cursor',
});
await archive.deleteProject('recipe-box');
await archive.purgeExpiredSessions(30);
await deletes.deleteSession('sample-3');
await syncOrThrow();

mkdirSync(outputDirectory, { recursive: true });
writeNewFile('history.db', database.export());
writeNewFile(
  'stores.json',
  JSON.stringify(
    {
      writtenAt: NOW_MS,
      settingsStore: Object.fromEntries(device.settingsStore.entries),
      secureStore: Object.fromEntries(device.secureStore.entries),
      cloudFiles: [...device.cloud.files.values()],
    },
    null,
    2
  )
);
