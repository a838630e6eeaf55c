// The chosen buddy with one expression, breathing and blinking.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { compileClip } from '../../buddies/compileClip';
import type { ExpressionName } from '../../buddies/expressions';
import { useAppSelector } from '../../hooks/useStore';
import { selectBuddy } from '../../store/pet/petSelectors';
import { PALETTES, RADIUS, SPACE } from '../../theme/tokens';
import { LiveBuddy } from './rig/LiveBuddy';
import { useRigControls } from './rig/useRigControls';

interface Props {
  size: number;
  expression?: ExpressionName;
  hasWheel?: boolean;
}

const EXPRESSION_CHANGE_MS = 300;
/** Keeps the wheel and the ears inside the round backdrop. */
const STAGE_FRACTION = 0.92;

export function BuddyPortrait({
  size,
  expression = 'neutral',
  hasWheel = false,
}: Props) {
  const buddy = useAppSelector(selectBuddy);
  const isFocused = useIsFocused();
  const sequence = useMemo(() => {
    const start = [
      { ms: EXPRESSION_CHANGE_MS, face: expression, gazeWander: 1 },
    ];
    return compileClip(buddy, { start }, 'sustained', { hasWheel });
  }, [buddy, expression, hasWheel]);
  const controls = useRigControls(() => sequence);
  useEffect(() => controls.sequence.set(sequence), [controls, sequence]);

  return (
    <View style={[styles.backdrop, { width: size, height: size }]}>
      <LiveBuddy
        key={buddy.name}
        buddy={buddy}
        size={size * STAGE_FRACTION}
        controls={controls}
        isActive={isFocused}
        hasWheel={hasWheel}
        hasGlow
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buddies are drawn for a dark stage, so this is dark in both themes.
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.full,
    backgroundColor: PALETTES.dark.card,
  },
});
