// The mirror car from above, pointing north, as separate layers.

import {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { CAR_COLORS } from '../../theme/dashboardColors';
import type { DialArt } from './DialLayer';

const BODY_PATH =
  'M0-34C9.5-34 15.5-31 16-21L16.5 22C16.5 31 11 34 0 34C-11 34-16.5 31-16.5 22L-16-21C-15.5-31-9.5-34 0-34Z';

function createTyreShape(centerX: number, centerY: number) {
  return (
    <Rect
      x={centerX - 3}
      y={centerY - 7}
      width={6}
      height={14}
      rx={2.5}
      fill={CAR_COLORS.tyre}
    />
  );
}

function createFrontWheelArt(centerX: number): DialArt {
  return {
    bounds: [centerX - 4, -27, 8, 16],
    shapes: createTyreShape(centerX, -19),
  };
}

export const LEFT_WHEEL = createFrontWheelArt(-17.5);
export const RIGHT_WHEEL = createFrontWheelArt(17.5);

/** The headlight beams, the rear wheels and the flank that a tilt uncovers. */
export const CHASSIS: DialArt = {
  bounds: [-24, -58, 48, 94],
  shapes: (
    <>
      <Defs>
        <LinearGradient id="dashboardBeam" x1={0} y1={1} x2={0} y2={0}>
          <Stop offset={0} stopColor={CAR_COLORS.headlight} stopOpacity={0.5} />
          <Stop offset={1} stopColor={CAR_COLORS.headlight} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d="M-13-28L-22-55H0L-6-31ZM13-28L22-55H0L6-31Z"
        fill="url(#dashboardBeam)"
      />
      {createTyreShape(-16.5, 20)}
      {createTyreShape(16.5, 20)}
      <Path d={BODY_PATH} fill={CAR_COLORS.flank} />
    </>
  ),
};

const TAIL_LIGHTS_PATH = 'M-13.5 29Q-11 32-6.5 32.4M13.5 29Q11 32 6.5 32.4';

export const BODY: DialArt = {
  bounds: [-22, -36, 44, 72],
  shapes: (
    <>
      <Defs>
        <LinearGradient id="dashboardPaint" x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={CAR_COLORS.paintEdge} />
          <Stop offset={0.3} stopColor={CAR_COLORS.paint} />
          <Stop offset={0.7} stopColor={CAR_COLORS.paint} />
          <Stop offset={1} stopColor={CAR_COLORS.paintEdge} />
        </LinearGradient>
      </Defs>
      <Path
        d="M-15-8L-19.5-6.5M15-8L19.5-6.5"
        stroke={CAR_COLORS.paint}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d={BODY_PATH} fill="url(#dashboardPaint)" />
      <Path
        d="M-4.5-28L-6.5-19M4.5-28L6.5-19"
        stroke={CAR_COLORS.paintLight}
        strokeLinecap="round"
      />
      <Path
        d="M-13-27.5Q-11-31-7-31.8M13-27.5Q11-31 7-31.8"
        fill="none"
        stroke={CAR_COLORS.headlight}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d={TAIL_LIGHTS_PATH}
        fill="none"
        stroke={CAR_COLORS.tailLight}
        strokeWidth={2.8}
        strokeLinecap="round"
      />
      <Path
        d="M-12.5-11Q0-18 12.5-11Q14 5 12 23Q0 28-12 23Q-14 5-12.5-11Z"
        fill={CAR_COLORS.glass}
        stroke={CAR_COLORS.glass}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </>
  ),
};

export const ROOF: DialArt = {
  bounds: [-12, -8, 24, 28],
  shapes: (
    <>
      <Path
        d="M-8.5-3Q0-6 8.5-3Q9.3 7 8.3 16Q0 18-8.3 16Q-9.3 7-8.5-3Z"
        fill={CAR_COLORS.paintLight}
        stroke={CAR_COLORS.paintLight}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path
        d="M-5.5-1V11"
        stroke={CAR_COLORS.highlight}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </>
  ),
};

export const BRAKE_LIGHTS: DialArt = {
  bounds: [-25, 19, 50, 30],
  shapes: (
    <>
      <Defs>
        <RadialGradient id="dashboardBrakeGlow">
          <Stop
            offset={0}
            stopColor={CAR_COLORS.brakeLight}
            stopOpacity={0.9}
          />
          <Stop offset={1} stopColor={CAR_COLORS.brakeLight} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={-10} cy={34} r={14} fill="url(#dashboardBrakeGlow)" />
      <Circle cx={10} cy={34} r={14} fill="url(#dashboardBrakeGlow)" />
      <Path
        d={TAIL_LIGHTS_PATH}
        fill="none"
        stroke={CAR_COLORS.brakeLightCore}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  ),
};
