// On-screen arrow keys for the simulated car, beside its true speed.

import { KMH_PER_MPS } from '@nodkin/mobile/src/config/units';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { useSession } from './session';
import { useArrowControls } from './useArrowControls';
import { usePolledValue } from './usePolledValue';

const ARROW_BUTTONS = [
  { key: 'ArrowUp', label: 'Accelerate', Icon: ArrowUp },
  { key: 'ArrowLeft', label: 'Steer left', Icon: ArrowLeft },
  { key: 'ArrowDown', label: 'Brake', Icon: ArrowDown },
  { key: 'ArrowRight', label: 'Steer right', Icon: ArrowRight },
];
const BUMP_G = 0.85;

export function DrivingPad() {
  const { car } = useSession().playback;
  const { pressedKeys, setKeyPressed } = useArrowControls();
  const speedKmh = usePolledValue(() =>
    Math.round(Math.abs(car.getState().speedMps) * KMH_PER_MPS)
  );
  return (
    <div className="two-columns">
      <div className="arrow-keys">
        {ARROW_BUTTONS.map(({ key, label, Icon }) => (
          <button
            key={key}
            aria-label={label}
            aria-keyshortcuts={key}
            aria-pressed={pressedKeys.includes(key)}
            title={label}
            style={{ gridArea: key }}
            onPointerDown={event => {
              event.currentTarget.setPointerCapture(event.pointerId);
              setKeyPressed(key, true);
            }}
            onLostPointerCapture={() => setKeyPressed(key, false)}
          >
            <Icon size={16} />
          </button>
        ))}
      </div>
      <div className="pad-notes">
        <p className="hint">
          Or hold the arrow keys. True speed: <b>{speedKmh} km/h</b>
        </p>
        <button onClick={() => car.hitBump(BUMP_G)}>Hit a bump</button>
      </div>
    </div>
  );
}
