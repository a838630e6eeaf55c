import { createManualClock } from '../../../../../../test/support/manualClock';
import {
  createRecordingAudio,
  createRecordingSpeech,
} from '../../../../../../test/support/recordingAudio';
import classicVoice from '../../../buddies/classic/voicePack.json';
import neonVoice from '../../../buddies/neon/voicePack.json';
import { createSoundServices } from '../soundServices';

const [turnLine] = classicVoice.turn;
const [brakeLine] = classicVoice.brake;
const [unloadedLine] = neonVoice.greeting;

async function startServices() {
  const clock = createManualClock();
  const audio = createRecordingAudio(clock);
  const speech = createRecordingSpeech();
  const services = createSoundServices({ audio, clock, speech });
  const onError = jest.fn();
  services.events.on('deviceError', onError);
  services.startAudioSession();
  services.voice.preloadLines(Object.values(classicVoice).flat());
  await clock.advanceTimeAsync(0);
  const getPlayerNames = (isIncluded = () => true) =>
    [...audio.players].filter(isIncluded).map(player => player.soundName);
  return {
    ...services,
    audio,
    clock,
    speech,
    onError,
    getLoadedNames: getPlayerNames,
    getStartedNames: () => getPlayerNames(player => player.isStarted),
  };
}

describe('a voice line', () => {
  it('starts synchronously if it is preloaded', async () => {
    const { voice, audio } = await startServices();
    expect(voice.playLine(turnLine)).toBe(true);
    expect(audio.playedSounds).toEqual([turnLine.soundName]);
  });

  it('loads on demand otherwise', async () => {
    const { voice, audio, clock } = await startServices();
    voice.playLine(unloadedLine);
    await clock.advanceTimeAsync(0);
    expect(audio.playedSounds).toEqual([unloadedLine.soundName]);
  });

  it('plays once at full gain, so the media volume sets its level', async () => {
    const { voice, audio } = await startServices();
    voice.playLine(turnLine);
    const player = [...audio.players].find(({ isStarted }) => isStarted);
    expect(player).toMatchObject({ volume: 1, loop: false });
  });

  it('is refused until the previous one has ended', async () => {
    const { voice, clock } = await startServices();
    voice.playLine(turnLine);
    clock.advanceTime(turnLine.durationMs - 1);
    expect(voice.playLine(brakeLine)).toBe(false);
    clock.advanceTime(1);
    expect(voice.playLine(brakeLine)).toBe(true);
  });

  it('stops the previous one when it interrupts', async () => {
    const { voice, getStartedNames } = await startServices();
    voice.playLine(turnLine);
    voice.playLine(brakeLine, { interrupt: true });
    expect(getStartedNames()).toEqual([brakeLine.soundName]);
  });

  it('never starts if it is interrupted while loading', async () => {
    const { voice, audio, clock } = await startServices();
    audio.faults.loadDelayMs = 100;
    voice.playLine(unloadedLine);
    voice.playLine(brakeLine, { interrupt: true });
    await clock.advanceTimeAsync(100);
    expect(audio.playedSounds).toEqual([brakeLine.soundName]);
  });

  it('is dropped if it takes seconds to load', async () => {
    const { voice, audio, clock } = await startServices();
    audio.faults.loadDelayMs = 3000;
    voice.playLine(unloadedLine);
    await clock.advanceTimeAsync(3000);
    expect(audio.playedSounds).toEqual([]);
  });
});

describe('the preloaded lines', () => {
  it('are the twelve driving reactions', async () => {
    const { getLoadedNames } = await startServices();
    const { turn, brake, accel, bump } = classicVoice;
    expect(getLoadedNames()).toEqual(
      [turn, brake, accel, bump].flat().map(line => line.soundName)
    );
  });

  it('are released for the next set, except one that is playing', async () => {
    const { voice, clock, getLoadedNames } = await startServices();
    voice.playLine(turnLine);
    voice.preloadLines([unloadedLine]);
    await clock.advanceTimeAsync(0);
    expect(getLoadedNames()).toEqual([
      turnLine.soundName,
      unloadedLine.soundName,
    ]);
  });

  it('load again on use after a failed preload, with no error', async () => {
    const { voice, audio, clock, onError } = await startServices();
    audio.faults.failsToLoad = true;
    voice.preloadLines([unloadedLine]);
    await clock.advanceTimeAsync(0);
    audio.faults.failsToLoad = false;
    voice.playLine(unloadedLine);
    await clock.advanceTimeAsync(0);
    expect(audio.playedSounds).toEqual([unloadedLine.soundName]);
    expect(onError).not.toHaveBeenCalled();
  });
});

describe('the alerts', () => {
  it('chime without cutting off a voice line', async () => {
    const { voice, alerts, clock, getStartedNames } = await startServices();
    voice.playLine(turnLine);
    alerts.playChime();
    await clock.advanceTimeAsync(0);
    expect(getStartedNames()).toEqual([turnLine.soundName, 'chime']);
  });

  it('say "Input needed"', async () => {
    const { alerts, speech } = await startServices();
    alerts.speakInputNeeded();
    expect(speech.spokenTexts).toEqual(['Input needed']);
  });
});

describe('a call', () => {
  it('cuts off the line that is playing', async () => {
    const { voice, audio, getStartedNames } = await startServices();
    voice.playLine(turnLine);
    audio.emitSessionEvent('callStarted');
    expect(getStartedNames()).toEqual([]);
  });

  it('refuses voice lines until it ends', async () => {
    const { voice, audio } = await startServices();
    audio.emitSessionEvent('callStarted');
    expect(voice.playLine(turnLine, { interrupt: true })).toBe(false);
    audio.emitSessionEvent('callEnded');
    expect(voice.playLine(turnLine)).toBe(true);
  });

  it('silences the chime and the speech', async () => {
    const { alerts, audio, speech, clock } = await startServices();
    audio.emitSessionEvent('callStarted');
    alerts.playChime();
    alerts.speakInputNeeded();
    await clock.advanceTimeAsync(0);
    expect([...audio.playedSounds, ...speech.spokenTexts]).toEqual([]);
  });
});

it.each([
  ['failsToPlay', turnLine],
  ['failsToLoad', unloadedLine],
])('reports a device that %s instead of throwing', async (fault, line) => {
  const { voice, audio, clock, onError } = await startServices();
  audio.faults[fault] = true;
  expect(voice.playLine(line)).toBe(true);
  await clock.advanceTimeAsync(0);
  expect(onError).toHaveBeenCalledTimes(1);
});
