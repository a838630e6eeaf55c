// Reads a scene's options from the address.

import { z } from 'zod';

/** Throws an Error that names each invalid parameter. */
export function parseQuery<Options>(schema: z.ZodType<Options>): Options {
  const result = schema.safeParse(
    Object.fromEntries(new URLSearchParams(location.search))
  );
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
