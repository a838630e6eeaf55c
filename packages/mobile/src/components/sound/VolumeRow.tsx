// The soundscape's volume: a slider with its value.

import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_VOLUME } from '../../config/settings';
import { useTheme } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsLocked } from '../../store/drive/driveSlice';
import { updateSettings } from '../../store/settings/settingsSlice';
import { MIN_TOUCH_TARGET, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface SliderProps {
  volume: number;
  isLocked: boolean;
}

function VolumeSlider({ volume, isLocked }: SliderProps) {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  // The native slider owns its position. Passing each change back would make
  // the thumb jump to stale values during a drag.
  const [initialVolume] = useState(volume);
  return (
    <Slider
      accessibilityLabel="Volume"
      aria-valuemin={0}
      aria-valuemax={MAX_VOLUME}
      aria-valuenow={volume}
      aria-disabled={isLocked}
      disabled={isLocked}
      maximumValue={MAX_VOLUME}
      step={1}
      tapToSeek
      value={initialVolume}
      onValueChange={value =>
        dispatch(updateSettings({ volume: Math.round(value) }))
      }
      minimumTrackTintColor={colors.accentText}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.accentText}
      style={styles.slider}
    />
  );
}

export function VolumeRow() {
  const volume = useAppSelector(state => state.settings.volume);
  const isLocked = useAppSelector(selectIsLocked);
  return (
    <View style={styles.row}>
      {/* The key ends a drag that is under way when the lock engages. */}
      <VolumeSlider
        key={String(isLocked)}
        volume={volume}
        isLocked={isLocked}
      />
      <AppText aria-hidden color="textMuted" style={styles.value}>
        {volume}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  slider: { flex: 1, height: MIN_TOUCH_TARGET },
  value: {
    minWidth: SPACE.xxl,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});
