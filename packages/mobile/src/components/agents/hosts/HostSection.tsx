// A paired computer, which a swipe removes, and its live sessions.

import { formatDistance } from 'date-fns/formatDistance';
import Laptop from 'lucide-react-native/icons/laptop';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../context/RuntimeContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatEndpoint } from '../../../services/agents/pairingInput';
import type { Host } from '../../../services/agents/types';
import { selectSessions } from '../../../store/agents/agentSelectors';
import { removeHost } from '../../../store/agents/hostThunks';
import { SPACE } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Section } from '../../common/Section';
import { SwipeToDelete } from '../../common/SwipeToDelete';
import { TintedIcon } from '../TintedIcon';
import { PAIRING_FAILURES } from './pairingMessages';
import { SessionRow } from './SessionRow';

interface Props {
  host: Host;
  onOpenSession: (sessionId: string) => void;
}

const STATUSES = {
  connected: { label: 'Connected', color: 'success' },
  connecting: { label: 'Connecting…', color: 'warning' },
  offline: { label: 'Offline', color: 'textMuted' },
} as const;

function explainOffline({ failure, lastSeenAt }: Host, nowMs: number): string {
  if (failure === 'not_paired') {
    return 'This computer no longer knows this phone. Add it again to pair.';
  }
  if (failure === 'unsupported_version') return PAIRING_FAILURES[failure].text;
  return `Last seen ${formatDistance(lastSeenAt, nowMs)} ago.`;
}

export function HostSection({ host, onOpenSession }: Props) {
  const dispatch = useAppDispatch();
  const { clock } = useRuntime().device;
  const sessions = useAppSelector(selectSessions).filter(
    session => session.hostId === host.id
  );
  const status = STATUSES[host.status];
  const footers = {
    connected:
      sessions.length === 0
        ? 'No agent is working. Start Claude Code or Codex on this computer.'
        : undefined,
    connecting: undefined,
    offline: explainOffline(host, clock.getEpochMs()),
  };
  return (
    <Section footer={footers[host.status]}>
      <SwipeToDelete
        itemId={host.id}
        label={`Remove ${host.label}`}
        buttonText="Remove"
        onDelete={() => void dispatch(removeHost(host.id))}
      >
        <View accessible style={styles.host} testID="host">
          <TintedIcon icon={Laptop} color={status.color} />
          <View style={styles.labels}>
            <AppText variant="headline" numberOfLines={2}>
              {host.label}
            </AppText>
            <AppText variant="footnote" color="textMuted">
              <AppText variant="caption" color={status.color}>
                {status.label}
              </AppText>
              {` · ${formatEndpoint(host)}`}
            </AppText>
          </View>
        </View>
      </SwipeToDelete>
      {sessions.map(session => (
        <SessionRow key={session.id} session={session} onOpen={onOpenSession} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  host: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  labels: { flex: 1 },
});
