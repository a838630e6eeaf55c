// The G dot in the buddy's accent colour, with a trail that fades behind it.

import { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import type { DashboardValues, SharedPoint } from './dashboardValues';
import {
  createDotArt,
  createTrailArt,
  DISC_RADIUS,
  TRAIL_SEGMENT_LENGTH,
} from './dialArt';
import { DIAL_UNITS, DialLayer, type DialArt } from './DialLayer';

interface Props {
  values: DashboardValues;
  dialSize: number;
}

interface SegmentProps {
  art: DialArt;
  head: SharedPoint;
  tail: SharedPoint;
  dialSize: number;
}

/** Android ignores a transform whose matrix is singular. */
const MIN_SEGMENT_SCALE = 0.01;

function getRimRadius(dialSize: number): number {
  return (DISC_RADIUS * dialSize) / DIAL_UNITS;
}

function TrailSegment({ art, head, tail, dialSize }: SegmentProps) {
  const rimRadius = getRimRadius(dialSize);
  const style = useAnimatedStyle(() => {
    const deltaX = head.x.get() - tail.x.get();
    const deltaY = head.y.get() - tail.y.get();
    const length = Math.hypot(deltaX, deltaY) * DISC_RADIUS;
    return {
      transform: [
        { translateX: (tail.x.get() + deltaX / 2) * rimRadius },
        { translateY: (tail.y.get() + deltaY / 2) * rimRadius },
        { rotate: `${Math.atan2(deltaY, deltaX)}rad` },
        { scaleX: Math.max(MIN_SEGMENT_SCALE, length / TRAIL_SEGMENT_LENGTH) },
      ],
    };
  });
  return <DialLayer art={art} dialSize={dialSize} style={style} />;
}

export function ForceDot({ values: { dot, trail }, dialSize }: Props) {
  const { colors } = useTheme();
  const rimRadius = getRimRadius(dialSize);
  const dotStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: dot.x.get() * rimRadius },
      { translateY: dot.y.get() * rimRadius },
    ],
  }));
  return (
    <>
      {trail.map((point, index) => (
        <TrailSegment
          key={index}
          art={createTrailArt(colors.accent, index)}
          head={trail[index - 1] ?? dot}
          tail={point}
          dialSize={dialSize}
        />
      ))}
      <DialLayer
        testID="force-dot"
        art={createDotArt(colors.accent)}
        dialSize={dialSize}
        style={dotStyle}
      />
    </>
  );
}
