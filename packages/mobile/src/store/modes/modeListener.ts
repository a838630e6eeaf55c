// The only module that starts and stops the sensors and the bridge link.

import type { Unsubscribe } from '../../device/subscription';
import {
  type ServicePlan,
  STOPPED_PLAN,
} from '../../services/modes/servicePlan';
import { runWithErrorNotice } from '../notices/runWithErrorNotice';
import { observeStore } from '../observeStore';
import type { ListenerContext } from '../types';
import { selectServicePlan } from './modeSelectors';

export function startModeListener({
  store,
  services,
}: ListenerContext): Unsubscribe {
  function applyPlan(plan: ServicePlan) {
    runWithErrorNotice(store, 'Nodkin cannot sense the drive right now.', () =>
      services.drive.applyPlan(plan.drive)
    );
    runWithErrorNotice(
      store,
      'Nodkin cannot reach your computers right now.',
      () => services.agents.setEnabled(plan.bridge)
    );
  }

  const unsubscribe = observeStore(store, selectServicePlan, applyPlan);
  return () => {
    unsubscribe();
    applyPlan(STOPPED_PLAN);
  };
}
