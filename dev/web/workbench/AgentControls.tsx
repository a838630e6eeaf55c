// Shows the dev bridge's address and code, and runs scripted agents on it.

import { useEffect, useState } from 'react';

import { callControl, pairWithDevBridge } from '../../agents/controlClient';
import type { BridgeStatus, ControlName } from '../../agents/controlProtocol';
import { Panel } from './controls';
import { enterMode } from './enterMode';
import { useSession } from './session';

const AGENT_BUTTONS = [
  ['startWorkingAgents', 'Start two agents'],
  ['runTask', 'Finish a task'],
  ['runClaudeRequest', 'Claude Code asks'],
  ['runCodexRequest', 'Codex asks'],
  ['runFailure', 'Hit an error'],
  ['stopAgents', 'Interrupt all'],
] as const satisfies readonly (readonly [ControlName, string])[];

export function AgentControls() {
  const session = useSession();
  const [status, setStatus] = useState<BridgeStatus | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    callControl('getStatus').then(setStatus, setError);
  }, []);

  function renewCode() {
    setError(null);
    callControl('renewCode').then(setStatus, setError);
  }

  function pairApp() {
    enterMode(session, 'code');
    pairWithDevBridge(session.runtime).then(renewCode, setError);
  }

  function runControl(name: ControlName) {
    setError(null);
    callControl(name).catch(setError);
  }

  return (
    <Panel title="Coding agents">
      <div className="field">
        Bridge
        <code data-testid="bridge-address">
          {status && `${status.host}:${status.port}`}
        </code>
      </div>
      <div className="field">
        <button onClick={renewCode}>New code</button>
        <code data-testid="bridge-code">{status?.code}</code>
      </div>
      <p className="hint">
        In the app, open Agents, then Add computer, and enter these. A code
        works once, for 5 minutes.
      </p>
      <div className="button-row">
        <button className="primary" onClick={pairApp}>
          Pair for me, in Code mode
        </button>
      </div>
      <div className="button-row">
        {AGENT_BUTTONS.map(([name, label]) => (
          <button key={name} onClick={() => runControl(name)}>
            {label}
          </button>
        ))}
      </div>
      {error !== null && <p role="alert">{error.message}</p>}
    </Panel>
  );
}
