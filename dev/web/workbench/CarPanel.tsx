// The simulated car: its routes, manual controls, mount and location signal.

import { useAppSelector } from '@nodkin/mobile/src/hooks/useStore';
import type { FixQuality } from '@nodkin/mobile/src/services/drive/types';
import { selectServicePlan } from '@nodkin/mobile/src/store/modes/modeSelectors';
import { mapValues } from 'es-toolkit';
import { useState } from 'react';

import { MOUNTS, type MountId } from '../../simulator/mounts';
import { ROUTES } from '../../simulator/routes';
import { Panel, SelectField } from './controls';
import { DrivingPad } from './DrivingPad';
import { useSession } from './session';

const MOUNT_LABELS = mapValues(MOUNTS, mount => mount.label);
const SIGNAL_LABELS = { good: 'Good', weak: 'Weak', none: 'None' };

export function CarPanel() {
  const { car, stopRecording } = useSession().playback;
  const isSensing = useAppSelector(
    state => selectServicePlan(state).drive.location
  );
  const [mountId, setMountId] = useState<MountId>('portrait');
  const [signal, setSignal] = useState<FixQuality>('good');
  return (
    <Panel title="Simulated car">
      <div className="two-columns" role="group" aria-label="Routes">
        {Object.values(ROUTES).map(route => (
          <button
            key={route.label}
            onClick={() => {
              stopRecording();
              car.followRoute(route);
            }}
          >
            {route.label}
          </button>
        ))}
      </div>
      <DrivingPad />
      <SelectField
        label="Mount"
        options={MOUNT_LABELS}
        value={mountId}
        onChange={nextMountId => {
          setMountId(nextMountId);
          car.setMount(MOUNTS[nextMountId]);
        }}
      />
      <SelectField
        label="Location signal"
        options={SIGNAL_LABELS}
        value={signal}
        onChange={nextSignal => {
          setSignal(nextSignal);
          car.setSignal(nextSignal);
        }}
      />
      {!isSensing && (
        <p className="hint">
          The app’s sensors are off. They run after onboarding, in Auto or
          Drive, with location allowed.
        </p>
      )}
    </Panel>
  );
}
