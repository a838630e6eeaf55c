// The parts of a Codex rollout line that the bridge reads, in the legacy format
// and in the paginated one (`item_completed`).

import * as z from 'zod';

import {
  lenientBoolean,
  lenientNumber,
  lenientString,
  lenientTimestamp,
  makeLenient,
} from '../../helpers/json';

const anyValueSchema = z.unknown().optional();

const textPartsSchema = z
  .array(makeLenient(z.object({ text: z.string() })))
  .transform(parts => parts.flatMap(part => part?.text ?? []).join('\n'));

const tokenUsageSchema = z.object({ output_tokens: z.int().nonnegative() });

const usageSchema = z.object({
  total_token_usage: tokenUsageSchema,
  last_token_usage: makeLenient(tokenUsageSchema),
});

const sessionMetaSchema = z.object({
  id: z.string().min(1),
  cwd: lenientString,
  cli_version: lenientString,
  source: anyValueSchema,
  forked_from_id: lenientString,
  subagent_history_start_ordinal: lenientNumber,
});

const runResultSchema = z.object({
  exit_code: lenientNumber,
  success: lenientBoolean,
  status: lenientString,
});

const completedItemSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('UserMessage'), content: textPartsSchema }),
  z.object({ type: z.literal('AgentMessage'), content: textPartsSchema }),
  runResultSchema.extend({
    type: z.literal(['CommandExecution', 'FileChange', 'McpToolCall']),
    id: z.string(),
  }),
]);

const eventMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('user_message'), message: z.string() }),
  z.object({ type: z.literal('agent_message'), message: z.string() }),
  z.object({ type: z.literal('item_completed'), item: completedItemSchema }),
  z.object({ type: z.literal('task_started'), turn_id: lenientString }),
  z.object({ type: z.literal('task_complete'), error: anyValueSchema }),
  z.object({ type: z.literal('turn_aborted') }),
  z.object({ type: z.literal('error') }),
  z.object({ type: z.literal('token_count'), info: usageSchema }),
  runResultSchema.extend({
    type: z.literal(['exec_command_end', 'patch_apply_end']),
    call_id: z.string(),
  }),
]);

const toolCallSchema = z.object({
  type: z.literal([
    'function_call',
    'custom_tool_call',
    'local_shell_call',
    'web_search_call',
    'tool_search_call',
  ]),
  call_id: lenientString,
  name: lenientString,
  status: lenientString,
  arguments: anyValueSchema,
  input: anyValueSchema,
  action: anyValueSchema,
});

const toolOutputSchema = z.object({
  type: z.literal([
    'function_call_output',
    'custom_tool_call_output',
    'tool_search_output',
  ]),
  call_id: z.string(),
  output: makeLenient(z.union([z.string(), textPartsSchema])),
});

const responseItemSchema = z.discriminatedUnion('type', [
  toolCallSchema,
  toolOutputSchema,
  z.object({ type: z.literal('reasoning') }),
]);

const baseLineSchema = z.object({
  timestamp: lenientTimestamp,
  ordinal: lenientNumber,
});

export const lineSchema = z.discriminatedUnion('type', [
  baseLineSchema.extend({
    type: z.literal('session_meta'),
    payload: sessionMetaSchema,
  }),
  baseLineSchema.extend({
    type: z.literal('turn_context'),
    payload: z.object({ approvals_reviewer: lenientString }),
  }),
  baseLineSchema.extend({
    type: z.literal('event_msg'),
    payload: eventMessageSchema,
  }),
  baseLineSchema.extend({
    type: z.literal('response_item'),
    payload: responseItemSchema,
  }),
]);

export type Usage = z.infer<typeof usageSchema>;
export type SessionMeta = z.infer<typeof sessionMetaSchema>;
export type RunResult = z.infer<typeof runResultSchema>;
export type CompletedItem = z.infer<typeof completedItemSchema>;
export type EventMessage = z.infer<typeof eventMessageSchema>;
export type ToolCall = z.infer<typeof toolCallSchema>;
export type ToolOutput = z.infer<typeof toolOutputSchema>;
export type ResponseItem = z.infer<typeof responseItemSchema>;
export type CodexLine = z.infer<typeof lineSchema>;
