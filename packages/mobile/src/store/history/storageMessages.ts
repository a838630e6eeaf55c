// What the user is told when the database fails.

import type { StorageErrorCode } from '../../services/history/types';

export const STORAGE_MESSAGES = {
  full: 'Your phone is out of space, so history is not being saved. Free up some space.',
  damaged:
    'The history file is damaged, so history may not be saved. The file has been kept. Reinstall Nodkin to start a new one.',
  newer:
    'Your history was saved by a newer version of Nodkin, and has been kept. Update the app to open it.',
  unavailable:
    'History could not be read or saved. Close Nodkin and open it again.',
} as const satisfies Record<StorageErrorCode, string>;
