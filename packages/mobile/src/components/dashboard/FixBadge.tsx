// The quality of the location fix, as signal bars, a word and a colour.

import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import type { FixQuality } from '../../services/drive/types';
import { getTint } from '../../theme/tint';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { BADGE_SIZE } from './dashboardLayout';

const BADGES = {
  none: { text: 'None', color: 'textMuted', litBarCount: 0 },
  weak: { text: 'Weak', color: 'warning', litBarCount: 1 },
  good: { text: 'Good', color: 'success', litBarCount: 3 },
} as const satisfies Record<FixQuality, object>;

const BAR_HEIGHTS = [6, 10, 14];
const ICON_SIZE = 14;

export function FixBadge() {
  const { colors } = useTheme();
  const fix = useAppSelector(state => state.drive.fix);
  const { text, color, litBarCount } = BADGES[fix];
  return (
    <View
      accessible
      role="img"
      aria-label={`Location fix: ${text}`}
      testID="fix-badge"
      style={[
        styles.badge,
        { backgroundColor: getTint(colors[color], 'faint') },
      ]}
    >
      <Svg aria-hidden width={ICON_SIZE} height={ICON_SIZE}>
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={index * 5.25}
            y={ICON_SIZE - height}
            width={3.5}
            height={height}
            rx={1.5}
            fill={colors[color]}
            fillOpacity={index < litBarCount ? 1 : 0.3}
          />
        ))}
      </Svg>
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...BADGE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.full,
  },
});
