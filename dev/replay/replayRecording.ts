// Runs the app's drive engine over a recording, as Drive mode would.

import { SECOND_MS } from '@nodkin/mobile/src/config/units';
import type { MotionSample } from '@nodkin/mobile/src/device/motion';
import { createDriveEngine } from '@nodkin/mobile/src/services/drive/driveEngine';
import type { DriveEvent } from '@nodkin/mobile/src/services/drive/types';
import Papa from 'papaparse';

import type { Recording } from './parseRecording';
import { createRecordingPlayer } from './recordingPlayer';

/** Such as "brake" or "gentle-left". */
export function formatEvent({ kind, level }: DriveEvent): string {
  return level === 'full' ? kind : `${level}-${kind}`;
}

/** Returns CSV text with one row for each motion sample. */
export function replayRecording(recording: Recording): string {
  const engine = createDriveEngine(recording.samples[0]?.timeMs ?? 0);
  const rows: Record<string, string | number | undefined>[] = [];

  function addRow(sample: MotionSample): void {
    const events = engine.addSample(sample);
    const telemetry = engine.getTelemetry();
    const status = engine.getStatus();
    rows.push({
      t: (sample.timeMs / SECOND_MS).toFixed(3),
      long_g: telemetry.longitudinalG.toFixed(4),
      lat_g: telemetry.lateralG.toFixed(4),
      confirmed: Number(status.drivingConfirmed),
      dozing: Number(status.dozing),
      locked: Number(status.locked),
      events: events.map(formatEvent).join(' '),
      vertical_g: telemetry.verticalG.toFixed(4),
      speed: telemetry.speedMps?.toFixed(2),
      heading: telemetry.headingDeg?.toFixed(1),
      fix: status.fix,
      moving: Number(status.moving),
    });
  }

  const sinks = { onSample: addRow, onFix: engine.addFix };
  createRecordingPlayer(recording, sinks).advanceTo(Infinity);
  return Papa.unparse(rows, { newline: '\n' });
}
