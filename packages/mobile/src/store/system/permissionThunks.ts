// Reads and requests system permissions, and records the results.

import type {
  PermissionName,
  PermissionStatus,
} from '../../device/permissions';
import type { AppThunk } from '../types';
import { setPermissionStatus } from './systemSlice';

const PERMISSION_NAMES = ['location', 'notifications', 'localNetwork'] as const;

export function refreshPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await Promise.allSettled(
      PERMISSION_NAMES.map(async name => {
        const status = await device.permissions.getStatus(name);
        dispatch(setPermissionStatus({ name, status }));
      })
    );
  };
}

export function requestPermission(
  name: PermissionName
): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, { device }) => {
    const status = await device.permissions.requestAccess(name);
    dispatch(setPermissionStatus({ name, status }));
    return status;
  };
}
