// The real runtime, with a record of what the pet presents and says.

import { startSensorFeed } from '../../dev/simulator/sensorFeed';
import { startTestRuntime } from './testRuntime';

export function observePet({ services, device }) {
  const presentations = [];
  const voiceCues = [];
  services.pet.events.on('presentation', presentation =>
    presentations.push({
      ...presentation,
      timeMs: device.clock.getMonotonicMs(),
    })
  );
  services.pet.events.on('speech', ({ soundName }) =>
    voiceCues.push(soundName.split('_')[1])
  );
  return {
    presentations,
    voiceCues,
    getPresentation: services.pet.getPresentation,
  };
}

export async function startPetRuntime(settings) {
  const runtime = await startTestRuntime(settings);
  return {
    ...runtime,
    ...observePet(runtime),
    advanceTime: runtime.device.clock.advanceTime,
  };
}

/** A confirmed drive at 50 km/h, past the greeting, with empty records. */
export async function startCruising(settings = {}) {
  const pet = await startPetRuntime({ mode: 'drive', ...settings });
  const { setInput } = startSensorFeed(pet.device, { speedKmh: 50 });
  pet.advanceTime(13_000);
  pet.presentations.length = 0;
  pet.voiceCues.length = 0;
  return {
    ...pet,
    setInput,
    applyForce(force, durationMs) {
      setInput(force);
      pet.advanceTime(durationMs);
      setInput({ lateralG: 0, longitudinalG: 0, verticalG: 0 });
    },
  };
}
