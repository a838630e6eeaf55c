// The paired computers and their live sessions.

import { HostSection } from '../../components/agents/hosts/HostSection';
import { SetupSteps } from '../../components/agents/hosts/SetupSteps';
import { LinkNotice } from '../../components/agents/LinkNotice';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectHosts } from '../../store/agents/agentSelectors';

const LIST_HINT =
  'The eye chooses which sessions Home follows. Swipe a computer left to remove it; its history stays.';

export function AgentsScreen({ navigation }: ScreenProps<'Agents'>) {
  const hosts = useAppSelector(selectHosts);
  const areHostsLoaded = useAppSelector(state => state.agents.areHostsLoaded);
  const hasHosts = hosts.length > 0;
  const isUnpaired = areHostsLoaded && !hasHosts;
  return (
    <Screen title="Agents">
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
      <Section footer={hasHosts ? LIST_HINT : undefined}>
        <Row title="History" onPress={() => navigation.navigate('History')} />
      </Section>
    </Screen>
  );
}
