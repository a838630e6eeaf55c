import { expect, it } from 'vitest';

import { parseRecording } from '../parseRecording';

const MOTION_TEXT =
  't,ax,ay,az,gx,gy,gz\n0,0,0.1,1,,,\n0.02,0,-0.1,1,0.1,0.2,0.3\n';
const LOCATION_TEXT = 't,speed,heading,accuracy\n0.01,,90,\n';

it('reads seconds as milliseconds, and empty cells as unknown', () => {
  expect(parseRecording(MOTION_TEXT, LOCATION_TEXT)).toEqual({
    samples: [
      {
        timeMs: 0,
        accelerationG: { x: 0, y: 0.1, z: 1 },
        rotationRadPerSec: null,
      },
      {
        timeMs: 20,
        accelerationG: { x: 0, y: -0.1, z: 1 },
        rotationRadPerSec: { x: 0.1, y: 0.2, z: 0.3 },
      },
    ],
    fixes: [{ timeMs: 10, speedMps: null, headingDeg: 90, accuracyM: 10 }],
  });
});

it.each([
  [
    'a byte order mark and CRLF',
    `\uFEFF${MOTION_TEXT.replaceAll('\n', '\r\n')}`,
  ],
  ['spaces and capitals', MOTION_TEXT.replaceAll(',', ' , ').toUpperCase()],
  ['mixed line ends', MOTION_TEXT.replace('\n', '\r\n')],
  ['blank lines', MOTION_TEXT.replaceAll('\n', '\n\n')],
  ['a title above the header', `Drive to work\n\n${MOTION_TEXT}`],
  ['tabs', MOTION_TEXT.replaceAll(',', '\t')],
  [
    'semicolons and decimal commas',
    MOTION_TEXT.replaceAll(',', ';').replaceAll('.', ','),
  ],
  ['NaN for unknown', MOTION_TEXT.replace(',,,', ',NaN,NaN,NaN')],
])('reads a file with %s', (_, text) => {
  expect(parseRecording(text, LOCATION_TEXT)).toEqual(
    parseRecording(MOTION_TEXT, LOCATION_TEXT)
  );
});

it.each([
  ['motion.csv:1: expected a header with the columns', ''],
  ['missing az', MOTION_TEXT.replace('az', 'z')],
  ['motion.csv: contains no samples', 't,ax,ay,az,gx,gy,gz\n'],
  [
    'motion.csv:3: ay must be a number, got "left"',
    MOTION_TEXT.replace('-0.1', 'left'),
  ],
  ['motion.csv:3: gy has no value', MOTION_TEXT.replace(',0.2', ',')],
  [
    'motion.csv:5: expected 7 fields, got 9',
    `${MOTION_TEXT}\n0,04,0,0,1,1,0,0,0`,
  ],
])('reports: %s', (message, text) => {
  expect(() => parseRecording(text, LOCATION_TEXT)).toThrow(message);
});
