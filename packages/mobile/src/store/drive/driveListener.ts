// Copies the drive service's status into the store.

import type { Unsubscribe } from '../../device/subscription';
import type { ListenerContext } from '../types';
import { setDriveStatus } from './driveSlice';

export function startDriveListener({
  store,
  services,
}: ListenerContext): Unsubscribe {
  return services.drive.events.on('status', status =>
    store.dispatch(setDriveStatus(status))
  );
}
