// The phone's circumstances: lifecycle, network, hardware, audio and cloud.

import {
  useAppDispatch,
  useAppSelector,
} from '@nodkin/mobile/src/hooks/useStore';
import {
  selectIsForeground,
  setMotionCapabilities,
} from '@nodkin/mobile/src/store/system/systemSlice';
import { useState } from 'react';

import { Panel, SelectField, ToggleField } from './controls';
import { useSession } from './session';

const CLOUD_LABELS = {
  available: 'Signed in',
  signedOut: 'Signed out',
  full: 'Full',
  unavailable: 'Unreachable',
};

export function ConditionsPanel() {
  const { device, runtime } = useSession();
  const { audio, cloud, lifecycle, motion, wifi } = device;
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const hasGyroscope = useAppSelector(
    state => state.system.motionCapabilities.hasGyroscope
  );
  const [wifiConnection] = useState(wifi.getState);
  const [hasWifi, setHasWifi] = useState(true);
  const [isInCall, setIsInCall] = useState(false);
  const [hasHeadphones, setHasHeadphones] = useState(true);
  const [cloudCondition, setCloudCondition] = useState(cloud.getCondition);

  function setWifi(isOn: boolean) {
    setHasWifi(isOn);
    wifi.setState(isOn ? wifiConnection : null);
  }

  function setGyroscope(isOn: boolean) {
    Object.assign(motion.capabilities, { hasGyroscope: isOn });
    dispatch(setMotionCapabilities({ ...motion.capabilities }));
  }

  function setCall(isOn: boolean) {
    setIsInCall(isOn);
    audio.emitSessionEvent(isOn ? 'callStarted' : 'callEnded');
  }

  function setHeadphones(isOn: boolean) {
    setHasHeadphones(isOn);
    if (!isOn) audio.emitSessionEvent('headphonesDisconnected');
  }

  return (
    <Panel title="Conditions">
      <div className="two-columns">
        <ToggleField
          label="In foreground"
          isOn={isForeground}
          onChange={isOn => lifecycle.setState(isOn ? 'active' : 'background')}
        />
        <ToggleField label="Wi-Fi" isOn={hasWifi} onChange={setWifi} />
        <ToggleField
          label="Gyroscope"
          isOn={hasGyroscope}
          onChange={setGyroscope}
        />
        <ToggleField label="In a call" isOn={isInCall} onChange={setCall} />
        <ToggleField
          label="Headphones"
          isOn={hasHeadphones}
          onChange={setHeadphones}
        />
      </div>
      <SelectField
        label="Cloud"
        options={CLOUD_LABELS}
        value={cloudCondition}
        onChange={condition => {
          setCloudCondition(condition);
          cloud.setCondition(condition);
          void runtime.services.history.sync?.syncNow();
        }}
      />
    </Panel>
  );
}
