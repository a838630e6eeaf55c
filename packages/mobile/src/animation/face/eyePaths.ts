// Draws both eyes and brows from the face channels.

import { lerp, smoothstep } from '../../helpers/math';
import type { Pose } from '../channels';
import { type Eye, getEye, getOutlineVertex, projectOntoEye } from './eyeShape';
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

/** Below this openness an eye is drawn as a line. */
const CLOSED_OPENNESS = 0.08;

/** An oval that deforms with the eye. Its values are fractions of the eye's. */
function buildOval(
  eye: Eye,
  centerY: number,
  radiusX: number,
  radiusY: number
): string {
  'worklet';
  return buildClosedCurve(16, angle =>
    projectOntoEye(
      eye,
      radiusX * Math.cos(angle),
      centerY + radiusY * Math.sin(angle)
    )
  );
}

/** A highlight stays round, however the eye is squashed. */
function buildHighlight(
  eye: Eye,
  unitX: number,
  unitY: number,
  radius: number
): string {
  'worklet';
  const center = projectOntoEye(eye, unitX, unitY);
  return buildClosedCurve(10, angle => ({
    x: center.x + radius * Math.cos(angle),
    y: center.y + radius * Math.sin(angle),
  }));
}

function addEyeInterior(paths: EyePaths, eye: Eye, pose: Pose): void {
  'worklet';
  const pupilScale = lerp(1, 0.44, eye.whiteness);
  if (pupilScale < 0.87) {
    paths.white += buildOval(eye, 0, 0.87, 0.88);
    paths.pupil += buildOval(eye, 0, pupilScale, pupilScale);
  }
  const visibility = smoothstep(0.1, 0.3, eye.openness);
  const irisScale = visibility * (1 - smoothstep(0, 0.5, eye.whiteness));
  paths.iris += buildOval(
    eye,
    0.56 * pupilScale,
    0.6 * irisScale,
    0.28 * irisScale
  );
  const highlightRadius =
    Math.min(0.44 * eye.radiusX, 0.35 * eye.radiusY) *
    pupilScale *
    visibility *
    (1 - pose.starEyes);
  const mainY = -0.34 - 0.22 * eye.flattening;
  paths.highlight +=
    buildHighlight(
      eye,
      -0.25 * pupilScale,
      mainY * pupilScale,
      highlightRadius
    ) +
    buildHighlight(
      eye,
      0.38 * pupilScale,
      (mainY + 0.54) * pupilScale,
      0.42 * highlightRadius
    );
}

/** The line of a closed eye: an arc, a chevron, or a blend of the two. */
function buildClosedLine(eye: Eye, pose: Pose): string {
  'worklet';
  const halfWidth = eye.radiusX - 3;
  const peakY = -eye.upperBend;
  const squeeze =
    pose.eyeSqueeze * (1 - smoothstep(0.01, CLOSED_OPENNESS, eye.openness));
  const formatBlend = (arcX: number, arcY: number, x: number, y: number) =>
    formatVertex(
      eye.x + eye.side * halfWidth * lerp(arcX, x, squeeze),
      eye.y + lerp(arcY, y, squeeze)
    );
  return (
    `M${formatBlend(1, 0, 0.75, -17)}` +
    `Q${formatBlend(0.55, peakY, 0.1, -8)}${formatBlend(0, peakY, -0.7, -3)}` +
    `Q${formatBlend(-0.55, peakY, 0.1, 1)}${formatBlend(-1, 0, 0.75, 9)}`
  );
}

function buildLashes(eye: Eye, pose: Pose): string {
  'worklet';
  const openFraction = smoothstep(0.2, 0.7, eye.openness);
  const scale =
    lerp(1 - pose.eyeSqueeze, 1, openFraction) * (1 - 0.3 * eye.whiteness);
  if (scale < 0.3) return '';
  const buildLash = (
    unitX: number,
    unitY: number,
    rise: number,
    length: number
  ) => {
    const { x, y } = projectOntoEye(eye, eye.side * unitX, unitY);
    const tip = formatVertex(x + eye.side * 9 * length, y - rise * length);
    return `M${formatVertex(x, y)}L${tip}`;
  };
  // The upper lash retracts as the eye closes, or the two would merge.
  return (
    buildLash(0.76, -0.64 * openFraction, 7, scale * openFraction) +
    buildLash(0.95, -0.2, lerp(4, 2, openFraction), scale)
  );
}

function buildBrow(eye: Eye, pose: Pose): string {
  'worklet';
  const lift = pose.browLift + eye.side * pose.browSkew;
  const y = eye.browY - 5 * lift;
  const reach = eye.side * 12 * pose.browWeight;
  const drop = 5 * pose.browTilt * pose.browWeight;
  const arch =
    (4 + 3 * lift - 6 * Math.max(0, -pose.browTilt)) * pose.browWeight;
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
    if (eye.openness < CLOSED_OPENNESS) {
      paths.lines += buildClosedLine(eye, pose);
    } else {
      paths.outline += buildClosedCurve(28, angle =>
        getOutlineVertex(eye, angle)
      );
      if (faceSet.eyes.irisColor !== null) addEyeInterior(paths, eye, pose);
    }
    if (faceSet.eyes.hasLashes) paths.details += buildLashes(eye, pose);
    if (pose.browWeight > 0.1) paths.details += buildBrow(eye, pose);
  }
  return paths;
}
