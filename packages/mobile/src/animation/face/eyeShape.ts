// The shape of one eye. The lids squash and bend it instead of cutting it, so
// its corners stay round, and it flattens into the line of a closed eye.

import { clamp, lerp, smoothstep } from '../../helpers/math';
import type { Pose } from '../channels';
import { CENTER_X } from '../stage';
import type { FaceSet } from './faceSet';
import type { Vertex } from './pathData';

/** Half the stroke width of a closed eye. */
const CLOSED_RADIUS_Y = 3.5;

export interface Eye {
  /** -1 on the screen's left, and 1 on its right. */
  side: number;
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
  openness: number;
  whiteness: number;
  squareness: number;
  /** 1 flattens the lower edge, as in a smile, and -1 the upper edge. */
  flattening: number;
  /** How far the middle of the upper and of the lower edge is raised. */
  upperBend: number;
  lowerBend: number;
  /** How far the upper edge rises toward the screen's right. */
  tilt: number;
  browY: number;
}

export function getEye({ eyes }: FaceSet, pose: Pose, side: number): Eye {
  'worklet';
  const winkClosure = Math.max(0, side * pose.wink);
  const openness = clamp(pose.eyeOpen * (1 - winkClosure), 0, 1);
  const closure = 1 - smoothstep(0.05, 0.55, openness);
  const wideRadius = (eyes.radiusX + eyes.radiusY) * 0.63;
  const openRadiusX =
    lerp(eyes.radiusX, wideRadius, pose.eyeWhite) * pose.eyeSize;
  const openRadiusY =
    lerp(eyes.radiusY, wideRadius + 3, pose.eyeWhite) * pose.eyeSize;
  const squash = openness * (2 - openness) * (1 - 0.3 * pose.eyeSmile);
  const radiusY = Math.max(CLOSED_RADIUS_Y, openRadiusY * squash);
  const lidFlattening = (1 - openness) * (2.6 * Math.max(0, pose.eyeArc) - 1.2);
  const flattening = clamp(
    1.6 * pose.eyeSmile + lidFlattening - 0.5 * Math.abs(pose.lidTilt),
    -1,
    1
  );
  const openOffsetY = -flattening * (openRadiusY - radiusY);
  const closedBend = 13 * pose.eyeArc * closure;
  return {
    side,
    x: CENTER_X + side * eyes.offsetX,
    y: eyes.y + lerp(openOffsetY, 3 + 5 * pose.eyeArc, closure),
    radiusX: lerp(
      openRadiusX * lerp(1.2, 1, squash),
      12 + 0.52 * openRadiusX,
      closure
    ),
    radiusY,
    openness,
    whiteness: pose.eyeWhite * smoothstep(0.3, 0.8, openness),
    squareness:
      eyes.squareness * (1 - 0.6 * pose.eyeWhite) * (1 - 0.7 * pose.eyeSmile),
    flattening,
    upperBend: closedBend,
    lowerBend: closedBend + 14 * pose.eyeSmile ** 2 * (1 - closure),
    tilt: 10 * side * pose.lidTilt * smoothstep(0, 0.5, openness),
    browY: eyes.y - openRadiusY - 11,
  };
}

/** Maps a point of the unit circle to the stage. */
export function projectOntoEye(eye: Eye, unitX: number, unitY: number): Vertex {
  'worklet';
  const widestY = 0.55 * eye.flattening;
  const flattenedY = unitY + widestY * (1 - Math.abs(unitY));
  const depth = (1 + unitY) / 2;
  const bend = lerp(eye.upperBend, eye.lowerBend, depth) * (1 - unitX * unitX);
  const tilt = eye.tilt * unitX * (1 - depth);
  return {
    x: eye.x + unitX * eye.radiusX,
    y: eye.y + flattenedY * eye.radiusY - bend - tilt,
  };
}

/** The point of the eye's outline at `angle`, in radians. */
export function getOutlineVertex(eye: Eye, angle: number): Vertex {
  'worklet';
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const edgeFlattening = Math.max(0, Math.sign(sine) * eye.flattening);
  const exponent = 1 - Math.max(eye.squareness, 0.3 * edgeFlattening);
  return projectOntoEye(
    eye,
    Math.sign(cosine) * Math.abs(cosine) ** exponent,
    Math.sign(sine) * Math.abs(sine) ** exponent
  );
}
