// One session on Home: its project, state and tokens per second.

import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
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

export const AgentBubble = memo(function AgentBubble({
  session,
  onOpen,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={describeSession(session, `${formatTokenRate(session)} tok/s`)}
      onPress={() => onOpen(session.id)}
      style={[styles.bubble, { backgroundColor: colors.card }]}
      testID="agent-bubble"
    >
      <SessionSummary session={session} />
      <AppText variant="footnote" color="textMuted">
        <AppText
          variant="headline"
          color={session.isStale ? 'textMuted' : 'text'}
          style={styles.rate}
        >
          {formatTokenRate(session)}
        </AppText>{' '}
        tok/s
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
