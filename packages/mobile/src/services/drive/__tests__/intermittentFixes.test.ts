// Fixes that arrive late, are weak, or cease while the car stands.

import {
  startConfirmedDrive,
  startInjectedDrive,
  startLearnedDrive,
} from '../../../../../../test/support/testDrive';

it('restarts the confirmation after a gap of over 3 s in the fixes', () => {
  const drive = startInjectedDrive();
  drive.feedFor(6, { speedKmh: 20 });
  drive.feedFor(3, { speedKmh: null });
  drive.feedFor(9, { speedKmh: 20 });
  expect(drive.getStatus().drivingConfirmed).toBe(false);
});

it('holds None for a second when a fix arrives just too late', () => {
  const drive = startInjectedDrive();
  drive.feedFor(0.5);
  drive.feedFor(2.7, { speedKmh: null });
  drive.engine.addFix({
    timeMs: drive.getTimeMs(),
    speedMps: 0,
    headingDeg: 0,
    accuracyM: 5,
  });
  drive.feedFor(0.7);
  expect(drive.getStatus().fix).toBe('none');
  drive.feedFor(0.2);
  expect(drive.getStatus().fix).toBe('good');
});

it('locks on a slow weak fix outside a drive, if the phone is not still', () => {
  const drive = startInjectedDrive({ vibrationG: 0.05 });
  drive.feedFor(3, { speedKmh: null });
  drive.feedFor(0.02, { speedKmh: 10, accuracyM: 60 });
  expect(drive.getStatus().locked).toBe(true);
});

describe('on a phone that sends no fixes while standing', () => {
  function startStopWithoutFixes(durationSec) {
    const drive = startLearnedDrive();
    drive.followSegments({ durationSec: 12, speedKmh: 4, accelerationG: 0.14 });
    drive.mapFix = () => null;
    drive.followSegments({ durationSec, speedKmh: 0 });
    return drive;
  }

  it('locks on a sensed pull-away, with no fix', () => {
    const drive = startStopWithoutFixes(20);
    expect(drive.getStatus().locked).toBe(false);
    drive.followSegments({ durationSec: 10, speedKmh: 40, accelerationG: 0.2 });
    expect(drive.getStatus()).toMatchObject({ moving: true, locked: true });
  });

  it('reports an unknown speed, not zero, after a sensed pull-away', () => {
    const drive = startStopWithoutFixes(20);
    drive.followSegments({ durationSec: 10, speedKmh: 40, accelerationG: 0.2 });
    expect(drive.getTelemetry().speedMps).toBeNull();
  });

  it('does not count as stopped if the last fix was above 5 km/h', () => {
    const drive = startConfirmedDrive({ vibrationG: 0.05 });
    drive.feedFor(3, { speedKmh: 6 });
    drive.feedFor(10, { speedKmh: null });
    expect(drive.getStatus()).toMatchObject({ moving: true, locked: true });
  });
});
