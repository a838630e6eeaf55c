// Tracks the lifecycle state and the sensors, and reads the permissions on each
// return to the app.

import { STARTUP_QUERY_TIMEOUT_MS } from '../../config/startup';
import type { Unsubscribe } from '../../device/subscription';
import { awaitWithTimeout } from '../../helpers/awaitWithTimeout';
import { showError } from '../notices/noticesSlice';
import type { ListenerContext } from '../types';
import { refreshPermissions } from './permissionThunks';
import { setLifecycleState, setMotionCapabilities } from './systemSlice';

/** On failure the sensors count as present, so that a drive still tries them. */
async function loadMotionCapabilities({ store, device }: ListenerContext) {
  try {
    const capabilities = await awaitWithTimeout(
      device.motion.getCapabilities(),
      device.clock,
      STARTUP_QUERY_TIMEOUT_MS
    );
    store.dispatch(setMotionCapabilities(capabilities));
  } catch {
    store.dispatch(
      showError('The motion sensors did not answer. Drive may show speed only.')
    );
  }
}

export async function startSystemListener(
  context: ListenerContext
): Promise<Unsubscribe> {
  const { store, device } = context;
  store.dispatch(setLifecycleState(device.lifecycle.getState()));
  const unsubscribe = device.lifecycle.subscribe(state => {
    store.dispatch(setLifecycleState(state));
    if (state !== 'background') void store.dispatch(refreshPermissions());
  });
  await Promise.all([
    loadMotionCapabilities(context),
    store.dispatch(refreshPermissions()),
  ]);
  return unsubscribe;
}
