// Builds rollout lines in Codex's legacy or paginated format.

import type {
  LineOptions,
  ResponseOptions,
  TranscriptLine,
  TranscriptLines,
} from './transcriptLines';

export function createCodexLines(
  options: LineOptions,
  format: 'legacy' | 'paginated' = 'paginated'
) {
  let totalTokens = 0;

  function buildLine(type: string, payload: TranscriptLine): TranscriptLine {
    const timestamp = new Date(options.getNowMs()).toISOString();
    return { timestamp, type, payload };
  }

  function buildEvent(type: string, fields: TranscriptLine = {}) {
    return buildLine('event_msg', { type, ...fields });
  }

  function buildSessionMeta(fields: TranscriptLine = {}) {
    const { sessionId: id, workingDirectory: cwd } = options;
    return buildLine('session_meta', { id, cwd, source: 'cli', ...fields });
  }

  function buildToolOutput(callId: string, output: unknown) {
    const payload = { type: 'function_call_output', call_id: callId, output };
    return buildLine('response_item', payload);
  }

  function buildUsage({ outputTokens = 0 }: ResponseOptions = {}) {
    totalTokens += outputTokens;
    const info = {
      total_token_usage: { output_tokens: totalTokens },
      last_token_usage: { output_tokens: outputTokens },
    };
    return buildEvent('token_count', { info });
  }

  /** Codex writes each message twice: as a model item and as an event. */
  function buildMessage(role: 'user' | 'assistant', text: string) {
    const isUser = role === 'user';
    const content = [{ type: isUser ? 'text' : 'Text', text }];
    const item = { type: isUser ? 'UserMessage' : 'AgentMessage', content };
    const legacyType = isUser ? 'user_message' : 'agent_message';
    return [
      buildLine('response_item', { type: 'message', role, content }),
      format === 'legacy'
        ? buildEvent(legacyType, { message: text })
        : buildEvent('item_completed', { item }),
    ];
  }

  const steps: TranscriptLines = {
    buildHeader: () => [buildSessionMeta()],
    buildPrompt: text => [
      buildEvent('task_started'),
      ...buildMessage('user', text),
    ],
    buildReply: (text, response) => [
      ...buildMessage('assistant', text),
      buildUsage(response),
    ],
    buildToolCall: (callId, name, input, response) => [
      buildLine('response_item', {
        type: 'function_call',
        call_id: callId,
        name: name === 'Bash' ? 'exec_command' : name,
        arguments: JSON.stringify(
          name === 'Bash' ? { cmd: input.command } : input
        ),
      }),
      buildUsage(response),
    ],
    buildToolResult: (callId, hasFailed = false) => [
      buildToolOutput(
        callId,
        `Process exited with code ${Number(hasFailed)}\nOutput:\n`
      ),
    ],
    buildTurnEnd: () => [buildEvent('task_complete')],
    buildApiError: () => [
      buildEvent('task_complete', { error: { message: 'overloaded' } }),
    ],
    buildInterrupt: () => [
      buildEvent('turn_aborted', { reason: 'interrupted' }),
    ],
  };

  return {
    ...steps,
    buildLine,
    buildEvent,
    buildMessage,
    buildSessionMeta,
    buildToolOutput,
    buildUsage,
  };
}
