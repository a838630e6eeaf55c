// An agent that writes its transcript and calls the hook at a natural pace.

import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ScriptedSession } from '../../packages/bridge/testing';

const RESPONSE_DURATION_MS = 1500;
const TOOL_DURATION_MS = 4000;

const generateUsage = () => ({ outputTokens: randomInt(30, 130) });

export type ScriptedAgent = ReturnType<typeof createScriptedAgent>;

/** Each step rejects once `signal` is aborted. */
export function createScriptedAgent(
  session: ScriptedSession,
  signal: AbortSignal
) {
  const waitForDuration = (durationMs: number) =>
    sleep(durationMs, null, { signal });

  async function startTool(name: string, input: Record<string, string>) {
    await waitForDuration(RESPONSE_DURATION_MS);
    return session.writeToolCall(name, input, generateUsage());
  }

  return {
    session,
    waitForDuration,

    async writeReply(text: string) {
      await waitForDuration(RESPONSE_DURATION_MS);
      session.writeReply(text, generateUsage());
    },

    async runTool(
      name: string,
      input: Record<string, string>,
      { hasFailed = false } = {}
    ) {
      const callId = await startTool(name, input);
      await waitForDuration(TOOL_DURATION_MS);
      session.writeToolResult(callId, hasFailed);
    },

    /** Resolves to whether the phone allowed the command. */
    async requestCommand(command: string): Promise<boolean> {
      const call = { tool_name: 'Bash', tool_input: { command } };
      const callId = await startTool(call.tool_name, call.tool_input);
      await session.callHook('PreToolUse', { ...call, tool_use_id: callId })
        .result;
      const { stdout } = await session.callHook('PermissionRequest', call)
        .result;
      const isAllowed = stdout.includes('"allow"');
      await waitForDuration(TOOL_DURATION_MS);
      session.writeToolResult(callId, !isAllowed);
      return isAllowed;
    },
  };
}
