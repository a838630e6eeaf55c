// Follows the transcripts that are being written, and emits their changes.

import { setTimeout as sleep } from 'node:timers/promises';

import { createNanoEvents } from 'nanoevents';

import { AGENT_ADAPTERS } from '../../agents';
import {
  ACTIVE_SESSION_WINDOW_MS,
  MAX_FOLLOWED_TRANSCRIPTS,
  READ_INTERVAL_MS,
} from '../../config';
import { createBoundedMap } from '../../helpers/boundedMap';
import { getErrorMessage, hasErrorCode } from '../../helpers/errors';
import type { Environment } from '../../paths';
import {
  createTranscriptReader,
  type TranscriptBatch,
  type TranscriptReader,
} from './transcriptReader';
import {
  createTranscriptWatcher,
  type TranscriptFile,
} from './transcriptWatcher';

/** Bounds open files when many change at once, as when a backup is restored. */
const MAX_CONCURRENT_READS = 32;

interface ActiveRead {
  read: Promise<void>;
  /** Resolves when the file's next read may start. */
  cooldown: Promise<void>;
}

export type TranscriptMonitor = ReturnType<typeof createTranscriptMonitor>;

export function createTranscriptMonitor(
  environment: Environment,
  onWarning: (message: string) => void
) {
  const emitter = createNanoEvents<{ batch(batch: TranscriptBatch): void }>();
  const watchers = AGENT_ADAPTERS.map(adapter =>
    createTranscriptWatcher(adapter, environment)
  );
  const readers = createBoundedMap<TranscriptReader>(MAX_FOLLOWED_TRANSCRIPTS);
  const changedFiles = new Map<string, TranscriptFile>();
  const activeReads = new Map<string, ActiveRead>();
  let isStopped = false;

  const listFiles = () => watchers.flatMap(watcher => watcher.listFiles());

  async function* readBatches(reader: TranscriptReader, file: TranscriptFile) {
    try {
      yield* reader.readBatches(file);
    } catch (error) {
      if (hasErrorCode(error, 'ENOENT')) return;
      onWarning(`Cannot read ${file.path}: ${getErrorMessage(error)}`);
    }
  }

  async function readNewLines(file: TranscriptFile) {
    let reader = readers.get(file.path);
    if (!reader?.canContinue(file)) {
      reader = createTranscriptReader(file, onWarning);
      readers.set(file.path, reader);
    }
    for await (const batch of readBatches(reader, file)) {
      if (isStopped) return;
      emitter.emit('batch', batch);
    }
  }

  function startReads() {
    for (const [path, file] of changedFiles) {
      if (isStopped || activeReads.size >= MAX_CONCURRENT_READS) return;
      if (activeReads.has(path)) continue;
      changedFiles.delete(path);
      const read = readNewLines(file);
      const cooldown = read.then(async () => {
        await sleep(READ_INTERVAL_MS);
        activeReads.delete(path);
        startReads();
      });
      activeReads.set(path, { read, cooldown });
    }
  }

  function followFile(file: TranscriptFile) {
    changedFiles.set(file.path, file);
    startReads();
  }

  return {
    listFiles,
    onBatch: (listener: (batch: TranscriptBatch) => void) =>
      emitter.on('batch', listener),

    /** Reads file from its start, unless it is known to end at afterRevision. */
    async *readHistory(file: TranscriptFile, afterRevision: number) {
      const liveReader = readers.peek(file.path);
      const isUpToDate =
        liveReader?.hasReadAll(file) &&
        liveReader.transcript.getRevision() <= afterRevision;
      if (!isUpToDate) yield* readBatches(createTranscriptReader(file), file);
    },

    /** A followed session's metadata, after reading the latest lines of path. */
    async readMetadata(sessionId: string, path: string) {
      watchers.forEach(watcher => watcher.refreshFile(path));
      // A read in progress may predate the latest lines; the next one cannot.
      if (changedFiles.has(path)) await activeReads.get(path)?.cooldown;
      await activeReads.get(path)?.read;
      return [...readers.values()]
        .map(reader => reader.transcript.getMetadata())
        .find(metadata => metadata?.sessionId === sessionId);
    },

    async start() {
      await Promise.all(watchers.map(watcher => watcher.start(followFile)));
      const activeSinceMs = Date.now() - ACTIVE_SESSION_WINDOW_MS;
      listFiles()
        .filter(file => file.modifiedAtMs >= activeSinceMs)
        .forEach(followFile);
    },

    stop() {
      isStopped = true;
      watchers.forEach(watcher => watcher.stop());
    },
  };
}
