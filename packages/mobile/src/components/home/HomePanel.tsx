// What Home shows beside the pet: the dashboard, the agents, or nothing.

import { useHomeLayout } from '../../hooks/useHomeLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsBannerShown } from '../../store/agents/agentSelectors';
import {
  selectIsDriveActivity,
  selectMode,
} from '../../store/modes/modeSelectors';
import { AgentPanel } from '../agents/AgentPanel';
import { Dashboard } from '../dashboard/Dashboard';
import { FadeView } from './FadeView';
import { LocationNeededCard } from './LocationNeededCard';

interface Props {
  isVisible: boolean;
  onExplainDrive: () => void;
  onOpenAgents: () => void;
  onOpenConversation: (sessionId: string) => void;
}

function PanelContent({
  isVisible,
  onExplainDrive,
  ...agentPanelProps
}: Props) {
  const { dashboardMaxHeight } = useHomeLayout();
  const mode = useAppSelector(selectMode);
  const isDriveActivity = useAppSelector(selectIsDriveActivity);

  if (isDriveActivity) {
    return <Dashboard isVisible={isVisible} maxHeight={dashboardMaxHeight} />;
  }
  if (mode === 'drive') return <LocationNeededCard onPress={onExplainDrive} />;
  if (mode === 'standby') return null;
  return <AgentPanel {...agentPanelProps} />;
}

export function HomePanel(props: Props) {
  const isDriveActivity = useAppSelector(selectIsDriveActivity);
  // The approval banner would cover the panel in part, and cut through its text.
  const isBannerShown = useAppSelector(selectIsBannerShown);
  return (
    <FadeView
      key={isDriveActivity ? 'drive' : 'desk'}
      isShown={!isBannerShown}
      testID="home-panel"
    >
      <PanelContent {...props} />
    </FadeView>
  );
}
