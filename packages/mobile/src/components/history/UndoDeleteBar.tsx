// Offers to undo the latest delete. It sits below the list, and so covers no row.

import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUndoableDeleteCount } from '../../store/history/historySlice';
import { undoLastDelete } from '../../store/history/historyThunks';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { formatSessionCount } from './historyText';

export function UndoDeleteBar() {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const deleteCount = useAppSelector(selectUndoableDeleteCount);
  const message =
    deleteCount > 0 ? `${formatSessionCount(deleteCount)} deleted` : null;

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(
      `${message}. Undo is at the bottom of the screen.`
    );
  }, [message]);

  if (message === null) return null;
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.chip, borderColor: colors.border },
      ]}
    >
      <AppText style={styles.message}>{message}</AppText>
      <Touchable
        label="Undo"
        onPress={() => void dispatch(undoLastDelete())}
        style={styles.button}
      >
        <AppText variant="headline" color="accentText">
          Undo
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.lg,
  },
  message: { flex: 1, padding: SPACE.lg },
  button: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
});
