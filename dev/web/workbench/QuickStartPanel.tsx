// What a newcomer needs first: start a drive, stop it, and switch the buddy.

import { BUDDIES, BUDDY_IDS } from '@nodkin/mobile/src/buddies';
import { LOCK_SPEED_KMH } from '@nodkin/mobile/src/config/drive';
import {
  useAppDispatch,
  useAppSelector,
} from '@nodkin/mobile/src/hooks/useStore';
import { selectIsLocked } from '@nodkin/mobile/src/store/drive/driveSlice';
import { updateSettings } from '@nodkin/mobile/src/store/settings/settingsSlice';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';

import { ROUTES } from '../../simulator/routes';
import { Panel } from './controls';
import { enterMode } from './enterMode';
import { useSession } from './session';

export function QuickStartPanel() {
  const session = useSession();
  const { playback } = session;
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  const selectedBuddyId = useAppSelector(state => state.settings.buddyId);

  function startTownDrive() {
    enterMode(session, 'drive');
    playback.stopRecording();
    playback.car.followRoute(ROUTES.town);
  }

  function stopCar() {
    playback.stopRecording();
    playback.car.brakeToStop();
  }

  return (
    <Panel title="Start here">
      <div className="button-row quick-start">
        <button className="primary" onClick={startTownDrive}>
          <Play size={15} fill="currentColor" /> Take a drive
        </button>
        <button onClick={stopCar}>
          <Square size={13} fill="currentColor" /> Stop the car
        </button>
      </div>
      <p className="hint">
        Sets the app up and drives through town for three minutes, with sound.
      </p>
      <p className="lock-note" data-locked={isLocked}>
        {isLocked ? <Lock size={16} /> : <LockOpen size={16} />}
        <span>
          For safety, the app ignores taps above {LOCK_SPEED_KMH}&nbsp;km/h.
          Stop the car to use it.
        </span>
      </p>
      <div className="button-row buddies" role="group" aria-label="Buddy">
        {BUDDY_IDS.map(buddyId => (
          <button
            key={buddyId}
            aria-pressed={buddyId === selectedBuddyId}
            onClick={() => dispatch(updateSettings({ buddyId }))}
          >
            <i
              className="swatch"
              style={{ background: BUDDIES[buddyId].accent }}
            />
            {BUDDIES[buddyId].name}
          </button>
        ))}
      </div>
    </Panel>
  );
}
