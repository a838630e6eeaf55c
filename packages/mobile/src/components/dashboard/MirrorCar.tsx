// The small car that mirrors the user's: it turns with the heading, tilts out
// of a bend, steers its front wheels and lights its brake lights.

import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  BODY,
  BRAKE_LIGHTS,
  CHASSIS,
  LEFT_WHEEL,
  RIGHT_WHEEL,
  ROOF,
} from './carArt';
import type { DashboardValues } from './dashboardValues';
import { DIAL_UNITS, DialLayer } from './DialLayer';

interface Props {
  values: DashboardValues;
  dialSize: number;
}

// Tilt is drawn as parallax, in dial units: the roof shifts further than the
// body. A 3D rotation would cut through the sibling layers on iOS.
const BODY_SHIFT = { x: 3.5, y: 1.5 };
const ROOF_SHIFT = { x: 3.2, y: 3.5 };
const BODY_FORESHORTENING = 0.08;

export function MirrorCar({ values, dialSize }: Props) {
  const { headingDeg, steeringDeg, brakeLightOpacity, tilt } = values;
  const scale = dialSize / DIAL_UNITS;
  const carStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${headingDeg.get()}deg` }],
  }));
  const wheelStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${steeringDeg.get()}deg` }],
  }));
  const bodyStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: tilt.x.get() * BODY_SHIFT.x * scale },
      { translateY: tilt.y.get() * BODY_SHIFT.y * scale },
      { scaleX: 1 - Math.abs(tilt.x.get()) * BODY_FORESHORTENING },
    ],
  }));
  const roofStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: tilt.x.get() * ROOF_SHIFT.x * scale },
      { translateY: tilt.y.get() * ROOF_SHIFT.y * scale },
    ],
  }));
  const brakeLightStyle = useAnimatedStyle(() => ({
    opacity: brakeLightOpacity.get(),
  }));
  return (
    <Animated.View
      testID="mirror-car"
      style={[StyleSheet.absoluteFill, carStyle]}
    >
      <DialLayer
        testID="mirror-car-wheel"
        art={LEFT_WHEEL}
        dialSize={dialSize}
        style={wheelStyle}
      />
      <DialLayer art={RIGHT_WHEEL} dialSize={dialSize} style={wheelStyle} />
      <DialLayer art={CHASSIS} dialSize={dialSize} />
      <Animated.View
        testID="mirror-car-body"
        style={[StyleSheet.absoluteFill, bodyStyle]}
      >
        <DialLayer art={BODY} dialSize={dialSize} />
        <DialLayer art={ROOF} dialSize={dialSize} style={roofStyle} />
        <DialLayer
          testID="mirror-car-brake-lights"
          art={BRAKE_LIGHTS}
          dialSize={dialSize}
          style={brakeLightStyle}
        />
      </Animated.View>
    </Animated.View>
  );
}
