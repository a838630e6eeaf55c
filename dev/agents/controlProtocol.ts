// The dev server's routes that control its bridge and the scripted agents.

export const CONTROL_PATH = '/__bridge';

export interface BridgeStatus {
  host: string;
  port: number;
  code: string;
}

/** Each name is a POST route under CONTROL_PATH, with its response. */
export interface ControlResponses {
  getStatus: BridgeStatus;
  renewCode: BridgeStatus;
  startWorkingAgents: { sessionIds: string[] };
  runTask: null;
  runClaudeRequest: null;
  runCodexRequest: null;
  runFailure: null;
  stopAgents: null;
}

export type ControlName = keyof ControlResponses;
