// A slash command that starts no turn, from the real bridge to the phone.

import { expect, it, onTestFinished } from 'vitest';

import {
  createScriptedSession,
  spawnBridge,
} from '../../packages/bridge/testing';
import { createTestHome } from '../../packages/bridge/testing/testHome';
import { HOUR_MS } from '../../packages/mobile/src/config/units';
import { deletePermanently } from '../support/historyFixtures';
import { startPhone, waitUntil } from '../support/pairedRuntime';

/** The session finished an hour ago. */
async function startWithFinishedSession() {
  const home = createTestHome();
  let ageMs = HOUR_MS;
  const session = createScriptedSession(home, {
    getNowMs: () => Date.now() - ageMs,
  });
  session.writePrompt('Fix the total');
  session.writeTurnEnd();
  ageMs = 0;
  const bridge = await spawnBridge(home);
  onTestFinished(() => bridge.stop());
  const phone = await startPhone();
  await phone.submitCode(bridge);
  const { storage } = phone.services.history;
  await waitUntil(() => storage.loadSession(session.id));

  async function runSlashCommand() {
    let isStored = false;
    storage.subscribe(changes => {
      isStored ||= changes.some(({ items }) => items.length > 0);
    });
    session.writePrompt('<command-name>/exit</command-name>');
    await waitUntil(() => isStored);
    await phone.device.clock.advanceTimeAsync(1000);
  }
  return { phone, storage, sessionId: session.id, runSlashCommand };
}

it('starts a deleted session afresh, so that retention can purge the command', async () => {
  const { phone, storage, sessionId, runSlashCommand } =
    await startWithFinishedSession();
  await deletePermanently(
    { ...phone.device, ...phone.services.history },
    sessionId
  );
  await expect.poll(() => storage.loadSession(sessionId)).toBeNull();
  await runSlashCommand();
  expect(await storage.loadSession(sessionId)).toMatchObject({
    archived: true,
  });
});

it('is not shown or celebrated as a finished turn', async () => {
  const { phone, runSlashCommand } = await startWithFinishedSession();
  await runSlashCommand();
  expect(phone.getAgents()).toMatchObject({
    sessions: [],
    latestOutcome: null,
  });
});
