// The base of every tappable control: labelled, at least 44 points, dimmed
// while pressed, and inactive under the movement lock.

import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useRuntime } from '../../context/RuntimeContext';
import { selectIsLocked } from '../../store/drive/driveSlice';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, onPress, style, ...pressableProps }: Props) {
  const { store } = useRuntime();

  // Screen readers and keyboards activate a control without a touch, so the
  // lock's overlay does not intercept them.
  function handlePress() {
    if (!selectIsLocked(store.getState())) onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
