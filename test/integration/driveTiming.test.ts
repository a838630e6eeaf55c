// Latencies and thresholds of the drive engine, at any usual sample rate.

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { startConfirmedDrive } from '../support/testDrive';

const MANOEUVRES = [
  {
    kind: 'left',
    axis: 'lateralG',
    sign: 1,
    thresholdG: 0.3,
    maxLatencyMs: 650,
  },
  {
    kind: 'right',
    axis: 'lateralG',
    sign: -1,
    thresholdG: 0.3,
    maxLatencyMs: 650,
  },
  {
    kind: 'brake',
    axis: 'longitudinalG',
    sign: -1,
    thresholdG: 0.35,
    maxLatencyMs: 300,
  },
  {
    kind: 'accel',
    axis: 'longitudinalG',
    sign: 1,
    thresholdG: 0.3,
    maxLatencyMs: 300,
  },
];

const samplingArbitrary = fc.record({
  sampleRateHz: fc.integer({ min: 40, max: 100 }),
  jitterFraction: fc.constantFrom(0, 0.2, 0.5),
  seed: fc.nat(),
});

function checkAtAnyRate(checkDrive, options = {}) {
  fc.assert(
    fc.property(samplingArbitrary, sampling =>
      checkDrive(startConfirmedDrive({ ...sampling, ...options }))
    ),
    {
      seed: 1,
      numRuns: 8,
      examples: [[{ sampleRateHz: 40, jitterFraction: 0.5, seed: 1 }]],
    }
  );
}

function getEventsOfPulse(drive, durationSec, force) {
  drive.feedFor(durationSec, force);
  drive.feedFor(0.5);
  return drive.takeEvents();
}

describe('on a clean step to 0.5 g', () => {
  it('shows a tenth of it within 60 ms', () => {
    checkAtAnyRate(drive => {
      drive.feedFor(0.06, { lateralG: 0.5 });
      expect(drive.getTelemetry().lateralG).toBeGreaterThan(0.05);
    });
  });

  it.each(MANOEUVRES)(
    'fires $kind within $maxLatencyMs ms',
    ({ kind, axis, sign, maxLatencyMs }) => {
      checkAtAnyRate(drive => {
        drive.feedFor(maxLatencyMs / 1000, { [axis]: sign * 0.5 });
        expect(drive.takeEvents()).toEqual([kind]);
      });
    }
  );

  it('fires a bump within 100 ms of its end', () => {
    checkAtAnyRate(drive => {
      drive.feedFor(0.1, { verticalG: 0.51 });
      drive.feedFor(0.1);
      expect(drive.takeEvents()).toEqual(['bump']);
    });
  });
});

describe.each([0, 0.04, 0.05])(
  '0.4 g for 0.6 s, twice, under %d g of vibration',
  vibrationG => {
    it.each([
      ['start', 0.4],
      ['end', 1],
    ])(
      'fires one turn when the second comes 1 s after the first one’s %s',
      (_, pauseSec) => {
        checkAtAnyRate(
          drive => {
            drive.feedFor(0.6, { lateralG: 0.4 });
            drive.feedFor(pauseSec);
            expect(drive.takeEvents()).toEqual(['left']);
            drive.feedFor(0.6, { lateralG: 0.4 });
            drive.feedFor(3);
            expect(drive.takeEvents()).toEqual([]);
          },
          { vibrationG }
        );
      }
    );
  }
);

describe.each(MANOEUVRES)(
  'the thresholds of $kind',
  ({ kind, axis, sign, thresholdG }) => {
    it.each([
      ['just below the gentle one', thresholdG / 2 - 0.01, []],
      ['just above the gentle one', thresholdG / 2 + 0.01, [`gentle-${kind}`]],
      ['just below the full one', thresholdG - 0.01, [`gentle-${kind}`]],
      ['just above the full one', thresholdG + 0.01, [kind]],
    ])('hold %s', (_, forceG, expected) => {
      checkAtAnyRate(drive => {
        expect(getEventsOfPulse(drive, 0.8, { [axis]: sign * forceG })).toEqual(
          expected
        );
      });
    });
  }
);

it.each([
  [0.44, false],
  [0.58, true],
])('%d s of lateral force is a full turn: %s', (durationSec, expected) => {
  checkAtAnyRate(drive => {
    const events = getEventsOfPulse(drive, durationSec, { lateralG: 0.5 });
    expect(events.includes('left')).toBe(expected);
  });
});

it.each([
  [0.1, { verticalG: 0.49 }, ['gentle-bump']],
  [0.16, { verticalG: 0.7 }, ['bump']],
  [0.24, { verticalG: 0.7 }, []],
])('%d s of %j fires %j', (durationSec, force, expected) => {
  checkAtAnyRate(drive => {
    expect(getEventsOfPulse(drive, durationSec, force)).toEqual(expected);
  });
});
