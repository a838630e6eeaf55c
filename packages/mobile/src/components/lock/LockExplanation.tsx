// Says why taps are ignored, and how the lock ends.

import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { UNLOCK_HOLD_MS } from '../../config/movementLock';
import { SECOND_MS } from '../../config/units';
import { useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';

// The card cannot scroll under the lock, so its text has to fit in landscape.
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

export function LockExplanation() {
  const { colors } = useTheme();
  const canUnlock = useAppSelector(state => state.drive.canUnlock);
  return (
    <View
      role="alert"
      aria-live="polite"
      accessible
      style={[styles.card, { backgroundColor: colors.fill }]}
    >
      <View style={styles.heading}>
        <Lock size={18} color={colors.accentText} />
        <AppText variant="headline" {...TEXT_PROPS}>
          Locked while moving
        </AppText>
      </View>
      <AppText color="textMuted" {...TEXT_PROPS}>
        Nodkin can’t tell a passenger’s tap from the driver’s, so it ignores
        them all. It unlocks when the car stops.
      </AppText>
      {canUnlock && (
        <AppText variant="label" color="accentText" {...TEXT_PROPS}>
          Parked with a poor signal? Hold the button above for{' '}
          {UNLOCK_HOLD_MS / SECOND_MS} seconds to unlock.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.xl },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
