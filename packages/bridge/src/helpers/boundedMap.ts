// Keeps per-id state within a fixed amount of memory.

import { LRUCache } from 'lru-cache';

/** A map that evicts its least recently used entry beyond maxEntries. */
export function createBoundedMap<Value extends NonNullable<unknown>>(
  maxEntries: number
): LRUCache<string, Value> {
  // The `max` option would allocate every slot in advance.
  return new LRUCache({ maxSize: maxEntries, sizeCalculation: () => 1 });
}
