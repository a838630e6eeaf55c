// Creates the services and connects them to each other.

import type { Environment } from '../paths';
import { createHookWatchdog } from './hookSetup/hookWatchdog';
import { openPairingStore } from './phones/pairingStore';
import { createPhoneRegistry } from './phones/phoneRegistry';
import { createRequestRegistry } from './requests/requestRegistry';
import { createToolCallIndex } from './requests/toolCallIndex';
import { isAnsweredByChange } from './requests/transcriptAnswers';
import { createSessionRegistry } from './sessions/sessionRegistry';
import { createTranscriptMonitor } from './transcripts/transcriptMonitor';

export type Services = ReturnType<typeof createServices>;

export function createServices(
  environment: Environment,
  onNotice: (message: string) => void
) {
  const requests = createRequestRegistry();
  const sessions = createSessionRegistry(requests.hasOpenRequest);
  const transcripts = createTranscriptMonitor(environment, onNotice);
  const hookWatchdog = createHookWatchdog(environment, onNotice);
  const phones = createPhoneRegistry({
    store: openPairingStore(environment),
    onNotice,
    onLastDisconnect: requests.releaseAllHolds,
  });

  // These run before any phone's listeners, so a phone receives a session's
  // event ahead of the request or the items that changed it.
  requests.onChange((_event, sessionId) => sessions.publishSession(sessionId));
  sessions.onChange(hookWatchdog.checkSession);
  transcripts.onBatch(({ file, session, changes, isAtEndOfFile }) => {
    if (isAtEndOfFile) sessions.applyTranscript(session);
    requests.withdrawRequests(session.id, request =>
      changes.some(change => isAnsweredByChange(request, change, file.adapter))
    );
  });

  return {
    requests,
    sessions,
    transcripts,
    hookWatchdog,
    phones,
    toolCalls: createToolCallIndex(),
    onNotice,
  };
}
