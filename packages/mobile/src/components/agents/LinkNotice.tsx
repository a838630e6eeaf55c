// Says why no computer can be reached: the mode closes the link, or there is no
// Wi-Fi. Otherwise it renders nothing.

import Pause from 'lucide-react-native/icons/pause';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectIsLinkEnabled,
  selectNeedsWifi,
} from '../../store/agents/agentSelectors';
import { selectMode } from '../../store/modes/modeSelectors';
import { updateSettings } from '../../store/settings/settingsSlice';
import { MODE_LABELS } from '../home/modeLabels';
import { NoticeCard } from './NoticeCard';
import { JOIN_WIFI_TEXT } from './sessionLabels';

export function LinkNotice() {
  const dispatch = useAppDispatch();
  const mode = useAppSelector(selectMode);
  const isLinkEnabled = useAppSelector(selectIsLinkEnabled);
  const needsWifi = useAppSelector(selectNeedsWifi);
  if (!isLinkEnabled) {
    return (
      <NoticeCard
        icon={Pause}
        title="Switch to Code to connect"
        subtitle={`${MODE_LABELS[mode]} keeps the link to your computers closed.`}
        onPress={() => dispatch(updateSettings({ mode: 'code' }))}
      />
    );
  }
  if (!needsWifi) return null;
  return (
    <NoticeCard
      icon={WifiOff}
      title={JOIN_WIFI_TEXT}
      subtitle="This phone is not on Wi-Fi."
    />
  );
}
