// The pet while the screen is off and the drive engine is paused.

import {
  startCruising,
  startPetRuntime,
} from '../../../../../../test/support/petRuntime';
import { HOUR_MS, MINUTE_MS } from '../../../config/units';
import { playSoundscape } from '../../sound/soundThunks';

async function startParkedAfterDrive(settings = {}) {
  const pet = await startCruising({ mode: 'auto', ...settings });
  pet.setInput({ speedKmh: 0 });
  pet.advanceTime(20_000);
  return pet;
}

it.each([
  ['in Auto', () => startPetRuntime({ mode: 'auto', fadeWithDoze: true })],
  ['in Drive', () => startPetRuntime({ mode: 'drive', fadeWithDoze: true })],
  ['just after parking', () => startParkedAfterDrive({ fadeWithDoze: true })],
])('dozes and fades Rain out %s', async (_, startPet) => {
  const pet = await startPet();
  pet.store.dispatch(playSoundscape('rain'));
  await pet.device.clock.advanceTimeAsync(1000);
  pet.device.lifecycle.setState('background');
  pet.advanceTime(9 * MINUTE_MS);
  expect(pet.device.audio.getPlayingLoops()).not.toEqual([]);
  pet.advanceTime(3 * MINUTE_MS);
  expect(pet.device.audio.getPlayingLoops()).toEqual([]);
});

it('does not announce the arrival on a return long after the drive', async () => {
  const pet = await startParkedAfterDrive();
  pet.device.lifecycle.setState('background');
  pet.advanceTime(HOUR_MS);
  pet.device.lifecycle.setState('active');
  expect(pet.store.getState().drive.drivingConfirmed).toBe(false);
  expect(pet.voiceCues).toEqual([]);
});
