import { MOUNTS } from '../../../../../../dev/simulator/mounts';
import {
  startLearnedDrive,
  startSimulatedDrive,
} from '../../../../../../test/support/testDrive';
import { addScaled, scaleVector } from '../vector';

function getSine({ timeMs }, frequencyHz) {
  return Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000);
}

function addFootsteps(sample) {
  const factor = 1 + 0.6 * getSine(sample, 2);
  return {
    ...sample,
    accelerationG: scaleVector(sample.accelerationG, factor),
  };
}

function swingPhone(drive, amplitudeDeg, segment = {}) {
  for (let index = 0; index < 12; index++) {
    const angleDeg = index % 2 === 0 ? amplitudeDeg : -amplitudeDeg;
    drive.car.setMount({
      yawDeg: 0,
      tiltDeg: 35 + angleDeg,
      rollDeg: angleDeg,
    });
    drive.followSegments({ durationSec: 1.5, ...segment });
  }
}

describe('fires nothing', () => {
  it('in a passenger’s hand', () => {
    const drive = startLearnedDrive();
    swingPhone(drive, 10);
    expect(drive.takeEvents()).toEqual([]);
  });

  it.each([12, 25, 60])(
    'while the mount is tilted by %d degrees on the move',
    angleDeg => {
      const drive = startLearnedDrive();
      drive.car.setMount({
        ...MOUNTS.portrait,
        tiltDeg: MOUNTS.portrait.tiltDeg + angleDeg,
      });
      drive.followSegments({ durationSec: 15 });
      expect(drive.takeEvents()).toEqual([]);
    }
  );

  it('while a phone with no gyroscope is turned to landscape on the move', () => {
    const drive = startLearnedDrive({ gyroscope: 'none' });
    drive.car.setMount(MOUNTS.landscape);
    drive.followSegments({ durationSec: 15 });
    expect(drive.takeEvents()).toEqual([]);
  });

  it.each(['good', 'none'])(
    'when picked up from a desk, with gyroscope: %s',
    gyroscope => {
      const drive = startSimulatedDrive({ mount: MOUNTS.flat, gyroscope });
      drive.followSegments({ durationSec: 10 });
      swingPhone(drive, 12);
      expect(drive.takeEvents()).toEqual([]);
    }
  );

  it.each(['good', 'none'])(
    'in a walker’s pocket, with gyroscope: %s',
    gyroscope => {
      const drive = startSimulatedDrive({ gyroscope, startSpeedKmh: 4.5 });
      drive.mapSample = addFootsteps;
      swingPhone(drive, 15);
      expect(drive.takeEvents()).toEqual([]);
    }
  );

  it('when dropped', () => {
    const drive = startLearnedDrive();
    for (const [durationSec, factor] of [
      [0.3, 0.02],
      [0.06, 5],
      [5, 1],
    ]) {
      drive.mapSample = sample => ({
        ...sample,
        accelerationG: scaleVector(sample.accelerationG, factor),
      });
      drive.followSegments({ durationSec });
    }
    expect(drive.takeEvents()).toEqual([]);
  });
});

describe('on a mount that rattles', () => {
  function startRattlingDrive(frequencyHz) {
    const drive = startSimulatedDrive({ startSpeedKmh: 50 });
    const amplitudeG = { x: 0.4, y: 0.6, z: 0.5 };
    drive.mapSample = sample => ({
      ...sample,
      accelerationG: addScaled(
        sample.accelerationG,
        amplitudeG,
        getSine(sample, frequencyHz)
      ),
    });
    drive.followSegments({ durationSec: 20 });
    return drive;
  }

  it.each([4, 9, 21])('fires nothing at %d Hz', frequencyHz => {
    expect(startRattlingDrive(frequencyHz).takeEvents()).toEqual([]);
  });

  it('still senses a turn', () => {
    const drive = startRattlingDrive(9);
    drive.followSegments({ durationSec: 3, lateralG: -0.42 });
    expect(drive.takeEvents()).toContain('right');
  });
});

describe('at a stop', () => {
  function startStoppedDrive(signal = 'good') {
    const drive = startLearnedDrive();
    drive.car.setSignal(signal);
    drive.followSegments({ durationSec: 20, speedKmh: 0 });
    return drive;
  }

  it.each(['good', 'none'])(
    'ends the drive when the phone is carried away, with fix: %s',
    signal => {
      const drive = startStoppedDrive(signal);
      drive.mapSample = addFootsteps;
      swingPhone(drive, 15, { speedKmh: 4 });
      expect(drive.getStatus().drivingConfirmed).toBe(false);
    }
  );

  it('does not take a swivel of the mount for a pull-away', () => {
    const drive = startStoppedDrive();
    drive.car.setMount({ yawDeg: 50, tiltDeg: 7, rollDeg: 0 });
    drive.followSegments({ durationSec: 10 });
    expect(drive.frames.some(frame => frame.status.locked)).toBe(false);
  });

  it('keeps the drive when the phone is only held', () => {
    const drive = startStoppedDrive();
    swingPhone(drive, 15);
    expect(drive.getStatus()).toMatchObject({
      drivingConfirmed: true,
      locked: false,
    });
  });
});
