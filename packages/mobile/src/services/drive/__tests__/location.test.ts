import { MOUNTS } from '../../../../../../dev/simulator/mounts';
import {
  startConfirmedDrive,
  startInjectedDrive,
  startLearnedDrive,
} from '../../../../../../test/support/testDrive';

const getSpeedsKmh = drive => [
  ...new Set(
    drive.frames.map(({ telemetry }) => Math.round(telemetry.speedMps * 3.6))
  ),
];

describe('the fix badge', () => {
  it.each([
    [20, 'good'],
    [20.1, 'weak'],
    [null, 'weak'],
  ])('grades an accuracy of %p m as %s', (accuracyM, expected) => {
    const drive = startInjectedDrive();
    drive.feedFor(1, { accuracyM });
    expect(drive.getStatus().fix).toBe(expected);
  });

  it.each([
    [2.9, 'good'],
    [3.1, 'none'],
  ])('grades a fix that is %d s old as %s', (ageSec, expected) => {
    const drive = startInjectedDrive();
    drive.feedFor(0.5);
    drive.feedFor(ageSec - 0.5, { speedKmh: null });
    expect(drive.getStatus().fix).toBe(expected);
  });

  it('does not flicker when the accuracy keeps crossing the limit', () => {
    const drive = startConfirmedDrive();
    const grades = [25, 15, 25, 25, 15, 25, 15].map(accuracyM => {
      drive.feedFor(1, { accuracyM });
      return drive.getStatus().fix;
    });
    expect(new Set(grades)).toEqual(new Set(['good']));
  });

  it('turns weak when the accuracy stays poor', () => {
    const drive = startConfirmedDrive();
    drive.feedFor(3, { accuracyM: 25 });
    expect(drive.getStatus().fix).toBe('weak');
  });
});

describe('confirming a drive', () => {
  it.each([5, 50, 100])(
    'takes 10 s on the clock, at %d samples a second',
    sampleRateHz => {
      const drive = startInjectedDrive({ sampleRateHz });
      drive.feedFor(12, { speedKmh: 15 });
      expect(
        drive.frames.find(frame => frame.status.drivingConfirmed).timeMs
      ).toBe(10_000);
    }
  );

  it.each([{ speedKmh: 14.9 }, { speedKmh: 50, accuracyM: 21 }])(
    'never happens at %j',
    input => {
      const drive = startInjectedDrive();
      drive.feedFor(15, input);
      expect(drive.getStatus().drivingConfirmed).toBe(false);
    }
  );

  it.each([{ speedKmh: 12 }, { speedKmh: NaN }, { accuracyM: 30 }])(
    'starts again after one fix with %p',
    input => {
      const drive = startInjectedDrive();
      drive.feedFor(8, { speedKmh: 20 });
      drive.feedFor(1, input);
      drive.feedFor(9, { speedKmh: 20, accuracyM: 5 });
      expect(drive.getStatus().drivingConfirmed).toBe(false);
    }
  );

  it('is not completed by silence', () => {
    const drive = startInjectedDrive();
    drive.feedFor(8.5, { speedKmh: 20 });
    drive.feedFor(5, { speedKmh: null });
    expect(drive.getStatus().drivingConfirmed).toBe(false);
  });
});

describe('stopping', () => {
  it('dozes 60 s after the stop', () => {
    const drive = startConfirmedDrive();
    const stoppedAtMs = drive.getTimeMs();
    drive.feedFor(62, { speedKmh: 0 });
    expect(drive.frames.find(frame => frame.status.dozing).timeMs).toBe(
      stoppedAtMs + 60_000
    );
  });

  it.each([
    [8, true],
    [8.1, false],
  ])('after two fixes at %d km/h, dozing is %s', (speedKmh, expected) => {
    const drive = startConfirmedDrive({ sampleRateHz: 10 });
    drive.feedFor(61, { speedKmh: 0 });
    drive.feedFor(2, { speedKmh });
    expect(drive.getStatus().dozing).toBe(expected);
  });

  it('removes jitter from the speed while the phone is still', () => {
    const drive = startConfirmedDrive();
    drive.feedFor(5, { speedKmh: 0 });
    const speeds = [6, 16, 2, 7, 9, 4].flatMap(speedKmh => {
      drive.feedFor(1, { speedKmh });
      return getSpeedsKmh(drive);
    });
    expect(new Set(speeds)).toEqual(new Set([0]));
  });

  it('shows 0 within 3 s on a phone that sends no fixes while standing', () => {
    const drive = startLearnedDrive();
    drive.followSegments({ durationSec: 12, speedKmh: 4, accelerationG: 0.14 });
    drive.mapFix = () => null;
    drive.followSegments({ durationSec: 3, speedKmh: 0 });
    expect(drive.getTelemetry().speedMps).toBe(0);
    expect(drive.getStatus()).toMatchObject({ moving: false, locked: false });
  });

  it('holds the heading while standing', () => {
    const drive = startInjectedDrive();
    drive.feedFor(3, { speedKmh: 30, headingDeg: 350 });
    drive.feedFor(3, { speedKmh: 1, headingDeg: 120 });
    expect(drive.getTelemetry().headingDeg).toBe(350);
  });

  it('ends the drive after five minutes', () => {
    const drive = startConfirmedDrive({ sampleRateHz: 5 });
    const stoppedAtMs = drive.getTimeMs();
    drive.feedFor(302, { speedKmh: 0 });
    expect(
      drive.frames.find(frame => !frame.status.drivingConfirmed).timeMs
    ).toBe(stoppedAtMs + 300_000);
  });

  it('keeps the drive through a crawling jam', () => {
    const drive = startLearnedDrive({ sampleRateHz: 10 });
    for (let minute = 0; minute < 7; minute++) {
      drive.followSegments(
        { durationSec: 50, speedKmh: 0 },
        { durationSec: 10, speedKmh: 5 }
      );
    }
    expect(drive.getStatus().drivingConfirmed).toBe(true);
  });
});

describe('with no fix', () => {
  function startTunnelDrive(options) {
    const drive = startLearnedDrive(options);
    drive.car.setSignal('none');
    return drive;
  }

  it.each([0.008, 0.08])(
    'keeps the wheel and the lock through a tunnel that vibrates by %d g',
    vibrationG => {
      const drive = startTunnelDrive({ vibrationG });
      drive.followSegments({ durationSec: 90 });
      expect(drive.getTelemetry().speedMps).toBeNull();
      expect(drive.getStatus()).toMatchObject({
        fix: 'none',
        drivingConfirmed: true,
        locked: true,
        dozing: false,
      });
    }
  );

  it('goes on reacting', () => {
    const drive = startTunnelDrive();
    drive.followSegments(
      { durationSec: 20 },
      { durationSec: 3, lateralG: 0.4 }
    );
    expect(drive.takeEvents()).toContain('left');
  });

  it.each([0, 20])(
    'counts as stopped after 60 s still, on a grade of %d percent',
    gradePercent => {
      const drive = startTunnelDrive({ sampleRateHz: 20 });
      drive.followSegments({ durationSec: 70, speedKmh: 0, gradePercent });
      expect(drive.getStatus().locked).toBe(true);
      drive.followSegments({ durationSec: 12, gradePercent });
      expect(drive.getStatus()).toMatchObject({
        moving: false,
        locked: false,
        dozing: true,
      });
    }
  );

  it('counts as stopped in a car whose idle vibrates more than another’s cruise', () => {
    const drive = startInjectedDrive({ vibrationG: 0.04 });
    drive.feedFor(8);
    drive.feedFor(12, { speedKmh: 30 });
    drive.feedFor(65, { speedKmh: null });
    expect(drive.getStatus()).toMatchObject({ moving: false, locked: false });
  });
});

describe('a clock that jumps', () => {
  it.each([-3_600_000, 3_600_000])(
    'by %d ms loses neither the drive nor the mount',
    jumpMs => {
      const drive = startLearnedDrive({ mount: MOUNTS.reversed });
      const shiftTime = input => ({ ...input, timeMs: input.timeMs + jumpMs });
      drive.mapSample = shiftTime;
      drive.mapFix = shiftTime;
      drive.followSegments(
        { durationSec: 3 },
        { durationSec: 3, lateralG: 0.4 }
      );
      expect(drive.takeEvents()).toContain('left');
      expect(drive.getStatus()).toMatchObject({
        fix: 'good',
        drivingConfirmed: true,
        locked: true,
      });
    }
  );
});
