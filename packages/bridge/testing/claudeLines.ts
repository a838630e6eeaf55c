// Builds transcript lines in Claude Code's format.

import { randomUUID } from 'node:crypto';

import type {
  LineOptions,
  ResponseOptions,
  TranscriptLine,
  TranscriptLines,
} from './transcriptLines';

export function createClaudeLines(options: LineOptions) {
  function buildLine(type: string, fields: TranscriptLine): TranscriptLine {
    return {
      type,
      uuid: randomUUID(),
      sessionId: options.sessionId,
      cwd: options.workingDirectory,
      version: '2.1.200',
      isSidechain: false,
      timestamp: new Date(options.getNowMs()).toISOString(),
      ...fields,
    };
  }

  function buildUserLine(content: unknown, fields: TranscriptLine = {}) {
    return buildLine('user', { message: { role: 'user', content }, ...fields });
  }

  function buildAssistantLine(
    block: TranscriptLine,
    {
      outputTokens = 0,
      ...messageFields
    }: ResponseOptions & TranscriptLine = {}
  ) {
    const message = {
      id: `msg_${randomUUID()}`,
      role: 'assistant',
      content: [block],
      stop_reason: null,
      usage: { output_tokens: outputTokens },
      ...messageFields,
    };
    return buildLine('assistant', { message });
  }

  const steps: TranscriptLines = {
    buildHeader: () => [{ type: 'permission-mode', permissionMode: 'default' }],
    buildPrompt: text => [buildUserLine(text)],
    buildReply: (text, response) => [
      buildAssistantLine({ type: 'text', text }, { ...response }),
    ],
    buildToolCall: (id, name, input, response) => [
      buildAssistantLine(
        { type: 'tool_use', id, name, input },
        { ...response, stop_reason: 'tool_use' }
      ),
    ],
    buildToolResult: (id, hasFailed = false) => [
      buildUserLine([
        { type: 'tool_result', tool_use_id: id, is_error: hasFailed },
      ]),
    ],
    buildTurnEnd: () => [buildLine('system', { subtype: 'turn_duration' })],
    buildApiError: () => [
      {
        ...buildAssistantLine(
          { type: 'text', text: 'API Error: overloaded' },
          { model: '<synthetic>' }
        ),
        isApiErrorMessage: true,
      },
    ],
    buildInterrupt: () => [
      buildUserLine([{ type: 'text', text: '[Request interrupted by user]' }]),
    ],
  };

  return { ...steps, buildLine, buildUserLine, buildAssistantLine };
}
