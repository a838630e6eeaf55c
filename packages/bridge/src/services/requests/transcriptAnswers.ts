// No hook reports a refusal at the terminal. Only the transcript shows it.

import { isTurnRunning } from '@nodkin/shared';

import type { AgentAdapter } from '../../agents/types';
import type { ConversationChange } from '../transcripts/conversation';
import type { PermissionRequest } from './requestRegistry';

export function isAnsweredByChange(
  request: PermissionRequest,
  change: ConversationChange,
  adapter: AgentAdapter
): boolean {
  const { toolUseId, agentId, inputSummary, createdAt } = request;
  const isAfterRequest = change.revision >= createdAt;
  // A sub-agent writes to another file, and can outlive its parent's turn.
  const isFromMainAgent = agentId === undefined;
  if (change.type === 'activity') {
    const { state } = change.activity;
    const endsRequest = isFromMainAgent
      ? !isTurnRunning(state)
      : state === 'idle';
    return isAfterRequest && endsRequest;
  }

  const { id, text, toolStatus } = change.item;
  if (toolStatus === null || toolStatus === 'running') return false;
  if (toolUseId !== undefined && adapter.hooks.isTranscriptCallId(toolUseId)) {
    return id === toolUseId;
  }
  const hasSameInput = `\n${text}\n`.includes(`\n${inputSummary}\n`);
  return isAfterRequest && isFromMainAgent && hasSameInput;
}
