// Connects the motion and location interfaces to the drive engine.

import { createNanoEvents } from 'nanoevents';

import {
  REST_SAMPLE_INTERVAL_MS,
  SAMPLE_INTERVAL_MS,
} from '../../config/drive';
import type { Device } from '../../device';
import type { LocationFix } from '../../device/location';
import type { MotionSample } from '../../device/motion';
import { createDriveEngine, type DriveEngine } from './driveEngine';
import {
  createSensorSubscriptions,
  type SensorName,
} from './sensorSubscriptions';
import {
  IDLE_STATUS,
  IDLE_TELEMETRY,
  type DriveEvent,
  type DrivePlan,
  type DriveStatus,
  type DriveTelemetry,
} from './types';

interface DriveServiceEvents {
  /** For each sample, and for any change between samples. */
  telemetry: (telemetry: DriveTelemetry) => void;
  event: (event: DriveEvent) => void;
  status: (status: DriveStatus) => void;
  sensorError: (sensor: SensorName) => void;
}

function hasChanged<Value extends object>(
  previous: Value,
  next: Value
): boolean {
  for (const key in next) {
    if (next[key] !== previous[key]) return true;
  }
  return false;
}

export function createDriveService(
  device: Pick<Device, 'clock' | 'location' | 'motion'>
) {
  const events = createNanoEvents<DriveServiceEvents>();
  const sensors = createSensorSubscriptions(device, {
    onSample: handleSample,
    onFix: handleFix,
    onTick: handleTick,
    onError: sensor => events.emit('sensorError', sensor),
  });
  let plan: DrivePlan = { mode: 'off', location: false, motion: false };
  let engine: DriveEngine | null = null;
  let status = IDLE_STATUS;
  let telemetry = IDLE_TELEMETRY;

  function getSampleIntervalMs(): number | null {
    if (engine === null || !plan.motion) return null;
    const isAtRest = plan.mode === 'auto' && engine.isAtRest();
    return isAtRest ? REST_SAMPLE_INTERVAL_MS : SAMPLE_INTERVAL_MS;
  }

  function readStatus(): DriveStatus {
    const engineStatus = engine?.getStatus() ?? IDLE_STATUS;
    // The doze at a stop applies only in Drive mode and on a confirmed drive.
    const canDoze = plan.mode === 'drive' || engineStatus.drivingConfirmed;
    return canDoze ? engineStatus : { ...engineStatus, dozing: false };
  }

  function publishState(hasNewSample = false): void {
    const nextTelemetry = engine?.getTelemetry() ?? IDLE_TELEMETRY;
    if (hasNewSample || hasChanged(telemetry, nextTelemetry)) {
      telemetry = nextTelemetry;
      events.emit('telemetry', telemetry);
    }
    const nextStatus = readStatus();
    if (hasChanged(status, nextStatus)) {
      status = nextStatus;
      events.emit('status', status);
    }
    sensors.setSampleInterval(getSampleIntervalMs());
  }

  function handleSample(sample: MotionSample): void {
    const driveEvents = engine?.addSample(sample) ?? [];
    publishState(true);
    if (plan.mode === 'drive' || status.drivingConfirmed) {
      driveEvents.forEach(event => events.emit('event', event));
    }
  }

  function handleFix(fix: LocationFix): void {
    engine?.addFix(fix);
    publishState();
  }

  function handleTick(): void {
    engine?.advanceTo(device.clock.getMonotonicMs());
    publishState();
  }

  function applyPlan(nextPlan: DrivePlan): void {
    const nowMs = device.clock.getMonotonicMs();
    if (nextPlan.mode === 'off') engine = null;
    else if (engine === null) engine = createDriveEngine(nowMs);
    else if (nextPlan.location && !plan.location) engine.resume(nowMs);
    // Time at rest in Auto would otherwise open Drive with the pet asleep.
    if (plan.mode === 'auto' && nextPlan.mode === 'drive') {
      engine?.restartDozeTimer();
    }
    plan = nextPlan;
    publishState();
    sensors.setLocationEnabled(engine !== null && plan.location);
  }

  /** Does nothing unless `status.canUnlock` is true. */
  function requestUnlock(): void {
    engine?.requestUnlock();
    publishState();
  }

  return { events, applyPlan, requestUnlock, getTelemetry: () => telemetry };
}
