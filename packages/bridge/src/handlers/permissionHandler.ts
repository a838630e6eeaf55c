// Handles a PermissionRequest hook: shows it on the phones, and keeps the hook
// waiting only if a phone can answer it.

import { describeToolInput, getPrimaryText } from '../agents/toolInput';
import { HIDDEN_PROMPT_HOLD_MS, MAX_TOOL_SUMMARY_LENGTH } from '../config';
import { fitsTextLimit, truncateToLength } from '../helpers/text';
import type { LocalCaller } from '../local/localServer';
import type { Services } from '../services';
import type { PermissionRequest } from '../services/requests/requestRegistry';
import { getSessionIdentity, getToolCall, type HookEvent } from './hookEvent';

export async function handlePermissionRequest(
  { phones, requests, sessions, toolCalls, transcripts }: Services,
  event: HookEvent,
  caller: LocalCaller
): Promise<void> {
  const { adapter, toolName, toolInput, transcriptPath = '' } = event;
  const call = getToolCall(event);
  const toolUseId = toolCalls.claimCall(call);
  const metadata = await transcripts.readMetadata(
    call.sessionId,
    transcriptPath
  );
  if (metadata?.hasAutomaticReviewer || toolName === '') {
    return caller.sendReply();
  }

  const toolState = adapter.classifyTool(toolName, toolInput);
  const isQuestion = toolState === 'waiting_approval';
  const description = isQuestion
    ? getPrimaryText(toolInput)
    : describeToolInput(toolName, toolInput);
  const isComplete =
    toolInput !== undefined && !event.isTruncated && fitsTextLimit(description);
  const request: PermissionRequest = {
    ...call,
    toolUseId,
    summary: isComplete
      ? description
      : truncateToLength(description, MAX_TOOL_SUMMARY_LENGTH),
    createdAt: event.atMs,
  };
  sessions.applyHook(getSessionIdentity(event), toolState, event.atMs);

  if (!isComplete || isQuestion || !phones.hasConnection()) {
    requests.openRequest(request, null);
    return caller.sendReply();
  }

  const hidesPrompt = adapter.hooks.hidesPromptWhileHeld({
    isFromSubagent: event.agentId !== undefined,
  });
  const requestId = requests.openRequest(request, {
    durationMs: hidesPrompt ? HIDDEN_PROMPT_HOLD_MS : null,
    release: decision => caller.sendReply({ decision }),
  });
  caller.keepWaiting(() => requests.expireRequest(requestId));
}
