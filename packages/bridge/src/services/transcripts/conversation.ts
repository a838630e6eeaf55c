// Folds transcript events into conversation items and the agent's activity.

import { type AgentState, isTurnRunning, type ItemEvent } from '@nodkin/shared';

import { summarizeToolInput } from '../../agents/toolInput';
import type {
  AgentAdapter,
  TranscriptEvent,
  TurnOutcome,
} from '../../agents/types';
import {
  MAX_OPEN_TOOL_CALLS,
  MIN_RATE_SAMPLE_MS,
  MIN_RATE_SAMPLE_TOKENS,
} from '../../config';
import { createBoundedMap } from '../../helpers/boundedMap';
import { truncateName, truncateText } from '../../helpers/text';
import type { Activity } from '../sessions/sessionState';

type EventOfType<Type> = Extract<TranscriptEvent, { type: Type }>;
type ItemFields = Pick<ItemEvent, 'kind' | 'text'> & Partial<ItemEvent>;

/**
 * A revision is the line's time, raised where needed to increase strictly. It
 * depends only on the transcript, so every read yields the same revisions.
 */
export type ConversationChange = { revision: number } & (
  | { type: 'item'; item: ItemEvent }
  | { type: 'activity'; activity: Activity; tokPerSec: number }
);

interface RunningTool {
  item: ItemEvent;
  state: AgentState;
}

interface ToolResult {
  hasFailed: boolean;
  atMs: number;
}

export type Conversation = ReturnType<typeof createConversation>;

export function createConversation(adapter: AgentAdapter, sessionId: string) {
  const runningTools = createBoundedMap<RunningTool>(MAX_OPEN_TOOL_CALLS);
  /** Claude Code can write a result ahead of its call, with a later time. */
  const earlyResults = createBoundedMap<ToolResult>(MAX_OPEN_TOOL_CALLS);
  let activity: Activity | null = null;
  let tokPerSec = 0;
  let revision = 0;
  let lastItemMs = 0;
  /** The time of the line that is being applied. */
  let atMs = 0;
  let changes: ConversationChange[] = [];

  function advanceRevision(): number {
    revision = Math.max(revision + 1, atMs);
    return revision;
  }

  function recordActivity() {
    if (activity === null) return;
    changes.push({ type: 'activity', revision, activity, tokPerSec });
  }

  function setState(state: AgentState, mayEndTurn = false) {
    activity = { state, mayEndTurn, atMs: Math.max(atMs, activity?.atMs ?? 0) };
    advanceRevision();
    recordActivity();
  }

  /** A test run or a question stays visible while other calls come and go. */
  function setStateFromTools() {
    const tool = runningTools.find(({ state }) => state !== 'thinking');
    setState(tool?.state ?? 'thinking');
  }

  function addItem({ id, ...fields }: ItemFields): ItemEvent {
    const seq = advanceRevision();
    lastItemMs = Math.max(lastItemMs, atMs);
    const item: ItemEvent = {
      type: 'item',
      sessionId,
      id: truncateName(id || `${fields.kind}-${seq}`),
      seq,
      toolName: null,
      toolStatus: null,
      ...fields,
      text: truncateText(fields.text),
      createdAt: atMs,
    };
    changes.push({ type: 'item', revision: seq, item });
    return item;
  }

  function startTool({ id, name, input }: EventOfType<'toolStart'>) {
    if (runningTools.has(id)) return;
    const item = addItem({
      id,
      kind: 'tool',
      text: summarizeToolInput(input),
      toolName: truncateName(name),
      toolStatus: 'running',
    });
    runningTools.set(id, { item, state: adapter.classifyTool(name, input) });
    setStateFromTools();
    const result = earlyResults.get(id);
    if (result && result.atMs >= atMs) endTool(id, result.hasFailed);
  }

  function endTool(id: string, hasFailed: boolean) {
    const tool = runningTools.peek(id);
    if (tool === undefined) {
      earlyResults.set(id, { hasFailed, atMs });
      return;
    }
    runningTools.delete(id);
    changes.push({
      type: 'item',
      revision: advanceRevision(),
      item: { ...tool.item, toolStatus: hasFailed ? 'failed' : 'ok' },
    });
    setStateFromTools();
  }

  function endTurn(outcome: TurnOutcome) {
    // A failed or interrupted turn is followed by an ordinary end marker.
    const hasEnded = activity === null || !isTurnRunning(activity.state);
    if (outcome === 'done' && hasEnded) return;
    // In a finished turn, a call lacks a result only if that line was skipped.
    [...runningTools.rkeys()].forEach(id => endTool(id, outcome !== 'done'));
    tokPerSec = 0;
    setState(outcome);
  }

  function updateRate(response: EventOfType<'responseEnd'>) {
    const { outputTokens, durationMs } = response;
    if (outputTokens < MIN_RATE_SAMPLE_TOKENS) return;
    if (durationMs < MIN_RATE_SAMPLE_MS) return;
    tokPerSec = Number((outputTokens / (durationMs / 1000)).toFixed(1));
    recordActivity();
  }

  function applyEvent(event: TranscriptEvent): void {
    switch (event.type) {
      case 'slashCommand':
        addItem({ id: event.id, kind: 'prompt', text: event.text });
        if (activity === null) setState('idle');
        return;
      case 'prompt':
        addItem({ id: event.id, kind: 'prompt', text: event.text });
        return setState('thinking');
      case 'reply':
        addItem({ id: event.id, kind: 'reply', text: event.text });
        return setState('typing', event.mayEndTurn && runningTools.size === 0);
      case 'thinking':
        return setStateFromTools();
      case 'toolStart':
        return startTool(event);
      case 'toolEnd':
        return endTool(event.id, event.hasFailed);
      case 'turnEnd':
        return endTurn(event.outcome);
      case 'responseEnd':
        return updateRate(event);
    }
  }

  return {
    /** A line without a time takes the time of the previous line. */
    applyEvents(events: TranscriptEvent[], lineMs = atMs) {
      atMs = lineMs;
      changes = [];
      events.forEach(applyEvent);
      return changes;
    },
    getStatus: () => ({ activity, tokPerSec, revision, lastItemMs }),
  };
}
