// Draws lips or a beak from the mouth channels.

import { clamp, lerp, smoothstep } from '../../helpers/math';
import type { Pose } from '../channels';
import { CENTER_X } from '../stage';
import type { FaceSet } from './faceSet';
import { buildClosedCurve, EMPTY_PATH, formatVertex } from './pathData';

export const MOUTH_CHANNELS = [
  'mouthOpen',
  'mouthWidth',
  'mouthCurve',
  'mouthWave',
  'mouthSlant',
  'tongueOut',
] as const;

/**
 * In drawing order. For lips: the outlined cavity, the tongue inside it and the
 * tongue stuck out. For a beak: the lower half, the cavity and the upper half.
 */
export type MouthPaths = Record<'back' | 'middle' | 'front', string>;

function buildLips({ mouth }: FaceSet, pose: Pose): MouthPaths {
  'worklet';
  const open = Math.max(0, pose.mouthOpen);
  const centerX = CENTER_X + 5 * pose.mouthSlant;
  const halfWidth = 15 * pose.mouthWidth;
  const smile = clamp(pose.mouthCurve, 0, 1);
  const closure = 1 - smoothstep(0, 0.5, open);
  const cleft = mouth.shape === 'cleftLips' ? smoothstep(0.1, 0.6, smile) : 0;
  const curveDepth =
    pose.mouthCurve * lerp(3.5, 9, closure) * Math.min(1, pose.mouthWidth);
  const waveHeight = 2.2 * pose.mouthWave * pose.mouthWidth;
  // A smile opens downward. Any other mouth opens both ways, into an oval.
  const upperShare = 0.42 * (1 - smile);

  /** `across` runs from -1 to 1, and `down` from the upper lip to the lower. */
  const getLipY = (across: number, down: number) => {
    const bow = 1 - across * across;
    const lobeX = 2 * Math.abs(across) - 1;
    const doubleBow = 0.8 * Math.sqrt(Math.max(0, 1 - lobeX * lobeX));
    const curve = lerp(bow, doubleBow, cleft * closure) - 0.4;
    return (
      mouth.y +
      curveDepth * curve +
      waveHeight * Math.cos(across * 2 * Math.PI) -
      pose.mouthSlant * 4 * across +
      open * 25 * Math.sqrt(Math.max(0, bow)) * (down - upperShare)
    );
  };

  const back = buildClosedCurve(36, angle => ({
    x: centerX + halfWidth * Math.cos(angle),
    y: getLipY(Math.cos(angle), Math.sin(angle) > 0 ? 1 : 0),
  }));
  const middle = buildClosedCurve(14, angle => {
    const across = 0.6 * Math.cos(angle);
    const height = 0.46 * smoothstep(0.15, 0.5, open);
    const down = 1 + height * Math.min(0, Math.sin(angle));
    return { x: centerX + halfWidth * across, y: getLipY(across, down) };
  });
  if (pose.tongueOut < 0.02) return { back, middle, front: EMPTY_PATH };
  const front = buildClosedCurve(14, angle => {
    const across = 0.15 + 0.52 * Math.cos(angle);
    const length =
      16 * pose.tongueOut * Math.sqrt(Math.max(0, Math.sin(angle)));
    return {
      x: centerX + halfWidth * across,
      y: getLipY(across, 0) + 2 + length,
    };
  });
  return { back, middle, front };
}

function buildBeak({ mouth }: FaceSet, pose: Pose): MouthPaths {
  'worklet';
  const gap = 21 * Math.max(0, pose.mouthOpen, 0.45 * pose.tongueOut);
  const halfWidth = 11 + 7 * pose.mouthWidth;
  // Without a smile the corners drop as the beak opens, into a diamond.
  const cornerDrop = 0.4 * gap * (1 - clamp(pose.mouthCurve, 0, 1));
  const cornerY = 2 - 4.5 * pose.mouthCurve + 5 * pose.mouthWave + cornerDrop;
  const formatPoint = (across: number, y: number) =>
    formatVertex(
      CENTER_X + 3 * pose.mouthSlant + across * halfWidth,
      mouth.y + y - 3 * pose.mouthSlant * across
    );
  const buildJaw = (width: number, depth: number) =>
    `M${formatPoint(-width, cornerY)}` +
    `C${formatPoint(-0.6 * width, depth)}${formatPoint(0.6 * width, depth)}` +
    `${formatPoint(width, cornerY)}L${formatPoint(0, -3)}Z`;
  const topY = -13 - 0.12 * gap;
  return {
    back: buildJaw(0.84, 16 + 1.2 * gap),
    middle: buildJaw(0.66, 3 + 1.45 * gap),
    front:
      `M${formatPoint(-1, cornerY)}` +
      `C${formatPoint(-0.3, topY)}${formatPoint(0.3, topY)}${formatPoint(1, cornerY)}` +
      `Q${formatPoint(0.4, 2)}${formatPoint(0, 6.5 - 0.12 * gap)}` +
      `Q${formatPoint(-0.4, 2)}${formatPoint(-1, cornerY)}Z`,
  };
}

export function buildMouthPaths(faceSet: FaceSet, pose: Pose): MouthPaths {
  'worklet';
  return faceSet.mouth.shape === 'beak'
    ? buildBeak(faceSet, pose)
    : buildLips(faceSet, pose);
}
