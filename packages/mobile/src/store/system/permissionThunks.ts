// Reads and requests system permissions, and records the results.

import { STARTUP_QUERY_TIMEOUT_MS } from '../../config/startup';
import type {
  PermissionName,
  PermissionStatus,
} from '../../device/permissions';
import { awaitWithTimeout } from '../../helpers/awaitWithTimeout';
import { showError } from '../notices/noticesSlice';
import type { AppThunk } from '../types';
import { setPermissionStatus } from './systemSlice';

/** A status that cannot be read keeps its last value. */
function refreshPermission(name: PermissionName): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    try {
      const status = await awaitWithTimeout(
        device.permissions.getStatus(name),
        device.clock,
        STARTUP_QUERY_TIMEOUT_MS
      );
      dispatch(setPermissionStatus({ name, status }));
    } catch {
      dispatch(showError('Nodkin could not check its permissions.'));
    }
  };
}

/**
 * Resolves once location is known. Nothing waits for the other two, because
 * reading the local network's status is slow on iOS.
 */
export function refreshPermissions(): AppThunk<Promise<void>> {
  return dispatch => {
    void dispatch(refreshPermission('notifications'));
    void dispatch(refreshPermission('localNetwork'));
    return dispatch(refreshPermission('location'));
  };
}

/** Resolves to the status afterwards, which a failed request leaves unchanged. */
export function requestPermission(
  name: PermissionName
): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, getState, { device }) => {
    try {
      const status = await device.permissions.requestAccess(name);
      dispatch(setPermissionStatus({ name, status }));
    } catch {
      dispatch(
        showError(
          'Nodkin could not ask for permission. Allow it in system settings.'
        )
      );
    }
    return getState().system.permissions[name];
  };
}

export function openSystemSettings(
  name?: PermissionName
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    try {
      await device.permissions.openSystemSettings(name);
    } catch {
      dispatch(
        showError(
          'System settings did not open. Open them yourself and choose Nodkin.'
        )
      );
    }
  };
}

/** Shows the system's prompt if it has not been answered, or else its settings. */
export function changePermission(name: PermissionName): AppThunk {
  return (dispatch, getState) => {
    if (getState().system.permissions[name] === 'undetermined') {
      void dispatch(requestPermission(name));
    } else {
      void dispatch(openSystemSettings(name));
    }
  };
}
