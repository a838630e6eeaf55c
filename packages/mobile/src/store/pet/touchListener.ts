// Tracks whether the screen was touched within RECENT_TOUCH_MS.

import { RECENT_TOUCH_MS } from '../../config/display';
import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import { observeStore } from '../observeStore';
import type { ListenerContext } from '../types';
import { selectInteractionCount, updatePetState } from './petSlice';

export function startTouchListener({
  store,
  device,
}: ListenerContext): Unsubscribe {
  const timer = createRestartableTimer(device.clock);
  return combineSubscriptions([
    observeStore(store, selectInteractionCount, () =>
      timer.start(RECENT_TOUCH_MS, () =>
        store.dispatch(updatePetState({ hasRecentTouch: false }))
      )
    ),
    timer.cancel,
  ]);
}
