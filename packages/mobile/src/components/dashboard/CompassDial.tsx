// The mirror car on a compass, above the name of its heading.

import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/tokens';
import { COMPASS_POINTS } from './dashboardGeometry';
import { UNKNOWN_TEXT } from './dashboardReading';
import type { DashboardValues } from './dashboardValues';
import { COMPASS_FACE } from './dialArt';
import { DialLayer } from './DialLayer';
import { MirrorCar } from './MirrorCar';
import { TextColumn, type FigureFont } from './TextColumn';

interface Props {
  values: DashboardValues;
  size: number;
  captionFont: FigureFont;
}

const CAPTIONS = [
  UNKNOWN_TEXT,
  ...COMPASS_POINTS.map(point => point.abbreviation),
];

export function CompassDial({ values, size, captionFont }: Props) {
  return (
    <View style={styles.dial}>
      <View style={{ width: size, height: size }}>
        <DialLayer art={COMPASS_FACE} dialSize={size} />
        <MirrorCar values={values} dialSize={size} />
      </View>
      <View testID="dashboard-heading">
        <TextColumn
          options={CAPTIONS}
          selectedOption={values.compassText}
          font={captionFont}
          width={2 * captionFont.fontSize}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', gap: SPACE.xs },
});
