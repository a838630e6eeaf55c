// Decides when a Codex tool call has ended, and whether it failed. An output
// line has no failure flag, and a long command outlives its first output.

import { MAX_OPEN_TOOL_CALLS } from '../../config';
import { createBoundedMap } from '../../helpers/boundedMap';
import { isRecord, parseJson } from '../../helpers/json';
import { DENIAL_MESSAGE } from '../../local/localProtocol';
import type { TranscriptEvent } from '../types';
import type { RunResult, ToolCall, ToolOutput } from './lineSchema';
import { readToolInput, readToolName } from './toolCallInput';

const MAX_HEADER_LENGTH = 500;
const RUNNING_HEADER =
  /^(?:Process running with session|Script running with cell) ID (\S+)/m;
const FAILURE_HEADERS = [
  /^(Process exited with code|Exit code:) -?[1-9]/m,
  /^\w+ (verification )?failed/,
  /^(aborted|(exec command|patch) rejected) by user|^Rejected\(/m,
];
const FAILURE_STATUSES = ['failed', 'declined'];

/** The part that Codex wrote. What follows is the command's own output. */
function readHeader(output: string): string {
  return output.slice(0, MAX_HEADER_LENGTH).split(/^Output:/m, 1)[0] ?? '';
}

function isFailureOutput(output: string): boolean {
  const envelope = output.startsWith('{') ? parseJson(output) : undefined;
  if (isRecord(envelope) && isRecord(envelope.metadata)) {
    return Boolean(envelope.metadata.exit_code);
  }
  const header = readHeader(output);
  return (
    header.startsWith(DENIAL_MESSAGE) ||
    FAILURE_HEADERS.some(pattern => pattern.test(header))
  );
}

function isFailureResult(result: RunResult): boolean {
  return (
    Boolean(result.exit_code) ||
    result.success === false ||
    FAILURE_STATUSES.includes(result.status ?? '')
  );
}

function readPolledProcessId(input: unknown): string | undefined {
  const id = isRecord(input) ? (input.session_id ?? input.cell_id) : undefined;
  return typeof id === 'string' || typeof id === 'number'
    ? String(id)
    : undefined;
}

function endCall(id: string, hasFailed: boolean): TranscriptEvent {
  return { type: 'toolEnd', id, hasFailed };
}

export function createToolCallTracker() {
  /** Process ids, by the id of the call that started the process. */
  const startedProcesses = createBoundedMap<string>(MAX_OPEN_TOOL_CALLS);
  /** Process ids, by the id of a `write_stdin` or `wait` call. */
  const polledProcesses = createBoundedMap<string>(MAX_OPEN_TOOL_CALLS);
  let unnamedCallCount = 0;

  return {
    parseCall(call: ToolCall, atMs = 0): TranscriptEvent[] {
      const id = call.call_id ?? `call-${atMs}-${unnamedCallCount++}`;
      const name = readToolName(call);
      const input = readToolInput(call);
      polledProcesses.set(id, readPolledProcessId(input));
      const start: TranscriptEvent = { type: 'toolStart', id, name, input };
      // A server-side call has no call_id, and is written when it has ended.
      return call.call_id === undefined
        ? [start, endCall(id, isFailureResult(call))]
        : [start];
    },

    parseOutput({ call_id: id, output = '' }: ToolOutput): TranscriptEvent[] {
      const polledId = polledProcesses.get(id);
      polledProcesses.delete(id);
      const runningId = RUNNING_HEADER.exec(readHeader(output))?.[1];
      if (runningId !== undefined) {
        if (polledId !== undefined) return [endCall(id, false)];
        startedProcesses.set(id, runningId);
        return [];
      }
      const hasFailed = isFailureOutput(output);
      const [startingCallId] =
        [...startedProcesses].find(([, processId]) => processId === polledId) ??
        [];
      if (startingCallId === undefined) return [endCall(id, hasFailed)];
      // The exit status belongs to the command, not to the call that polled it.
      startedProcesses.delete(startingCallId);
      return [endCall(startingCallId, hasFailed), endCall(id, false)];
    },

    parseResult(id: string, result: RunResult): TranscriptEvent[] {
      startedProcesses.delete(id);
      return [endCall(id, isFailureResult(result))];
    },

    /** A process that outlives its turn, such as a server, started correctly. */
    endBackgroundCalls(): TranscriptEvent[] {
      const callIds = [...startedProcesses.rkeys()];
      startedProcesses.clear();
      return callIds.map(id => endCall(id, false));
    },
  };
}
