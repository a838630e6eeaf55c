// The base of every tappable control: labelled, at least 44 points, dimmed
// while pressed, and disabled under the movement lock.

import { useContext } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SwipeActionContext } from '../../context/SwipeActionContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsLocked } from '../../store/drive/driveSlice';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  label,
  onPress,
  disabled,
  style,
  ...pressableProps
}: Props) {
  // Screen readers and keyboards activate a control without a touch, so the
  // lock's overlay does not intercept them.
  const isLocked = useAppSelector(selectIsLocked);
  const action = useContext(SwipeActionContext);
  const actionProps = action !== null &&
    !isLocked && {
      accessibilityActions: [{ name: action.label, label: action.label }],
      onAccessibilityAction: () => action.onActivate(),
    };
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...actionProps}
      {...pressableProps}
      disabled={isLocked || disabled}
      // `disabled` does not cancel a press that began before the lock engaged.
      onPress={isLocked || action?.isRevealed ? undefined : () => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
