// Tolerant parsing, for formats that agents change without notice.

import * as z from 'zod';

/** Returns undefined if text is not valid JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A missing or mistyped value becomes undefined, and its parent still parses. */
export function makeLenient<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

export const lenientString = makeLenient(z.string());
export const lenientNumber = makeLenient(z.number());
export const lenientBoolean = makeLenient(z.boolean());

/** An ISO 8601 time as Unix milliseconds. */
export const lenientTimestamp = makeLenient(
  z.string().transform(Date.parse).pipe(z.int().nonnegative())
);
