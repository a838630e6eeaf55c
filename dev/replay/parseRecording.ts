// Turns the text of a recording's two CSV files into samples and fixes.

import { SECOND_MS } from '@nodkin/mobile/src/config/units';
import type { LocationFix } from '@nodkin/mobile/src/device/location';
import type { MotionSample } from '@nodkin/mobile/src/device/motion';

import { parseTable, RecordingError } from './parseTable';

export { RecordingError };

export const MOTION_FILE_NAME = 'motion.csv';
export const LOCATION_FILE_NAME = 'location.csv';

const GYROSCOPE_COLUMNS = ['gx', 'gy', 'gz'] as const;
const MOTION_COLUMNS = ['t', 'ax', 'ay', 'az', ...GYROSCOPE_COLUMNS] as const;
const LOCATION_COLUMNS = ['t', 'speed', 'heading', 'accuracy'] as const;
/** Some loggers record no accuracy. */
const DEFAULT_ACCURACY_M = 10;

/** Times are in milliseconds, on the recording's own scale. */
export interface Recording {
  samples: MotionSample[];
  fixes: LocationFix[];
}

function parseMotion(text: string): MotionSample[] {
  const samples = parseTable(
    text,
    MOTION_FILE_NAME,
    MOTION_COLUMNS,
    ({ getOptional, getRequired }) => ({
      timeMs: getRequired('t') * SECOND_MS,
      accelerationG: {
        x: getRequired('ax'),
        y: getRequired('ay'),
        z: getRequired('az'),
      },
      rotationRadPerSec: GYROSCOPE_COLUMNS.every(
        column => getOptional(column) === null
      )
        ? null
        : { x: getRequired('gx'), y: getRequired('gy'), z: getRequired('gz') },
    })
  );
  if (samples.length === 0) {
    throw new RecordingError(MOTION_FILE_NAME, null, 'contains no samples');
  }
  return samples;
}

function parseLocation(text: string): LocationFix[] {
  return parseTable(
    text,
    LOCATION_FILE_NAME,
    LOCATION_COLUMNS,
    ({ getOptional, getRequired }) => ({
      timeMs: getRequired('t') * SECOND_MS,
      speedMps: getOptional('speed'),
      headingDeg: getOptional('heading'),
      accuracyM: getOptional('accuracy') ?? DEFAULT_ACCURACY_M,
    })
  );
}

/** Throws a RecordingError whose message names the file and the line. */
export function parseRecording(
  motionText: string,
  locationText: string
): Recording {
  return {
    samples: parseMotion(motionText),
    fixes: parseLocation(locationText),
  };
}
