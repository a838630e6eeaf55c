// Plays an agent: appends to a transcript and calls the hook as a real one does.

import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { createClaudeLines } from './claudeLines';
import { createCodexLines } from './codexLines';
import { spawnHook } from './nodeProcess';
import type { TemporaryHome } from './temporaryHome';
import {
  formatLines,
  type ResponseOptions,
  type TranscriptLine,
  type TranscriptLines,
} from './transcriptLines';

export interface ScriptedSessionOptions {
  agentKind?: 'claude' | 'codex';
  project?: string;
  sessionId?: string;
  getNowMs?: () => number;
}

export type ScriptedSession = ReturnType<typeof createScriptedSession>;

export function createScriptedSession(
  home: TemporaryHome,
  {
    agentKind = 'claude',
    project = 'garden',
    sessionId = randomUUID(),
    getNowMs = () => Date.now(),
  }: ScriptedSessionOptions = {}
) {
  const { CLAUDE_CONFIG_DIR, CODEX_HOME } = home.variables;
  const workingDirectory = `/code/${project}`;
  const lineOptions = { sessionId, workingDirectory, getNowMs };
  const isClaude = agentKind === 'claude';
  const lines: TranscriptLines = isClaude
    ? createClaudeLines(lineOptions)
    : createCodexLines(lineOptions);
  const path = isClaude
    ? join(CLAUDE_CONFIG_DIR, `projects/-code-${project}/${sessionId}.jsonl`)
    : join(CODEX_HOME, `sessions/2026/01/02/rollout-${sessionId}.jsonl`);

  function writeLines(newLines: TranscriptLine[]) {
    appendFileSync(path, formatLines(newLines));
  }

  mkdirSync(dirname(path), { recursive: true });
  writeLines(lines.buildHeader());

  return {
    id: sessionId,
    path,
    lines,
    writeLines,
    writePrompt: (text: string) => writeLines(lines.buildPrompt(text)),
    writeReply: (text: string, options?: ResponseOptions) =>
      writeLines(lines.buildReply(text, options)),

    /** Returns the call's id, which is also its tool_use_id in hooks. */
    writeToolCall(
      name: string,
      input: Record<string, unknown>,
      options?: ResponseOptions
    ): string {
      const callId = `call_${randomUUID()}`;
      writeLines(lines.buildToolCall(callId, name, input, options));
      return callId;
    },

    writeToolResult: (callId: string, hasFailed = false) =>
      writeLines(lines.buildToolResult(callId, hasFailed)),
    writeTurnEnd: () => writeLines(lines.buildTurnEnd()),
    writeApiError: () => writeLines(lines.buildApiError()),
    writeInterrupt: () => writeLines(lines.buildInterrupt()),

    /** fields use the agents' names, such as tool_name and tool_input. */
    callHook(eventName: string, fields: Record<string, unknown> = {}) {
      const input = {
        hook_event_name: eventName,
        session_id: sessionId,
        transcript_path: path,
        cwd: workingDirectory,
        ...fields,
      };
      return spawnHook(home, agentKind, JSON.stringify(input));
    },
  };
}
