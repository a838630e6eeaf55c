// Keeps an index of one agent's transcript files without opening any of them.

import { type FSWatcher, type Stats, statSync, watch } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { AgentAdapter } from '../../agents/types';
import {
  MAX_POLLED_TRANSCRIPTS,
  POLL_INTERVAL_MS,
  RESCAN_INTERVAL_MS,
} from '../../config';
import { createBoundedMap } from '../../helpers/boundedMap';
import type { Environment } from '../../paths';

export interface TranscriptFile {
  adapter: AgentAdapter;
  path: string;
  inode: number;
  size: number;
  modifiedAtMs: number;
}

function readStats(path: string): Stats | undefined {
  try {
    return statSync(path, { throwIfNoEntry: false });
  } catch {
    // An inaccessible entry is treated as absent.
    return undefined;
  }
}

export function createTranscriptWatcher(
  adapter: AgentAdapter,
  environment: Environment
) {
  const { directoryName, depth, fileNamePattern } = adapter.transcripts;
  const rootPath = join(adapter.getConfigDirectory(environment), directoryName);
  const files = new Map<string, TranscriptFile>();
  const directories = new Map<string, { id: string; watcher?: FSWatcher }>();
  const polledPaths = createBoundedMap<true>(MAX_POLLED_TRANSCRIPTS);
  let timers: NodeJS.Timeout[] = [];
  let onChange: (file: TranscriptFile) => void = () => {};
  let isStopped = false;

  function checkFile(path: string) {
    const stats = readStats(path);
    if (!stats?.isFile()) {
      files.delete(path);
      polledPaths.delete(path);
      return;
    }
    const { ino: inode, size, mtimeMs: modifiedAtMs } = stats;
    const knownFile = files.get(path);
    if (knownFile?.size === size && knownFile.inode === inode) return;
    const file = { adapter, path, inode, size, modifiedAtMs };
    files.set(path, file);
    polledPaths.set(path, true);
    onChange(file);
  }

  function unwatchDirectory(path: string) {
    directories.get(path)?.watcher?.close();
    directories.delete(path);
  }

  /** Returns true if path is a directory that was not being watched. */
  function watchDirectory(path: string, level: number): boolean {
    const stats = readStats(path);
    const id = `${stats?.ino}:${stats?.birthtimeMs}`;
    if (directories.get(path)?.id === id) return false;
    unwatchDirectory(path);
    if (isStopped || !stats?.isDirectory()) return false;
    try {
      const watcher = watch(path, (_eventType, name) => {
        if (name !== null) void checkEntry(join(path, name), level + 1);
      }).on('error', () => unwatchDirectory(path));
      directories.set(path, { id, watcher });
    } catch {
      // At the system's watch limit, polling and rescans still find changes.
      directories.set(path, { id });
    }
    return true;
  }

  /** level is the number of path segments below rootPath. */
  async function checkEntry(path: string, level: number, isRescan = false) {
    if (level > depth) {
      if (fileNamePattern.test(basename(path))) checkFile(path);
    } else if (watchDirectory(path, level) || isRescan) {
      for (const name of await readdir(path).catch(() => [])) {
        if (isStopped) return;
        await checkEntry(join(path, name), level + 1, isRescan);
      }
    }
  }

  // macOS and Windows can withhold change events while the writer keeps the
  // file open, and rootPath does not exist before the agent's first session.
  function pollRecentFiles() {
    void checkEntry(rootPath, 0);
    [...polledPaths.keys()].forEach(checkFile);
  }

  return {
    listFiles: () => [...files.values()],

    /** Checks an indexed file now, without waiting for its change event. */
    refreshFile(path: string) {
      if (files.has(path)) checkFile(path);
    },

    /** Builds the index. listener is called only for later changes. */
    async start(listener: typeof onChange = () => {}) {
      await checkEntry(rootPath, 0);
      [...files.values()]
        .sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)
        .slice(-MAX_POLLED_TRANSCRIPTS)
        .forEach(file => polledPaths.set(file.path, true));
      onChange = listener;
      timers = [
        setInterval(pollRecentFiles, POLL_INTERVAL_MS),
        setInterval(
          () => void checkEntry(rootPath, 0, true),
          RESCAN_INTERVAL_MS
        ),
      ];
    },

    stop() {
      isStopped = true;
      timers.forEach(clearInterval);
      [...directories.keys()].forEach(unwatchDirectory);
    },
  };
}
