// Binds a permission request, which has no tool_use_id, to an announced call.

import { MAX_OPEN_TOOL_CALLS } from '../../config';
import { createBoundedMap } from '../../helpers/boundedMap';
import type { PermissionRequest } from './requestRegistry';

export type ToolCall = Pick<
  PermissionRequest,
  'sessionId' | 'agentId' | 'tool' | 'inputSummary'
>;

export function isSameCallerAndTool(first: ToolCall, second: ToolCall) {
  return (
    first.sessionId === second.sessionId &&
    first.agentId === second.agentId &&
    first.tool === second.tool
  );
}

export function createToolCallIndex() {
  const unboundCalls = createBoundedMap<ToolCall>(MAX_OPEN_TOOL_CALLS);

  return {
    addCall(toolUseId: string, call: ToolCall) {
      unboundCalls.set(toolUseId, call);
    },

    removeCall(toolUseId: string) {
      unboundCalls.delete(toolUseId);
    },

    /**
     * Returns the id of the newest call with the same input. Another hook can
     * rewrite the input, so the fallback is the caller's newest call.
     */
    claimCall(request: ToolCall): string | undefined {
      const candidates = [...unboundCalls].filter(([, call]) =>
        isSameCallerAndTool(call, request)
      );
      const exactMatch = candidates.find(
        ([, call]) => call.inputSummary === request.inputSummary
      );
      const toolUseId = (exactMatch ?? candidates[0])?.[0];
      if (toolUseId !== undefined) unboundCalls.delete(toolUseId);
      return toolUseId;
    },
  };
}
