// Confines a feature's failure to that feature.

import type { AppStore } from '../types';
import { showError } from './noticesSlice';

/** If `operation` throws, shows `message` and returns undefined. */
export function runWithErrorNotice<Result>(
  store: AppStore,
  message: string,
  operation: () => Result
): Result | undefined {
  try {
    return operation();
  } catch (error) {
    console.error(message, error);
    store.dispatch(showError(message));
    return undefined;
  }
}
