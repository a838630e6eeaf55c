import { describe, expect, it } from 'vitest';

import { startSimulatedDrive } from '../../../test/support/testDrive';
import { MOUNTS } from '../mounts';
import { ROUTES } from '../routes';
import { createSimulatedCar } from '../simulatedCar';

function startCar(options = {}) {
  const samples = [];
  const fixes = [];
  const car = createSimulatedCar({
    onSample: sample => samples.push(sample),
    onFix: fix => fixes.push(fix),
    ...options,
  });
  return { car, samples, fixes };
}

it('emits the same output however the caller slices time', () => {
  const [whole, sliced] = [[5000], [7, 1234, 1235, 5000]].map(timesMs => {
    const { car, samples, fixes } = startCar();
    car.followRoute(ROUTES.town);
    timesMs.forEach(timeMs => car.advanceTo(timeMs));
    return { samples, fixes };
  });
  expect(sliced).toEqual(whole);
});

it('reports the speed late', () => {
  const { car, fixes } = startCar({ locationLagMs: 2000 });
  car.setControls({ throttle: 1 });
  car.advanceTo(3050);
  const earlierSpeedMps = car.getState().speedMps;
  car.advanceTo(5100);
  expect(fixes.at(-1).speedMps).toBeCloseTo(earlierSpeedMps, 0);
});

it('reads +1 g on z when the phone lies face up', () => {
  const { car, samples } = startCar({ mount: MOUNTS.flat });
  car.advanceTo(100);
  expect(samples[0].accelerationG.z).toBeCloseTo(1, 1);
});

it('leaves its route and stays stopped when told to', () => {
  const { car } = startCar();
  car.followRoute(ROUTES.town, { repeat: true });
  car.advanceTo(10_000);
  car.brakeToStop();
  car.advanceTo(30_000);
  expect(car.getState().speedMps).toBeCloseTo(0, 2);
});

it('emits nothing for skipped time', () => {
  const { car, samples, fixes } = startCar();
  car.skipTo(60_000);
  car.advanceTo(61_000);
  expect(fixes).toHaveLength(1);
  expect(samples[0].timeMs).toBeGreaterThan(60_000);
});

describe('the town drive', () => {
  it.each(Object.keys(MOUNTS))(
    'shows the wheel and then all five full events within 45 s, in mount %s',
    mountId => {
      const drive = startSimulatedDrive({ mount: MOUNTS[mountId] });
      drive.car.followRoute(ROUTES.town);
      drive.car.advanceTo(45_000);
      const confirmedAtMs = drive.frames.find(
        frame => frame.status.drivingConfirmed
      ).timeMs;
      const kinds = drive.events
        .filter(event => event.level === 'full' && event.timeMs > confirmedAtMs)
        .map(event => event.kind);
      expect(kinds).toEqual(['left', 'right', 'bump', 'accel', 'brake']);
      expect(drive.takeEvents()).toEqual(
        expect.arrayContaining(['gentle-left', 'gentle-right', 'gentle-bump'])
      );
    }
  );

  it('dozes once, and wakes', () => {
    const drive = startSimulatedDrive();
    drive.followSegments(...ROUTES.town.segments);
    const states = drive.frames.map(frame => frame.status.dozing);
    expect(
      states.filter((state, index) => state !== states[index - 1])
    ).toEqual([false, true, false]);
  });
});
