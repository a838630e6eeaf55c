// Extreme input for the built file, whose heap is capped below the input's size.

import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, beforeAll, expect, it } from 'vitest';

import {
  createScriptedSession,
  createTemporaryHome,
  spawnBridge,
} from '../../../testing';
import { connectPhone } from '../../../testing/testPhone';

const home = createTemporaryHome();
let bridge;
let phone;

beforeAll(async () => {
  bridge = await spawnBridge(home, {
    nodeArguments: ['--max-old-space-size=40'],
  });
  phone = await connectPhone(bridge.address, { code: bridge.code });
});

afterAll(async () => {
  await bridge.stop();
  home.remove();
});

async function listTextsUntil(session, lastText) {
  await phone.waitForEvent('item', { sessionId: session.id, text: lastText });
  return phone
    .listEvents('item')
    .filter(item => item.sessionId === session.id)
    .map(item => item.text);
}

it('skips a 50 MB line with a message, and keeps the lines around it', async () => {
  const session = createScriptedSession(home);
  session.writePrompt('Before');
  session.writeReply('x'.repeat(50e6));
  session.writeReply('After');

  expect(await listTextsUntil(session, 'After')).toEqual(['Before', 'After']);
  await expect
    .poll(() => bridge.output.stdout)
    .toContain('Skipped a line of more than 16 MB');
});

it('delivers 1,000 events a second once each and in order', async () => {
  const session = createScriptedSession(home);
  const texts = Array.from({ length: 2_000 }, (_, index) => `Reply ${index}`);
  for (const [index, text] of texts.entries()) {
    session.writeReply(text);
    if (index % 20 === 0) await sleep(18);
  }
  expect(await listTextsUntil(session, texts.at(-1))).toEqual(texts);
});
