import { describe, expect, it, vi } from 'vitest';

import { codexAdapter } from '../../agents/codex';
import {
  ACTIVE_SESSION_WINDOW_MS,
  DONE_DELAY_MS,
  UNMARKED_TURN_END_MS,
} from '../../config';
import { createHookInstaller } from '../../services/hookSetup/hookInstaller';
import { createHookHarness } from './hookHarness';

function recordStates({ sessions }) {
  const states = [];
  sessions.onChange(session => states.push(session.state));
  return states;
}

describe('done', () => {
  it('is sent after a quiet time', async () => {
    const { callHook, services } = await createHookHarness();
    await callHook('Stop');
    const states = recordStates(services);
    vi.advanceTimersByTime(DONE_DELAY_MS);
    expect(states).toEqual(['done']);
  });

  it('is not sent if work continues within the quiet time', async () => {
    const { callHook, services } = await createHookHarness();
    const states = recordStates(services);
    await callHook('Stop');
    await callHook('PreToolUse', { toolName: 'Read' });
    vi.advanceTimersByTime(DONE_DELAY_MS);
    expect(states).toEqual(['typing', 'reading']);
  });

  it.each([
    ['Stop', { hasBackgroundTasks: true }],
    ['SubagentStop', { agentId: 'agent-1' }],
  ])('does not follow %s with %j', async (eventName, fields) => {
    const { callHook, getState } = await createHookHarness();
    await callHook('UserPromptSubmit');
    await callHook(eventName, fields);
    vi.advanceTimersByTime(DONE_DELAY_MS);
    expect(getState()).toBe('thinking');
  });

  it('follows a minute of silence after a reply with no end marker', async () => {
    const { session, readTranscript, services } = await createHookHarness();
    const states = recordStates(services);
    session.writeReply('Finished');
    await readTranscript();
    vi.advanceTimersByTime(UNMARKED_TURN_END_MS);
    expect(states).toEqual(['typing', 'done']);
  });

  it('is not undone by an earlier line that reaches the disk late', async () => {
    const { session, callHook, readTranscript, getState } =
      await createHookHarness();
    const lateLines = session.lines.buildReply('Finished');
    await callHook('Stop');
    session.writeLines(lateLines);
    await readTranscript();
    vi.advanceTimersByTime(DONE_DELAY_MS);
    expect(getState()).toBe('done');
  });

  it.each([
    ['SessionEnd', {}],
    ['PreToolUse', { agentId: 'agent-1' }],
  ])(
    'is not repeated or undone by a later %s with %j',
    async (eventName, fields) => {
      const { callHook, services } = await createHookHarness();
      await callHook('Stop');
      vi.advanceTimersByTime(DONE_DELAY_MS);
      const states = recordStates(services);
      await callHook(eventName, fields);
      expect(states).toEqual([]);
    }
  );
});

describe('a session', () => {
  it('waits for approval for as long as it has an open request', async () => {
    const { askPermission, callHook, getState } = await createHookHarness();
    await askPermission();
    await callHook('PreToolUse', { toolName: 'Read' });
    expect(getState()).toBe('waiting_approval');
  });

  it('has the rate of its last response while a tool runs', async () => {
    const { session, readTranscript, services } = await createHookHarness();
    session.writePrompt('Hello');
    vi.advanceTimersByTime(2_000);
    session.writeToolCall('Bash', { command: 'pytest' }, { outputTokens: 90 });
    await readTranscript();
    expect(services.sessions.listCurrentSessions()).toMatchObject([
      { state: 'testing', tokPerSec: 45 },
    ]);
  });

  it('is no longer current after 30 minutes of silence', async () => {
    const { callHook, services } = await createHookHarness();
    await callHook('UserPromptSubmit');
    vi.advanceTimersByTime(ACTIVE_SESSION_WINDOW_MS);
    expect(services.sessions.listCurrentSessions()).toEqual([]);
  });
});

describe('hooks that were added', () => {
  it.each([
    [[], [expect.stringContaining('type /hooks')]],
    [['Stop'], []],
  ])(
    'after a turn with the hook calls %j, give the expected warnings',
    async (eventNames, expected) => {
      const harness = await createHookHarness('codex');
      createHookInstaller(codexAdapter, harness.home).addHooks();
      harness.session.writePrompt('Hello');
      harness.session.writeTurnEnd();
      await harness.readTranscript();
      for (const eventName of eventNames) await harness.callHook(eventName);
      vi.advanceTimersByTime(DONE_DELAY_MS);
      expect(harness.notices).toEqual(expected);
    }
  );
});
