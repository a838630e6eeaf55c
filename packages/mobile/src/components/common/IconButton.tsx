// A round button that shows an icon, and optionally a red count.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: LucideIcon;
  /** Hidden at 0. Include the count in `label` for screen readers. */
  badgeCount?: number;
  onPress: () => void;
  testID?: string;
}

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 20;

export function IconButton({
  icon: Icon,
  badgeCount = 0,
  ...touchableProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.circle, { backgroundColor: colors.chip }]}
    >
      <Icon size={20} color={colors.text} />
      {badgeCount > 0 && (
        <View
          style={[
            styles.circle,
            styles.badge,
            { backgroundColor: colors.dangerFill },
          ]}
          testID="badge"
        >
          <AppText variant="caption" color="onDanger" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  badge: {
    position: 'absolute',
    top: -SPACE.xs,
    right: -SPACE.xs,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: SPACE.xs,
  },
});
