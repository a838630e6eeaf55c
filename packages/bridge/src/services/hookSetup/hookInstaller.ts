// Plans and applies changes to an agent's settings file.

import { createHash } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

import writeFileAtomic from 'write-file-atomic';
import * as z from 'zod';

import type { AgentAdapter } from '../../agents/types';
import { readOptionalFile, writePrivateFile } from '../../helpers/files';
import { parseJson } from '../../helpers/json';
import {
  getHookScriptPath,
  getStateDirectory,
  type Environment,
} from '../../paths';
import { formatHookCommand } from './hookCommand';
import { addOwnHooks, hasOwnHooks, removeOwnHooks } from './settingsText';

const BYTE_ORDER_MARK = '\uFEFF';
const EMPTY_SETTINGS = '{}\n';

/** Lets removal restore the exact bytes if the file has not changed since. */
const undoRecordSchema = z.object({
  version: z.literal(1),
  /** Null if the file did not exist. */
  originalText: z.string().nullable(),
  installedText: z.string(),
});

export type HookStatus = 'installed' | 'outdated' | 'missing';

function getJsonText(text: string | null): string {
  return text?.trim() ? text.replace(/^\uFEFF/, '') : EMPTY_SETTINGS;
}

function editJsonText(text: string | null, edit: (json: string) => string) {
  const prefix = text?.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK : '';
  return prefix + edit(getJsonText(text));
}

/** Each method throws, and changes nothing, if the file cannot be parsed. */
export function createHookInstaller(
  adapter: AgentAdapter,
  environment: Environment
) {
  const { settingsFileName, eventTimeouts } = adapter.hooks;
  const path = join(adapter.getConfigDirectory(environment), settingsFileName);
  const command = formatHookCommand(adapter, getHookScriptPath(environment));
  const pathHash = createHash('sha256').update(path).digest('hex').slice(0, 12);
  const undoPath = join(
    getStateDirectory(environment),
    `undo-${pathHash}.json`
  );

  function readSettings(): string | null {
    const content = readOptionalFile(path);
    const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
    return content && decoder.decode(content);
  }

  function writeSettings(text: string | null) {
    if (text === null) return rmSync(path);
    mkdirSync(dirname(path), { recursive: true });
    // Keeps the file's mode, and writes through a symbolic link.
    writeFileAtomic.sync(path, text);
  }

  function getTextWithHooks(text: string | null): string {
    return editJsonText(text, json =>
      addOwnHooks(json, command, eventTimeouts)
    );
  }

  function getTextWithoutHooks(text: string | null): string | null {
    if (!hasOwnHooks(getJsonText(text))) return text;
    const undoRecord = undoRecordSchema.safeParse(
      parseJson(readOptionalFile(undoPath)?.toString() ?? '')
    ).data;
    return undoRecord?.installedText === text
      ? undoRecord.originalText
      : editJsonText(text, removeOwnHooks);
  }

  return {
    settingsPath: path,
    command,

    getStatus(): HookStatus {
      const text = readSettings();
      if (!hasOwnHooks(getJsonText(text))) return 'missing';
      return getTextWithHooks(text) === text ? 'installed' : 'outdated';
    },

    addHooks() {
      const text = readSettings();
      const undoRecord: z.infer<typeof undoRecordSchema> = {
        version: 1,
        originalText: getTextWithoutHooks(text),
        installedText: getTextWithHooks(text),
      };
      writePrivateFile(undoPath, JSON.stringify(undoRecord));
      writeSettings(undoRecord.installedText);
    },

    removeHooks() {
      const text = readSettings();
      const restoredText = getTextWithoutHooks(text);
      if (restoredText !== text) writeSettings(restoredText);
      rmSync(undoPath, { force: true });
    },
  };
}

/** An agent runs no hooks from a settings file that cannot be parsed. */
export function getHookStatus(
  adapter: AgentAdapter,
  environment: Environment
): HookStatus {
  try {
    return createHookInstaller(adapter, environment).getStatus();
  } catch {
    return 'missing';
  }
}
