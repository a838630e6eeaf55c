// Creates every service. Nothing starts until the store's listeners start it.

import type { Device } from '../device';
import { createAgentServices } from './agents/agentServices';
import { createDriveService } from './drive/driveService';
import { createHistoryServices } from './history/historyServices';
import { createPetDirector } from './pet/petDirector';
import { createSoundServices } from './sound/soundServices';

export function createServices(device: Device) {
  const history = createHistoryServices(device);
  const sound = createSoundServices(device);
  return {
    agents: createAgentServices(device, history),
    drive: createDriveService(device),
    history,
    pet: createPetDirector(device, sound.voice),
    sound,
  };
}

export type Services = ReturnType<typeof createServices>;
