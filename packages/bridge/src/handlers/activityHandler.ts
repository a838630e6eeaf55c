// Handles the hook events that only report progress.

import type { AgentState } from '@nodkin/shared';

import type { Services } from '../services';
import { isSameCallerAndTool } from '../services/requests/toolCallIndex';
import { getSessionIdentity, getToolCall, type HookEvent } from './hookEvent';

function setSessionState(
  { sessions }: Services,
  event: HookEvent,
  state: AgentState
) {
  // Agents run housekeeping sub-agents after a turn, which must not reopen it.
  if (event.agentId && !sessions.hasRunningTurn(event.sessionId)) return;
  sessions.applyHook(getSessionIdentity(event), state, event.atMs);
}

function endToolCall({ requests, toolCalls }: Services, event: HookEvent) {
  const call = getToolCall(event);
  if (event.toolUseId) toolCalls.removeCall(event.toolUseId);
  requests.withdrawRequests(event.sessionId, request =>
    request.toolUseId
      ? request.toolUseId === event.toolUseId
      : isSameCallerAndTool(request, call) &&
        request.inputSummary === call.inputSummary
  );
}

export function handleActivity(services: Services, event: HookEvent): void {
  const { requests, sessions, toolCalls } = services;
  const { adapter, sessionId, agentId, toolUseId } = event;

  switch (event.eventName) {
    case 'UserPromptSubmit':
      return setSessionState(services, event, 'thinking');
    case 'PreToolUse': {
      if (toolUseId) toolCalls.addCall(toolUseId, getToolCall(event));
      const state = adapter.classifyTool(event.toolName, event.toolInput);
      return setSessionState(services, event, state);
    }
    case 'PostToolUse':
    case 'PostToolUseFailure':
      setSessionState(services, event, 'thinking');
      return endToolCall(services, event);
    case 'SubagentStop':
      return requests.withdrawRequests(
        sessionId,
        request => agentId !== undefined && request.agentId === agentId
      );
    case 'Stop':
      if (!event.hasBackgroundTasks) setSessionState(services, event, 'done');
      return requests.withdrawRequests(
        sessionId,
        request => request.agentId === undefined || !event.hasBackgroundTasks
      );
    case 'SessionEnd':
      if (sessions.hasRunningTurn(sessionId)) {
        setSessionState(services, event, 'done');
      }
      return requests.withdrawRequests(sessionId, () => true);
  }
}
