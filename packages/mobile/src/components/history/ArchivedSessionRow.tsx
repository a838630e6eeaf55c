// One finished session. A tap opens it, and a swipe offers to delete it.

import { useRuntime } from '../../context/RuntimeContext';
import { useAppDispatch } from '../../hooks/useStore';
import type { ArchivedSession } from '../../services/history/types';
import { deleteSession } from '../../store/history/historyThunks';
import { formatAgentName } from '../agents/sessionLabels';
import { Row } from '../common/Row';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { formatDateTime, formatSessionTitle } from './historyText';

interface Props {
  session: ArchivedSession;
  onOpen: (sessionId: string) => void;
}

export function ArchivedSessionRow({ session, onOpen }: Props) {
  const { clock } = useRuntime().device;
  const dispatch = useAppDispatch();
  const title = formatSessionTitle(session);
  const endTime = formatDateTime(session.endedAt, clock.getEpochMs());
  return (
    <SwipeToDelete
      itemId={session.id}
      label={`Delete session: ${title}`}
      onDelete={() => void dispatch(deleteSession(session.id))}
    >
      <Row
        title={title}
        maxTitleLines={2}
        subtitle={`${formatAgentName(session.agentKind)} · ${endTime}`}
        onPress={() => onOpen(session.id)}
        testID="history-session"
      />
    </SwipeToDelete>
  );
}
