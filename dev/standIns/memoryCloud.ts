import type { CloudStore } from '@nodkin/mobile/src/device/cloud';

// SCAFFOLD
export function createMemoryCloud(): CloudStore {
  return { getAvailability: () => Promise.resolve('available') };
}
