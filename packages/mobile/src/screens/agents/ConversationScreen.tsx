// One session's conversation: live, or read-only when History opens it.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { PinnedRequest } from '../../components/agents/approval/PinnedRequest';
import { ConversationContent } from '../../components/agents/conversation/ConversationContent';
import {
  formatActivity,
  formatAgentName,
  formatProject,
} from '../../components/agents/sessionLabels';
import { Screen } from '../../components/common/Screen';
import { useConversation } from '../../hooks/useConversation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import type { StoredSession } from '../../services/history/types';
import { selectSession } from '../../store/agents/agentSelectors';
import {
  closeConversation,
  openConversation,
  type LiveSession,
} from '../../store/agents/agentsSlice';

function formatSubtitle(session: LiveSession | StoredSession): string {
  if ('isStale' in session) {
    return formatActivity(session) + (session.isStale ? ' (last known)' : '');
  }
  return `${formatAgentName(session.agentKind)} · Finished`;
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { sessionId, isReadOnly = false } = route.params;
  const dispatch = useAppDispatch();
  const { feed, snapshot } = useConversation(sessionId);
  const liveSession = useAppSelector(state => selectSession(state, sessionId));
  const session = liveSession ?? snapshot.session;

  useFocusEffect(
    useCallback(() => {
      if (isReadOnly) return undefined;
      dispatch(openConversation(sessionId));
      return () => void dispatch(closeConversation(sessionId));
    }, [dispatch, isReadOnly, sessionId])
  );

  return (
    <Screen
      title={session ? formatProject(session.project) : 'Conversation'}
      subtitle={session ? formatSubtitle(session) : undefined}
      isScrollable={false}
    >
      {!isReadOnly && <PinnedRequest sessionId={sessionId} />}
      <ConversationContent key={sessionId} feed={feed} snapshot={snapshot} />
    </Screen>
  );
}
