// Prints the events of a transcript file as JSON Lines.

import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { AGENT_ADAPTERS } from '../agents';
import { getErrorMessage, hasErrorCode } from '../helpers/errors';
import { inspectTranscript } from '../services/transcripts/inspectTranscript';
import { describeOversizedLine } from '../services/transcripts/transcriptReader';

async function* formatEvents(path: string) {
  const events = inspectTranscript(path, createReadStream(path), () =>
    console.error(describeOversizedLine(path))
  );
  let eventCount = 0;
  for await (const event of events) {
    eventCount += 1;
    yield `${JSON.stringify(event)}\n`;
  }
  if (eventCount === 0) {
    const names = AGENT_ADAPTERS.map(adapter => adapter.displayName);
    throw new Error(`it holds no ${names.join(' or ')} conversation`);
  }
}

export async function runInspectCommand(path: string): Promise<void> {
  try {
    await pipeline(formatEvents(path), process.stdout, { end: false });
  } catch (error) {
    // A reader such as `head` may close the pipe early.
    if (hasErrorCode(error, 'EPIPE')) return;
    throw new Error(`Cannot inspect ${path}: ${getErrorMessage(error)}.`);
  }
}
