// The real services and handlers on fake timers, with no sockets.

import { onTestFinished, vi } from 'vitest';

import { createScriptedSession } from '../../../testing';
import { createTestHome } from '../../../testing/testHome';
import { createServices } from '../../services';
import { handleLocalCommand } from '../localCommandHandler';

export async function createHookHarness(agentKind = 'claude') {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  onTestFinished(() => vi.useRealTimers());
  const home = createTestHome();
  const session = createScriptedSession(home, { agentKind });
  const notices = [];
  const services = createServices(home, notice => notices.push(notice));
  await services.transcripts.start();
  onTestFinished(services.transcripts.stop);
  const connection = { phoneId: 'phone-1', close: () => {} };
  services.phones.addConnection(connection);

  /** Returns the list that receives the reply to this call. */
  async function callHook(eventName, fields = {}) {
    vi.advanceTimersByTime(10);
    const replies = [];
    const input = {
      eventName,
      sessionId: session.id,
      transcriptPath: session.path,
      toolName: 'Bash',
      toolInput: { command: 'make' },
      isTruncated: false,
      hasBackgroundTasks: false,
      ...fields,
    };
    await handleLocalCommand(
      services,
      { type: 'hook', agentKind, atMs: Date.now(), input },
      {
        sendReply: reply => replies.push(reply?.decision ?? null),
        keepWaiting: () => {},
      }
    );
    return replies;
  }

  return {
    home,
    session,
    services,
    notices,
    callHook,
    askPermission: fields => callHook('PermissionRequest', fields),
    readTranscript: () =>
      services.transcripts.readMetadata(session.id, session.path),
    disconnectPhone: () => services.phones.removeConnection(connection),
    listRequests: services.requests.listOpenRequests,
    getState: () => services.sessions.listCurrentSessions()[0]?.state,
  };
}
