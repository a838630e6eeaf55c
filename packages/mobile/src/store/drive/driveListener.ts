// Copies the drive service's status into the store, and reports its errors.

import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import type { SensorName } from '../../services/drive/sensorSubscriptions';
import { showError } from '../notices/noticesSlice';
import { refreshPermissions } from '../system/permissionThunks';
import type { ListenerContext } from '../types';
import { setDriveStatus } from './driveSlice';

const MOTION_ERROR_TEXT =
  'The motion sensor isn’t responding, so your buddy can’t feel the road. Speed still works.';

export function startDriveListener({
  store,
  services,
}: ListenerContext): Unsubscribe {
  let hasShownMotionError = false;

  function handleSensorError(sensor: SensorName): void {
    if (sensor === 'location') {
      // The screens explain a revoked permission or switched-off location.
      void store.dispatch(refreshPermissions());
    } else if (!hasShownMotionError) {
      hasShownMotionError = true;
      store.dispatch(showError(MOTION_ERROR_TEXT));
    }
  }

  const { events } = services.drive;
  return combineSubscriptions([
    events.on('status', status => store.dispatch(setDriveStatus(status))),
    events.on('sensorError', handleSensorError),
  ]);
}
