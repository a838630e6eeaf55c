// A hook event, as the hook script forwards it.

import * as z from 'zod';

import { summarizeToolInput } from '../agents/toolInput';
import type { AgentAdapter } from '../agents/types';
import { lenientString } from '../helpers/json';
import { truncateName } from '../helpers/text';
import type { ToolCall } from '../services/requests/toolCallIndex';
import type { SessionIdentity } from '../services/sessions/sessionRegistry';
import { getProjectName } from '../services/sessions/sessionState';

export const hookInputSchema = z.object({
  eventName: z.string(),
  sessionId: z.string().min(1).transform(truncateName),
  agentId: lenientString,
  transcriptPath: lenientString,
  workingDirectory: lenientString,
  toolName: lenientString.transform(name => truncateName(name ?? '')),
  toolUseId: lenientString,
  toolInput: z.unknown().optional(),
  isTruncated: z.boolean(),
  hasBackgroundTasks: z.boolean(),
});

export interface HookEvent extends z.infer<typeof hookInputSchema> {
  adapter: AgentAdapter;
  atMs: number;
}

export function getSessionIdentity(event: HookEvent): SessionIdentity {
  return {
    id: event.sessionId,
    project: getProjectName(event.workingDirectory),
    agentKind: event.adapter.kind,
  };
}

export function getToolCall(event: HookEvent): ToolCall {
  return {
    sessionId: event.sessionId,
    agentId: event.agentId,
    tool: event.toolName,
    inputSummary: summarizeToolInput(event.toolInput),
  };
}
