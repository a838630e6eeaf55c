import { beforeEach, describe, expect, it } from 'vitest';

import { createClaudeLines, formatLines } from '../../../testing';
import { createLineOptions, parseChunks, parseSteps } from './parseTranscript';

let clock;
let lines;

beforeEach(() => {
  clock = createLineOptions();
  lines = createClaudeLines(clock);
});

const buildTextLine = (text, fields) =>
  lines.buildAssistantLine({ type: 'text', text }, fields);

describe('Claude Code items', () => {
  it('lists prompts, tool runs and replies in order', async () => {
    const { items } = await parseSteps(
      lines.buildPrompt('Water the ferns'),
      lines.buildToolCall('call-1', 'Read', { file_path: 'ferns.ts' }),
      lines.buildToolResult('call-1', true),
      lines.buildReply('**Watered**')
    );
    expect(items).toMatchObject([
      { kind: 'prompt', text: 'Water the ferns', createdAt: clock.getNowMs() },
      {
        kind: 'tool',
        text: 'ferns.ts',
        toolName: 'Read',
        toolStatus: 'failed',
      },
      { kind: 'reply', text: '**Watered**' },
    ]);
  });

  it.each([
    [
      'TodoWrite',
      {
        todos: [
          { content: 'Water', status: 'completed' },
          { content: 'Prune', status: 'pending' },
        ],
      },
      'Water\nPrune',
    ],
    [
      'AskUserQuestion',
      { questions: [{ question: 'Which fern?' }] },
      'Which fern?',
    ],
    [
      'mcp__tasks__close',
      { todos: [{ content: 'Water' }, 7] },
      'todos: [{"content":"Water"},7]',
    ],
  ])('summarises the list in a call to %s', async (toolName, input, text) => {
    const { items } = await parseSteps(
      lines.buildToolCall('call-1', toolName, input)
    );
    expect(items).toMatchObject([{ text }]);
  });

  it.each([
    ['a compaction summary', 'Summary so far', { isCompactSummary: true }],
    ['a meta line', 'Injected context', { isMeta: true }],
    ['a sidechain line', 'Search the code', { isSidechain: true }],
    ['a scheduled message', 'Wake up', { origin: { kind: 'cron' } }],
    ['command output', '<local-command-stdout>ok', {}],
    ['shell input', '<bash-input>ls', {}],
    ['a task notification', '<task-notification>finished', {}],
    ['an interrupt marker', '[Request interrupted by user for tool use]', {}],
  ])('does not show %s as a prompt', async (_name, text, fields) => {
    const { texts } = await parseSteps(
      lines.buildPrompt('Hello'),
      lines.buildUserLine(text, fields)
    );
    expect(texts).toEqual(['Hello']);
  });

  it.each([
    [
      [
        { type: 'text', text: '<ide_selection>x</ide_selection>' },
        { type: 'text', text: 'Fix this' },
      ],
      'Fix this',
    ],
    [[{ type: 'image' }], '[Image]'],
    [[{ type: 'hologram' }, { type: 'text', text: 'Look' }], 'Look'],
    [
      '<command-name>/plant</command-name><command-args>fern</command-args>',
      '/plant fern',
    ],
  ])('shows the content %j as the prompt %s', async (content, expected) => {
    expect((await parseSteps(lines.buildUserLine(content))).texts).toEqual([
      expected,
    ]);
  });

  it('shows a prompt that was typed during a turn', async () => {
    const attachment = {
      type: 'queued_command',
      commandMode: 'prompt',
      prompt: 'And the roses',
    };
    const { texts } = await parseSteps(
      lines.buildLine('attachment', { attachment })
    );
    expect(texts).toEqual(['And the roses']);
  });

  it('applies a result that is written ahead of its call', async () => {
    const call = lines.buildToolCall('call-1', 'Edit', {});
    clock.advanceSeconds(0.05);
    const { toolStatuses } = await parseSteps(
      lines.buildToolResult('call-1'),
      call
    );
    expect(toolStatuses).toEqual(['ok']);
  });

  it('does not fail a call whose result is missing from a finished turn', async () => {
    const { toolStatuses } = await parseSteps(
      lines.buildToolCall('call-1', 'Edit', {}),
      lines.buildTurnEnd()
    );
    expect(toolStatuses).toEqual(['ok']);
  });

  it('fails a call that is still running when its turn is interrupted', async () => {
    const { toolStatuses } = await parseSteps(
      lines.buildToolCall('call-1', 'Edit', {}),
      lines.buildInterrupt()
    );
    expect(toolStatuses).toEqual(['failed']);
  });

  it('emits a copied line once', async () => {
    const prompt = lines.buildPrompt('Hello');
    const { events } = await parseSteps(prompt, prompt);
    expect(events.filter(event => event.type === 'item')).toHaveLength(1);
  });
});

describe('Claude Code sessions', () => {
  it('takes the id from the file name, since copied lines keep an old one', async () => {
    const id = '11111111-2222-4333-8444-555555555555';
    const chunk = Buffer.from(formatLines(lines.buildPrompt('Hello')));
    expect((await parseChunks([chunk], `${id}.jsonl`)).session.id).toBe(id);
  });

  it('names the project after the first working directory', async () => {
    const { session } = await parseSteps(
      lines.buildUserLine('Hello', { cwd: 'C:\\code\\orchard' }),
      lines.buildUserLine('Again', { cwd: 'C:\\code\\orchard\\src' })
    );
    expect(session.project).toBe('orchard');
  });

  it.each([
    ['Grep', {}, 'reading'],
    ['Write', {}, 'typing'],
    ['Bash', { command: 'npm test' }, 'testing'],
    ['AskUserQuestion', {}, 'waiting_approval'],
    ['Agent', {}, 'thinking'],
  ])(
    'while %s runs with %j, the state is %s',
    async (name, input, expected) => {
      const { session } = await parseSteps(
        lines.buildToolCall('call-1', name, input)
      );
      expect(session.state).toBe(expected);
    }
  );

  it.each([
    ['buildApiError', 'error'],
    ['buildInterrupt', 'idle'],
    ['buildTurnEnd', 'done'],
  ])('after %s and an end marker, the state is %s', async (step, expected) => {
    const { states } = await parseSteps(
      lines.buildPrompt('Hello'),
      lines[step](),
      lines.buildTurnEnd()
    );
    expect(states).toEqual(['thinking', expected]);
  });

  it('ends a turn at the text of its final response, not at its thinking', async () => {
    const fields = { id: 'message-1', stop_reason: 'end_turn' };
    const { states } = await parseSteps(
      lines.buildAssistantLine({ type: 'thinking' }, fields),
      buildTextLine('Finished', fields)
    );
    expect(states).toEqual(['thinking', 'typing', 'done']);
  });

  it('is not done while background agents run', async () => {
    const { session } = await parseSteps(
      lines.buildPrompt('Hello'),
      lines.buildLine('system', {
        subtype: 'turn_duration',
        pendingBackgroundAgentCount: 2,
      })
    );
    expect(session.state).toBe('thinking');
  });

  it('starts a turn for a slash command only when it expands', async () => {
    const { states } = await parseSteps(
      lines.buildUserLine('<command-name>/plant</command-name>'),
      lines.buildUserLine('Plant the named seed.', { isMeta: true })
    );
    expect(states).toEqual(['idle', 'thinking']);
  });
});

describe('Claude Code usage', () => {
  it("counts the largest figure among one response's lines", async () => {
    const { session } = await parseSteps(
      [3, 120, 120].map(outputTokens =>
        buildTextLine('Part', { id: 'message-1', outputTokens })
      )
    );
    expect(session.outputTokens).toBe(120);
  });

  it('rates each response without tool time, until the turn ends', async () => {
    const { rates } = await parseSteps(
      lines.buildPrompt('Hello'),
      clock.advanceSeconds(2),
      lines.buildToolCall('call-1', 'Bash', {}, { outputTokens: 100 }),
      clock.advanceSeconds(60),
      lines.buildToolResult('call-1'),
      clock.advanceSeconds(4),
      lines.buildReply('First', { outputTokens: 120 }),
      lines.buildReply('Second'),
      lines.buildTurnEnd()
    );
    expect(rates).toEqual([0, 50, 30, 0]);
  });

  it.each([
    ['a placeholder count', 2, 5],
    ['a response under half a second', 0.1, 400],
  ])('gives no rate for %s', async (_name, seconds, outputTokens) => {
    const { rates } = await parseSteps(
      lines.buildPrompt('Hello'),
      clock.advanceSeconds(seconds),
      lines.buildReply('First', { outputTokens }),
      lines.buildReply('Second')
    );
    expect(rates).toEqual([0]);
  });
});
