// Made-up finished sessions, for the History scene, the benchmark and checks.

import { DAY_MS, MINUTE_MS } from '@nodkin/mobile/src/config/units';
import type { EventBatch } from '@nodkin/mobile/src/services/history/sessionStorage';
import type { SessionUpdate } from '@nodkin/mobile/src/services/history/types';

const TASKS = [
  {
    project: 'garden-planner',
    prompt: 'Add a frost warning to the planting calendar',
    command: 'npm test -- calendar',
    reply:
      '## Frost warning added\n\n- Days under **2 °C** get a snowflake.\n- `getFrostRisk` has four new tests.',
  },
  {
    project: 'recipe-box',
    prompt: 'Why does halving a recipe round the eggs down to zero?',
    command: 'rg "Math.floor" src',
    reply: '`scaleAmount` floored every count. It now keeps at least one.',
  },
  {
    project: 'garden-planner',
    prompt: 'Move the seed list from JSON to SQLite',
    command: 'npm run migrate',
    reply: 'The seeds are in `seeds.db`, and the old file is imported once.',
  },
  {
    project: 'neighbourhood-tool-library-backend',
    prompt:
      'Members can reserve the same ladder twice if they tap quickly. Find the race, write a failing test for it first, and then fix it without changing the public API.',
    command: 'pytest tests/test_reservations.py',
    reply: 'Reservations now take a row lock, so the second tap is refused.',
  },
] as const;

type SampleOptions = Partial<SessionUpdate> & { itemCount?: number };

export function createSampleBatch(
  index: number,
  ageDays: number,
  nowMs: number,
  { itemCount = 3, ...sessionFields }: SampleOptions = {}
): EventBatch {
  const task = TASKS[index % TASKS.length] ?? TASKS[0];
  const sessionId = `sample-${index}`;
  const ageMs = Math.round(ageDays * DAY_MS);
  const endedAt = nowMs - ageMs;
  const startedAt = endedAt - (itemCount - 1) * MINUTE_MS;
  const contents = [
    { kind: 'prompt', text: task.prompt, toolName: null, toolStatus: null },
    { kind: 'tool', text: task.command, toolName: 'Bash', toolStatus: 'ok' },
    { kind: 'reply', text: task.reply, toolName: null, toolStatus: null },
  ] as const;
  return {
    hostId: 'sample-computer',
    sessions: [
      {
        id: sessionId,
        agentKind: index % 3 === 1 ? 'codex' : 'claude',
        project: task.project,
        state: 'done',
        tokPerSec: 0,
        startedAt,
        updatedAt: endedAt,
        ageMs,
        ...sessionFields,
      },
    ],
    items: Array.from({ length: itemCount }, (_value, seq) => ({
      ...(contents[seq % contents.length] ?? contents[0]),
      id: `item-${seq}`,
      sessionId,
      seq,
      createdAt: startedAt + seq * MINUTE_MS,
    })),
    requests: [
      {
        id: `request-${index}`,
        sessionId,
        tool: 'Bash',
        summary: task.command,
        state: 'allowed',
        createdAt: startedAt + MINUTE_MS,
        decidedAt: startedAt + MINUTE_MS,
      },
    ],
  };
}
