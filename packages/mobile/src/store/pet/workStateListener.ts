// Follows the agents' most urgent state, slowly enough for each to be read.

import { MIN_WORK_STATE_DURATION_MS } from '../../config/pet';
import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import { selectUrgentWorkState } from '../agents/agentSelectors';
import { observeStore } from '../observeStore';
import type { ListenerContext } from '../types';
import { updatePetState } from './petSlice';

export function startWorkStateListener({
  store,
  device,
}: ListenerContext): Unsubscribe {
  const holdTimer = createRestartableTimer(device.clock);

  function updateWorkState(): void {
    const workState = selectUrgentWorkState(store.getState());
    if (workState === store.getState().pet.workState) return;
    if (holdTimer.isPending() && workState !== 'waiting_approval') return;
    if (workState !== null)
      holdTimer.start(MIN_WORK_STATE_DURATION_MS, updateWorkState);
    store.dispatch(updatePetState({ workState }));
  }

  return combineSubscriptions([
    observeStore(store, selectUrgentWorkState, updateWorkState),
    holdTimer.cancel,
  ]);
}
