import {
  startConfirmedDrive,
  startInjectedDrive,
  startLearnedDrive,
  startSimulatedDrive,
} from '../../../../../../test/support/testDrive';

describe('manoeuvres', () => {
  it('fires once for a long bend', () => {
    const drive = startConfirmedDrive();
    drive.feedFor(20, { lateralG: 0.4 });
    drive.feedFor(5);
    expect(drive.takeEvents()).toEqual(['left']);
  });

  it.each([
    [0.23, ['left']],
    [0.18, ['left', 'left']],
  ])(
    'after a dip to %d g between two peaks, has fired %j',
    (dipG, expected) => {
      const drive = startConfirmedDrive();
      for (const lateralG of [0.4, dipG, 0.4]) drive.feedFor(2, { lateralG });
      expect(drive.takeEvents()).toEqual(expected);
    }
  );

  it('does not cool a right turn with a left one', () => {
    const drive = startConfirmedDrive();
    drive.feedFor(0.7, { lateralG: 0.4 });
    drive.feedFor(0.7, { lateralG: -0.4 });
    expect(drive.takeEvents()).toEqual(['left', 'right']);
  });

  it('lets a gentle event grow into the full one at once', () => {
    const drive = startConfirmedDrive();
    drive.feedFor(0.4, { longitudinalG: -0.22 });
    drive.feedFor(0.3, { longitudinalG: -0.5 });
    expect(drive.takeEvents()).toEqual(['gentle-brake', 'brake']);
  });

  it('cools the gentle level after a full event', () => {
    const drive = startConfirmedDrive();
    drive.feedFor(0.3, { longitudinalG: 0.5 });
    drive.feedFor(0.6);
    drive.feedFor(0.6, { longitudinalG: 0.22 });
    expect(drive.takeEvents()).toEqual(['accel']);
  });

  it('starts a turn’s hold only when the cooldown has ended', () => {
    const drive = startConfirmedDrive();
    drive.feedFor(0.6, { lateralG: 0.4 });
    drive.feedFor(0.6);
    drive.feedFor(3, { lateralG: 0.4 });
    const [first, second] = drive.events;
    expect(second.timeMs - first.timeMs).toBe(1500 + 500);
  });

  it('reports a force that is too small for any event', () => {
    const drive = startConfirmedDrive();
    drive.feedFor(1, { lateralG: 0.08 });
    expect(drive.getTelemetry().lateralG).toBeCloseTo(0.08, 2);
    expect(drive.takeEvents()).toEqual([]);
  });

  it('reacts from the first metre, before a fix shows any speed', () => {
    const drive = startSimulatedDrive();
    drive.followSegments(
      { durationSec: 5 },
      { durationSec: 0.7, speedKmh: 50, accelerationG: 0.45 }
    );
    expect(drive.getTelemetry().speedMps).toBe(0);
    expect(drive.takeEvents()).toContain('accel');
  });

  it('only sways while dozing', () => {
    const drive = startConfirmedDrive();
    drive.feedFor(61, { speedKmh: 0 });
    drive.feedFor(1, { longitudinalG: 0.4 });
    expect(drive.getTelemetry().longitudinalG).toBeCloseTo(0.4, 1);
    expect(drive.takeEvents()).toEqual([]);
  });
});

describe('bumps', () => {
  it('takes a pothole for a bump, never a brake', () => {
    const drive = startConfirmedDrive();
    drive.feedFor(0.18, { verticalG: 0.8, longitudinalG: -0.7 });
    drive.feedFor(2);
    expect(drive.takeEvents()).toEqual(['bump']);
  });

  it('finds a spike of a single sample', () => {
    const drive = startConfirmedDrive();
    drive.feedFor(0.02, { verticalG: -0.6 });
    drive.feedFor(1);
    expect(drive.takeEvents()).toEqual(['bump']);
  });

  it('finds a bump after which the mount rings sideways', () => {
    const drive = startConfirmedDrive({ vibrationG: 0.03 });
    drive.feedFor(0.02, { verticalG: 0.7 });
    drive.feedFor(0.02, { verticalG: -0.35, lateralG: 0.6 });
    drive.feedFor(1);
    expect(drive.takeEvents()).toEqual(['bump']);
  });

  it('fires once for two axles over one ridge', () => {
    const drive = startLearnedDrive();
    drive.followSegments(
      { durationSec: 0.3, bumpG: 0.8 },
      { durationSec: 2, bumpG: 0.8 }
    );
    expect(drive.takeEvents()).toEqual(['bump']);
  });

  it.each([
    ['smooth', 0.02, ['gentle-bump']],
    ['rough', 0.13, []],
  ])(
    'judges a small jolt against a %s road’s own vibration',
    (_, vibrationG, expected) => {
      const drive = startConfirmedDrive({ vibrationG });
      drive.feedFor(0.02, { verticalG: 0.32 });
      drive.feedFor(1);
      expect(drive.takeEvents()).toEqual(expected);
    }
  );

  it('ignores a door slam at a stop', () => {
    const drive = startInjectedDrive();
    drive.feedFor(5);
    drive.feedFor(0.08, { verticalG: 0.7, lateralG: 0.8, longitudinalG: 0.5 });
    drive.feedFor(2);
    expect(drive.takeEvents()).toEqual([]);
  });

  it('ignores a door slam in a garage, where the speed is unknown', () => {
    const drive = startLearnedDrive();
    drive.car.setSignal('none');
    drive.followSegments(
      { durationSec: 25, speedKmh: 0 },
      { durationSec: 2, bumpG: 0.8 }
    );
    expect(drive.takeEvents()).toEqual([]);
  });
});
