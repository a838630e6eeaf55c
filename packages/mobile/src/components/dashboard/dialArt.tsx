// The faces of the compass and the G disc, and the disc's dot and trail.

import { Fragment } from 'react';
import {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
  Text,
} from 'react-native-svg';

import { DISC_RINGS_G } from '../../config/dashboard';
import { RADIANS_PER_DEGREE } from '../../config/units';
import { DIAL_COLORS } from '../../theme/dashboardColors';
import { FONTS } from '../../theme/tokens';
import { getDiscRadius } from './dashboardGeometry';
import { TRAIL_POINT_COUNT } from './dashboardMotion';
import type { DialArt } from './DialLayer';

/** The radius of the G disc's outer ring, in dial units. */
export const DISC_RADIUS = 52.5;
/** A trail segment is drawn this long, and scaled to its actual length. */
export const TRAIL_SEGMENT_LENGTH = 40;

const DIAL_BOUNDS = [-60, -60, 120, 120] as const;
const TICK_INTERVAL_DEG = 15;

const CARDINAL_LABELS = [
  { text: 'N', x: 0, y: -46, color: DIAL_COLORS.north },
  { text: 'E', x: 50, y: 3.6, color: DIAL_COLORS.label },
  { text: 'S', x: 0, y: 53.2, color: DIAL_COLORS.label },
  { text: 'W', x: -49, y: 3.6, color: DIAL_COLORS.label },
];

function createTickPath(angleDeg: number): string {
  const x = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const y = -Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const innerRadius = angleDeg % 45 === 0 ? 48 : 51;
  const formatPoint = (radius: number) =>
    `${(x * radius).toFixed(2)} ${(y * radius).toFixed(2)}`;
  return `M${formatPoint(innerRadius)}L${formatPoint(53.5)}`;
}

const TICKS_PATH = Array.from(
  { length: 360 / TICK_INTERVAL_DEG },
  (_, index) => index * TICK_INTERVAL_DEG
)
  .filter(angleDeg => angleDeg % 90 !== 0)
  .map(createTickPath)
  .join('');

const FACE = (
  <Circle r={59.5} fill={DIAL_COLORS.face} stroke={DIAL_COLORS.rim} />
);

export const COMPASS_FACE: DialArt = {
  bounds: DIAL_BOUNDS,
  shapes: (
    <>
      {FACE}
      <Path
        d={TICKS_PATH}
        stroke={DIAL_COLORS.tick}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
      {CARDINAL_LABELS.map(({ text, x, y, color }) => (
        <Text
          key={text}
          x={x}
          y={y}
          fill={color}
          fontFamily={FONTS.bold}
          fontSize={10}
          textAnchor="middle"
        >
          {text}
        </Text>
      ))}
    </>
  ),
};

function getRingRadius(forceG: number): number {
  return DISC_RADIUS * getDiscRadius(forceG);
}

/** The ring's force, in a gap in the ring on the lower right diagonal. */
function createRingLabel(forceG: number) {
  const offset = getRingRadius(forceG) / Math.SQRT2;
  return (
    <Fragment key={forceG}>
      <Circle cx={offset} cy={offset} r={6} fill={DIAL_COLORS.face} />
      <Text
        x={offset - 1}
        y={offset + 2.5}
        fill={DIAL_COLORS.label}
        fontFamily={FONTS.semiBold}
        fontSize={7.5}
        textAnchor="middle"
      >
        {String(forceG)}
      </Text>
    </Fragment>
  );
}

export const DISC_FACE: DialArt = {
  bounds: DIAL_BOUNDS,
  shapes: (
    <>
      {FACE}
      <Path
        d={`M${-DISC_RADIUS} 0H${DISC_RADIUS}M0 ${-DISC_RADIUS}V${DISC_RADIUS}`}
        stroke={DIAL_COLORS.rim}
      />
      {DISC_RINGS_G.map(forceG => (
        <Circle
          key={forceG}
          r={getRingRadius(forceG)}
          fill="none"
          stroke={DIAL_COLORS.ring}
        />
      ))}
    </>
  ),
};

export const LABELLED_DISC_FACE: DialArt = {
  bounds: DIAL_BOUNDS,
  shapes: (
    <>
      {DISC_FACE.shapes}
      {DISC_RINGS_G.map(createRingLabel)}
    </>
  ),
};

export function createDotArt(color: string): DialArt {
  return {
    bounds: [-16, -16, 32, 32],
    shapes: (
      <>
        <Defs>
          <RadialGradient id="dashboardDotGlow">
            <Stop offset={0.35} stopColor={color} stopOpacity={0.35} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={16} fill="url(#dashboardDotGlow)" />
        <Circle r={6.5} fill={color} />
      </>
    ),
  };
}

/** One tapered segment of the trail. Its head is at the right. */
export function createTrailArt(color: string, index: number): DialArt {
  const headWeight = 1 - index / TRAIL_POINT_COUNT;
  const tailWeight = 1 - (index + 1) / TRAIL_POINT_COUNT;
  const x = TRAIL_SEGMENT_LENGTH / 2;
  const headY = 1.5 + 4.5 * headWeight;
  const tailY = 1.5 + 4.5 * tailWeight;
  const gradientId = `dashboardTrail${index}`;
  return {
    bounds: [-x, -7, TRAIL_SEGMENT_LENGTH, 14],
    shapes: (
      <>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={0.8 * tailWeight} />
            <Stop offset={1} stopColor={color} stopOpacity={0.8 * headWeight} />
          </LinearGradient>
        </Defs>
        <Path
          d={`M${-x} ${-tailY}L${x} ${-headY}V${headY}L${-x} ${tailY}Z`}
          fill={`url(#${gradientId})`}
        />
      </>
    ),
  };
}
