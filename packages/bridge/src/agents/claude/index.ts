// The adapter for Claude Code.

import { join, resolve } from 'node:path';

import type { AgentState } from '@nodkin/shared';

import { HIDDEN_PROMPT_HOLD_MS } from '../../config';
import { classifyCommand } from '../classifyCommand';
import { getPrimaryText, SHELL_TOOLS } from '../toolInput';
import type { AgentAdapter } from '../types';
import { createClaudeParser } from './parser';

const EDIT_TOOLS = ['Edit', 'MultiEdit', 'Write', 'NotebookEdit'];
const READ_TOOLS = [
  'Read',
  'Grep',
  'Glob',
  'LS',
  'LSP',
  'WebFetch',
  'WebSearch',
];
const QUESTION_TOOLS = ['AskUserQuestion', 'ExitPlanMode'];

function classifyTool(name: string, input: unknown): AgentState {
  if (SHELL_TOOLS.includes(name)) return classifyCommand(getPrimaryText(input));
  if (EDIT_TOOLS.includes(name)) return 'typing';
  if (READ_TOOLS.includes(name)) return 'reading';
  return QUESTION_TOOLS.includes(name) ? 'waiting_approval' : 'thinking';
}

export const claudeAdapter: AgentAdapter = {
  kind: 'claude',
  displayName: 'Claude Code',
  getConfigDirectory: ({ homeDirectory, variables }) =>
    resolve(variables.CLAUDE_CONFIG_DIR || join(homeDirectory, '.claude')),
  transcripts: {
    directoryName: 'projects',
    depth: 1,
    fileNamePattern: /^(?!agent-).+\.jsonl$/,
  },
  createParser: createClaudeParser,
  classifyTool,
  hooks: {
    settingsFileName: 'settings.json',
    eventTimeouts: {
      PermissionRequest: 600,
      UserPromptSubmit: 5,
      PreToolUse: 5,
      PostToolUse: 5,
      PostToolUseFailure: 5,
      SubagentStop: 5,
      Stop: 5,
      SessionEnd: 2,
    },
    // Older versions ignore the whole file if it names an unknown event.
    minAgentVersion: '2.1.101',
    windowsCommandPrefix: '',
    warning: `When a sub-agent asks and a phone is connected, Claude Code may hide its own prompt for up to ${HIDDEN_PROMPT_HOLD_MS / 1000} seconds. For other requests, the first answer wins.`,
    activationHint:
      'Claude Code runs hooks only in folders that you trust, and not with disableAllHooks or --bare.',
    hidesPromptWhileHeld: ({ isFromSubagent }) => isFromSubagent,
    isTranscriptCallId: () => true,
  },
};
