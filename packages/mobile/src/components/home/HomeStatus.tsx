// The line under the pet: the fix while Auto waits to confirm a drive, or else
// the playing soundscape.

import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { selectIsAwaitingConfirmation } from '../../store/modes/modeSelectors';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FixBadge } from '../dashboard/FixBadge';
import { SoundscapeStatus } from '../sound/SoundscapeStatus';

export function HomeStatus() {
  const isAwaitingConfirmation = useAppSelector(selectIsAwaitingConfirmation);
  return (
    <View style={styles.status}>
      {isAwaitingConfirmation ? (
        <>
          <AppText variant="label" color="textMuted" aria-hidden>
            Location
          </AppText>
          <FixBadge />
        </>
      ) : (
        <SoundscapeStatus />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
});
