// A transparent layer over every screen, sheet and banner. It consumes touches
// and Android's Back, and answers with the "Stopped?" hint. It is not an
// accessibility element, so screen readers still read what is under it.

import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Animated from 'react-native-reanimated';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useHomeLayout } from '../../hooks/useHomeLayout';
import { useLockHint } from '../../hooks/useLockHint';
import { usePixelDrift } from '../../hooks/usePixelDrift';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsForeground } from '../../store/system/systemSlice';
import { HOME_HEADER_TOP } from '../../theme/homeLayout';
import { SPACE } from '../../theme/tokens';
import { LockExplanation } from './LockExplanation';
import { StoppedButton } from './StoppedButton';

export function LockOverlay() {
  const insets = useSafeAreaInsets();
  const { columnWidth, columnMargin } = useHomeLayout();
  const driftStyle = usePixelDrift(useAppSelector(selectIsForeground));
  const { isHintVisible, isExplanationVisible, showHint, showExplanation } =
    useLockHint();

  useEffect(() => Keyboard.dismiss(), []);
  useBackHandler(true, () => {});

  // On Android, gesture handlers under a transparent view still receive its
  // touches unless that view has a handler of its own.
  const touchGesture = Gesture.Tap()
    .runOnJS(true)
    .onBegin(showHint)
    .withTestId('lock-overlay');

  return (
    <>
      <GestureDetector gesture={touchGesture}>
        <View
          collapsable={false}
          style={StyleSheet.absoluteFill}
          testID="lock-overlay"
        />
      </GestureDetector>
      <Animated.View
        style={[
          styles.hint,
          {
            top: insets.top + HOME_HEADER_TOP,
            right: insets.right + columnMargin,
            maxWidth: columnWidth,
          },
          driftStyle,
        ]}
      >
        <StoppedButton isVisible={isHintVisible} onPress={showExplanation} />
        {isExplanationVisible && <LockExplanation />}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', alignItems: 'flex-end', gap: SPACE.sm },
});
