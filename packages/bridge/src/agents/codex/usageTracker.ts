// Measures Codex's responses. The count is cumulative, may be repeated, and can
// be written long after the response, when its tools have finished.

import type { TranscriptEvent } from '../types';
import type { Usage } from './lineSchema';

export function createUsageTracker() {
  let lastInputMs: number | undefined;
  let startMs: number | undefined;
  let endMs: number | undefined;
  let cumulativeTokens = 0;
  let outputTokenCount = 0;

  return {
    getOutputTokenCount: () => outputTokenCount,

    recordTurnStart(atMs: number | undefined) {
      lastInputMs = atMs;
      startMs = undefined;
    },

    recordInput(atMs: number | undefined) {
      lastInputMs = atMs;
    },

    recordOutput(atMs: number | undefined) {
      startMs ??= lastInputMs;
      endMs = atMs;
    },

    skipUsage(usage: Usage) {
      cumulativeTokens = usage.total_token_usage.output_tokens;
    },

    recordUsage(usage: Usage): TranscriptEvent[] {
      const total = usage.total_token_usage.output_tokens;
      if (total === cumulativeTokens) return [];
      // The total can restart on resume, or include a parent's tokens.
      const outputTokens =
        usage.last_token_usage?.output_tokens ??
        Math.max(0, total - cumulativeTokens);
      const durationMs =
        startMs === undefined || endMs === undefined ? 0 : endMs - startMs;
      cumulativeTokens = total;
      outputTokenCount += outputTokens;
      startMs = undefined;
      return [{ type: 'responseEnd', outputTokens, durationMs }];
    },
  };
}
