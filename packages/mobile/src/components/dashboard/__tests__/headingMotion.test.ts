import fc from 'fast-check';

import { SETTLE_DURATION_MS } from '../../../config/dashboard';
import { IDLE_TELEMETRY } from '../../../services/drive/types';
import { createReading } from '../dashboardReading';
import { advanceHeading, INITIAL_HEADING } from '../headingMotion';

const FRAME_MS = 20;

function playHeading(heading, telemetry, durationMs = SETTLE_DURATION_MS) {
  const reading = createReading({ ...IDLE_TELEMETRY, ...telemetry }, 'metric');
  for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_MS) {
    heading = advanceHeading(heading, reading, FRAME_MS);
  }
  return heading;
}

function settleOn(headingDeg) {
  return playHeading(INITIAL_HEADING, { headingDeg });
}

it('turns the short way through north', () => {
  const start = settleOn(350);
  const end = playHeading(start, { headingDeg: 10 });
  expect(end.displayedDeg - start.displayedDeg).toBeCloseTo(20, 1);
});

it('reaches any heading in at most half a turn', () => {
  const heading = fc.integer({ min: 0, max: 359 });
  fc.assert(
    fc.property(heading, heading, (fromDeg, toDeg) => {
      const start = settleOn(fromDeg);
      const end = playHeading(start, { headingDeg: toDeg });
      expect(Math.abs(end.displayedDeg - start.displayedDeg)).toBeLessThan(
        180.1
      );
      expect((Math.round(end.displayedDeg) + 720) % 360).toBe(toDeg);
    }),
    { seed: 1, numRuns: 30 }
  );
});

it('starts a left turn before a fix reports it', () => {
  const telemetry = { headingDeg: 90, speedMps: 8, lateralG: 0.3 };
  expect(playHeading(settleOn(90), telemetry, 700).displayedDeg).toBeLessThan(
    83
  );
});

it('holds while the car stands, whatever the force', () => {
  const telemetry = { headingDeg: 90, speedMps: 0, lateralG: 0.2 };
  expect(playHeading(settleOn(90), telemetry).displayedDeg).toBeCloseTo(90);
});

it('does not drift on a cambered straight', () => {
  const telemetry = { headingDeg: 90, speedMps: 20, lateralG: 0.03 };
  const { displayedDeg } = playHeading(settleOn(90), telemetry, 60_000);
  expect(Math.abs(displayedDeg - 90)).toBeLessThan(2);
});

it('holds while the heading is unknown', () => {
  const start = settleOn(120);
  expect(playHeading(start, { headingDeg: null })).toEqual(start);
});

it('keeps its compass point on a road along a sector boundary', () => {
  const north = settleOn(21);
  expect(playHeading(north, { headingDeg: 24 }).compassIndex).toBe(0);
  expect(playHeading(north, { headingDeg: 30 }).compassIndex).toBe(1);
});
