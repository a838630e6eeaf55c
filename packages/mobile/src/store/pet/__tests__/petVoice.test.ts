import {
  startCruising,
  startPetRuntime,
} from '../../../../../../test/support/petRuntime';
import { MINUTE_MS } from '../../../config/units';
import { playSoundscape } from '../../sound/soundThunks';
import { recordInteraction } from '../petSlice';

it.each([
  [{}, ['wake']],
  [{ sleepTimerMin: 15 }, []],
  [{ fadeWithDoze: true }, []],
])(
  'woken by a touch while Rain plays with %j, says %j',
  async (settings, expectedCues) => {
    const pet = await startPetRuntime({ mode: 'standby', ...settings });
    pet.store.dispatch(playSoundscape('rain'));
    await pet.device.clock.advanceTimeAsync(0);
    pet.advanceTime(10.5 * MINUTE_MS);
    pet.store.dispatch(recordInteraction());
    expect(pet.getPresentation().description).toBe('waking up');
    expect(pet.voiceCues).toEqual(expectedCues);
  }
);

it('makes one sound when a gentle bump grows into a full one', async () => {
  const pet = await startCruising();
  pet.applyForce({ verticalG: 0.35 }, 40);
  pet.advanceTime(100);
  pet.applyForce({ verticalG: 0.9 }, 60);
  pet.advanceTime(4000);
  expect(pet.voiceCues).toEqual(['bump']);
});
