import {
  appendFileSync,
  createReadStream,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

import { describe, expect, it, vi } from 'vitest';

import { createScriptedSession, formatLines } from '../../testing';
import { createTestHome } from '../../testing/testHome';
import { connectPhone } from '../../testing/testPhone';
import { HOUR_MS, listTextsUntil, startBridge } from './inProcessBridge';

vi.mock('node:fs', async importOriginal => {
  const fs = await importOriginal();
  return { ...fs, createReadStream: vi.fn(fs.createReadStream) };
});

function createPastSession(home, ageMs, options = {}) {
  const clock = { ageMs };
  const getNowMs = () => Date.now() - clock.ageMs;
  const session = createScriptedSession(home, { getNowMs, ...options });
  session.writePrompt(`${ageMs / HOUR_MS} hours ago`);
  utimesSync(session.path, new Date(), new Date(getNowMs()));
  clock.ageMs = 0;
  return session;
}

async function startPairedBridge(home = createTestHome()) {
  const bridge = await startBridge(home);
  return { home, bridge, phone: await bridge.pairPhone() };
}

describe('following transcripts', () => {
  it('sends a session ahead of its items', async () => {
    const { home, phone } = await startPairedBridge();
    createScriptedSession(home, { project: 'orchard' }).writePrompt('Hello');
    await phone.waitForEvent('item');
    expect(phone.events.filter(event => event.type !== 'cursor')).toMatchObject(
      [
        { type: 'session', project: 'orchard', state: 'thinking' },
        { type: 'item', text: 'Hello' },
      ]
    );
  });

  it('waits for the rest of a partly written line', async () => {
    const { home, phone } = await startPairedBridge();
    const { path, lines } = createScriptedSession(home);
    const bytes = Buffer.from(
      formatLines([...lines.buildPrompt('First'), ...lines.buildPrompt('🌿')])
    );
    const splitIndex = bytes.indexOf('🌿') + 2;
    appendFileSync(path, bytes.subarray(0, splitIndex));
    await phone.waitForEvent('item');
    appendFileSync(path, bytes.subarray(splitIndex));
    expect(await listTextsUntil(phone, '🌿')).toEqual(['First', '🌿']);
  });

  it('follows a file that is truncated and rewritten', async () => {
    const { home, phone } = await startPairedBridge();
    const session = createPastSession(home, HOUR_MS / 4);
    await phone.waitForEvent('item');
    writeFileSync(session.path, formatLines(session.lines.buildPrompt('New')));
    expect(await listTextsUntil(phone, 'New')).toHaveLength(2);
  });

  it('follows a directory that is deleted and created again', async () => {
    const { home, phone } = await startPairedBridge();
    const session = createScriptedSession(home);
    session.writePrompt('First');
    await phone.waitForEvent('item');
    rmSync(dirname(dirname(session.path)), { recursive: true });
    createScriptedSession(home).writePrompt('Second');
    expect(await listTextsUntil(phone, 'Second')).toEqual(['First', 'Second']);
  });

  it("continues a Codex thread's order in its second file", async () => {
    const { home, phone } = await startPairedBridge();
    const { id, path, lines } = createPastSession(home, HOUR_MS / 4, {
      agentKind: 'codex',
    });
    const first = await phone.waitForEvent('item');
    writeFileSync(
      path.replace('.jsonl', '_2.jsonl'),
      formatLines([...lines.buildHeader(), ...lines.buildPrompt('Reverted')])
    );
    const second = await phone.waitForEvent('item', {
      sessionId: id,
      text: 'Reverted',
    });
    expect(second.seq).toBeGreaterThan(first.seq);
  });

  it('never shows a sub-agent as a session, even if its file starts empty', async () => {
    const home = createTestHome();
    const child = createScriptedSession(home, { agentKind: 'codex' });
    writeFileSync(child.path, '');
    const { phone } = await startPairedBridge(home);
    child.writeLines([
      child.lines.buildSessionMeta({ source: { subagent: {} } }),
    ]);
    child.writePrompt('From the parent');
    const parent = createScriptedSession(home);
    writeFileSync(
      join(dirname(parent.path), 'agent-1.jsonl'),
      formatLines(parent.lines.buildReply('From a sub-agent'))
    );
    parent.writePrompt('Hello');
    parent.writeTurnEnd();

    await phone.waitForEvent('session', { state: 'done' });
    expect(
      phone.listEvents('session').map(session => session.id)
    ).not.toContain(child.id);
    expect(await listTextsUntil(phone, 'Hello')).toEqual(['Hello']);
  });
});

describe('old transcripts', () => {
  it('give a new phone the last 24 hours, and the rest are never opened', async () => {
    const home = createTestHome();
    const oldSession = createPastSession(home, 25 * HOUR_MS);
    const recentSession = createPastSession(home, 23 * HOUR_MS);
    const { phone } = await startPairedBridge(home);

    expect(await listTextsUntil(phone, '23 hours ago')).toEqual([
      '23 hours ago',
    ]);
    const openedPaths = createReadStream.mock.calls.map(([path]) => path);
    expect(openedPaths).toContain(recentSession.path);
    expect(openedPaths).not.toContain(oldSession.path);
  });

  it('keep their age when the file is touched', async () => {
    const home = createTestHome();
    utimesSync(
      createPastSession(home, 2 * HOUR_MS).path,
      new Date(),
      new Date()
    );
    const { phone } = await startPairedBridge(home);
    expect((await phone.waitForEvent('session')).ageMs).toBeGreaterThanOrEqual(
      2 * HOUR_MS
    );
  });

  it('are followed again when the session is resumed', async () => {
    const home = createTestHome();
    const session = createPastSession(home, 1_000 * HOUR_MS, {
      agentKind: 'codex',
    });
    const { phone } = await startPairedBridge(home);
    session.writePrompt('Resumed');
    expect(await listTextsUntil(phone, 'Resumed')).toEqual(['Resumed']);
  });
});

describe('the cursor', () => {
  it('yields only new and changed items after a restart', async () => {
    const { home, bridge, phone } = await startPairedBridge();
    const session = createScriptedSession(home, { agentKind: 'codex' });
    session.writePrompt('Hello');
    const callId = session.writeToolCall('Bash', { command: 'make' });
    const runningItem = await phone.waitForEvent('item', { id: callId });
    await bridge.stop();
    session.writeToolResult(callId);
    session.writeReply('Built');

    const { address } = await startBridge(home);
    const resumedPhone = await connectPhone(address, phone.credential, {
      cursor: phone.getCursor(),
    });
    await resumedPhone.waitForEvent('item', { text: 'Built' });
    expect(resumedPhone.listEvents('item')).toMatchObject([
      { ...runningItem, toolStatus: 'ok' },
      { text: 'Built' },
    ]);
  });

  it.each([
    [
      'from a week ago',
      `{"version":1,"baseRevision":${Date.now() - 168 * HOUR_MS},"revisions":{}}`,
      72,
    ],
    ['that cannot be read', '{"version":99', 23],
  ])('%s yields older items', async (_name, cursor, ageHours) => {
    const home = createTestHome();
    createPastSession(home, ageHours * HOUR_MS);
    const bridge = await startBridge(home);
    const phone = await connectPhone(
      bridge.address,
      { code: bridge.renewPairingCode() },
      { cursor }
    );
    expect((await phone.waitForEvent('item')).text).toBe(
      `${ageHours} hours ago`
    );
  });

  it('lets a stalled phone catch up, and sends it new sessions first', async () => {
    const { home, bridge, phone } = await startPairedBridge();
    const stalledPhone = await bridge.pairPhone();
    stalledPhone.socket.pause();
    const session = createScriptedSession(home);
    const texts = Array.from({ length: 200 }, (_, index) =>
      `${index}`.padEnd(10_000, '.')
    );
    texts.forEach(text => session.writeReply(text));
    await phone.waitForEvent('item', { text: texts.at(-1) });
    createScriptedSession(home, { project: 'orchard' }).writeApiError();
    await phone.waitForEvent('session', { project: 'orchard' });
    stalledPhone.socket.resume();

    expect(await listTextsUntil(stalledPhone, texts.at(-1))).toEqual(texts);
    // The index shows how much of the 2 MB the bridge had queued in memory.
    expect(
      stalledPhone.events.findIndex(event => event.project === 'orchard')
    ).toBeLessThan(50);
  });
});
