// Agents skip untrusted hooks silently. This tells the user once for each agent.

import type { SessionEvent } from '@nodkin/shared';

import { AGENT_ADAPTERS } from '../../agents';
import type { AgentAdapter } from '../../agents/types';
import type { Environment } from '../../paths';
import { getHookStatus } from './hookInstaller';

export function createHookWatchdog(
  environment: Environment,
  onWarning: (message: string) => void
) {
  const startedAtMs = Date.now();
  const unconfirmedAdapters = new Map(
    AGENT_ADAPTERS.map(adapter => [adapter.kind, adapter])
  );

  function recordHookCall(adapter: AgentAdapter) {
    unconfirmedAdapters.delete(adapter.kind);
  }

  /** A turn that ends while the bridge runs must have called the Stop hook. */
  function checkSession({ agentKind, state, updatedAt }: SessionEvent) {
    const adapter = unconfirmedAdapters.get(agentKind);
    if (!adapter || state !== 'done' || updatedAt < startedAtMs) return;
    if (getHookStatus(adapter, environment) === 'missing') return;
    unconfirmedAdapters.delete(agentKind);
    onWarning(
      `${adapter.displayName} finished a turn without running Nodkin's hooks, so its requests cannot reach your phone. ${adapter.hooks.activationHint}`
    );
  }

  return { recordHookCall, checkSession };
}
