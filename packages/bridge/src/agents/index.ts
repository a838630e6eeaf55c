// To support another agent, write its adapter and add it to this list.

import { claudeAdapter } from './claude';
import { codexAdapter } from './codex';
import type { AgentAdapter } from './types';

export const AGENT_ADAPTERS: readonly AgentAdapter[] = [
  claudeAdapter,
  codexAdapter,
];
