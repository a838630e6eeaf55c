// Seeded properties of the drive engine, in the simulated car.

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { ROUTES } from '../../dev/simulator/routes';
import { createSimulatedCar } from '../../dev/simulator/simulatedCar';
import { HOUR_MS } from '../../packages/mobile/src/config/units';
import { createDriveEngine } from '../../packages/mobile/src/services/drive/driveEngine';
import { measureHeapBytes } from '../support/measureHeapBytes';
import { startInjectedDrive, startLearnedDrive } from '../support/testDrive';

const RUN_OPTIONS = { seed: 1, numRuns: 15 };
const EVERY_EVENT_SEGMENTS = [
  { durationSec: 3, lateralG: 0.44 },
  { durationSec: 3, lateralG: -0.22 },
  { durationSec: 3, bumpG: 0.8 },
  { durationSec: 3, lateralG: -0.44 },
  { durationSec: 5, speedKmh: 80, accelerationG: 0.42 },
  { durationSec: 5, speedKmh: 40, accelerationG: 0.5 },
];

const angleArbitrary = fc.integer({ min: -180, max: 180 });
const mountArbitrary = fc.record({
  yawDeg: angleArbitrary,
  tiltDeg: angleArbitrary,
  rollDeg: angleArbitrary,
});
const phoneArbitrary = fc.record({
  seed: fc.nat(),
  mount: mountArbitrary,
  gyroscope: fc.constantFrom('good', 'unusable', 'none'),
  locationLagMs: fc.integer({ min: 300, max: 2100 }),
});

/** A gentle event that grows into the full one counts as that one. */
function takeReactions(drive) {
  return drive
    .takeEvents()
    .filter((name, index, names) => name !== `gentle-${names[index + 1]}`);
}

it('fires the same events in any mount, once it is learned', () => {
  fc.assert(
    fc.property(phoneArbitrary, phone => {
      const drive = startLearnedDrive(phone);
      drive.followSegments(...EVERY_EVENT_SEGMENTS);
      expect(takeReactions(drive)).toEqual([
        'left',
        'gentle-right',
        'bump',
        'right',
        'accel',
        'brake',
      ]);
    }),
    RUN_OPTIONS
  );
});

it('never locks a desk, however the weak fixes drift', () => {
  const driftArbitrary = fc.record({
    speedKmh: fc.integer({ min: 0, max: 14 }),
    headingDeg: fc.integer({ min: 0, max: 359 }),
    accuracyM: fc.integer({ min: 21, max: 2000 }),
  });
  fc.assert(
    fc.property(
      fc.array(driftArbitrary, { minLength: 40, maxLength: 40 }),
      fc.constantFrom(5, 50),
      fc.nat(),
      (fixes, sampleRateHz, seed) => {
        const desk = startInjectedDrive({
          vibrationG: 0.003,
          sampleRateHz,
          seed,
        });
        for (const fix of fixes) {
          desk.feedFor(1, fix);
          expect(desk.frames.some(frame => frame.status.locked)).toBe(false);
        }
        expect(desk.takeEvents()).toEqual([]);
      }
    ),
    RUN_OPTIONS
  );
});

it('is locked and awake when the car drives on after a jam in a tunnel', () => {
  fc.assert(
    fc.property(
      phoneArbitrary,
      fc.constantFrom(30, 100, 330),
      fc.constantFrom(
        { accelerationG: 0.04, maxDelaySec: 18 },
        { accelerationG: 0.1, maxDelaySec: 4 },
        { accelerationG: 0.3, maxDelaySec: 1.5 }
      ),
      (phone, jamSec, { accelerationG, maxDelaySec }) => {
        const drive = startLearnedDrive({ ...phone, sampleRateHz: 25 });
        drive.car.setSignal('none');
        drive.followSegments({ durationSec: jamSec, speedKmh: 0 });
        drive.followSegments({
          durationSec: maxDelaySec,
          speedKmh: 40,
          accelerationG,
        });
        drive.followSegments({ durationSec: 70, speedKmh: 40, accelerationG });
        expect(
          drive.frames.every(({ status }) => status.locked && !status.dozing)
        ).toBe(true);
      }
    ),
    RUN_OPTIONS
  );
});

it('is not poisoned by NaN, infinite, repeated or backward input', () => {
  const badNumberArbitrary = fc.constantFrom(
    NaN,
    Infinity,
    -Infinity,
    1e300,
    -1e300
  );
  const badVectorArbitrary = fc.record({
    x: badNumberArbitrary,
    y: fc.double(),
    z: fc.double(),
  });
  const corruptionArbitrary = fc.record(
    {
      timeShiftMs: fc.constantFrom(
        0,
        1,
        -5,
        -900,
        -HOUR_MS,
        NaN,
        Infinity,
        -Infinity
      ),
      accelerationG: badVectorArbitrary,
      rotationRadPerSec: badVectorArbitrary,
      speedMps: badNumberArbitrary,
      headingDeg: badNumberArbitrary,
      accuracyM: badNumberArbitrary,
    },
    { requiredKeys: ['timeShiftMs'] }
  );
  fc.assert(
    fc.property(
      phoneArbitrary,
      fc.array(corruptionArbitrary, { minLength: 1 }),
      (phone, corruptions) => {
        const drive = startLearnedDrive(phone);
        let inputCount = 0;
        const sendCorruptCopy = addInput => input => {
          const { timeShiftMs, ...fields } =
            corruptions[inputCount++ % corruptions.length];
          addInput({ ...input, ...fields, timeMs: input.timeMs + timeShiftMs });
          return input;
        };
        drive.mapSample = sendCorruptCopy(drive.addSample);
        drive.mapFix = sendCorruptCopy(drive.engine.addFix);
        drive.followSegments(
          { durationSec: 5 },
          { durationSec: 3, lateralG: 0.44 }
        );

        const values = drive.frames.flatMap(frame =>
          Object.values(frame.telemetry)
        );
        expect(values.every(Number.isFinite)).toBe(true);
        expect(takeReactions(drive)).toEqual(['left']);
      }
    ),
    RUN_OPTIONS
  );
});

it('holds no more memory after ten hours than after one', () => {
  const engine = createDriveEngine(0);
  const car = createSimulatedCar({
    onSample: engine.addSample,
    onFix: engine.addFix,
    sampleRateHz: 4,
  });
  car.followRoute(ROUTES.town, { repeat: true });
  car.advanceTo(HOUR_MS);
  const firstHourBytes = measureHeapBytes();
  car.advanceTo(10 * HOUR_MS);
  // One number kept for each fix would already add 259 kB.
  expect(measureHeapBytes() - firstHourBytes).toBeLessThan(250_000);
  expect(engine.getStatus().drivingConfirmed).toBe(true);
});
