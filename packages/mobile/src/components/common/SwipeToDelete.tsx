// A row that reveals a delete button when swiped. Screen readers get the button
// and a custom action; a keyboard reveals the button by focusing it.

import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AccessibilityActionContext } from '../../context/AccessibilityActionContext';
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

  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  function handleDelete() {
    swipeableRef.current?.close();
    onDelete();
  }

  function renderDeleteButton() {
    return (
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
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={!isLocked}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      testID={testID}
    >
      <AccessibilityActionContext value={{ label, onActivate: onDelete }}>
        {children}
      </AccessibilityActionContext>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
});
