// One session on Home: its project, state and tokens per second.

import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectHost } from '../../store/agents/agentSelectors';
import type { LiveSession } from '../../store/agents/agentsSlice';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { describeSession, formatTokenRate } from './sessionLabels';
import { SessionSummary } from './SessionSummary';

interface Props {
  session: LiveSession;
  onOpen: (sessionId: string) => void;
}

export const BUBBLE_HEIGHT = 62;

const OFFLINE_TEXT = 'Offline';

function TokenRate({ session }: Pick<Props, 'session'>) {
  return (
    <>
      <AppText
        variant="headline"
        color={session.isStale ? 'textMuted' : 'text'}
        style={styles.rate}
      >
        {formatTokenRate(session)}
      </AppText>{' '}
      tok/s
    </>
  );
}

export const AgentBubble = memo(function AgentBubble({
  session,
  onOpen,
}: Props) {
  const { colors } = useTheme();
  const isOffline = useAppSelector(
    state => selectHost(state, session.hostId)?.status === 'offline'
  );
  return (
    <Touchable
      label={describeSession(
        session,
        isOffline ? OFFLINE_TEXT : `${formatTokenRate(session)} tok/s`
      )}
      onPress={() => onOpen(session.id)}
      style={[styles.bubble, { backgroundColor: colors.card }]}
      testID="agent-bubble"
    >
      <SessionSummary session={session} />
      <AppText variant="footnote" color="textMuted">
        {isOffline ? OFFLINE_TEXT : <TokenRate session={session} />}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bubble: {
    minHeight: BUBBLE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.xl,
  },
  rate: { fontVariant: ['tabular-nums'] },
});
