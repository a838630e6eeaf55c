import { expect, it } from 'vitest';

import { createRecordingPlayer } from '../recordingPlayer';

const RECORDING = {
  samples: [{ timeMs: 100 }, { timeMs: 120 }, { timeMs: 9000 }],
  fixes: [{ timeMs: 110 }, { timeMs: 1100 }, { timeMs: 8000 }],
};

function playUntil(targetTimeMs) {
  const log = [];
  createRecordingPlayer(RECORDING, {
    startTimeMs: 5000,
    onSample: ({ timeMs }) => log.push(`sample ${timeMs}`),
    onFix: ({ timeMs }) => log.push(`fix ${timeMs}`),
  }).advanceTo(targetTimeMs);
  return log;
}

it('merges samples and fixes in order, on the caller’s time scale', () => {
  expect(playUntil(5020)).toEqual(['sample 5000', 'fix 5010', 'sample 5020']);
});

it('emits fixes during a gap in the samples', () => {
  expect(playUntil(7000).at(-1)).toBe('fix 6000');
});
