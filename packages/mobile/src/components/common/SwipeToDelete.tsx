// A row that reveals a delete button when swiped. Screen readers get a custom
// action, and a keyboard reveals the button by focusing it.

import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { SwipeActionContext } from '../../context/SwipeActionContext';
import { useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsLocked } from '../../store/drive/driveSlice';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  /** Identifies the item, so that a recycled list row starts closed. */
  itemId: string;
  /** What screen readers announce, such as "Remove Studio Mac". */
  label: string;
  buttonText?: string;
  onDelete: () => void;
  children: ReactNode;
  testID?: string;
}

interface RevealedActionProps {
  progress: SharedValue<number>;
  children: ReactNode;
}

/** Is transparent under a closed row, where it would show at a card's rounded corners. */
function RevealedAction({ progress, children }: RevealedActionProps) {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
  }));
  return <Animated.View style={opacityStyle}>{children}</Animated.View>;
}

export function SwipeToDelete({
  itemId,
  label,
  buttonText = 'Delete',
  onDelete,
  children,
  testID,
}: Props) {
  const { colors } = useTheme();
  const isLocked = useAppSelector(selectIsLocked);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedItemId, setSwipedItemId] = useState<string | null>(null);
  if (swipedItemId !== null && swipedItemId !== itemId) setSwipedItemId(null);

  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  function handleDelete() {
    swipeableRef.current?.close();
    onDelete();
  }

  function renderDeleteButton(progress: SharedValue<number>) {
    return (
      <RevealedAction progress={progress}>
        <Touchable
          label={label}
          onPress={handleDelete}
          onFocus={() => swipeableRef.current?.openRight()}
          onBlur={() => swipeableRef.current?.close()}
          style={[styles.button, { backgroundColor: colors.dangerFill }]}
        >
          <Trash size={18} color={colors.onDanger} />
          <AppText variant="label" color="onDanger">
            {buttonText}
          </AppText>
        </Touchable>
      </RevealedAction>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={!isLocked}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedItemId(itemId)}
      onSwipeableClose={() => setSwipedItemId(null)}
      renderRightActions={renderDeleteButton}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      testID={testID}
    >
      <SwipeActionContext
        value={{
          label,
          onActivate: onDelete,
          isRevealed: swipedItemId !== null,
        }}
      >
        {children}
      </SwipeActionContext>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
});
