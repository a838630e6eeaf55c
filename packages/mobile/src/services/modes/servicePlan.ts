// Decides which services run, from the mode, the permissions and the lifecycle.

import type { Mode } from '../../config/settings';
import type { DrivePlan } from '../drive/types';

export interface ServicePlanInput {
  mode: Mode;
  isOnboarded: boolean;
  isForeground: boolean;
  hasLocation: boolean;
  hasMotion: boolean;
}

export interface ServicePlan {
  drive: DrivePlan;
  bridge: boolean;
}

export const STOPPED_PLAN: ServicePlan = {
  drive: { mode: 'off', location: false, motion: false },
  bridge: false,
};

export function getServicePlan(input: ServicePlanInput): ServicePlan {
  const { mode, isOnboarded, isForeground, hasLocation, hasMotion } = input;
  if (!isOnboarded) return STOPPED_PLAN;
  const bridge = mode === 'auto' || mode === 'code';
  if (!hasLocation || mode === 'standby' || mode === 'code') {
    return { drive: STOPPED_PLAN.drive, bridge };
  }
  return {
    drive: { mode, location: isForeground, motion: isForeground && hasMotion },
    bridge,
  };
}
