// The face's paths as shared values. A path changes only when its channels do,
// because a phone redraws a changed Svg in software.

import { makeMutable, type SharedValue } from 'react-native-reanimated';

import type { Channel, Pose } from '../../../animation/channels';
import {
  buildEyePaths,
  EYE_CHANNELS,
  type EyePaths,
} from '../../../animation/face/eyePaths';
import type { FaceSet } from '../../../animation/face/faceSet';
import {
  buildMouthPaths,
  MOUTH_CHANNELS,
  type MouthPaths,
} from '../../../animation/face/mouthPaths';

/** A smaller change in a face channel moves no edge by a visible amount. */
const CHANNEL_TOLERANCE = 0.01;

interface FacePartValues<Paths> {
  paths: SharedValue<Paths>;
  /** The channel values from which `paths` was built. */
  inputs: SharedValue<number[]>;
}

export interface FaceValues {
  faceSet: FaceSet;
  eyes: FacePartValues<EyePaths>;
  mouth: FacePartValues<MouthPaths>;
}

export function createFaceValues(faceSet: FaceSet, pose: Pose): FaceValues {
  return {
    faceSet,
    eyes: {
      paths: makeMutable(buildEyePaths(faceSet, pose)),
      inputs: makeMutable(EYE_CHANNELS.map(name => pose[name])),
    },
    mouth: {
      paths: makeMutable(buildMouthPaths(faceSet, pose)),
      inputs: makeMutable(MOUTH_CHANNELS.map(name => pose[name])),
    },
  };
}

/** Stores the channels' values if any has changed, and returns whether so. */
function updateInputs(
  inputs: SharedValue<number[]>,
  channelNames: readonly Channel[],
  pose: Pose
): boolean {
  'worklet';
  const previous = inputs.get();
  const hasChanged = channelNames.some(
    (name, index) =>
      Math.abs(pose[name] - (previous[index] ?? 0)) > CHANNEL_TOLERANCE
  );
  if (hasChanged) inputs.set(channelNames.map(name => pose[name]));
  return hasChanged;
}

export function updateFaceValues(
  { faceSet, eyes, mouth }: FaceValues,
  pose: Pose
): void {
  'worklet';
  if (updateInputs(eyes.inputs, EYE_CHANNELS, pose)) {
    eyes.paths.set(buildEyePaths(faceSet, pose));
  }
  if (updateInputs(mouth.inputs, MOUTH_CHANNELS, pose)) {
    mouth.paths.set(buildMouthPaths(faceSet, pose));
  }
}
