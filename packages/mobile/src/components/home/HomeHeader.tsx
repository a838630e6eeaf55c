// The mode and the icons at the top of Home. The mode is a chip while the pet
// dozes undisturbed or the lock is on, and the mode switcher at other times.

import AudioLines from 'lucide-react-native/icons/audio-lines';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Terminal from 'lucide-react-native/icons/terminal';
import { StyleSheet, View } from 'react-native';

import { useHomeLayout } from '../../hooks/useHomeLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectPendingRequestCount } from '../../store/agents/agentSelectors';
import { selectIsLocked } from '../../store/drive/driveSlice';
import { selectIsDozeUndisturbed } from '../../store/pet/petSlice';
import { HOME_HEADER_TOP } from '../../theme/homeLayout';
import { MIN_TOUCH_TARGET, SPACE } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { ModeChip } from './ModeChip';
import { ModeSwitcher } from './ModeSwitcher';

interface Props {
  onExplainDrive: () => void;
  onOpenSounds: () => void;
  onOpenAgents: () => void;
  onOpenSettings: () => void;
}

export function HomeHeader({
  onExplainDrive,
  onOpenSounds,
  onOpenAgents,
  onOpenSettings,
}: Props) {
  const {
    headerWidth,
    columnMargin,
    iconGap,
    isHeaderSingleRow,
    isSecondRowReserved,
  } = useHomeLayout();
  const isLocked = useAppSelector(selectIsLocked);
  const isDozeUndisturbed = useAppSelector(selectIsDozeUndisturbed);
  const requestCount = useAppSelector(selectPendingRequestCount);
  const switcher = !isLocked && !isDozeUndisturbed && (
    <ModeSwitcher onExplainDrive={onExplainDrive} />
  );
  return (
    <View
      style={[styles.header, { width: headerWidth, marginRight: columnMargin }]}
    >
      <View style={[styles.row, { gap: iconGap }]}>
        {isHeaderSingleRow && switcher ? (
          <View style={styles.fill}>{switcher}</View>
        ) : (
          <View style={[styles.fill, styles.row]}>
            <ModeChip />
          </View>
        )}
        {!isLocked && (
          <>
            <IconButton
              label="Sounds"
              icon={AudioLines}
              onPress={onOpenSounds}
            />
            <IconButton
              label={
                requestCount > 0
                  ? `Agents, ${requestCount} waiting for approval`
                  : 'Agents'
              }
              icon={Terminal}
              badgeCount={requestCount}
              onPress={onOpenAgents}
            />
            <IconButton
              label="Settings"
              icon={Settings2}
              onPress={onOpenSettings}
            />
          </>
        )}
      </View>
      {!isHeaderSingleRow && (
        <View style={isSecondRowReserved && styles.reservedRow}>
          {switcher}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    alignSelf: 'flex-end',
    gap: SPACE.sm,
    marginTop: HOME_HEADER_TOP,
  },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  reservedRow: { minHeight: MIN_TOUCH_TARGET },
});
