// Creates the services that store, archive and sync agent sessions.

import type { Device } from '../../device';

// SCAFFOLD
export function createHistoryServices(_device: Device) {
  return {};
}

export type HistoryServices = ReturnType<typeof createHistoryServices>;
