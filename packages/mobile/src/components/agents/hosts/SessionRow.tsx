// A live session in the Agents list, with the toggle for following it on Home.

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectUnfollowedSessionIds } from '../../../store/agents/agentSelectors';
import type { LiveSession } from '../../../store/agents/agentsSlice';
import { setSessionFollowed } from '../../../store/agents/hostThunks';
import { SPACE } from '../../../theme/tokens';
import { Touchable } from '../../common/Touchable';
import {
  describeSession,
  formatAge,
  formatProject,
  formatTokenRate,
} from '../sessionLabels';
import { SessionSummary } from '../SessionSummary';

interface Props {
  session: LiveSession;
  onOpen: (sessionId: string) => void;
}

export function SessionRow({ session, onOpen }: Props) {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isFollowed = useAppSelector(
    state => !selectUnfollowedSessionIds(state).includes(session.id)
  );
  // A finished session has no rate, and its activity line gives the time.
  const detail =
    session.state === 'done'
      ? undefined
      : `${formatTokenRate(session)} tok/s · ${formatAge(session.ageMin)}`;
  return (
    <View style={styles.row} testID="session-row">
      <Touchable
        label={describeSession(session, detail)}
        onPress={() => onOpen(session.id)}
        style={styles.summary}
      >
        <SessionSummary session={session} detail={detail} />
      </Touchable>
      <Touchable
        role="switch"
        aria-checked={isFollowed}
        label={`Follow ${formatProject(session.project)} on Home`}
        onPress={() => dispatch(setSessionFollowed(session.id, !isFollowed))}
        style={styles.toggle}
      >
        {isFollowed ? (
          <Eye size={20} color={colors.accentText} />
        ) : (
          <EyeOff size={20} color={colors.textMuted} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  toggle: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
});
