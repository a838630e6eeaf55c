// Tells a tunnel from the short gap in fixes that often follows a stop.

import { TUNNEL_DELAY_MS } from '../../config/pet';
import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import { observeStore } from '../observeStore';
import type { ListenerContext, RootState } from '../types';
import { updatePetState } from './petSlice';

const selectIsMovingWithoutFix = ({ drive }: RootState) =>
  drive.moving && drive.fix === 'none';

export function startTunnelListener({
  store,
  device,
}: ListenerContext): Unsubscribe {
  const timer = createRestartableTimer(device.clock);
  return combineSubscriptions([
    observeStore(store, selectIsMovingWithoutFix, isMovingWithoutFix => {
      if (isMovingWithoutFix) {
        timer.start(TUNNEL_DELAY_MS, () =>
          store.dispatch(updatePetState({ isInTunnel: true }))
        );
      } else {
        timer.cancel();
        store.dispatch(updatePetState({ isInTunnel: false }));
      }
    }),
    timer.cancel,
  ]);
}
