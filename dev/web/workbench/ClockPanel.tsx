// Skips the app's clock ahead.

import { MINUTE_MS, SECOND_MS } from '@nodkin/mobile/src/config/units';
import { format } from 'date-fns/format';

import { Panel } from './controls';
import { useSession } from './session';
import { usePolledValue } from './usePolledValue';

const SKIP_DURATIONS_MS = {
  '10 s': 10 * SECOND_MS,
  '1 min': MINUTE_MS,
  '5 min': 5 * MINUTE_MS,
  '15 min': 15 * MINUTE_MS,
};

export function ClockPanel() {
  const { clock } = useSession().device;
  const timeText = usePolledValue(() => format(clock.getEpochMs(), 'HH:mm:ss'));
  return (
    <Panel title="Clock">
      <div className="button-row">
        {Object.entries(SKIP_DURATIONS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => clock.skipAhead(durationMs)}>
            +{label}
          </button>
        ))}
      </div>
      <p className="hint">
        The phone’s time is <b>{timeText}</b>. Timers fire and the car drives on
        through a skip.
      </p>
    </Panel>
  );
}
