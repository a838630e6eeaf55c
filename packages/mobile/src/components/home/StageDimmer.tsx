// Darkens Home for a dozing pet and at night.

import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  BRIGHTENING_DURATION_MS,
  DIMMING_DURATION_MS,
} from '../../config/display';
import { useIsNight } from '../../hooks/useIsNight';
import { useAppSelector } from '../../hooks/useStore';
import { getStageBrightness } from '../../services/display/stageBrightness';
import { selectIsDozeUndisturbed } from '../../store/pet/petSlice';
import { PALETTES } from '../../theme/tokens';

interface Props {
  isVisible: boolean;
}

function createFade(currentOpacity: number, targetOpacity: number) {
  const isDimming = targetOpacity > currentOpacity;
  return withTiming(targetOpacity, {
    duration: isDimming ? DIMMING_DURATION_MS : BRIGHTENING_DURATION_MS,
    // Reduce Motion would turn the fade into a sudden change of brightness.
    reduceMotion: ReduceMotion.Never,
  });
}

export function StageDimmer({ isVisible }: Props) {
  const isDozing = useAppSelector(selectIsDozeUndisturbed);
  const isNight = useIsNight(isVisible);
  const targetOpacity = 1 - getStageBrightness(isDozing, isNight);
  const opacity = useSharedValue(targetOpacity);

  useEffect(() => {
    opacity.set(
      isVisible ? createFade(opacity.get(), targetOpacity) : targetOpacity
    );
  }, [isVisible, opacity, targetOpacity]);

  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[styles.dimmer, opacityStyle]}
      testID="stage-dimmer"
    />
  );
}

const styles = StyleSheet.create({
  dimmer: {
    position: 'absolute',
    inset: 0,
    backgroundColor: PALETTES.dark.scrim,
    pointerEvents: 'none',
  },
});
