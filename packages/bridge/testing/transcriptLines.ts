// The steps of a conversation, as the lines that an agent would write for them.

export type TranscriptLine = Record<string, unknown>;

export interface LineOptions {
  sessionId: string;
  workingDirectory: string;
  /** Supplies each line's timestamp. */
  getNowMs: () => number;
}

export interface ResponseOptions {
  /** A rate needs at least 20 tokens, 0.5 s after the prompt or last result. */
  outputTokens?: number;
}

export interface TranscriptLines {
  buildHeader(): TranscriptLine[];
  buildPrompt(text: string): TranscriptLine[];
  buildReply(text: string, options?: ResponseOptions): TranscriptLine[];
  /** Use the name `Bash` and the input `{ command }` for either agent's shell. */
  buildToolCall(
    callId: string,
    name: string,
    input: Record<string, unknown>,
    options?: ResponseOptions
  ): TranscriptLine[];
  buildToolResult(callId: string, hasFailed?: boolean): TranscriptLine[];
  buildTurnEnd(): TranscriptLine[];
  buildApiError(): TranscriptLine[];
  buildInterrupt(): TranscriptLine[];
}

export function formatLines(lines: unknown[]): string {
  return lines.map(line => `${JSON.stringify(line)}\n`).join('');
}
