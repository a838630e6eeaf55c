// The values that layers bind to: the pose, and the positions derived from it.

import { RADIANS_PER_DEGREE } from '../config/units';
import { clamp, lerp, limitSoftly, smoothstep } from '../helpers/math';
import type { Pose } from './channels';
import { CENTER_X, type Point, STAGE, WHEEL_CENTER } from './stage';
import type { Physique } from './types';

/** The right hand's position on the unturned wheel, from the wheel's centre. */
const GRIP_X = 43;
const GRIP_Y = -19;
const SHOULDER_Y = 280;
/** From the centre line. Keeps a hand on the stage. */
const MAX_HAND_REACH = 200;

const DERIVED_SIGNALS = {
  bodyRotation: 0,
  bodyShear: 0,
  bodyScaleX: 1,
  bodyScaleY: 1,
  wheelOffsetX: 0,
  wheelOffsetY: 0,
  leftHandStageX: 0,
  leftHandStageY: 0,
  leftHandRotation: 0,
  leftArmRotation: 0,
  rightHandStageX: 0,
  rightHandStageY: 0,
  rightHandRotation: 0,
  rightArmRotation: 0,
  timeMs: 0,
  loopTimeMs: 0,
};

export type Signals = Pose & typeof DERIVED_SIGNALS;
export type Signal = keyof Signals;

function limitMagnitude(value: number, max: number): number {
  'worklet';
  return Math.sign(value) * limitSoftly(Math.abs(value), 0.75 * max, max);
}

function rotatePoint(x: number, y: number, degrees: number): Point {
  'worklet';
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** The outward shift that keeps a hand at `reach` and `y` off the eyes. */
function getEyeClearance(
  eyeRegion: Physique['eyeRegion'],
  reach: number,
  y: number
): number {
  'worklet';
  const overlap = 1 - smoothstep(14, 56, Math.abs(y - eyeRegion.y));
  return overlap * clamp(eyeRegion.halfWidth - reach, 0, eyeRegion.halfWidth);
}

/** `side` is -1 for the left hand and 1 for the right. */
function getHandPlacement(
  signals: Signals,
  { pivot, eyeRegion }: Physique,
  side: number,
  hand: { x: number; y: number; grip: number }
) {
  'worklet';
  const bodyX = hand.x - pivot[0];
  const bodyY = hand.y - pivot[1];
  const onBody = rotatePoint(
    (bodyX - signals.bodyShear * bodyY) * signals.bodyScaleX,
    (bodyY - signals.bodyShear * bodyX) * signals.bodyScaleY,
    signals.bodyRotation
  );
  const onWheel = rotatePoint(side * GRIP_X, GRIP_Y, signals.steer);
  const grip = clamp(hand.grip * signals.wheel, 0, 1);
  const clearance = getEyeClearance(
    eyeRegion,
    lerp(side * bodyX, GRIP_X, grip),
    lerp(hand.y, WHEEL_CENTER[1] + GRIP_Y, grip)
  );
  // At the side a hand hangs down; raised, or in front, it points up.
  const outward = clamp((side * bodyX - 60) / 50, -0.3, 1);
  const freeRotation = side * outward * clamp(hand.y - 140, 20, 140);
  return {
    x:
      side * clearance +
      lerp(
        pivot[0] + limitMagnitude(signals.x + onBody[0], MAX_HAND_REACH),
        WHEEL_CENTER[0] + signals.wheelOffsetX + onWheel[0],
        grip
      ),
    y: lerp(
      pivot[1] - signals.lift + onBody[1],
      WHEEL_CENTER[1] + signals.wheelOffsetY + onWheel[1],
      grip
    ),
    rotation: lerp(
      freeRotation + signals.lean,
      signals.steer - side * 25,
      grip
    ),
  };
}

/** The direction from a hand to the point where the arms meet, in degrees. */
function getArmRotation(hand: { x: number; y: number }): number {
  'worklet';
  return (
    Math.atan2(SHOULDER_Y - hand.y, CENTER_X - hand.x) / RADIANS_PER_DEGREE
  );
}

export function updateDerivedSignals(
  signals: Signals,
  physique: Physique
): void {
  'worklet';
  const { pivot, height, softness, elasticity, maxLeanDeg } = physique;
  signals.lean = limitMagnitude(signals.lean, maxLeanDeg);
  signals.bodyRotation = signals.lean * (1 - softness);
  signals.bodyShear = signals.lean * softness * RADIANS_PER_DEGREE;
  const stretch = lerp(1, signals.stretch, elasticity);
  // Each channel is limited, but their sum could still leave the stage.
  const maxScaleY = (pivot[1] - signals.lift - STAGE.y) / height;
  signals.bodyScaleY = limitSoftly(
    signals.zoom * stretch,
    maxScaleY - 0.08,
    maxScaleY
  );
  signals.bodyScaleX = limitSoftly(
    signals.zoom / Math.sqrt(stretch),
    1.1,
    1.16
  );
  // The wheel follows most of the body's travel, so the hands stay attached.
  signals.wheelOffsetX = 0.7 * signals.x + 0.3 * signals.lean;
  signals.wheelOffsetY = limitSoftly(
    45 * (1 - signals.bodyScaleY) - 0.8 * signals.lift,
    3,
    7
  );

  const left = getHandPlacement(signals, physique, -1, {
    x: signals.leftHandX,
    y: signals.leftHandY,
    grip: signals.leftGrip,
  });
  signals.leftHandStageX = left.x;
  signals.leftHandStageY = left.y;
  signals.leftHandRotation = left.rotation;
  signals.leftArmRotation = getArmRotation(left);
  const right = getHandPlacement(signals, physique, 1, {
    x: signals.rightHandX,
    y: signals.rightHandY,
    grip: signals.rightGrip,
  });
  signals.rightHandStageX = right.x;
  signals.rightHandStageY = right.y;
  signals.rightHandRotation = right.rotation;
  signals.rightArmRotation = getArmRotation(right);
}

export function createSignals(pose: Pose, physique: Physique): Signals {
  'worklet';
  const signals = { ...pose, ...DERIVED_SIGNALS };
  updateDerivedSignals(signals, physique);
  return signals;
}
