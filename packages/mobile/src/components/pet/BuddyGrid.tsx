// All buddies side by side. A choice applies at once and is saved.

import { StyleSheet, View } from 'react-native';

import { BUDDIES, BUDDY_IDS } from '../../buddies';
import { ThemeProvider } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { updateSettings } from '../../store/settings/settingsSlice';
import { SPACE } from '../../theme/tokens';
import { BuddyCard } from './BuddyCard';

export function BuddyGrid() {
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(state => state.settings.buddyId);
  // The buddies are drawn for a dark stage, so their cards are dark in both themes.
  return (
    <ThemeProvider scheme="dark">
      <View role="radiogroup" aria-label="Buddy" style={styles.grid}>
        {BUDDY_IDS.map(buddyId => (
          <BuddyCard
            key={buddyId}
            buddy={BUDDIES[buddyId]}
            isSelected={buddyId === selectedId}
            onSelect={() => dispatch(updateSettings({ buddyId }))}
          />
        ))}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
