// The messages of an established connection. Times are Unix milliseconds.

import * as z from 'zod';

import {
  MAX_CURSOR_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TEXT_BYTES,
} from './constants';

export const AGENT_STATES = [
  'idle',
  'thinking',
  'typing',
  'reading',
  'testing',
  'waiting_approval',
  'error',
  'done',
] as const;
export const ITEM_KINDS = ['prompt', 'reply', 'tool'] as const;
export const TOOL_STATUSES = ['running', 'ok', 'failed'] as const;

const nameSchema = z.string().max(MAX_NAME_LENGTH);
const idSchema = nameSchema.min(1);
const textSchema = z.string().max(MAX_TEXT_BYTES);
const millisecondsSchema = z.int().nonnegative();

const sessionEventSchema = z.object({
  type: z.literal('session'),
  id: idSchema,
  project: nameSchema,
  agentKind: nameSchema,
  state: z.enum(AGENT_STATES),
  /** 0 when there is no figure or no turn is running. */
  tokPerSec: z.number().nonnegative(),
  startedAt: millisecondsSchema,
  /** The time of the agent's last event, not of this message. */
  updatedAt: millisecondsSchema,
  /** Time since the agent last worked, on the bridge's clock, so skew cancels. */
  ageMs: millisecondsSchema,
});

const itemEventSchema = z.object({
  type: z.literal('item'),
  sessionId: idSchema,
  /** Unique within the session. An item is sent again when it changes. */
  id: idSchema,
  seq: z.int().nonnegative(),
  kind: z.enum(ITEM_KINDS),
  /** For a tool, a summary of its input. */
  text: textSchema,
  toolName: nameSchema.nullable(),
  toolStatus: z.enum(TOOL_STATUSES).nullable(),
  createdAt: millisecondsSchema,
});

const requestEventSchema = z.object({
  type: z.literal('request'),
  /** A request is sent again, with the same id, when it changes. */
  id: idSchema,
  sessionId: idSchema,
  tool: nameSchema,
  /** Never truncated while the request is actionable. */
  summary: textSchema,
  actionable: z.boolean(),
  createdAt: millisecondsSchema,
  /** Countdown until the question returns to the computer, if there is one. */
  expiresInMs: millisecondsSchema.nullable(),
});

const timeoutEventSchema = z.object({
  type: z.literal('timeout'),
  requestId: idSchema,
});

const resolvedEventSchema = z.object({
  type: z.literal('resolved'),
  requestId: idSchema,
  outcome: z.enum(['allowed', 'denied', 'answered_on_computer']),
});

export const cursorSchema = z.string().max(MAX_CURSOR_LENGTH);

const cursorEventSchema = z.object({
  type: z.literal('cursor'),
  /** Opaque. It covers every item that was sent before it. */
  cursor: cursorSchema,
});

export const bridgeEventSchema = z.discriminatedUnion('type', [
  sessionEventSchema,
  itemEventSchema,
  requestEventSchema,
  timeoutEventSchema,
  resolvedEventSchema,
  cursorEventSchema,
]);

const decisionMessageSchema = z.object({
  type: z.literal('decision'),
  requestId: idSchema,
  decision: z.enum(['allow', 'deny']),
});

export const phoneMessageSchema = z.discriminatedUnion('type', [
  decisionMessageSchema,
  z.object({ type: z.literal('heartbeat') }),
]);

export type AgentState = (typeof AGENT_STATES)[number];
export type ItemKind = (typeof ITEM_KINDS)[number];
export type ToolStatus = (typeof TOOL_STATUSES)[number];
export type SessionEvent = z.infer<typeof sessionEventSchema>;
export type ItemEvent = z.infer<typeof itemEventSchema>;
export type RequestEvent = z.infer<typeof requestEventSchema>;
export type TimeoutEvent = z.infer<typeof timeoutEventSchema>;
export type ResolvedEvent = z.infer<typeof resolvedEventSchema>;
export type CursorEvent = z.infer<typeof cursorEventSchema>;
export type BridgeEvent = z.infer<typeof bridgeEventSchema>;
export type DecisionMessage = z.infer<typeof decisionMessageSchema>;
export type Decision = DecisionMessage['decision'];
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;

export function isTurnRunning(state: AgentState): boolean {
  return state !== 'idle' && state !== 'done' && state !== 'error';
}
