// What an adapter provides so that the bridge can watch one kind of agent.

import type { AgentState } from '@nodkin/shared';

import type { Environment } from '../paths';

export type TurnOutcome = Extract<AgentState, 'done' | 'error' | 'idle'>;

/** A fact from a transcript, independent of the agent's format. */
export type TranscriptEvent =
  | { type: 'prompt'; id?: string; text: string }
  /** Shown as a prompt, but it does not start a turn. */
  | { type: 'slashCommand'; id?: string; text: string }
  /** mayEndTurn is set when the agent might write no end marker after it. */
  | { type: 'reply'; id?: string; text: string; mayEndTurn: boolean }
  | { type: 'toolStart'; id: string; name: string; input: unknown }
  | { type: 'toolEnd'; id: string; hasFailed: boolean }
  | { type: 'thinking' }
  | { type: 'turnEnd'; outcome: TurnOutcome }
  | { type: 'responseEnd'; outputTokens: number; durationMs: number };

interface ParsedLine {
  atMs: number | undefined;
  events: TranscriptEvent[];
}

export interface TranscriptMetadata {
  sessionId: string;
  workingDirectory: string | undefined;
  agentVersion: string | undefined;
  isSubagent: boolean;
  /** Something other than the user answers this session's requests. */
  hasAutomaticReviewer: boolean;
}

/** Parses the lines of one file, in order. */
export interface TranscriptParser {
  /** Returns null for a line that it does not recognise. */
  parseLine(line: unknown): ParsedLine | null;
  /** The events implied by reaching the current end of the file. */
  parseEndOfFile(): TranscriptEvent[];
  /** Null until a line has identified the session. */
  getMetadata(): TranscriptMetadata | null;
  getOutputTokenCount(): number;
}

interface HookSupport {
  settingsFileName: string;
  /** The timeout in seconds for each event that the bridge subscribes to. */
  eventTimeouts: Record<string, number>;
  /** Set if an older agent would be harmed by these events in its settings. */
  minAgentVersion?: string;
  windowsCommandPrefix: string;
  /** Shown before the user agrees to add the hooks. */
  warning: string;
  /** What the user must do before the agent runs the hooks. */
  activationHint: string;
  hidesPromptWhileHeld(request: { isFromSubagent: boolean }): boolean;
  /** Whether the transcript uses this tool_use_id too. */
  isTranscriptCallId(toolUseId: string): boolean;
}

export interface AgentAdapter {
  kind: string;
  displayName: string;
  getConfigDirectory(environment: Environment): string;
  transcripts: {
    /** Relative to the configuration directory. */
    directoryName: string;
    /** The number of directory levels between that directory and the files. */
    depth: number;
    fileNamePattern: RegExp;
  };
  createParser(transcriptPath: string): TranscriptParser;
  /** waiting_approval marks a question that allow or deny cannot answer. */
  classifyTool(name: string, input: unknown): AgentState;
  hooks: HookSupport;
}
