// A static drawing, cropped to its bounds on a dial, that moves as one view.

import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

/** A dial's drawings use this many units across, with the origin at its centre. */
export const DIAL_UNITS = 120;

export interface DialArt {
  /** In dial units. The layer rotates and scales about their centre. */
  bounds: readonly [x: number, y: number, width: number, height: number];
  shapes: ReactNode;
}

interface Props {
  art: DialArt;
  dialSize: number;
  style?: ComponentProps<typeof Animated.View>['style'];
  testID?: string;
}

export function DialLayer({ art, dialSize, style, testID }: Props) {
  const scale = dialSize / DIAL_UNITS;
  const [x, y, width, height] = art.bounds;
  const frame = {
    left: dialSize / 2 + x * scale,
    top: dialSize / 2 + y * scale,
    width: width * scale,
    height: height * scale,
  };
  return (
    <Animated.View testID={testID} style={[styles.layer, frame, style]}>
      <Svg width="100%" height="100%" viewBox={art.bounds.join(' ')}>
        {art.shapes}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
