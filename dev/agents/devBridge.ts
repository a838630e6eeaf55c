// The real bridge in a temporary home, and the controls for its scripted agents.

import {
  createScriptedSession,
  spawnBridge,
  type TemporaryHome,
} from '../../packages/bridge/testing';
import {
  type AgentScript,
  CART_SCRIPT,
  createRequestScript,
  FAILURE_SCRIPT,
  TASK_SCRIPT,
  WEBHOOK_SCRIPT,
} from './agentScripts';
import type { ControlName, ControlResponses } from './controlProtocol';
import { createScriptedAgent } from './scriptedAgent';

const TURN_GAP_MS = 5000;

export type Controls = {
  [Name in ControlName]: () =>
    ControlResponses[Name] | Promise<ControlResponses[Name]>;
};

export async function startDevBridge(home: TemporaryHome) {
  const bridge = await spawnBridge(home);
  const status = { host: bridge.host, port: bridge.port, code: bridge.code };
  let controller = new AbortController();
  let workingSessionIds: string[] | null = null;

  /** Returns the session's id. */
  function startScript(script: AgentScript, isRepeating: boolean): string {
    const { signal } = controller;
    const session = createScriptedSession(home, script);
    const agent = createScriptedAgent(session, signal);

    async function runTurns() {
      // The interrupt line also releases a hook that waits for the phone.
      signal.addEventListener('abort', session.writeInterrupt);
      await script.runTurn(agent);
      while (isRepeating) {
        await agent.waitForDuration(TURN_GAP_MS);
        await script.runTurn(agent);
      }
      signal.removeEventListener('abort', session.writeInterrupt);
    }

    runTurns().catch((error: unknown) => {
      if (!signal.aborted) console.error(error);
    });
    return session.id;
  }

  function runScript(script: AgentScript): null {
    startScript(script, false);
    return null;
  }

  function stopAgents(): null {
    controller.abort();
    controller = new AbortController();
    workingSessionIds = null;
    return null;
  }

  const controls: Controls = {
    getStatus: () => status,
    async renewCode() {
      status.code = await bridge.renewPairingCode();
      return status;
    },
    startWorkingAgents() {
      workingSessionIds ??= [CART_SCRIPT, WEBHOOK_SCRIPT].map(script =>
        startScript(script, true)
      );
      return { sessionIds: workingSessionIds };
    },
    runTask: () => runScript(TASK_SCRIPT),
    runClaudeRequest: () => runScript(createRequestScript('claude')),
    runCodexRequest: () => runScript(createRequestScript('codex')),
    runFailure: () => runScript(FAILURE_SCRIPT),
    stopAgents,
  };

  return {
    controls,
    /** Synchronous, so that it can run while the process exits. */
    killBridge: () => {
      stopAgents();
      bridge.child.kill('SIGKILL');
    },
  };
}
