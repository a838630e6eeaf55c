// The paired computers and their live sessions.

import History from 'lucide-react-native/icons/history';

import { HostSection } from '../../components/agents/hosts/HostSection';
import { SetupSteps } from '../../components/agents/hosts/SetupSteps';
import { LinkNotice } from '../../components/agents/LinkNotice';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectHosts } from '../../store/agents/agentSelectors';

const LIST_HINT =
  'The eye beside a session chooses whether Home follows it. Swipe a computer left to remove it; its history stays.';

export function AgentsScreen({ navigation }: ScreenProps<'Agents'>) {
  const hosts = useAppSelector(selectHosts);
  const areHostsLoaded = useAppSelector(state => state.agents.areHostsLoaded);
  const hasHosts = hosts.length > 0;
  const isUnpaired = areHostsLoaded && !hasHosts;
  return (
    <Screen
      title="Agents"
      headerAction={
        <IconButton
          label="History"
          icon={History}
          onPress={() => navigation.navigate('History')}
        />
      }
    >
      {hasHosts && <LinkNotice />}
      {hosts.map(host => (
        <HostSection
          key={host.id}
          host={host}
          onOpenSession={sessionId =>
            navigation.navigate('Conversation', { sessionId })
          }
        />
      ))}
      {isUnpaired && (
        <EmptyState
          title="No computer paired"
          message="Pair one to follow your coding agents and answer their requests."
        />
      )}
      <Button
        label="Add computer"
        onPress={() => navigation.navigate('Pairing')}
      />
      {isUnpaired && <SetupSteps />}
      {hasHosts && (
        <AppText variant="footnote" color="textMuted">
          {LIST_HINT}
        </AppText>
      )}
    </Screen>
  );
}
