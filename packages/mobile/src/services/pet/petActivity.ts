// What the pet is doing, as a pure function of the app's state.

import type { WORK_CLIPS } from '../../buddies/sharedClips/deskClips';
import type { DriveStatus } from '../drive/types';

export type WorkActivity = keyof typeof WORK_CLIPS;

export type PetActivity =
  | WorkActivity
  | 'idle'
  | 'dozing'
  | 'parked'
  | 'expectant'
  | 'cruising'
  | 'stopped'
  | 'tunnel'
  | 'worriedOnRoad';

export interface PetActivityInput {
  /** In Drive mode, or in Auto on a confirmed drive. */
  isDriveActivity: boolean;
  isAwaitingConfirmation: boolean;
  drive: Pick<DriveStatus, 'drivingConfirmed' | 'moving' | 'dozing'>;
  isInTunnel: boolean;
  isIdleTimedOut: boolean;
  workState: WorkActivity | null;
}

function getRoadActivity({
  drive,
  isInTunnel,
  workState,
}: PetActivityInput): PetActivity {
  if (workState === 'waiting_approval') return 'worriedOnRoad';
  if (drive.dozing) return 'dozing';
  if (!drive.drivingConfirmed) return drive.moving ? 'expectant' : 'parked';
  if (!drive.moving) return 'stopped';
  return isInTunnel ? 'tunnel' : 'cruising';
}

export function getPetActivity(input: PetActivityInput): PetActivity {
  if (input.isIdleTimedOut) return 'dozing';
  if (input.isDriveActivity) return getRoadActivity(input);
  return (
    input.workState ?? (input.isAwaitingConfirmation ? 'expectant' : 'idle')
  );
}
