// Adds and removes the bridge's hooks in the text of an agent's settings file.

import * as z from 'zod';

import { HOOK_SCRIPT_NAME } from '../../paths';
import { parseStrictJson, removeValue, setValue } from './jsonText';

const handlerSchema = z.object({
  command: z.unknown().optional(),
  timeout: z.unknown().optional(),
});
const groupSchema = z.object({ hooks: z.array(handlerSchema).default([]) });
const settingsSchema = z.object({
  hooks: z.record(z.string(), z.array(groupSchema)).default({}),
});

/** Throws an error that names the first invalid entry in text. */
function parseHooks(text: string) {
  const result = settingsSchema.safeParse(parseStrictJson(text));
  if (result.success) return result.data.hooks;
  const [issue] = result.error.issues;
  const location = issue?.path.join('.') || 'the top level';
  throw new Error(`${location} has the wrong type (${issue?.message})`);
}

function listOwnHandlers(text: string) {
  const hooks = parseHooks(text);
  return Object.entries(hooks).flatMap(([eventName, groups]) =>
    groups.flatMap((group, groupIndex) =>
      group.hooks.flatMap((handler, handlerIndex) => {
        const { command } = handler;
        if (typeof command !== 'string') return [];
        if (!command.includes(HOOK_SCRIPT_NAME)) return [];
        const path = ['hooks', eventName, groupIndex, 'hooks', handlerIndex];
        // The outermost entry that holds nothing but this handler.
        let removalPath = path;
        if (group.hooks.length === 1) {
          removalPath = ['hooks', eventName, groupIndex];
          if (groups.length === 1) {
            const isOnlyEvent = Object.keys(hooks).length === 1;
            removalPath = isOnlyEvent ? ['hooks'] : ['hooks', eventName];
          }
        }
        return [{ ...handler, eventName, path, removalPath }];
      })
    )
  );
}

export function hasOwnHooks(text: string): boolean {
  return listOwnHandlers(text).length > 0;
}

/** Appends or updates in place, because Codex trusts a hook by its position. */
export function addOwnHooks(
  text: string,
  command: string,
  eventTimeouts: Record<string, number>
): string {
  const ownHandlers = listOwnHandlers(text);
  let result = text;
  for (const [eventName, timeout] of Object.entries(eventTimeouts)) {
    const handler = { type: 'command', command, timeout };
    const existing = ownHandlers.find(entry => entry.eventName === eventName);
    if (existing === undefined) {
      result = setValue(result, ['hooks', eventName, -1], { hooks: [handler] });
    } else if (existing.command !== command || existing.timeout !== timeout) {
      result = setValue(result, existing.path, handler);
    }
  }

  return result;
}

export function removeOwnHooks(text: string): string {
  const [handler] = listOwnHandlers(text);
  return handler === undefined
    ? text
    : removeOwnHooks(removeValue(text, handler.removalPath));
}
