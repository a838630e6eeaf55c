// The error that every failed database operation rejects with.

import type { StorageErrorCode } from './types';

export class StorageError extends Error {
  readonly errorCode: StorageErrorCode;

  constructor(errorCode: StorageErrorCode, message: string) {
    super(message);
    this.errorCode = errorCode;
  }
}

export function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  // Android passes on SQLite's message but not its result code.
  const message = String(error);
  if (/disk is full/i.test(message)) return new StorageError('full', message);
  return /malformed|not a database/i.test(message)
    ? new StorageError('damaged', message)
    : new StorageError('unavailable', message);
}

/**
 * Resolves to `fallback` if the database fails. The user still learns of the
 * failure, through `subscribeToErrors`. Other errors are rethrown.
 */
export async function withStorageFallback<Result>(
  fallback: Result,
  operation: () => Promise<Result>
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof StorageError) return fallback;
    throw error;
  }
}
