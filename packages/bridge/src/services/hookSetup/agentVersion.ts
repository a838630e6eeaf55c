// Finds an agent's version in its newest transcript, without running the agent.

import type { AgentAdapter } from '../../agents/types';
import type { Environment } from '../../paths';
import { createTranscriptReader } from '../transcripts/transcriptReader';
import { createTranscriptWatcher } from '../transcripts/transcriptWatcher';

/** Agents update themselves, so an older transcript proves nothing. */
const MAX_TRANSCRIPT_AGE_MS = 7 * 24 * 60 * 60_000;

async function findRecentVersion(
  adapter: AgentAdapter,
  environment: Environment
): Promise<string | undefined> {
  const watcher = createTranscriptWatcher(adapter, environment);
  await watcher.start();
  watcher.stop();
  const [newestFile] = watcher
    .listFiles()
    .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
  if (newestFile === undefined) return undefined;

  const reader = createTranscriptReader(newestFile);
  let lastActivityMs = 0;
  for await (const { session } of reader.readBatches(newestFile)) {
    lastActivityMs = session.activity.atMs;
  }
  return Date.now() - lastActivityMs < MAX_TRANSCRIPT_AGE_MS
    ? reader.transcript.getMetadata()?.agentVersion
    : undefined;
}

/** Throws if the version in use is below the adapter's minAgentVersion. */
export async function assertHooksSupported(
  adapter: AgentAdapter,
  environment: Environment
): Promise<void> {
  const { minAgentVersion } = adapter.hooks;
  if (minAgentVersion === undefined) return;
  const version = await findRecentVersion(adapter, environment);
  if (version === undefined) return;
  if (version.localeCompare(minAgentVersion, 'en', { numeric: true }) < 0) {
    throw new Error(
      `your last session used version ${version}, and the hooks need ${minAgentVersion}. Update ${adapter.displayName}, send it one prompt, and try again`
    );
  }
}
