// Tracks the lifecycle state, and reads the permissions on each return.

import type { Unsubscribe } from '../../device/subscription';
import type { ListenerContext } from '../types';
import { refreshPermissions } from './permissionThunks';
import { setLifecycleState, setMotionCapabilities } from './systemSlice';

export async function startSystemListener({
  store,
  device,
}: ListenerContext): Promise<Unsubscribe> {
  store.dispatch(setMotionCapabilities(await device.motion.getCapabilities()));
  await store.dispatch(refreshPermissions());
  store.dispatch(setLifecycleState(device.lifecycle.getState()));
  return device.lifecycle.subscribe(state => {
    store.dispatch(setLifecycleState(state));
    if (state === 'active') void store.dispatch(refreshPermissions());
  });
}
