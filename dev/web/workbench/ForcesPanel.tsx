// What the drive engine makes of the sensors: its forces, events and status.

import { useAppSelector } from '@nodkin/mobile/src/hooks/useStore';
import { useCallback } from 'react';

import { Panel } from './controls';
import { FORCE_SERIES, startForcePlot } from './forcePlot';
import { useSession } from './session';

const STATUS_FLAGS = [
  { name: 'moving', label: 'Moving' },
  { name: 'locked', label: 'Locked' },
  { name: 'drivingConfirmed', label: 'Confirmed' },
  { name: 'dozing', label: 'Dozing' },
] as const;

export function ForcesPanel() {
  const session = useSession();
  const status = useAppSelector(state => state.drive);
  const attachPlot = useCallback(
    (container: HTMLDivElement) => startForcePlot(container, session),
    [session]
  );
  return (
    <Panel title="Drive engine">
      <ul className="status-flags">
        {STATUS_FLAGS.map(({ name, label }) => (
          <li
            key={name}
            data-on={status[name]}
            aria-label={`${label}: ${status[name] ? 'yes' : 'no'}`}
          >
            {label}
          </li>
        ))}
      </ul>
      <div
        ref={attachPlot}
        className="plot"
        role="img"
        aria-label="Plot of recent forces, thresholds and events"
      />
      <ul className="legend hint">
        {Object.values(FORCE_SERIES).map(({ label, color }) => (
          <li key={label}>
            <i className="swatch" style={{ background: color }} /> {label}
          </li>
        ))}
        <li>in g; thresholds dashed</li>
      </ul>
    </Panel>
  );
}
