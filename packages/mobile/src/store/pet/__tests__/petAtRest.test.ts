import { startPetRuntime } from '../../../../../../test/support/petRuntime';
import { MINUTE_MS } from '../../../config/units';
import { updateSettings } from '../../settings/settingsSlice';
import { recordInteraction, selectIsPetDozing } from '../petSlice';

const startStandBy = settings =>
  startPetRuntime({ mode: 'standby', ...settings });

/** Leaves the pet alone for 9 minutes at a time, and lists its whole pastimes. */
function recordPastimes(pet, roundCount) {
  const pastimes = [];
  for (let round = 0; round < roundCount; round += 1) {
    pet.store.dispatch(recordInteraction());
    pet.presentations.length = 0;
    pet.advanceTime(9 * MINUTE_MS);
    let current;
    for (const { pastimeId, timeMs } of pet.presentations) {
      if (pastimeId === current?.id) continue;
      if (current) current.endMs = timeMs;
      current = pastimeId && { id: pastimeId, startMs: timeMs };
      if (current) pastimes.push(current);
    }
  }
  return pastimes;
}

describe('pastimes', () => {
  it('start after 90 s of idle', async () => {
    const pet = await startStandBy();
    pet.advanceTime(89_999);
    expect(pet.getPresentation().pastimeId).toBeUndefined();
    pet.advanceTime(1);
    expect(pet.getPresentation().pastimeId).toBeDefined();
  });

  it('last 20 to 40 s', async () => {
    const durationsMs = recordPastimes(await startStandBy(), 20)
      .filter(({ endMs }) => endMs)
      .map(({ startMs, endMs }) => endMs - startMs);
    expect(durationsMs.length).toBeGreaterThan(60);
    expect(Math.min(...durationsMs)).toBeGreaterThanOrEqual(20_000);
    expect(Math.max(...durationsMs)).toBeLessThanOrEqual(40_000);
  });

  it('start 90 s after the previous one ends', async () => {
    const [first, second] = recordPastimes(await startStandBy(), 1);
    expect(second.startMs - first.endMs).toBe(90_000);
  });

  it('never repeat the previous one', async () => {
    const ids = recordPastimes(await startStandBy(), 40).map(({ id }) => id);
    expect(new Set(ids).size).toBe(15);
    expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
  });

  it('give way at once to a touch', async () => {
    const pet = await startStandBy();
    pet.advanceTime(95_000);
    pet.store.dispatch(recordInteraction());
    expect(pet.getPresentation()).toMatchObject({
      pastimeId: undefined,
      description: 'resting',
    });
  });

  it('do not start when switched off', async () => {
    expect(
      recordPastimes(await startStandBy({ pastimesEnabled: false }), 1)
    ).toEqual([]);
  });
});

describe('left alone', () => {
  it.each(['active', 'background'])(
    'the pet dozes after 10 minutes in the %s state',
    async state => {
      const pet = await startStandBy();
      pet.device.lifecycle.setState(state);
      pet.advanceTime(10 * MINUTE_MS - 1);
      expect(selectIsPetDozing(pet.store.getState())).toBe(false);
      pet.advanceTime(1);
      expect(selectIsPetDozing(pet.store.getState())).toBe(true);
    }
  );

  it('the pet makes no sound', async () => {
    const pet = await startStandBy();
    pet.advanceTime(20 * MINUTE_MS);
    expect(pet.voiceCues).toEqual([]);
  });

  it('the pet fidgets', async () => {
    const pet = await startStandBy();
    pet.advanceTime(80_000);
    const fidgets = pet.presentations.filter(
      ({ sequence }) => sequence.steps.length > 1
    );
    expect(fidgets.length).toBeGreaterThanOrEqual(3);
  });
});

it('wakes at a touch, and finishes stretching despite the tap', async () => {
  const pet = await startStandBy();
  pet.advanceTime(11 * MINUTE_MS);
  pet.store.dispatch(recordInteraction());
  pet.services.pet.handleTap();
  expect(pet.getPresentation().description).toBe('waking up');
});

it('switches buddy in the middle of a clip', async () => {
  const pet = await startStandBy();
  pet.services.pet.handleTap();
  pet.store.dispatch(updateSettings({ buddyId: 'neon' }));
  expect(pet.getPresentation()).toMatchObject({
    buddy: { name: 'Neon' },
    caption: 'Standing by',
  });
});
