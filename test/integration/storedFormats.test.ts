// What a user stored with version 1 must open in every later release. If this
// fails, add a migration: the fixture is never written again.

import { readFileSync } from 'node:fs';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createRuntime } from '../../packages/mobile/src/store/runtime';
import stores from '../fixtures/storage/v1/stores.json';
import {
  createFinishedBatch,
  createTestHistory,
  listArchivedIds,
  loadItemIds,
  syncOnce,
} from '../support/historyFixtures';
import { createManualClock } from '../support/manualClock';
import { createTestDevice } from '../support/testRuntime';
import { createTestSqlite } from '../support/testSqlite';

const DATABASE_URL = new URL(
  '../fixtures/storage/v1/history.db',
  import.meta.url
);

async function launchOnFixture() {
  const device = createTestDevice({
    clock: createManualClock(stores.writtenAt),
    sqlite: createTestSqlite(readFileSync(DATABASE_URL)),
  });
  for (const storeName of ['settingsStore', 'secureStore']) {
    for (const [key, value] of Object.entries(stores[storeName])) {
      await device[storeName].setItem(key, value);
    }
  }
  const { dispose, services, store } = createRuntime(device);
  onTestFinished(dispose);
  await expect
    .poll(() => store.getState().history.syncStatus.phase)
    .toBe('synced');
  return { ...services, store };
}

describe('data stored by version 1', () => {
  it('keeps every setting', async () => {
    const { store } = await launchOnFixture();

    expect(store.getState().settings).toMatchObject({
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
  });

  it('keeps the paired host', async () => {
    const { hostStorage } = (await launchOnFixture()).agents;

    expect(await hostStorage.loadHosts()).toMatchObject([
      {
        id: 'sample-computer',
        label: 'Sample computer',
        address: '127.0.0.1',
        port: 47810,
      },
    ]);
  });

  it('keeps the host’s token', async () => {
    const { hostStorage } = (await launchOnFixture()).agents;

    expect(await hostStorage.loadPairToken('sample-computer')).toBe(
      'made-up-token'
    );
  });

  it('keeps the host’s cursor', async () => {
    const { history } = await launchOnFixture();

    expect(await history.storage.loadCursor('sample-computer')).toBe(
      'sample-cursor'
    );
  });

  it('keeps the live session, and that Home does not follow it', async () => {
    const { agents, history } = await launchOnFixture();

    expect(await history.storage.loadLiveSessions()).toMatchObject([
      { id: 'sample-4', project: 'garden-planner', state: 'typing' },
    ]);
    expect(await agents.hostStorage.loadUnfollowedSessionIds()).toEqual([
      'sample-4',
    ]);
  });

  it('keeps the archived conversation', async () => {
    const { history } = await launchOnFixture();
    const { items } = await history.storage.loadItems('sample-0', {
      limit: 10,
    });

    expect(await listArchivedIds(history)).toEqual(['sample-0']);
    expect(items).toMatchObject([
      { kind: 'prompt', text: 'Add a frost warning to the planting calendar' },
      { kind: 'tool', toolName: 'Bash', toolStatus: 'ok' },
      { kind: 'reply', text: expect.stringContaining('**2 °C**') },
    ]);
    expect(await history.storage.loadRequests('sample-0')).toMatchObject([
      { summary: 'npm test -- calendar', state: 'allowed' },
    ]);
  });

  it('keeps deleted and purged sessions from coming back', async () => {
    const { history } = await launchOnFixture();
    for (const id of ['sample-1', 'sample-2', 'sample-3']) {
      await history.storage.saveBatch(createFinishedBatch(id, { endedAt: 1 }));
    }

    expect(await listArchivedIds(history)).toEqual(['sample-0']);
  });

  it('has change files that another device can merge', async () => {
    const tablet = createTestHistory();
    await tablet.storage.saveBatch(
      createFinishedBatch('sample-1', { endedAt: 1 })
    );
    for (const { content, ...file } of stores.cloudFiles) {
      await tablet.cloud.pushChange(file, content);
    }
    await syncOnce(tablet);

    expect(await listArchivedIds(tablet)).toEqual(['sample-0']);
    expect(await loadItemIds(tablet, 'sample-0')).toHaveLength(3);
  });
});
