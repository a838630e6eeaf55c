// The script that agents run for each hook event: node nodkin-hook.cjs <agent>
// It prints only a decision made on a phone, and always exits with status 0.

import { once } from 'node:events';

import { notifyBridge, queryBridge } from '../local/localClient';
import {
  DENIAL_MESSAGE,
  MAX_LOCAL_MESSAGE_LENGTH,
  type LocalCommand,
} from '../local/localProtocol';

const MAX_TOOL_INPUT_LENGTH = MAX_LOCAL_MESSAGE_LENGTH / 8;
const OUTPUT_DECISIONS = {
  allow: { behavior: 'allow' },
  deny: { behavior: 'deny', message: DENIAL_MESSAGE },
};

async function readStandardInput(): Promise<Record<string, unknown>> {
  let text = '';
  // Listeners start faster than the stream's async iterator.
  process.stdin.setEncoding('utf8').on('data', (chunk: string) => {
    text += chunk;
  });
  await once(process.stdin, 'end');
  // trim() also removes the byte order mark that PowerShell adds.
  return JSON.parse(text.trim()) as Record<string, unknown>;
}

/** Omits prompts and tool output, which are large and not needed. */
function selectFields(input: Record<string, unknown>) {
  const toolInputText = JSON.stringify(input.tool_input ?? null);
  const isTruncated = toolInputText.length > MAX_TOOL_INPUT_LENGTH;
  return {
    eventName: input.hook_event_name,
    sessionId: input.session_id,
    agentId: input.agent_id,
    transcriptPath: input.transcript_path,
    workingDirectory: input.cwd,
    toolName: input.tool_name,
    toolUseId: input.tool_use_id,
    toolInput: isTruncated
      ? toolInputText.slice(0, MAX_TOOL_INPUT_LENGTH)
      : input.tool_input,
    isTruncated,
    hasBackgroundTasks:
      Array.isArray(input.background_tasks) &&
      input.background_tasks.length > 0,
  };
}

async function runHook() {
  const input = selectFields(await readStandardInput());
  const command: LocalCommand = {
    type: 'hook',
    agentKind: process.argv[2] ?? '',
    atMs: Date.now(),
    input,
  };
  if (input.eventName !== 'PermissionRequest') {
    return notifyBridge(__dirname, command);
  }
  const reply = await queryBridge(__dirname, command);
  if (!reply?.decision) return;
  const hookSpecificOutput = {
    hookEventName: 'PermissionRequest',
    decision: OUTPUT_DECISIONS[reply.decision],
  };
  // Unlike stdout.write, console.log ignores a pipe that the agent has closed.
  console.log(JSON.stringify({ hookSpecificOutput }));
}

// Any output or other exit status could be read by the agent as an answer.
runHook().catch(() => {});
