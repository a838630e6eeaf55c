// Deny and Allow for one request. Mount it anew for each request: Allow is
// disabled at first, so that a tap meant for the previous one cannot hit it.

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALLOW_GUARD_MS } from '../../../config/agents';
import { useRuntime } from '../../../context/RuntimeContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { sendDecision } from '../../../store/agents/decisionThunks';
import { selectIsAwaitingFix } from '../../../store/modes/modeSelectors';
import { MAX_BAR_FONT_SCALE, SPACE } from '../../../theme/tokens';
import { Button } from '../../common/Button';

interface Props {
  requestKey: string;
  disabled: boolean;
}

export function DecisionButtons({ requestKey, disabled }: Props) {
  const dispatch = useAppDispatch();
  const { clock } = useRuntime().device;
  const isAwaitingFix = useAppSelector(selectIsAwaitingFix);
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(
    () => clock.setTimeout(() => setIsGuarded(false), ALLOW_GUARD_MS),
    [clock]
  );
  return (
    <View style={styles.row}>
      <Button
        label="Deny"
        maxFontScale={MAX_BAR_FONT_SCALE}
        tone="secondary"
        disabled={disabled}
        onPress={() => dispatch(sendDecision(requestKey, 'deny'))}
        style={styles.button}
      />
      <Button
        label="Allow"
        maxFontScale={MAX_BAR_FONT_SCALE}
        disabled={disabled || isGuarded || isAwaitingFix}
        onPress={() => dispatch(sendDecision(requestKey, 'allow'))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
