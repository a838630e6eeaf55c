import { startSensorFeed } from '../../../../../../dev/simulator/sensorFeed';
import {
  startCruising,
  startPetRuntime,
} from '../../../../../../test/support/petRuntime';
import { updateSettings } from '../../settings/settingsSlice';

const getFirstPose = presentation => presentation.sequence.steps[0].pose;

function hitBumps(pet, bumpCount) {
  for (let index = 0; index < bumpCount; index += 1) {
    pet.applyForce({ verticalG: 0.9 }, 60);
    pet.advanceTime(2500);
  }
}

it('looks expectant in Auto until the drive is confirmed', async () => {
  const pet = await startPetRuntime({ mode: 'auto' });
  startSensorFeed(pet.device, { speedKmh: 30 });
  pet.advanceTime(5000);
  expect(pet.getPresentation()).toMatchObject({
    description: 'expecting a drive',
    hasWheel: false,
  });
});

it('drops its pastime in Auto when the car starts to move', async () => {
  const pet = await startPetRuntime({ mode: 'auto' });
  pet.advanceTime(95_000);
  expect(pet.getPresentation().pastimeId).toBeDefined();
  startSensorFeed(pet.device, { speedKmh: 30 });
  pet.advanceTime(2000);
  expect(pet.getPresentation().pastimeId).toBeUndefined();
});

it('neither dozes nor wakes when Drive is chosen after a rest in Auto', async () => {
  const pet = await startPetRuntime({ mode: 'auto' });
  startSensorFeed(pet.device, { speedKmh: 0 });
  pet.advanceTime(70_000);
  pet.store.dispatch(updateSettings({ mode: 'drive' }));
  expect(pet.getPresentation().description).toBe('waiting for a drive');
});

it('greets a confirmed drive as it picks up the wheel', async () => {
  const pet = await startPetRuntime({ mode: 'auto' });
  startSensorFeed(pet.device, { speedKmh: 30 });
  pet.advanceTime(10_500);
  expect(pet.getPresentation()).toMatchObject({
    caption: 'Road trip!',
    hasWheel: true,
  });
  expect(pet.voiceCues).toEqual(['greeting']);
});

it.each([
  ['turning left', 'turn', { lateralG: 0.4 }, 700],
  ['turning right', 'turn', { lateralG: -0.4 }, 700],
  ['braking', 'brake', { longitudinalG: -0.5 }, 700],
  ['accelerating', 'accel', { longitudinalG: 0.4 }, 700],
  ['bouncing over a bump', 'bump', { verticalG: 0.9 }, 60],
])(
  'reacts by %s, with one %s line',
  async (description, cue, force, durationMs) => {
    const pet = await startCruising();
    pet.applyForce(force, durationMs);
    pet.advanceTime(200);
    expect(pet.getPresentation().description).toBe(description);
    pet.advanceTime(4000);
    expect(pet.voiceCues).toEqual([cue]);
  }
);

it('holds a reaction for as long as the force lasts', async () => {
  const pet = await startCruising();
  pet.applyForce({ lateralG: 0.4 }, 6000);
  expect(getFirstPose(pet.getPresentation()).swooshLeft).toBe(1);
  pet.advanceTime(2500);
  expect(pet.getPresentation().description).toBe('driving along');
});

it('returns to a held turn after a bump in the bend', async () => {
  const pet = await startCruising();
  pet.applyForce({ lateralG: 0.4 }, 1000);
  pet.applyForce({ lateralG: 0.4, verticalG: 0.9 }, 60);
  pet.applyForce({ lateralG: 0.4 }, 2500);
  expect(pet.presentations.slice(-2).map(({ caption }) => caption)).toEqual([
    'Boing!',
    'Turning left',
  ]);
});

it('keeps a gentle turn playing through a gentle bump', async () => {
  const pet = await startCruising();
  const events = [];
  pet.services.drive.events.on('event', event => events.push(event));
  pet.applyForce({ lateralG: 0.2 }, 1500);
  pet.applyForce({ lateralG: 0.2, verticalG: 0.35 }, 60);
  pet.applyForce({ lateralG: 0.2 }, 1500);
  expect(events.at(-1)).toMatchObject({ kind: 'bump', level: 'gentle' });
  expect(pet.presentations).toHaveLength(1);
});

it('makes one sound when a gentle turn grows into a full one', async () => {
  const pet = await startCruising();
  pet.applyForce({ lateralG: 0.2 }, 2000);
  pet.applyForce({ lateralG: 0.4 }, 1000);
  pet.advanceTime(4000);
  expect(pet.voiceCues).toEqual(['turn']);
});

it('keeps the caption through a gentle reaction', async () => {
  const pet = await startCruising();
  pet.applyForce({ lateralG: 0.2 }, 1000);
  expect(getFirstPose(pet.getPresentation()).swooshLeft).toBeGreaterThan(0);
  expect(pet.getPresentation().caption).toBe('Cruising along');
});

it('murmurs at most once a minute', async () => {
  const pet = await startCruising();
  for (let index = 0; index < 11; index += 1) {
    pet.applyForce({ lateralG: 0.2 }, 1500);
    pet.advanceTime(8500);
  }
  expect(pet.voiceCues).toEqual(['murmur', 'murmur']);
});

it('never plays the same variant twice running', async () => {
  const pet = await startCruising();
  hitBumps(pet, 12);
  const variants = pet.presentations
    .filter(({ caption }) => caption === 'Boing!')
    .map(({ sequence }) => sequence.steps.map(step => step.durationMs).join());
  expect(variants).toHaveLength(12);
  expect(
    variants.filter((variant, index) => variant === variants[index - 1])
  ).toEqual([]);
});

it('reacts in silence with reaction sounds off', async () => {
  const pet = await startCruising({ reactionSounds: false });
  pet.applyForce({ lateralG: 0.4 }, 1000);
  expect(pet.getPresentation().description).toBe('turning left');
  expect(pet.device.audio.playedSounds).toEqual([]);
});

it('gets dizzy from bends in quick succession', async () => {
  const pet = await startCruising();
  for (const lateralG of [0.4, -0.4, 0.4]) pet.applyForce({ lateralG }, 2000);
  pet.advanceTime(600);
  expect(pet.getPresentation().description).toBe('dizzy from the bends');
});

it('braces on a rough road, and relaxes after it', async () => {
  const pet = await startCruising();
  hitBumps(pet, 4);
  expect(pet.getPresentation().description).toBe('bracing on a rough road');
  pet.advanceTime(8000);
  expect(pet.getPresentation().description).toBe('driving along');
});

it('thins out its voice on a rough road', async () => {
  const pet = await startCruising();
  hitBumps(pet, 12);
  expect(pet.voiceCues).toEqual(['bump', 'bump', 'bump', 'bump']);
});

it('grows content on a long smooth stretch', async () => {
  const pet = await startCruising();
  pet.advanceTime(45_000);
  expect(pet.getPresentation().description).toBe('enjoying a smooth road');
});

it('wonders at a tunnel, still holding the wheel', async () => {
  const pet = await startCruising();
  pet.setInput({ speedKmh: null });
  pet.advanceTime(8000);
  expect(pet.getPresentation()).toMatchObject({
    caption: 'Ooh, a tunnel?',
    hasWheel: true,
  });
});

it('does not take a short gap in fixes for a tunnel', async () => {
  const pet = await startCruising();
  pet.setInput({ speedKmh: null });
  pet.advanceTime(5000);
  expect(pet.getPresentation().caption).toBe('Cruising along');
});

describe('at a stop', () => {
  async function stopCar(durationMs) {
    const pet = await startCruising();
    pet.setInput({ speedKmh: 0 });
    pet.advanceTime(durationMs);
    return pet;
  }

  it.each([
    [10, { caption: 'Looking around', hasWheel: true }],
    [59, { caption: 'Getting sleepy', hasWheel: true }],
    [60.1, { caption: 'Dozing', hasWheel: false }],
  ])('after %d s shows %j', async (seconds, expected) => {
    expect((await stopCar(1000 * seconds)).getPresentation()).toMatchObject(
      expected
    );
  });

  it('stretches awake and takes the wheel when the car moves', async () => {
    const pet = await stopCar(70_000);
    pet.setInput({ speedKmh: 20 });
    pet.advanceTime(1200);
    expect(pet.getPresentation()).toMatchObject({
      description: 'waking up',
      hasWheel: true,
    });
    expect(pet.voiceCues).toEqual(['yawn', 'wake']);
  });

  it('announces the arrival when the drive ends', async () => {
    expect((await stopCar(310_000)).voiceCues).toEqual(['yawn', 'arrive']);
  });

  it('starts no pastime', async () => {
    const pet = await stopCar(400_000);
    expect(pet.presentations.filter(({ pastimeId }) => pastimeId)).toEqual([]);
  });
});
