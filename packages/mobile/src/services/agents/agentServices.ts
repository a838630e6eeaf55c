// Creates the services that talk to bridges.

import type { Device } from '../../device';
import type { HistoryServices } from '../history/historyServices';

// SCAFFOLD
export function createAgentServices(
  _device: Device,
  _history: HistoryServices
) {
  return {
    setEnabled(_isEnabled: boolean): void {},
  };
}
