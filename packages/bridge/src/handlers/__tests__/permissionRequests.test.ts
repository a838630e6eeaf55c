import { bridgeEventSchema, MAX_TEXT_BYTES } from '@nodkin/shared';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { MAX_OPEN_REQUESTS, REQUEST_LIFETIME_MS } from '../../config';
import { createHookHarness } from './hookHarness';

describe('holding the hook', () => {
  it.each([
    ['Codex', 'codex', {}],
    ['a Claude Code sub-agent', 'claude', { agentId: 'agent-1' }],
  ])(
    'returns the question of %s to the computer after 25 s',
    async (_name, agentKind, fields) => {
      const { askPermission, listRequests } =
        await createHookHarness(agentKind);
      const replies = await askPermission(fields);
      vi.advanceTimersByTime(24_000);
      expect(listRequests()).toMatchObject([
        { actionable: true, expiresInMs: 1_000 },
      ]);

      vi.advanceTimersByTime(1_000);
      expect(replies).toEqual([null]);
      expect(listRequests()).toMatchObject([
        { actionable: false, expiresInMs: null },
      ]);
    }
  );

  it('has no countdown while the prompt on the computer is usable', async () => {
    const { askPermission, listRequests } = await createHookHarness();
    await askPermission();
    vi.advanceTimersByTime(300_000);
    expect(listRequests()).toMatchObject([
      { actionable: true, expiresInMs: null },
    ]);
  });

  it('does not hold when no phone is connected', async () => {
    const { askPermission, disconnectPhone } = await createHookHarness('codex');
    disconnectPhone();
    expect(await askPermission()).toEqual([null]);
  });

  it.each([
    ['a plan', { toolName: 'ExitPlanMode' }],
    ['a question', { toolName: 'AskUserQuestion' }],
    ['a call with no input', { toolInput: undefined }],
    [
      'a command too large to show',
      { toolInput: { command: 'x'.repeat(MAX_TEXT_BYTES) } },
    ],
  ])(
    'shows %s as not actionable, and ignores a decision',
    async (_name, fields) => {
      const { askPermission, listRequests, services } =
        await createHookHarness();
      const replies = await askPermission(fields);
      services.requests.decideRequest(listRequests()[0].id, 'allow');
      expect(replies).toEqual([null]);
      expect(listRequests()).toMatchObject([{ actionable: false }]);
    }
  );

  it("leaves a request to Codex's automatic reviewer", async () => {
    const { askPermission, listRequests, session } =
      await createHookHarness('codex');
    session.writeLines([
      session.lines.buildLine('turn_context', {
        approvals_reviewer: 'auto_review',
      }),
    ]);
    expect(await askPermission()).toEqual([null]);
    expect(listRequests()).toEqual([]);
  });

  it('expires a request that nothing answers', async () => {
    const { askPermission, listRequests } = await createHookHarness();
    const replies = await askPermission();
    vi.advanceTimersByTime(REQUEST_LIFETIME_MS);
    expect(replies).toEqual([null]);
    expect(listRequests()).toEqual([]);
  });
});

describe('the summary', () => {
  const questions = [
    { question: 'Which unit?', options: [{ label: 'Litres' }] },
    { question: 'How often?', options: [{ label: 'Daily' }] },
  ];

  it('of a question is its text', async () => {
    const { askPermission, listRequests } = await createHookHarness();
    await askPermission({
      toolName: 'AskUserQuestion',
      toolInput: { questions },
    });
    expect(listRequests()[0].summary).toBe('Which unit?\nHow often?');
  });

  it('of an actionable request omits nothing from a list', async () => {
    const { askPermission, listRequests } = await createHookHarness();
    await askPermission({
      toolName: 'mcp__forms__send',
      toolInput: { questions },
    });
    expect(listRequests()[0].summary).toBe(
      `questions: ${JSON.stringify(questions)}`
    );
  });

  it.each([
    [
      'Bash',
      {
        description: 'Harmless',
        command: 'ls\nrm -r .',
        dangerouslyDisableSandbox: true,
      },
      'ls\nrm -r .\ndangerouslyDisableSandbox: true',
    ],
    [
      'Write',
      { content: 'export {}', file_path: 'fern.ts' },
      'fern.ts\ncontent: export {}',
    ],
    [
      'mcp__mail__send',
      { to: ['a'], description: 'Hi' },
      'to: ["a"]\ndescription: Hi',
    ],
  ])(
    'of %s holds all that would be approved',
    async (toolName, toolInput, summary) => {
      const { askPermission, listRequests } = await createHookHarness();
      await askPermission({ toolName, toolInput });
      expect(listRequests()).toMatchObject([{ tool: toolName, summary }]);
    }
  );
});

describe('an answer on the computer', () => {
  const buildCall = (toolUseId, command = toolUseId) => ({
    toolUseId,
    toolInput: { command },
  });

  it.each([
    ['the call with equal input', 'first', 'first', 'second'],
    [
      'the newest call if a hook rewrote the input',
      'rewritten',
      'second',
      'first',
    ],
  ])('is bound to %s', async (_name, command, boundId, otherId) => {
    const { askPermission, callHook, listRequests } = await createHookHarness();
    await callHook('PreToolUse', buildCall('first'));
    await callHook('PreToolUse', buildCall('second'));
    await askPermission({ toolInput: { command } });

    await callHook('PostToolUse', buildCall(otherId));
    expect(listRequests()).toHaveLength(1);
    await callHook('PostToolUseFailure', buildCall(boundId, command));
    expect(listRequests()).toEqual([]);
  });

  it('is found by its command when it runs inside a Codex script', async () => {
    const harness = await createHookHarness('codex');
    const callIds = ['ls', 'make'].map(command =>
      harness.session.writeToolCall('Bash', { command })
    );
    await harness.callHook('PreToolUse', { toolUseId: 'exec-1' });
    await harness.askPermission();

    const requestCounts = [];
    for (const callId of callIds) {
      harness.session.writeToolResult(callId);
      await harness.readTranscript();
      requestCounts.push(harness.listRequests().length);
    }
    expect(requestCounts).toEqual([1, 0]);
  });

  it.each([
    ['Stop', {}, []],
    ['Stop', { hasBackgroundTasks: true }, ['child']],
    ['Stop', { sessionId: 'another-session' }, ['main', 'child']],
    ['SubagentStop', { agentId: 'agent-1' }, ['main']],
    ['SessionEnd', {}, []],
  ])(
    'is implied by %s with %j, which leaves %j',
    async (eventName, fields, expected) => {
      const { askPermission, callHook, listRequests } =
        await createHookHarness();
      await askPermission({ toolInput: { command: 'main' } });
      await askPermission({
        toolInput: { command: 'child' },
        agentId: 'agent-1',
      });
      await callHook(eventName, fields);
      expect(listRequests().map(request => request.summary)).toEqual(expected);
    }
  );

  it('is implied by an interrupt, which calls no hook', async () => {
    const { askPermission, readTranscript, session } =
      await createHookHarness();
    const replies = await askPermission();
    session.writeInterrupt();
    await readTranscript();
    expect(replies).toEqual([null]);
  });

  it('is not implied by an earlier turn whose lines arrive late', async () => {
    const { askPermission, readTranscript, session } =
      await createHookHarness();
    const lateLines = session.lines.buildInterrupt();
    const replies = await askPermission();
    session.writeLines(lateLines);
    await readTranscript();
    expect(replies).toEqual([]);
  });
});

it('never decides, and emits only valid events, on fuzzed hook input', async () => {
  const { callHook, listRequests, services, notices } =
    await createHookHarness();
  const eventNames = fc.constantFrom(
    'PermissionRequest',
    'PreToolUse',
    'PostToolUse',
    'Stop',
    'Unknown'
  );
  const fieldNames = fc.constantFrom(
    'sessionId',
    'agentId',
    'transcriptPath',
    'workingDirectory',
    'toolName',
    'toolUseId',
    'toolInput'
  );
  const values = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary', size: 'large' })
  );

  await fc.assert(
    fc.asyncProperty(
      eventNames,
      fc.dictionary(fieldNames, values),
      async (eventName, fields) => {
        expect((await callHook(eventName, fields)).filter(Boolean)).toEqual([]);
        const events = [
          ...listRequests(),
          ...services.sessions.listCurrentSessions(),
        ];
        expect(
          events.filter(event => !bridgeEventSchema.safeParse(event).success)
        ).toEqual([]);
        expect(listRequests().length).toBeLessThanOrEqual(MAX_OPEN_REQUESTS);
      }
    ),
    { seed: 7, numRuns: 300 }
  );
  expect(notices).toEqual([]);
});
