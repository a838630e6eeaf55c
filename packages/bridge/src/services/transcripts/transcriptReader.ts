// Reads a growing transcript file in bounded chunks, from where it last stopped.

import { createReadStream } from 'node:fs';

import { MAX_LINE_MEGABYTES, READ_CHUNK_BYTES } from '../../config';
import { parseJson } from '../../helpers/json';
import type { SessionSnapshot } from '../sessions/sessionState';
import type { ConversationChange } from './conversation';
import { createLineSplitter } from './lineSplitter';
import { createTranscript } from './transcript';
import type { TranscriptFile } from './transcriptWatcher';

/** Every change to a file after previousRevision, up to revision. */
export interface TranscriptBatch {
  file: TranscriptFile;
  session: SessionSnapshot;
  changes: ConversationChange[];
  previousRevision: number;
  revision: number;
  isAtEndOfFile: boolean;
}

export type TranscriptReader = ReturnType<typeof createTranscriptReader>;

export function describeOversizedLine(path: string): string {
  return `Skipped a line of more than ${MAX_LINE_MEGABYTES} MB in ${path}`;
}

export function createTranscriptReader(
  { adapter, path, inode }: TranscriptFile,
  onWarning: (message: string) => void = () => {}
) {
  const transcript = createTranscript(adapter, path);
  const splitLines = createLineSplitter(() =>
    onWarning(describeOversizedLine(path))
  );
  let offset = 0;

  return {
    transcript,

    /** False if the file was truncated or replaced since the last read. */
    canContinue: (file: TranscriptFile) =>
      file.inode === inode && file.size >= offset,

    hasReadAll: (file: TranscriptFile) => file.size === offset,

    /** Reads up to file.size. Sub-agents' transcripts yield nothing. */
    async *readBatches(file: TranscriptFile): AsyncGenerator<TranscriptBatch> {
      if (offset >= file.size || transcript.getMetadata()?.isSubagent) return;
      const chunks: AsyncIterable<Buffer> = createReadStream(path, {
        start: offset,
        end: file.size - 1,
        highWaterMark: READ_CHUNK_BYTES,
      });
      for await (const chunk of chunks) {
        offset += chunk.length;
        const previousRevision = transcript.getRevision();
        const changes = splitLines(chunk).flatMap(line =>
          transcript.applyLine(parseJson(line))
        );
        if (transcript.getMetadata()?.isSubagent) return;
        const isAtEndOfFile = offset === file.size;
        if (isAtEndOfFile) transcript.applyEndOfFile();
        const session = transcript.getSession();
        if (session === null) continue;
        const revision = transcript.getRevision();
        yield {
          file,
          session,
          changes,
          previousRevision,
          revision,
          isAtEndOfFile,
        };
      }
    },
  };
}
