// The one control that works under the lock. A press explains the lock; a hold
// releases it if the drive engine allows that.

import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { UNLOCK_HOLD_MS } from '../../config/movementLock';
import { useRuntime } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACE,
} from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface Props {
  /** While false, the button draws nothing but screen readers still find it. */
  isVisible: boolean;
  onPress: () => void;
}

const HOLD_TIMING = {
  duration: UNLOCK_HOLD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const UNLOCK_ACTIONS = [{ name: 'unlock', label: 'Unlock' }];

export function StoppedButton({ isVisible, onPress }: Props) {
  const { colors } = useTheme();
  const { drive } = useRuntime().services;
  const canUnlock = useAppSelector(state => state.drive.canUnlock);
  const holdProgress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(holdProgress.get() - 1) * 100}%` }],
  }));

  function handlePressIn() {
    onPress();
    if (canUnlock) holdProgress.set(withTiming(1, HOLD_TIMING));
  }

  return (
    <Pressable
      role="button"
      aria-label={isVisible ? 'Stopped?' : 'Locked while moving'}
      accessibilityActions={canUnlock ? UNLOCK_ACTIONS : []}
      onAccessibilityAction={() => drive.requestUnlock()}
      onPress={onPress}
      onPressIn={handlePressIn}
      onPressOut={() => holdProgress.set(0)}
      delayLongPress={UNLOCK_HOLD_MS}
      onLongPress={() => drive.requestUnlock()}
      style={[styles.button, isVisible && { backgroundColor: colors.fill }]}
    >
      <Animated.View
        style={[
          styles.progress,
          { backgroundColor: colors.accent },
          progressStyle,
        ]}
      />
      {isVisible && (
        <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Stopped?
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
  progress: { position: 'absolute', inset: 0, opacity: 0.35 },
});
