// Subscribes to one selected value of the store.

import type { Unsubscribe } from '../device/subscription';
import type { AppStore, RootState } from './types';

/** Calls `onChange` at once with `previous` undefined, then on each change. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value, previous: Value | undefined) => void
): Unsubscribe {
  let current = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const previous = current;
    current = selectValue(store.getState());
    if (current !== previous) onChange(current, previous);
  });
  onChange(current, undefined);
  return unsubscribe;
}
