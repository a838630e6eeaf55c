// One permission request: who asks, the command, the buttons and the status.

import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { useAppSelector } from '../../../hooks/useStore';
import { revealHiddenCharacters } from '../../../services/agents/hiddenCharacters';
import type { PendingRequest } from '../../../services/agents/types';
import {
  selectHost,
  selectSession,
} from '../../../store/agents/agentSelectors';
import { selectIsLocked } from '../../../store/drive/driveSlice';
import { selectIsAwaitingFix } from '../../../store/modes/modeSelectors';
import type { RootState } from '../../../store/types';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { formatAgentName } from '../sessionLabels';
import { TintedIcon } from '../TintedIcon';
import { CommandPreview } from './CommandPreview';
import { Countdown } from './Countdown';
import { DecisionButtons } from './DecisionButtons';

interface Props {
  request: PendingRequest;
  /** How many requests wait, including this one. */
  queueLength: number;
  maxHeight: number;
  /** Shown while the request can be answered. */
  answerableText: string;
  headerActions?: ReactNode;
}

const STATUS_TEXTS = {
  notActionable: 'Answer this one on your computer.',
  sent: 'Sent',
  locked: 'This waits until you have stopped.',
  disconnected: 'Reconnecting to your computer…',
  awaitingFix: 'Checking that you are not moving…',
} as const;

const MAX_TITLE_TOOL_LENGTH = 12;

/** A tool name that the title could truncate goes above the command instead. */
function describeRequest({ actionable, tool, summary }: PendingRequest) {
  if (actionable && tool.length <= MAX_TITLE_TOOL_LENGTH) {
    return { title: `Allow ${tool}?`, command: summary };
  }
  const title = actionable ? 'Allow this?' : 'Input needed';
  return { title, command: `${tool}\n${summary}` };
}

function selectRequestStatus(
  state: RootState,
  request: PendingRequest
): keyof typeof STATUS_TEXTS | 'answerable' {
  if (!request.actionable) return 'notActionable';
  if (request.isSent) return 'sent';
  if (selectIsLocked(state)) return 'locked';
  if (selectHost(state, request.hostId)?.status !== 'connected') {
    return 'disconnected';
  }
  return selectIsAwaitingFix(state) ? 'awaitingFix' : 'answerable';
}

function selectRequestOrigin(state: RootState, request: PendingRequest) {
  const session = selectSession(state, request.sessionId);
  const agentName = session && formatAgentName(session.agentKind);
  const hostLabel = selectHost(state, request.hostId)?.label;
  return [session?.project, agentName, hostLabel].filter(Boolean).join(' · ');
}

export function RequestCard({
  request,
  queueLength,
  maxHeight,
  answerableText,
  headerActions,
}: Props) {
  const { colors } = useTheme();
  const status = useAppSelector(state => selectRequestStatus(state, request));
  const origin = useAppSelector(state => selectRequestOrigin(state, request));
  const { title, command } = describeRequest(request);
  const isOpen = status === 'answerable' || status === 'awaitingFix';
  return (
    <View
      style={[
        styles.card,
        {
          maxHeight,
          backgroundColor: colors.card,
          borderColor: colors.track,
          // Fades out whatever lies behind the card's edges.
          boxShadow: `0 0 ${SPACE.sm}px ${SPACE.sm}px ${colors.background}`,
        },
      ]}
      testID="request-card"
    >
      <View style={styles.header}>
        <TintedIcon icon={Hand} color="danger" />
        <View style={styles.titles}>
          <AppText
            variant="headline"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {revealHiddenCharacters(title)}
          </AppText>
          <AppText
            variant="footnote"
            color="textMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {queueLength > 1 && `1 of ${queueLength} · `}
            {revealHiddenCharacters(origin)}
          </AppText>
        </View>
        {headerActions}
      </View>
      {command !== '' && <CommandPreview command={command} />}
      {request.actionable && (
        <DecisionButtons
          key={title + command}
          requestKey={request.key}
          disabled={!isOpen}
        />
      )}
      <AppText
        variant="footnote"
        color="textMuted"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.status}
      >
        {isOpen && request.deadlineMs !== null && (
          <Countdown deadlineMs={request.deadlineMs} />
        )}
        {status === 'answerable' ? answerableText : STATUS_TEXTS[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.xl,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  titles: { flex: 1 },
  status: { textAlign: 'center' },
});
