import { startSensorFeed } from '../../../../../../dev/simulator/sensorFeed';
import {
  createLocationStandIn,
  createMotionStandIn,
} from '../../../../../../dev/standIns/sensors';
import { createManualClock } from '../../../../../../test/support/manualClock';
import { createDriveService } from '../driveService';
import { IDLE_STATUS } from '../types';

const OFF_PLAN = { mode: 'off', location: false, motion: false };

function startService(planChanges = {}) {
  const clock = createManualClock();
  const device = {
    clock,
    motion: createMotionStandIn(),
    location: createLocationStandIn(),
  };
  const service = createDriveService(device);
  const plan = { mode: 'drive', location: true, motion: true, ...planChanges };
  const statuses = [];
  const eventKinds = [];
  service.events.on('status', status => statuses.push(status));
  service.events.on('event', event => eventKinds.push(event.kind));
  service.applyPlan(plan);
  return {
    ...device,
    service,
    plan,
    statuses,
    eventKinds,
    getStatus: () => statuses.at(-1),
    getIntervalsMs: () =>
      [...device.motion.subscribers].map(({ intervalMs }) => intervalMs),
    feedFor(durationSec, input = {}) {
      const feed = startSensorFeed(device, input);
      clock.advanceTime(durationSec * 1000);
      feed.stopFeed();
    },
    leaveAppFor(durationSec) {
      service.applyPlan({ ...plan, location: false, motion: false });
      clock.advanceTime(durationSec * 1000);
      service.applyPlan(plan);
    },
  };
}

describe('subscriptions', () => {
  it('keeps them when the same plan is applied again', () => {
    const { service, plan, motion, location } = startService();
    const [motionSubscriber] = motion.subscribers;
    const [locationSubscriber] = location.subscribers;
    service.applyPlan({ ...plan });
    expect([...motion.subscribers, ...location.subscribers]).toEqual([
      motionSubscriber,
      locationSubscriber,
    ]);
  });

  it.each(['off', 'drive'])(
    'leaves no sensor or timer behind when paused in mode %s',
    mode => {
      const { service, motion, location, clock } = startService();
      service.applyPlan({ ...OFF_PLAN, mode });
      expect([
        motion.subscribers.size,
        location.subscribers.size,
        clock.countTimers(),
      ]).toEqual([0, 0, 0]);
    }
  );

  it('ends the drive and the lock when turned off', () => {
    const drive = startService();
    drive.feedFor(11, { speedKmh: 50 });
    drive.service.applyPlan(OFF_PLAN);
    expect(drive.getStatus()).toEqual(IDLE_STATUS);
  });

  it.each([
    [59, false],
    [62, true],
  ])(
    '%d s after Auto at rest changes to Drive, dozing is %s',
    (durationSec, expected) => {
      const drive = startService({ mode: 'auto' });
      drive.feedFor(120, { speedKmh: 0 });
      drive.service.applyPlan({ ...drive.plan, mode: 'drive' });
      drive.feedFor(durationSec);
      expect(drive.getStatus().dozing).toBe(expected);
    }
  );

  it('keeps the drive from Drive to Auto', () => {
    const drive = startService();
    drive.feedFor(11, { speedKmh: 50 });
    drive.service.applyPlan({ ...drive.plan, mode: 'auto' });
    expect(drive.getStatus().drivingConfirmed).toBe(true);
  });

  it.each([
    ['auto', 200],
    ['drive', 20],
  ])('samples at rest in %s every %d ms', (mode, expected) => {
    const drive = startService({ mode });
    drive.feedFor(12);
    expect(drive.getIntervalsMs()).toEqual([expected]);
  });

  it('returns to the full rate when the phone moves', () => {
    const drive = startService({ mode: 'auto' });
    drive.feedFor(12);
    drive.feedFor(0.4, { longitudinalG: 0.1 });
    expect(drive.getIntervalsMs()).toEqual([20]);
  });
});

describe('reporting', () => {
  it.each([
    ['drive', 3, ['left']],
    ['auto', 3, []],
    ['auto', 11, ['left']],
  ])(
    'in %s, a turn %d s into a drive fires %j',
    (mode, durationSec, expected) => {
      const drive = startService({ mode });
      drive.feedFor(durationSec, { speedKmh: 30 });
      drive.feedFor(1, { speedKmh: 30, lateralG: 0.4 });
      expect(drive.eventKinds).toEqual(expected);
    }
  );

  it('reports moving while Auto waits for the confirmation', () => {
    const drive = startService({ mode: 'auto' });
    drive.feedFor(3, { speedKmh: 30 });
    expect(drive.getStatus()).toMatchObject({
      moving: true,
      drivingConfirmed: false,
    });
  });

  it('emits no status while cruising', () => {
    const drive = startService();
    drive.feedFor(11, { speedKmh: 50 });
    const statusCount = drive.statuses.length;
    drive.feedFor(20, { speedKmh: 60, lateralG: 0.1 });
    expect(drive.statuses).toHaveLength(statusCount);
  });
});

describe('without motion', () => {
  it('confirms a drive on speed alone', () => {
    const drive = startService({ motion: false });
    drive.feedFor(10, { speedKmh: 36 });
    expect(drive.getStatus().drivingConfirmed).toBe(true);
  });

  it('dozes for the length of a stop on speed alone', () => {
    const drive = startService({ motion: false });
    drive.feedFor(10, { speedKmh: 36 });
    drive.feedFor(60, { speedKmh: 0 });
    expect(drive.getStatus().dozing).toBe(true);
    drive.feedFor(1, { speedKmh: 10 });
    expect(drive.getStatus().dozing).toBe(false);
  });

  it('emits the speed, and then that it is unknown', () => {
    const drive = startService({ motion: false });
    const speeds = [];
    drive.service.events.on('telemetry', ({ speedMps }) =>
      speeds.push(speedMps)
    );
    drive.feedFor(2, { speedKmh: 36 });
    drive.feedFor(4, { speedKmh: null });
    expect(speeds).toEqual([10, null]);
  });

  it('can be unlocked by hand once the fix is lost', () => {
    const drive = startService({ motion: false });
    drive.feedFor(2, { speedKmh: 36 });
    drive.feedFor(4, { speedKmh: null });
    drive.service.requestUnlock();
    expect(drive.getStatus().locked).toBe(false);
  });
});

describe('returning from the background', () => {
  it.each([
    [300, true],
    [301, false],
  ])('after %d s, drivingConfirmed is %s', (durationSec, expected) => {
    const drive = startService();
    drive.feedFor(11, { speedKmh: 50 });
    drive.leaveAppFor(durationSec);
    expect(drive.getStatus().drivingConfirmed).toBe(expected);
  });

  it.each([30, 3600])(
    'keeps the lock after %d s, until fixes show a stop',
    durationSec => {
      const drive = startService();
      drive.feedFor(11, { speedKmh: 50 });
      drive.leaveAppFor(durationSec);
      drive.feedFor(10, { speedKmh: null });
      expect(drive.getStatus()).toMatchObject({ locked: true, fix: 'none' });
      drive.feedFor(2, { speedKmh: 0 });
      expect(drive.getStatus().locked).toBe(false);
    }
  );

  it('does not count the absence toward a doze', () => {
    const drive = startService();
    drive.feedFor(10, { speedKmh: 0 });
    drive.leaveAppFor(120);
    drive.feedFor(2, { speedKmh: null });
    expect(drive.getStatus().dozing).toBe(false);
  });

  it.each([
    [2.9, null, true],
    [3, null, false],
    [0, 0, false],
  ])(
    'after %d s of speed %p, awaitingFix is %s',
    (durationSec, speedKmh, expected) => {
      const drive = startService({ mode: 'auto' });
      drive.feedFor(5);
      drive.leaveAppFor(30);
      drive.feedFor(durationSec, { speedKmh });
      expect(drive.getStatus().awaitingFix).toBe(expected);
    }
  );
});
