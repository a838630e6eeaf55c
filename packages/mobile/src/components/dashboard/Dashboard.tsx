// The mini dashboard: speed, fix quality, the mirror car and the G disc.

import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasMotion } from '../../store/modes/modeSelectors';
import { FONTS, RADIUS, SPACE } from '../../theme/tokens';
import { CompassDial } from './CompassDial';
import { DashboardLabel } from './DashboardLabel';
import { getDashboardLayout } from './dashboardLayout';
import { FixBadge } from './FixBadge';
import { ForceDial } from './ForceDial';
import { SpeedFigure } from './SpeedFigure';
import { useDashboardValues } from './useDashboardValues';

interface Props {
  /** False while Home is covered or in the background. Stops all frames. */
  isVisible: boolean;
  /** In points, and at least 96. The card fills its parent's width. */
  maxHeight?: number;
}

export const Dashboard = memo(function Dashboard({
  isVisible,
  maxHeight = Infinity,
}: Props) {
  const { colors } = useTheme();
  const units = useAppSelector(state => state.settings.units);
  const hasMotion = useAppSelector(selectHasMotion);
  const values = useDashboardValues(isVisible, units);
  const [width, setWidth] = useState(0);

  const layout = getDashboardLayout(width, maxHeight, hasMotion);
  const { variant, height, padding } = layout;
  const dialProps = {
    values,
    size: layout.dialSize,
    captionFont: {
      fontFamily: FONTS.semiBold,
      fontSize: layout.captionFontSize,
      color: colors.text,
    },
  };

  return (
    <View
      testID="dashboard"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[
        styles.card,
        variant === 'row' && styles.rowCard,
        { height, padding, backgroundColor: colors.card },
      ]}
    >
      {isVisible && <DashboardLabel units={units} hasMotion={hasMotion} />}
      {width > 0 && (
        <View style={variant === 'row' ? styles.speedColumn : styles.speedRow}>
          <SpeedFigure
            text={values.speedText}
            units={units}
            fontSize={layout.speedFontSize}
          />
          <FixBadge />
        </View>
      )}
      {width > 0 && variant !== 'speedOnly' && (
        <View aria-hidden style={styles.dials}>
          <CompassDial {...dialProps} />
          <ForceDial {...dialProps} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    borderRadius: RADIUS.xl,
  },
  rowCard: { flexDirection: 'row', alignItems: 'center' },
  speedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  speedColumn: { gap: SPACE.xs },
  dials: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
  },
});
