// The one place that starts and stops the sensors and the bridge link.

import type { Unsubscribe } from '../../device/subscription';
import {
  STOPPED_PLAN,
  type ServicePlan,
} from '../../services/modes/servicePlan';
import { observeStore } from '../observeStore';
import type { ListenerContext } from '../types';
import { selectServicePlan } from './modeSelectors';

export function startModeListener({
  store,
  services,
}: ListenerContext): Unsubscribe {
  function applyPlan(plan: ServicePlan) {
    services.drive.applyPlan(plan.drive);
    services.agents.setEnabled(plan.bridge);
  }

  const unsubscribe = observeStore(store, selectServicePlan, applyPlan);
  return () => {
    unsubscribe();
    applyPlan(STOPPED_PLAN);
  };
}
