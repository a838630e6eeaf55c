// A repeatable source of uniform numbers in [0, 1).

import seedrandom from 'seedrandom';

export function createSeededRandom(seed: number | string): () => number {
  return seedrandom.alea(String(seed));
}
