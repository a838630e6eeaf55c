// Turns the lines of a Claude Code transcript into transcript events.

import { basename } from 'node:path';

import * as z from 'zod';

import { MAX_SEEN_LINE_IDS } from '../../config';
import { createBoundedMap } from '../../helpers/boundedMap';
import type {
  TranscriptEvent,
  TranscriptMetadata,
  TranscriptParser,
} from '../types';
import {
  type AssistantLine,
  type ClaudeLine,
  lineSchema,
  type SystemLine,
} from './lineSchema';
import { createUsageTracker } from './usageTracker';
import { parseAttachmentLine, parseUserLine } from './userLines';

const FINAL_STOP_REASONS = ['end_turn', 'stop_sequence', 'refusal'];

function readMetadata(line: ClaudeLine, path: string): TranscriptMetadata {
  // A continued session starts with copied lines that keep the old sessionId.
  const fileName = basename(path, '.jsonl');
  const isNamedBySession = z.guid().safeParse(fileName).success;
  return {
    sessionId: isNamedBySession ? fileName : line.sessionId || fileName,
    workingDirectory: line.cwd,
    agentVersion: line.version,
    isSubagent: line.isSidechain === true && line.agentId !== undefined,
    hasAutomaticReviewer: false,
  };
}

function parseResponse({ uuid, message }: AssistantLine): TranscriptEvent[] {
  const events = message.content.flatMap((block, index): TranscriptEvent[] => {
    if (block.type === 'tool_use') {
      const { id, name, input } = block;
      return [{ type: 'toolStart', id, name, input }];
    }
    if (block.type !== 'text') return [{ type: 'thinking' }];
    if (block.text.trim() === '') return [];
    const id = uuid && `${uuid}:${index}`;
    const mayEndTurn = !message.stop_reason;
    return [{ type: 'reply', id, text: block.text, mayEndTurn }];
  });
  // The thinking line of a final response carries its stop_reason too.
  const isFinal =
    FINAL_STOP_REASONS.includes(message.stop_reason ?? '') &&
    message.content.at(-1)?.type === 'text';
  return isFinal ? [...events, { type: 'turnEnd', outcome: 'done' }] : events;
}

function parseSystemLine(line: SystemLine): TranscriptEvent[] {
  if (line.subtype !== 'turn_duration') return [];
  return line.pendingBackgroundAgentCount
    ? [{ type: 'thinking' }]
    : [{ type: 'turnEnd', outcome: 'done' }];
}

export function createClaudeParser(transcriptPath: string): TranscriptParser {
  const seenLineIds = createBoundedMap<true>(MAX_SEEN_LINE_IDS);
  const usage = createUsageTracker();
  let metadata: TranscriptMetadata | null = null;
  let followsSlashCommand = false;

  function isDuplicateLine({ uuid }: ClaudeLine): boolean {
    if (uuid === undefined) return false;
    const wasSeen = seenLineIds.has(uuid);
    seenLineIds.set(uuid, true);
    return wasSeen;
  }

  function listEvents(line: ClaudeLine): TranscriptEvent[] {
    switch (line.type) {
      case 'user': {
        usage.recordInput(line.timestamp);
        const events = parseUserLine(line, followsSlashCommand);
        followsSlashCommand = events[0]?.type === 'slashCommand';
        return events;
      }
      case 'assistant':
        if (line.isApiErrorMessage) {
          return [{ type: 'turnEnd', outcome: 'error' }];
        }
        if (line.message.model === '<synthetic>') return [];
        return [...usage.recordOutput(line), ...parseResponse(line)];
      case 'system':
        return parseSystemLine(line);
      case 'attachment':
        return parseAttachmentLine(line);
    }
  }

  return {
    parseLine(value) {
      const line = lineSchema.safeParse(value).data;
      if (line === undefined || isDuplicateLine(line)) return null;
      metadata ??= readMetadata(line, transcriptPath);
      metadata.workingDirectory ??= line.cwd;
      metadata.agentVersion = line.version ?? metadata.agentVersion;
      if (line.isSidechain && !metadata.isSubagent) return null;

      const events = listEvents(line);
      if (events.some(({ type }) => type === 'turnEnd')) usage.recordTurnEnd();
      return { atMs: line.timestamp, events };
    },
    parseEndOfFile: usage.measureResponse,
    getMetadata: () => metadata,
    getOutputTokenCount: usage.getOutputTokenCount,
  };
}
