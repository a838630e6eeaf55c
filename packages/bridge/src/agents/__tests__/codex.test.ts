import { beforeEach, describe, expect, it } from 'vitest';

import { createCodexLines } from '../../../testing';
import { createLineOptions, parseSteps } from './parseTranscript';

const buildUuidV7 = order => `0190000${order}-0000-7000-8000-000000000000`;
const SESSION_ID = buildUuidV7(5);

let clock;
let lines;

beforeEach(() => {
  clock = createLineOptions(SESSION_ID);
  lines = createCodexLines(clock);
});

const parseRollout = (...steps) => parseSteps(lines.buildHeader(), ...steps);
const buildCommand = (command = 'make') =>
  lines.buildToolCall('call-1', 'Bash', { command });

describe('Codex messages', () => {
  it.each(['legacy', 'paginated'])(
    'reads each message of the %s format once',
    async format => {
      lines = createCodexLines(clock, format);
      const { texts, session } = await parseRollout(
        lines.buildPrompt('Water the ferns'),
        lines.buildReply('Watered'),
        lines.buildTurnEnd()
      );
      expect(texts).toEqual(['Water the ferns', 'Watered']);
      expect(session).toMatchObject({
        id: SESSION_ID,
        agentKind: 'codex',
        project: 'garden',
      });
    }
  );

  it("drops an IDE's context from a prompt", async () => {
    const { texts } = await parseRollout(
      lines.buildPrompt('# Open tabs\n## My request for Codex:\nFix it\n')
    );
    expect(texts).toEqual(['Fix it']);
  });

  it.each([
    ['buildTurnEnd', 'done'],
    ['buildApiError', 'error'],
    ['buildInterrupt', 'idle'],
  ])('after %s and no hook, the state is %s', async (step, expected) => {
    const { states } = await parseRollout(
      lines.buildPrompt('Hello'),
      lines[step]()
    );
    expect(states).toEqual(['thinking', expected]);
  });

  it.each([
    [[], 'error'],
    [['Recovered'], 'done'],
  ])(
    'after an error event and the replies %j, the state is %s',
    async (replies, expected) => {
      const { session } = await parseRollout(
        lines.buildPrompt('Hello'),
        lines.buildEvent('error'),
        replies.flatMap(text => lines.buildReply(text)),
        lines.buildTurnEnd()
      );
      expect(session.state).toBe(expected);
    }
  );
});

describe('Codex tool calls', () => {
  it.each([
    [
      {
        type: 'function_call',
        name: 'shell',
        arguments: '{"command":["bash","-lc","go test"]}',
      },
      'go test',
      'testing',
    ],
    [
      { type: 'local_shell_call', action: { command: ['ls', '-l'] } },
      'ls -l',
      'reading',
    ],
    [
      {
        type: 'custom_tool_call',
        name: 'exec',
        input: 'await tools.exec_command({cmd: "rg \\"fern\\""})',
      },
      'rg "fern"',
      'reading',
    ],
    [
      {
        type: 'custom_tool_call',
        name: 'apply_patch',
        input: '*** Begin Patch\n*** Add File: fern.ts\n+1',
      },
      'fern.ts',
      'typing',
    ],
  ])('summarises %j as %s, in state %s', async (payload, text, state) => {
    const result = await parseRollout(
      lines.buildLine('response_item', { call_id: 'call-1', ...payload })
    );
    expect(result).toMatchObject({ texts: [text], session: { state } });
  });

  it.each([
    ['Process exited with code 2\nOutput:\n', 'failed'],
    ['Process exited with code 0\nOutput:\nExit code: 1', 'ok'],
    ['Exit code: 1\nOutput:\n', 'failed'],
    ['{"output":"","metadata":{"exit_code":1}}', 'failed'],
    [[{ type: 'input_text', text: 'Script failed' }], 'failed'],
    ['exec command rejected by user', 'failed'],
    ['aborted by user after 2.0s', 'failed'],
    ['The user denied this from their phone.', 'failed'],
    ['Plan updated', 'ok'],
    ['Process running with session ID 7\nOutput:\n', 'running'],
  ])('after the output %j, the status is %s', async (output, expected) => {
    const { toolStatuses } = await parseRollout(
      buildCommand(),
      lines.buildToolOutput('call-1', output)
    );
    expect(toolStatuses).toEqual([expected]);
  });

  it.each([
    ['exec_command_end', { call_id: 'call-1', exit_code: 1 }],
    ['patch_apply_end', { call_id: 'call-1', success: false }],
    [
      'item_completed',
      { item: { type: 'CommandExecution', id: 'call-1', status: 'declined' } },
    ],
  ])('keeps the failure that %s reports', async (type, fields) => {
    const { toolStatuses } = await parseRollout(
      buildCommand(),
      lines.buildEvent(type, fields),
      lines.buildToolOutput('call-1', 'No marker')
    );
    expect(toolStatuses).toEqual(['failed']);
  });

  it("gives a long command's exit status to the call that started it", async () => {
    const { toolStatuses, states } = await parseRollout(
      buildCommand('cargo test'),
      lines.buildToolOutput('call-1', 'Process running with session ID 7'),
      lines.buildToolCall('call-2', 'write_stdin', { session_id: 7 }),
      lines.buildToolResult('call-2', true)
    );
    expect(toolStatuses).toEqual(['failed', 'ok']);
    expect(states).toEqual(['testing', 'thinking']);
  });

  it('does not fail a server that outlives its turn', async () => {
    const { toolStatuses } = await parseRollout(
      buildCommand('npm start'),
      lines.buildToolOutput('call-1', 'Process running with session ID 7'),
      lines.buildTurnEnd()
    );
    expect(toolStatuses).toEqual(['ok']);
  });

  it('lists each web search, which has no call id and no output', async () => {
    const search = lines.buildLine('response_item', {
      type: 'web_search_call',
      action: { query: 'ferns' },
    });
    expect((await parseRollout(search, search)).toolStatuses).toEqual([
      'ok',
      'ok',
    ]);
  });
});

describe('Codex usage', () => {
  it('ends a response at its last item, and ignores a repeated count', async () => {
    const { rates, session } = await parseRollout(
      lines.buildPrompt('Hello'),
      clock.advanceSeconds(2),
      buildCommand(),
      clock.advanceSeconds(60),
      lines.buildToolResult('call-1'),
      lines.buildUsage({ outputTokens: 100 }),
      lines.buildEvent('token_count', { info: null }),
      lines.buildUsage()
    );
    expect(rates).toEqual([0, 50]);
    expect(session.outputTokens).toBe(100);
  });

  const buildTurn = (order, text, outputTokens) => [
    lines.buildEvent('task_started', { turn_id: buildUuidV7(order) }),
    ...lines.buildReply(text, { outputTokens }),
  ];

  it("leaves out the parent's turns that a fork replays", async () => {
    const result = await parseSteps(
      lines.buildSessionMeta({ forked_from_id: buildUuidV7(1) }),
      lines.buildSessionMeta({ id: buildUuidV7(1) }),
      buildTurn(2, 'Replayed', 500),
      buildTurn(6, 'Own', 30)
    );
    expect(result).toMatchObject({
      texts: ['Own'],
      session: { id: SESSION_ID, outputTokens: 30 },
    });
  });

  it("leaves out the lines before a sub-agent's first ordinal", async () => {
    const rollout = [
      lines.buildSessionMeta({ subagent_history_start_ordinal: 5 }),
      ...buildTurn(6, 'Replayed', 500),
      ...buildTurn(7, 'Own', 30),
    ];
    const result = await parseSteps(
      rollout.map((line, ordinal) => ({ ...line, ordinal }))
    );
    expect(result).toMatchObject({
      texts: ['Own'],
      session: { outputTokens: 30 },
    });
  });
});
