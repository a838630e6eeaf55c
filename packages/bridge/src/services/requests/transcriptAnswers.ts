// No hook reports a refusal at the terminal. Only the transcript shows it.

import type { AgentAdapter } from '../../agents/types';
import type { ConversationChange } from '../transcripts/conversation';
import type { PermissionRequest } from './requestRegistry';

export function isAnsweredByChange(
  request: PermissionRequest,
  change: ConversationChange,
  adapter: AgentAdapter
): boolean {
  const { toolUseId, agentId, inputSummary, createdAt } = request;
  // Sub-agents write to other files, and can outlive their parent's turn.
  const canConcernRequest =
    agentId === undefined && change.revision >= createdAt;
  if (change.type === 'turnEnd') return canConcernRequest;

  const { id, text, toolStatus } = change.item;
  if (toolStatus === null || toolStatus === 'running') return false;
  return toolUseId !== undefined && adapter.hooks.isTranscriptCallId(toolUseId)
    ? id === toolUseId
    : canConcernRequest && `\n${text}\n`.includes(`\n${inputSummary}\n`);
}
