// Connects the motion and location interfaces to the drive engine.

import { createNanoEvents } from 'nanoevents';

import type { Device } from '../../device';
import type {
  DriveEvent,
  DrivePlan,
  DriveStatus,
  DriveTelemetry,
} from './types';

interface DriveServiceEvents {
  telemetry: (telemetry: DriveTelemetry) => void;
  event: (event: DriveEvent) => void;
  status: (status: DriveStatus) => void;
}

// SCAFFOLD
export function createDriveService(_device: Device) {
  const events = createNanoEvents<DriveServiceEvents>();
  return {
    events,
    applyPlan(_plan: DrivePlan): void {},
    requestUnlock(): void {},
  };
}
