// The current mode, and in Auto the activity that it chose.

import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectHasActiveSession } from '../../store/agents/agentSelectors';
import {
  selectIsDriveActivity,
  selectMode,
} from '../../store/modes/modeSelectors';
import { recordInteraction } from '../../store/pet/petSlice';
import type { RootState } from '../../store/types';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { MODE_LABELS } from './modeLabels';

function selectChipText(state: RootState): string {
  const mode = selectMode(state);
  if (mode !== 'auto') return MODE_LABELS[mode];
  if (selectIsDriveActivity(state)) {
    return `${MODE_LABELS.auto} · ${state.drive.dozing ? 'Stopped' : 'Driving'}`;
  }
  if (selectHasActiveSession(state)) return `${MODE_LABELS.auto} · Coding`;
  return MODE_LABELS.auto;
}

/** A press counts as a touch, which replaces the chip with the mode switcher. */
export function ModeChip() {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const text = useAppSelector(selectChipText);
  return (
    <Touchable
      label={`Mode: ${text}`}
      onPress={() => dispatch(recordInteraction())}
      style={[styles.chip, { backgroundColor: colors.chip }]}
      testID="mode-chip"
    >
      <View style={[styles.dot, { backgroundColor: colors.accent }]} />
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.full,
  },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.full },
  text: { flexShrink: 1 },
});
