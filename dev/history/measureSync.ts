// Syncs a whole archive to a new device, and prints how long the app's own code
// ran between calls to SQLite and the cloud, which a phone runs on other threads.

import { mapValues, sum } from 'es-toolkit';

import { createMemoryCloud } from '../standIns/memoryCloud';
import { fillArchive } from './fillArchive';
import { createNodeHistory, openConnection } from './nodeHistory';

export interface SyncMeasurement {
  longestMs: number;
  totalMs: number;
}

const durationsMs: number[] = [];
let resumedAtMs = 0;

/** Wraps each method so that the time inside it is not counted. */
function excludeFromTiming<Adapter extends object>(adapter: Adapter): Adapter {
  return mapValues(adapter, method => async (...args: unknown[]) => {
    durationsMs.push(performance.now() - resumedAtMs);
    const result = await (method as (...args: unknown[]) => unknown)(...args);
    resumedAtMs = performance.now();
    return result;
  }) as Adapter;
}

const phoneConnection = await openConnection();
const tabletConnection = await openConnection();
await fillArchive(createNodeHistory(phoneConnection), Number(process.argv[2]));

const cloud = excludeFromTiming(createMemoryCloud());
resumedAtMs = performance.now();
for (const connection of [phoneConnection, tabletConnection]) {
  await createNodeHistory(excludeFromTiming(connection), cloud).syncOrThrow();
}

const measurement: SyncMeasurement = {
  longestMs: durationsMs.reduce((longest, ms) => Math.max(longest, ms)),
  totalMs: sum(durationsMs),
};
console.log(JSON.stringify(measurement));
