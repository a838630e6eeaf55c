// The parsed state of one transcript file, fed with one line at a time.

import type { AgentAdapter } from '../../agents/types';
import { truncateName } from '../../helpers/text';
import { getProjectName, type SessionSnapshot } from '../sessions/sessionState';
import {
  createConversation,
  type Conversation,
  type ConversationChange,
} from './conversation';

export type Transcript = ReturnType<typeof createTranscript>;

export function createTranscript(adapter: AgentAdapter, path: string) {
  const parser = adapter.createParser(path);
  let conversation: Conversation | undefined;
  let startedAt: number | undefined;

  function parseAndApplyLine(value: unknown): ConversationChange[] {
    const line = parser.parseLine(value);
    const sessionId = parser.getMetadata()?.sessionId;
    if (line === null || sessionId === undefined) return [];
    conversation ??= createConversation(adapter, truncateName(sessionId));
    startedAt ??= line.atMs;
    return conversation.applyEvents(line.events, line.atMs);
  }

  return {
    getMetadata: () => parser.getMetadata(),
    getOutputTokenCount: () => parser.getOutputTokenCount(),
    getRevision: () => conversation?.getStatus().revision ?? 0,

    applyLine(value: unknown): ConversationChange[] {
      try {
        return parseAndApplyLine(value);
      } catch (error) {
        // A deeply nested tool input overflows the stack in JSON.stringify.
        if (error instanceof RangeError) return [];
        throw error;
      }
    },

    applyEndOfFile(): void {
      conversation?.applyEvents(parser.parseEndOfFile());
    },

    /** Null until the session has had any activity. */
    getSession(): SessionSnapshot | null {
      const metadata = parser.getMetadata();
      const status = conversation?.getStatus();
      if (metadata === null || !status?.activity) return null;
      return {
        id: truncateName(metadata.sessionId),
        project: getProjectName(metadata.workingDirectory),
        agentKind: adapter.kind,
        startedAt: startedAt ?? status.activity.atMs,
        activity: status.activity,
        lastItemMs: status.lastItemMs,
        tokPerSec: status.tokPerSec,
      };
    },
  };
}
