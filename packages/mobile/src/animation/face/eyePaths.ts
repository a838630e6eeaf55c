// Draws both eyes and brows from the face channels. Shapes are cut at the lids
// numerically, because an animated clip path is not safe on phones.

import type { Pose } from '../channels';
import { clamp, lerp, smoothstep } from '../math';
import { CENTER_X } from '../stage';
import type { FaceSet } from './faceSet';
import { buildClosedCurve, EMPTY_PATH, formatVertex } from './pathData';

/** The channels that change the paths. The gaze moves the whole layer. */
export const EYE_CHANNELS = [
  'eyeOpen',
  'eyeSize',
  'eyeSmile',
  'eyeWhite',
  'eyeArc',
  'eyeSqueeze',
  'lidTilt',
  'wink',
  'starEyes',
  'browWeight',
  'browLift',
  'browTilt',
  'browSkew',
] as const;

/** In drawing order. `lines` and `details` are strokes; the others are fills. */
export type EyePaths = Record<
  'outline' | 'white' | 'pupil' | 'iris' | 'highlight' | 'lines' | 'details',
  string
>;

interface Eye {
  /** -1 on the screen's left, and 1 on its right. */
  side: number;
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
  squareness: number;
  openness: number;
}

function getEye({ eyes }: FaceSet, pose: Pose, side: number): Eye {
  'worklet';
  const wideRadius = (eyes.radiusX + eyes.radiusY) * 0.63;
  return {
    side,
    x: CENTER_X + side * eyes.offsetX,
    y: eyes.y,
    radiusX: lerp(eyes.radiusX, wideRadius, pose.eyeWhite) * pose.eyeSize,
    radiusY: lerp(eyes.radiusY, wideRadius + 3, pose.eyeWhite) * pose.eyeSize,
    squareness: eyes.squareness * (1 - 0.6 * pose.eyeWhite),
    openness: clamp(pose.eyeOpen * (1 - Math.max(0, side * pose.wink)), 0, 1),
  };
}

/**
 * Limits `y` to the gap between the lids at `x`, both from the eye's centre,
 * staying `margin` inside each lid.
 */
function clampToLids(
  eye: Eye,
  pose: Pose,
  x: number,
  y: number,
  margin: number
): number {
  'worklet';
  const across = x / eye.radiusX;
  const bulge = 1 - across * across;
  const closedY = 3 - pose.eyeArc * 12 * (bulge - 0.4);
  const tilt = pose.lidTilt * eye.side * across * 9;
  // A flat lid on a round eye looks bored, so the lid arches while it is high.
  const arch = 9 * (1 - 2 * eye.squareness) * (1 - bulge);
  const upperY =
    lerp(closedY, -eye.radiusY - 1, eye.openness) +
    arch * smoothstep(0.3, 0.7, eye.openness) -
    tilt * smoothstep(0, 0.4, eye.openness);
  const smileY = eye.radiusY * (1 - pose.eyeSmile * (0.55 + 0.5 * bulge));
  const lowerY = lerp(closedY, smileY, smoothstep(0, 0.3, eye.openness));
  return Math.min(Math.max(y, upperY + margin), lowerY - margin);
}

/** An oval within the eye. Its centre and radii are fractions of the eye's. */
function buildOval(
  eye: Eye,
  pose: Pose,
  oval: { x: number; y: number; radiusX: number; radiusY: number }
): string {
  'worklet';
  const exponent = 1 - eye.squareness;
  const margin = oval.radiusX < 1 ? 2.5 : 0;
  return buildClosedCurve(oval.radiusX > 0.7 ? 28 : 12, angle => {
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    const unitX = Math.sign(cosine) * Math.abs(cosine) ** exponent;
    const unitY = Math.sign(sine) * Math.abs(sine) ** exponent;
    const x = (oval.x + oval.radiusX * unitX) * eye.radiusX;
    const y = (oval.y + oval.radiusY * unitY) * eye.radiusY;
    return { x: eye.x + x, y: eye.y + clampToLids(eye, pose, x, y, margin) };
  });
}

function addEyeInterior(paths: EyePaths, eye: Eye, pose: Pose): void {
  'worklet';
  const pupil = lerp(1, 0.44, pose.eyeWhite);
  const buildPupilOval = (
    x: number,
    y: number,
    width: number,
    height: number
  ) =>
    buildOval(eye, pose, {
      x: x * pupil,
      y: y * pupil,
      radiusX: width * pupil,
      radiusY: height * pupil,
    });
  if (pupil < 0.87) {
    const white = { x: 0, y: 0, radiusX: 0.87, radiusY: 0.88 };
    paths.white += buildOval(eye, pose, white);
    paths.pupil += buildPupilOval(0, 0, 1, 1);
  }
  const aspect = eye.radiusX / eye.radiusY;
  const shine = (1 - pose.starEyes) * smoothstep(0.12, 0.42, eye.openness);
  // The main highlight slides down with the lid, so half-shut eyes keep it.
  const mainY = lerp(0.2, -0.36, eye.openness);
  const main = lerp(0.26, 0.41, eye.openness) * shine;
  const glow = smoothstep(0.25, 0.6, eye.openness);
  const minor = 0.17 * shine * glow;
  paths.iris += buildPupilOval(0, 0.55, 0.62 * glow, 0.3 * glow);
  paths.highlight += buildPupilOval(-0.3, mainY, main, main * aspect);
  paths.highlight += buildPupilOval(0.38, 0.24, minor, minor * aspect);
}

/** The line of a closed eye: an arc, a chevron, or a blend of the two. */
function buildClosedLine(eye: Eye, pose: Pose): string {
  'worklet';
  const closure = 1 - smoothstep(0.02, 0.14, eye.openness);
  const halfWidth = (9 + eye.radiusX * 0.52) * lerp(0.7, 1, closure);
  const endY = 3 + pose.eyeArc * 5;
  const peakY = 3 - pose.eyeArc * 8;
  const squeeze = pose.eyeSqueeze * closure;
  const formatBlend = (arcX: number, arcY: number, x: number, y: number) =>
    formatVertex(
      eye.x + eye.side * halfWidth * lerp(arcX, x, squeeze),
      eye.y + lerp(arcY, y, squeeze)
    );
  return (
    `M${formatBlend(1, endY, 0.75, -12)}` +
    `Q${formatBlend(0.55, peakY, 0.1, -3)}${formatBlend(0, peakY, -0.7, 2)}` +
    `Q${formatBlend(-0.55, peakY, 0.1, 6)}${formatBlend(-1, endY, 0.75, 14)}`
  );
}

function buildLashes(eye: Eye, pose: Pose): string {
  'worklet';
  const length = (1 - pose.eyeSqueeze) * (1 - 0.4 * pose.eyeWhite);
  if (length < 0.3) return '';
  const buildLash = (across: number, up: number, rise: number) => {
    const x = eye.side * across * eye.radiusX;
    const y = clampToLids(eye, pose, x, -up * eye.radiusY, 0);
    const tipRise = lerp(pose.eyeArc * (rise + 3), rise, eye.openness);
    const tipX = x + eye.side * length * lerp(7, 11, eye.openness);
    const tip = formatVertex(eye.x + tipX, eye.y + y - tipRise * length);
    return `M${formatVertex(eye.x + x, eye.y + y)}L${tip}`;
  };
  return buildLash(0.7, 0.62, 7) + buildLash(0.9, 0.24, 1);
}

function buildBrow(eye: Eye, pose: Pose): string {
  'worklet';
  const lift = pose.browLift + eye.side * pose.browSkew;
  const y = eye.y - eye.radiusY - 11 - 5 * lift;
  const reach = eye.side * 14 * pose.browWeight;
  const drop = 5.5 * pose.browTilt * pose.browWeight;
  const arch = (2 + 3 * lift) * pose.browWeight;
  return (
    `M${formatVertex(eye.x - reach, y + drop)}` +
    `Q${formatVertex(eye.x, y - arch)}${formatVertex(eye.x + reach, y - drop)}`
  );
}

export function buildEyePaths(faceSet: FaceSet, pose: Pose): EyePaths {
  'worklet';
  const paths = {
    outline: EMPTY_PATH,
    white: EMPTY_PATH,
    pupil: EMPTY_PATH,
    iris: EMPTY_PATH,
    highlight: EMPTY_PATH,
    lines: EMPTY_PATH,
    details: EMPTY_PATH,
  };
  for (const side of [-1, 1]) {
    const eye = getEye(faceSet, pose, side);
    if (eye.openness > 0.02) {
      const whole = { x: 0, y: 0, radiusX: 1, radiusY: 1 };
      paths.outline += buildOval(eye, pose, whole);
      if (faceSet.eyes.irisColor !== null) addEyeInterior(paths, eye, pose);
    }
    if (eye.openness < 0.14) paths.lines += buildClosedLine(eye, pose);
    if (faceSet.eyes.hasLashes) paths.details += buildLashes(eye, pose);
    if (pose.browWeight > 0.1) paths.details += buildBrow(eye, pose);
  }
  return paths;
}
