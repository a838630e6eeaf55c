// Times drowsiness, and the doze of a pet that is left alone. The drive engine
// times the doze on the road.

import { DOZE_DELAY_MS } from '../../config/drive';
import { DROWSY_LEAD_MS, IDLE_DOZE_MS } from '../../config/pet';
import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import { selectLatestOutcome } from '../agents/agentSelectors';
import {
  selectIsAwaitingConfirmation,
  selectIsDriveActivity,
} from '../modes/modeSelectors';
import { observeStore } from '../observeStore';
import { selectIsSleepSession } from '../sound/soundSelectors';
import { selectIsForeground } from '../system/systemSlice';
import type { ListenerContext, RootState } from '../types';
import { selectInteractionCount, updatePetState } from './petSlice';

type DozeRule = 'none' | 'stoppedCar' | 'idle';

function selectDozeRule(state: RootState): DozeRule {
  // The drive engine is paused in the background, so it cannot time the doze.
  if (selectIsDriveActivity(state) && selectIsForeground(state))
    return state.drive.moving ? 'none' : 'stoppedCar';
  // While the user is falling asleep to a soundscape, only a touch counts.
  if (selectIsSleepSession(state)) return 'idle';
  const isBusy =
    state.pet.workState !== null || selectIsAwaitingConfirmation(state);
  return isBusy ? 'none' : 'idle';
}

export function startDozeListener({
  store,
  device,
}: ListenerContext): Unsubscribe {
  const drowsyTimer = createRestartableTimer(device.clock);
  const dozeTimer = createRestartableTimer(device.clock);

  function cancelTimers(): void {
    drowsyTimer.cancel();
    dozeTimer.cancel();
  }

  function restartTimers(): void {
    cancelTimers();
    const rule = selectDozeRule(store.getState());
    const delayMs = rule === 'idle' ? IDLE_DOZE_MS : DOZE_DELAY_MS;
    if (rule !== 'none') {
      drowsyTimer.start(delayMs - DROWSY_LEAD_MS, () =>
        store.dispatch(updatePetState({ isDrowsy: true }))
      );
    }
    if (rule === 'idle') {
      dozeTimer.start(delayMs, () =>
        store.dispatch(updatePetState({ isIdleTimedOut: true }))
      );
    }
    const idleDozeAtMs =
      rule === 'idle' ? device.clock.getMonotonicMs() + delayMs : null;
    store.dispatch(
      updatePetState({ idleDozeAtMs, isDrowsy: false, isIdleTimedOut: false })
    );
  }

  return combineSubscriptions([
    observeStore(store, selectDozeRule, restartTimers),
    observeStore(store, selectInteractionCount, restartTimers),
    observeStore(store, selectLatestOutcome, () => {
      if (!selectIsSleepSession(store.getState())) restartTimers();
    }),
    cancelTimers,
  ]);
}
