import { MOUNTS } from '../../../../../../dev/simulator/mounts';
import {
  startConfirmedDrive,
  startInjectedDrive,
  startLearnedDrive,
} from '../../../../../../test/support/testDrive';

describe('engaging', () => {
  it.each([
    [{ speedKmh: 5 }, false],
    [{ speedKmh: 5.1 }, true],
    [{ speedKmh: 14.9, accuracyM: 60 }, false],
    [{ speedKmh: 15, accuracyM: 60 }, true],
  ])(
    'on a still phone outside a drive, one fix of %j gives locked: %s',
    (input, expected) => {
      const drive = startInjectedDrive();
      drive.feedFor(3);
      drive.feedFor(0.02, input);
      expect(drive.getStatus().locked).toBe(expected);
    }
  );

  it('takes a slow weak fix seriously during a drive', () => {
    const drive = startConfirmedDrive();
    drive.feedFor(10, { speedKmh: 0 });
    drive.feedFor(0.02, { speedKmh: 7, accuracyM: 60 });
    expect(drive.getStatus().locked).toBe(true);
  });

  it('engages on a sensed pull-away, before the fixes show it', () => {
    const drive = startLearnedDrive({ locationLagMs: 2000 });
    drive.followSegments({ durationSec: 25, speedKmh: 0 });
    expect(drive.getStatus().locked).toBe(false);
    drive.followSegments({ durationSec: 6, speedKmh: 40, accelerationG: 0.2 });
    expect(drive.frames.slice(75).every(frame => frame.status.locked)).toBe(
      true
    );
  });
});

describe('releasing', () => {
  it('takes 2 s at 5 km/h', () => {
    const drive = startConfirmedDrive();
    const slowedAtMs = drive.getTimeMs();
    drive.feedFor(4, { speedKmh: 5 });
    expect(drive.frames.find(frame => !frame.status.locked).timeMs).toBe(
      slowedAtMs + 2000
    );
  });

  it('ignores one stray fix of zero at speed', () => {
    const drive = startConfirmedDrive();
    drive.feedFor(1, { speedKmh: 0 });
    drive.feedFor(3, { speedKmh: 40 });
    expect(drive.frames.every(frame => frame.status.locked)).toBe(true);
  });

  it('ignores fixes that carry no speed', () => {
    const drive = startLearnedDrive();
    drive.mapFix = fix => ({ ...fix, speedMps: null });
    drive.followSegments({ durationSec: 10 });
    expect(drive.getStatus().locked).toBe(true);
  });
});

describe('unlocking by hand', () => {
  function isLockedAfterRequest(drive) {
    expect(drive.getStatus().locked).toBe(true);
    drive.engine.requestUnlock();
    drive.followSegments({ durationSec: 0.1 });
    return drive.getStatus().locked;
  }

  it('works in a car that has stopped with no fix', () => {
    const drive = startLearnedDrive();
    drive.car.setSignal('none');
    drive.followSegments({ durationSec: 22, speedKmh: 0 });
    expect(isLockedAfterRequest(drive)).toBe(false);
  });

  it('works while the finger moves the phone', () => {
    const drive = startLearnedDrive();
    drive.car.setSignal('none');
    drive.followSegments({ durationSec: 22, speedKmh: 0 });
    drive.car.setMount({ ...MOUNTS.portrait, tiltDeg: 19 });
    drive.followSegments({ durationSec: 2, bumpG: 0.3 });
    expect(isLockedAfterRequest(drive)).toBe(false);
  });

  it('is refused while driving is sensed', () => {
    const drive = startLearnedDrive();
    drive.car.setSignal('none');
    drive.followSegments({ durationSec: 20 });
    expect(isLockedAfterRequest(drive)).toBe(true);
  });

  it.each([
    [5, false],
    [60, true],
  ])(
    'with a still phone at an accuracy of %d m, canUnlock is %s',
    (accuracyM, expected) => {
      const drive = startInjectedDrive();
      drive.feedFor(5, { speedKmh: 30, accuracyM });
      expect(drive.getStatus().canUnlock).toBe(expected);
    }
  );
});

describe('after an unlock by hand, while weak fixes drift at 7 km/h', () => {
  function startUnlockedDrive() {
    const drive = startLearnedDrive();
    drive.followSegments({ durationSec: 25, speedKmh: 0 });
    drive.mapFix = fix => ({ ...fix, speedMps: 7 / 3.6, accuracyM: 60 });
    drive.followSegments({ durationSec: 10 });
    expect(drive.getStatus().locked).toBe(true);
    drive.engine.requestUnlock();
    return drive;
  }

  it('stays unlocked', () => {
    const drive = startUnlockedDrive();
    drive.followSegments({ durationSec: 30 });
    expect(drive.frames.some(frame => frame.status.locked)).toBe(false);
  });

  it('locks when the car pulls away', () => {
    const drive = startUnlockedDrive();
    drive.followSegments(
      { durationSec: 5 },
      { durationSec: 1.5, speedKmh: 40, accelerationG: 0.2 }
    );
    expect(drive.getStatus().locked).toBe(true);
  });

  it.each([
    ['a good fix at 7 km/h', { speedMps: 7 / 3.6, accuracyM: 5 }],
    ['a weak fix at 16 km/h', { speedMps: 16 / 3.6, accuracyM: 60 }],
  ])('locks on %s', (_, fields) => {
    const drive = startUnlockedDrive();
    drive.mapFix = fix => ({ ...fix, ...fields });
    drive.followSegments({ durationSec: 1.1 });
    expect(drive.getStatus().locked).toBe(true);
  });

  it('locks on that drift once motion samples cease', () => {
    const drive = startUnlockedDrive();
    drive.engine.addFix({
      timeMs: drive.getTimeMs() + 2000,
      speedMps: 7 / 3.6,
      headingDeg: null,
      accuracyM: 60,
    });
    expect(drive.getStatus().locked).toBe(true);
  });
});
