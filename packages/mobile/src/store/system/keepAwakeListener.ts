// Keeps the screen on for Home and for an approval, until the pet has dozed for
// KEEP_AWAKE_DOZE_TIMEOUT_MS with no drive and no connected computer.

import { KEEP_AWAKE_DOZE_TIMEOUT_MS } from '../../config/display';
import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import {
  selectHasConnectedHost,
  selectPendingRequestCount,
} from '../agents/agentSelectors';
import { runWithErrorNotice } from '../notices/runWithErrorNotice';
import { observeStore } from '../observeStore';
import { selectIsPetDozing } from '../pet/petSlice';
import type { ListenerContext, RootState } from '../types';
import { selectIsForeground } from './systemSlice';

// Android drops the flag with its activity, so it is set again on each return
// to the foreground.
const selectNeedsScreen = (state: RootState) =>
  selectIsForeground(state) &&
  (state.system.isHomeFocused || selectPendingRequestCount(state) > 0);

const selectIsDormant = (state: RootState) =>
  selectIsPetDozing(state) &&
  !state.drive.drivingConfirmed &&
  !selectHasConnectedHost(state);

export function startKeepAwakeListener({
  store,
  device,
}: ListenerContext): Unsubscribe {
  const dozeTimer = createRestartableTimer(device.clock);
  let hasTimedOut = false;

  function setKeepAwake(isEnabled: boolean) {
    runWithErrorNotice(store, 'Nodkin cannot keep the screen on.', () =>
      device.keepAwake.setEnabled(isEnabled)
    );
  }

  function updateKeepAwake() {
    setKeepAwake(selectNeedsScreen(store.getState()) && !hasTimedOut);
  }

  function handleDormantChange(isDormant: boolean) {
    dozeTimer.cancel();
    hasTimedOut = false;
    updateKeepAwake();
    if (!isDormant) return;
    dozeTimer.start(KEEP_AWAKE_DOZE_TIMEOUT_MS, () => {
      hasTimedOut = true;
      updateKeepAwake();
    });
  }

  return combineSubscriptions([
    observeStore(store, selectNeedsScreen, updateKeepAwake),
    observeStore(store, selectIsDormant, handleDormantChange),
    dozeTimer.cancel,
    () => setKeepAwake(false),
  ]);
}
