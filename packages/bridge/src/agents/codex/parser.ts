// Turns the lines of a Codex rollout into transcript events. Messages come only
// from `event_msg` lines: `response_item` repeats them, with injected text.

import { isRecord } from '../../helpers/json';
import type {
  TranscriptEvent,
  TranscriptMetadata,
  TranscriptParser,
  TurnOutcome,
} from '../types';
import {
  lineSchema,
  type CodexLine,
  type CompletedItem,
  type EventMessage,
  type ResponseItem,
  type SessionMeta,
} from './lineSchema';
import { createReplayDetector } from './replayDetector';
import { createToolCallTracker } from './toolCallTracker';
import { createUsageTracker } from './usageTracker';

/** An IDE puts its own context before this heading. */
const IDE_REQUEST_HEADING = '## My request for Codex:';

function readMetadata(session: SessionMeta): TranscriptMetadata {
  return {
    sessionId: session.id,
    workingDirectory: session.cwd,
    agentVersion: session.cli_version,
    isSubagent: isRecord(session.source) && 'subagent' in session.source,
    hasAutomaticReviewer: false,
  };
}

export function createCodexParser(): TranscriptParser {
  const toolCalls = createToolCallTracker();
  const usage = createUsageTracker();
  let metadata: TranscriptMetadata | null = null;
  let isReplayedLine: (line: CodexLine) => boolean = () => false;
  /** Early versions write neither task_started nor task_complete. */
  let hasTurnMarkers = false;
  /** An error fails its turn only if no reply follows it. */
  let hasUnansweredError = false;

  function parsePrompt(message: string, atMs?: number): TranscriptEvent[] {
    usage.recordInput(atMs);
    const text = message.split(IDE_REQUEST_HEADING).at(-1)?.trim();
    return [{ type: 'prompt', text: text || '[Image]' }];
  }

  function parseReply(text: string, atMs?: number): TranscriptEvent[] {
    usage.recordOutput(atMs);
    hasUnansweredError = false;
    if (text.trim() === '') return [];
    return [{ type: 'reply', text, mayEndTurn: !hasTurnMarkers }];
  }

  function endTurn(outcome: TurnOutcome): TranscriptEvent[] {
    return [...toolCalls.endBackgroundCalls(), { type: 'turnEnd', outcome }];
  }

  function parseCompletedItem(item: CompletedItem, atMs?: number) {
    if (item.type === 'UserMessage') return parsePrompt(item.content, atMs);
    if (item.type === 'AgentMessage') return parseReply(item.content, atMs);
    return toolCalls.parseResult(item.id, item);
  }

  function parseEventMessage(
    message: EventMessage,
    atMs?: number
  ): TranscriptEvent[] {
    switch (message.type) {
      case 'user_message':
        return parsePrompt(message.message, atMs);
      case 'agent_message':
        return parseReply(message.message, atMs);
      case 'item_completed':
        return parseCompletedItem(message.item, atMs);
      case 'exec_command_end':
      case 'patch_apply_end':
        return toolCalls.parseResult(message.call_id, message);
      case 'token_count':
        return usage.recordUsage(message.info);
      case 'task_started':
        hasTurnMarkers = true;
        hasUnansweredError = false;
        usage.recordTurnStart(atMs);
        return [{ type: 'thinking' }];
      case 'task_complete':
        return endTurn(message.error || hasUnansweredError ? 'error' : 'done');
      case 'turn_aborted':
        return endTurn('idle');
      case 'error':
        hasUnansweredError = true;
        return [];
    }
  }

  function parseResponseItem(
    item: ResponseItem,
    atMs?: number
  ): TranscriptEvent[] {
    switch (item.type) {
      case 'function_call_output':
      case 'custom_tool_call_output':
      case 'tool_search_output':
        usage.recordInput(atMs);
        return toolCalls.parseOutput(item);
      case 'reasoning':
        usage.recordOutput(atMs);
        return [{ type: 'thinking' }];
      default:
        usage.recordOutput(atMs);
        return toolCalls.parseCall(item, atMs);
    }
  }

  return {
    parseLine(value) {
      const line = lineSchema.safeParse(value).data;
      if (line?.type === 'session_meta' && metadata === null) {
        metadata = readMetadata(line.payload);
        isReplayedLine = createReplayDetector(line.payload);
      }
      if (line === undefined || metadata === null) return null;

      const { type, payload, timestamp: atMs } = line;
      if (isReplayedLine(line)) {
        const hasUsage = type === 'event_msg' && payload.type === 'token_count';
        if (hasUsage) usage.skipUsage(payload.info);
        return null;
      }
      switch (type) {
        case 'event_msg':
          return { atMs, events: parseEventMessage(payload, atMs) };
        case 'response_item':
          return { atMs, events: parseResponseItem(payload, atMs) };
        case 'turn_context':
          metadata.hasAutomaticReviewer =
            (payload.approvals_reviewer ?? 'user') !== 'user';
          return { atMs, events: [] };
        case 'session_meta':
          return { atMs, events: [] };
      }
    },
    parseEndOfFile: () => [],
    getMetadata: () => metadata,
    getOutputTokenCount: usage.getOutputTokenCount,
  };
}
