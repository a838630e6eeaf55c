import { MOUNTS } from '../../../../../../dev/simulator/mounts';
import {
  startInjectedDrive,
  startLearnedDrive,
  startSimulatedDrive,
} from '../../../../../../test/support/testDrive';

const SLALOM = [
  { durationSec: 4, lateralG: 0.24 },
  { durationSec: 4, lateralG: -0.24 },
  { durationSec: 3 },
];

/** Drives a left bend and a brake, and returns the full events that they fire. */
function probeAxes(drive) {
  drive.takeEvents();
  drive.followSegments(
    { durationSec: 1.5, lateralG: 0.45 },
    { durationSec: 1.5 },
    { durationSec: 1, speedKmh: 0, accelerationG: 0.5 }
  );
  return drive.takeEvents().filter(name => !name.startsWith('gentle'));
}

describe('learning the mount', () => {
  it.each(['portrait', 'landscape', 'flat', 'upsideDown'])(
    'assumes the usual forward for a %s phone until it has learned',
    mountId => {
      const drive = startSimulatedDrive({
        mount: MOUNTS[mountId],
        startSpeedKmh: 50,
      });
      drive.followSegments(
        { durationSec: 6 },
        { durationSec: 1, speedKmh: 0, accelerationG: 0.5 }
      );
      expect(drive.takeEvents()).toContain('brake');
    }
  );

  it.each(['good', 'unusable', 'none'])(
    'learns a reversed mount with gyroscope: %s',
    gyroscope => {
      const drive = startSimulatedDrive({ mount: MOUNTS.reversed, gyroscope });
      drive.followSegments(
        { durationSec: 3 },
        { durationSec: 10, speedKmh: 50, accelerationG: 0.2 }
      );
      expect(probeAxes(drive)).toEqual(['left', 'brake']);
    }
  );

  it('never takes the first pull-away in a reversed mount for a brake', () => {
    const drive = startSimulatedDrive({ mount: MOUNTS.reversed });
    drive.followSegments(
      { durationSec: 5 },
      { durationSec: 8, speedKmh: 70, accelerationG: 0.24 }
    );
    expect(drive.takeEvents()).toEqual(['gentle-accel']);
  });

  it('recovers when the app opens in the middle of a hard bend', () => {
    const drive = startSimulatedDrive({
      mount: MOUNTS.angled,
      startSpeedKmh: 60,
    });
    drive.followSegments({ durationSec: 5, lateralG: 0.5 }, { durationSec: 5 });
    expect(drive.takeEvents().join()).not.toMatch(/right|brake/);
    expect(probeAxes(drive)).toEqual(['left', 'brake']);
  });

  it('is not misled by reversing out of a drive', () => {
    const drive = startSimulatedDrive();
    drive.followSegments(
      { durationSec: 5 },
      { durationSec: 6, speedKmh: -11, accelerationG: 0.14 },
      { durationSec: 3, speedKmh: 0, accelerationG: 0.12 },
      { durationSec: 1.5, speedKmh: 50, accelerationG: 0.23 }
    );
    expect(drive.takeEvents()).toEqual(['gentle-accel']);
  });

  it('learns through fixes that lag, repeat and jump', () => {
    const drive = startSimulatedDrive({
      mount: MOUNTS.reversed,
      locationLagMs: 2100,
    });
    const fixes = [];
    drive.mapFix = fix => {
      const index = fixes.push(fix) - 1;
      if (index === 14) return { ...fix, speedMps: fix.speedMps - 8 };
      return { ...fixes[index - (index % 2)], timeMs: fix.timeMs };
    };
    drive.followSegments(
      { durationSec: 5 },
      { durationSec: 14, speedKmh: 50, accelerationG: 0.2 }
    );
    expect(probeAxes(drive)).toEqual(['left', 'brake']);
  });

  it('learns from a pull-away with no fix at all', () => {
    const drive = startSimulatedDrive({
      mount: MOUNTS.reversed,
      gyroscope: 'none',
    });
    drive.car.setSignal('none');
    drive.followSegments(
      { durationSec: 8 },
      { durationSec: 12, speedKmh: 50, accelerationG: 0.2 }
    );
    expect(probeAxes(drive)).toEqual(['left', 'brake']);
  });

  it('learns from the yaw when the fixes carry no heading', () => {
    const drive = startSimulatedDrive({
      mount: MOUNTS.reversed,
      startSpeedKmh: 50,
    });
    drive.mapFix = fix => ({ ...fix, headingDeg: null });
    drive.followSegments({ durationSec: 4 }, ...SLALOM);
    expect(probeAxes(drive)).toEqual(['left', 'brake']);
  });

  it('keeps the mount through four minutes in the background', () => {
    const drive = startLearnedDrive({ mount: MOUNTS.reversed });
    const absenceMs = 240_000;
    const shiftTime = input => ({ ...input, timeMs: input.timeMs + absenceMs });
    drive.mapSample = shiftTime;
    drive.mapFix = shiftTime;
    drive.engine.resume(drive.getTimeMs() + absenceMs);
    expect(probeAxes(drive)).toEqual(['left', 'brake']);
  });

  it('keeps forward through five minutes of straight road', () => {
    const drive = startLearnedDrive({
      mount: MOUNTS.reversed,
      sampleRateHz: 15,
    });
    drive.followSegments({ durationSec: 300 });
    expect(probeAxes(drive)).toEqual(['left', 'brake']);
  });
});

describe('gravity', () => {
  it.each(['good', 'none'])(
    'does not absorb a minute-long bend, with fix: %s',
    signal => {
      const drive = startLearnedDrive();
      drive.followSegments({ durationSec: 60, lateralG: 0.4, signal });
      expect(drive.getTelemetry().lateralG).toBeCloseTo(0.4, 1);
    }
  );

  it('does not absorb a soft bend in a tunnel at the start of a drive', () => {
    const drive = startInjectedDrive();
    drive.feedFor(2, { speedKmh: 50 });
    drive.feedFor(20, { speedKmh: null, lateralG: 0.18 });
    expect(drive.getTelemetry().lateralG).toBeCloseTo(0.18, 1);
  });

  it('does not absorb a long brake', () => {
    const drive = startSimulatedDrive({ startSpeedKmh: 140 });
    drive.followSegments(
      { durationSec: 10 },
      { durationSec: 15, speedKmh: 0, accelerationG: 0.22 }
    );
    expect(drive.getTelemetry().longitudinalG).toBeCloseTo(-0.22, 1);
  });

  it.each(['good', 'none'])(
    'does not take a long 1 g corner for a moved phone, with gyroscope: %s',
    gyroscope => {
      const drive = startLearnedDrive({ gyroscope });
      drive.followSegments({ durationSec: 15, lateralG: 1 });
      const forces = drive.frames
        .slice(75)
        .map(frame => frame.telemetry.lateralG);
      expect(Math.min(...forces)).toBeGreaterThan(0.85);
    }
  );

  it('senses no acceleration on a steep hill', () => {
    const drive = startLearnedDrive();
    drive.followSegments({ durationSec: 30, gradePercent: 18 });
    expect(drive.getTelemetry().longitudinalG).toBeCloseTo(0, 1);
    expect(drive.takeEvents()).toEqual([]);
  });
});

describe('a moved phone', () => {
  const TURNED = { ...MOUNTS.portrait, yawDeg: 90 };

  it.each([
    ['laid flat', MOUNTS.reversed],
    ['turned about the vertical', TURNED],
  ])('is right at once after being %s, with a gyroscope', (_, mount) => {
    const drive = startLearnedDrive();
    drive.car.setMount(mount);
    drive.followSegments({ durationSec: 10 });
    expect(probeAxes(drive)).toEqual(['left', 'brake']);
  });

  it.each([
    ['laid flat', MOUNTS.reversed],
    ['turned about the vertical', TURNED],
  ])('learns again after being %s, with no gyroscope', (_, mount) => {
    const drive = startLearnedDrive({ gyroscope: 'none' });
    drive.followSegments(...SLALOM, ...SLALOM);
    drive.car.setMount(mount);
    drive.followSegments({ durationSec: 6 }, ...SLALOM);
    expect(probeAxes(drive)).toEqual(['left', 'brake']);
  });

  it('remembers the mount that it is put back into', () => {
    const drive = startLearnedDrive({
      mount: MOUNTS.reversed,
      gyroscope: 'none',
    });
    for (const mount of [MOUNTS.portrait, MOUNTS.reversed]) {
      drive.car.setMount(mount);
      drive.followSegments({ durationSec: 12 });
    }
    expect(probeAxes(drive)).toEqual(['left', 'brake']);
  });
});
