// Where the pet reacts, holds the wheel and starts pastimes, by mode.

import { startSensorFeed } from '../../../../../../dev/simulator/sensorFeed';
import {
  startCruising,
  startPetRuntime,
} from '../../../../../../test/support/petRuntime';
import {
  createTestDevice,
  startTestRuntime,
} from '../../../../../../test/support/testRuntime';
import { MINUTE_MS } from '../../../config/units';

it('reacts in Drive before it has the wheel', async () => {
  const pet = await startPetRuntime({ mode: 'drive' });
  const feed = startSensorFeed(pet.device, { speedKmh: 30 });
  pet.advanceTime(3000);
  feed.setInput({ lateralG: 0.4 });
  pet.advanceTime(1000);
  expect(pet.getPresentation()).toMatchObject({
    description: 'turning left',
    hasWheel: false,
  });
});

it.each(['auto', 'drive'])(
  'starts no pastime while cruising in %s',
  async mode => {
    const pet = await startCruising({ mode, motionConsent: false });
    pet.advanceTime(2 * MINUTE_MS);
    expect(pet.presentations.some(({ pastimeId }) => pastimeId)).toBe(false);
  }
);

it('still has the wheel after 4 minutes in the background', async () => {
  const pet = await startCruising({ mode: 'auto' });
  pet.device.lifecycle.setState('background');
  pet.advanceTime(4 * MINUTE_MS);
  pet.device.lifecycle.setState('active');
  expect(pet.getPresentation().hasWheel).toBe(true);
});

it('starts no pastime in Drive while location is denied', async () => {
  const device = createTestDevice();
  device.permissions.statuses.location = 'denied';
  const { services } = await startTestRuntime({ mode: 'drive' }, device);
  device.clock.advanceTime(95_000);
  expect(services.pet.getPresentation().pastimeId).toBeUndefined();
});
