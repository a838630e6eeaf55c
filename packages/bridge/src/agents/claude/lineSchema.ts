// The parts of a Claude Code transcript line that the bridge reads.

import * as z from 'zod';

import {
  lenientBoolean,
  lenientNumber,
  lenientString,
  lenientTimestamp,
  makeLenient,
} from '../../helpers/json';

const blockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({ type: z.literal(['image', 'thinking', 'redacted_thinking']) }),
  z.object({
    type: z.literal('tool_use'),
    id: z.string(),
    name: z.string(),
    input: z.unknown().optional(),
  }),
  z.object({
    type: z.literal('tool_result'),
    tool_use_id: z.string(),
    is_error: lenientBoolean,
  }),
]);

/** A bare string is shorthand for one text block. Unknown blocks are dropped. */
const contentSchema = z
  .preprocess(
    content =>
      typeof content === 'string' ? [{ type: 'text', text: content }] : content,
    z.array(makeLenient(blockSchema))
  )
  .transform(blocks => blocks.filter(block => block !== undefined));

const baseLineSchema = z.object({
  uuid: lenientString,
  sessionId: lenientString,
  timestamp: lenientTimestamp,
  cwd: lenientString,
  version: lenientString,
  isSidechain: lenientBoolean,
  /** Set in a sub-agent's own file, but not on inline sidechain lines. */
  agentId: lenientString,
});

const userLineSchema = baseLineSchema.extend({
  type: z.literal('user'),
  isMeta: lenientBoolean,
  isCompactSummary: lenientBoolean,
  origin: makeLenient(z.object({ kind: z.string() })),
  message: z.object({ content: contentSchema }),
});

const assistantLineSchema = baseLineSchema.extend({
  type: z.literal('assistant'),
  isApiErrorMessage: lenientBoolean,
  message: z.object({
    id: lenientString,
    model: lenientString,
    stop_reason: makeLenient(z.string().nullable()),
    usage: makeLenient(z.object({ output_tokens: z.int().nonnegative() })),
    content: contentSchema,
  }),
});

const systemLineSchema = baseLineSchema.extend({
  type: z.literal('system'),
  subtype: lenientString,
  pendingBackgroundAgentCount: lenientNumber,
});

const attachmentLineSchema = baseLineSchema.extend({
  type: z.literal('attachment'),
  attachment: z.object({
    type: z.string(),
    commandMode: lenientString,
    prompt: makeLenient(contentSchema),
  }),
});

export const lineSchema = z.discriminatedUnion('type', [
  userLineSchema,
  assistantLineSchema,
  systemLineSchema,
  attachmentLineSchema,
]);

export type ContentBlock = z.infer<typeof blockSchema>;
export type UserLine = z.infer<typeof userLineSchema>;
export type AssistantLine = z.infer<typeof assistantLineSchema>;
export type SystemLine = z.infer<typeof systemLineSchema>;
export type AttachmentLine = z.infer<typeof attachmentLineSchema>;
export type ClaudeLine = z.infer<typeof lineSchema>;
