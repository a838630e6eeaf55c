// Reads stored JSON that may be absent or damaged.

import type { z } from 'zod';

/** Returns undefined unless `json` is valid JSON that matches `schema`. */
export function parseJson<Value>(
  schema: z.ZodType<Value>,
  json: string | null
): Value | undefined {
  if (json === null) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
