// Copies the animator's signals, which it updates in place.

import type { Signal, Signals } from '@nodkin/mobile/src/animation/signals';

/** On Node 20 a spread of this object takes longer than the animation itself. */
export function copySignals(signals: Signals): Signals {
  const copy = {} as Signals;
  for (const name of Object.keys(signals) as Signal[])
    copy[name] = signals[name];
  return copy;
}
