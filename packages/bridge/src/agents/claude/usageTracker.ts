// Measures Claude Code's responses. One response spans several lines, each with
// a repeated or growing token count, and tool results can lie between them.

import { createBoundedMap } from '../../helpers/boundedMap';
import type { TranscriptEvent } from '../types';
import type { AssistantLine } from './lineSchema';

const MAX_INTERLEAVED_RESPONSES = 32;

interface Response {
  startMs: number | undefined;
  endMs: number | undefined;
  outputTokens: number;
}

export function createUsageTracker() {
  const responses = createBoundedMap<Response>(MAX_INTERLEAVED_RESPONSES);
  let currentResponse: Response | undefined;
  let lastInputMs: number | undefined;
  let outputTokenCount = 0;

  function measureResponse(): TranscriptEvent[] {
    const { startMs, endMs, outputTokens = 0 } = currentResponse ?? {};
    if (startMs === undefined || endMs === undefined) return [];
    return [{ type: 'responseEnd', outputTokens, durationMs: endMs - startMs }];
  }

  return {
    measureResponse,
    getOutputTokenCount: () => outputTokenCount,

    recordInput(atMs: number | undefined) {
      lastInputMs = atMs;
    },

    recordTurnEnd() {
      currentResponse = undefined;
    },

    /** Returns the previous response's measurement if line starts a new one. */
    recordOutput({ message, timestamp }: AssistantLine): TranscriptEvent[] {
      if (message.id === undefined) return [];
      let events: TranscriptEvent[] = [];
      let response = responses.get(message.id);
      if (response === undefined) {
        events = measureResponse();
        response = { startMs: lastInputMs, endMs: timestamp, outputTokens: 0 };
        responses.set(message.id, response);
      }
      const reportedTokens = message.usage?.output_tokens ?? 0;
      const addedTokens = Math.max(0, reportedTokens - response.outputTokens);
      outputTokenCount += addedTokens;
      response.outputTokens += addedTokens;
      response.endMs = timestamp;
      currentResponse = response;
      return events;
    },
  };
}
