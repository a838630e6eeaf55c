// With no fix, a car that vibrates no more than when it stood may still be moving.

import {
  startInjectedDrive,
  startLearnedDrive,
} from '../../../../../../test/support/testDrive';

it('keeps the lock through over 60 s of sustained force', () => {
  const drive = startInjectedDrive();
  drive.feedFor(8);
  drive.feedFor(12, { speedKmh: 30 });
  drive.feedFor(70, { speedKmh: null, lateralG: 0.25 });
  expect(drive.frames.every(frame => frame.status.locked)).toBe(true);
});

it('keeps the lock through over 60 s of slow turning, as on a spiral ramp', () => {
  const drive = startLearnedDrive({ vibrationG: 0, sampleRateHz: 20 });
  // The yaw is used only once bends have verified the gyroscope.
  for (const lateralG of [-0.22, 0.22, -0.22, 0.22]) {
    drive.followSegments({ durationSec: 4, lateralG });
  }
  drive.car.setSignal('none');
  drive.followSegments({ durationSec: 85, speedKmh: 15, lateralG: 0.08 });
  expect(drive.frames.every(frame => frame.status.locked)).toBe(true);
});
