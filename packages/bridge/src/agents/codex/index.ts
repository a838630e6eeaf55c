// The adapter for Codex.

import { join, resolve } from 'node:path';

import type { AgentState } from '@nodkin/shared';

import { HIDDEN_PROMPT_HOLD_MS } from '../../config';
import { classifyCommand } from '../classifyCommand';
import { getPrimaryText } from '../toolInput';
import type { AgentAdapter } from '../types';
import { createCodexParser } from './parser';

const SHELL_TOOLS = ['Bash', 'exec', 'exec_command', 'shell', 'shell_command'];
const READ_TOOLS = ['view_image', 'web_search', 'read_file', 'list_dir'];

function classifyTool(name: string, input: unknown): AgentState {
  if (SHELL_TOOLS.includes(name)) return classifyCommand(getPrimaryText(input));
  if (name === 'apply_patch') return 'typing';
  if (READ_TOOLS.includes(name)) return 'reading';
  return name === 'request_user_input' ? 'waiting_approval' : 'thinking';
}

export const codexAdapter: AgentAdapter = {
  kind: 'codex',
  displayName: 'Codex',
  getConfigDirectory: ({ homeDirectory, variables }) =>
    resolve(variables.CODEX_HOME || join(homeDirectory, '.codex')),
  transcripts: {
    directoryName: 'sessions',
    depth: 3,
    fileNamePattern: /^rollout-.+\.jsonl$/,
  },
  createParser: createCodexParser,
  classifyTool,
  hooks: {
    settingsFileName: 'hooks.json',
    eventTimeouts: {
      PermissionRequest: 60,
      UserPromptSubmit: 5,
      PreToolUse: 5,
      PostToolUse: 5,
      SubagentStop: 5,
      Stop: 5,
      SessionEnd: 2,
    },
    // PowerShell runs a quoted path only after its call operator.
    windowsCommandPrefix: '& ',
    warning: `While a phone is connected, Codex hides its own prompt until you answer there. After ${HIDDEN_PROMPT_HOLD_MS / 1000} seconds the question comes back to this computer.`,
    activationHint:
      'Codex skips new hooks until you approve them: open Codex and type /hooks.',
    hidesPromptWhileHeld: () => true,
    // Calls made inside an `exec` script have no transcript line of their own.
    isTranscriptCallId: toolUseId => !toolUseId.startsWith('exec-'),
  },
};
