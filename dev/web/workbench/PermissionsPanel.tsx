// Changes permissions, as the phone's system settings would.

import type { PermissionName } from '@nodkin/mobile/src/device/permissions';
import {
  useAppDispatch,
  useAppSelector,
} from '@nodkin/mobile/src/hooks/useStore';
import { updateSettings } from '@nodkin/mobile/src/store/settings/settingsSlice';
import { refreshPermissions } from '@nodkin/mobile/src/store/system/permissionThunks';

import { Panel, SelectField, ToggleField } from './controls';
import { useSession } from './session';

interface PermissionFieldProps {
  name: PermissionName;
  label: string;
}

const STATUS_LABELS = {
  undetermined: 'Not asked',
  granted: 'Allowed',
  denied: 'Denied',
};
const LOCATION_STATUS_LABELS = {
  ...STATUS_LABELS,
  approximate: 'Approximate',
  servicesOff: 'Services off',
};

function PermissionField({ name, label }: PermissionFieldProps) {
  const { permissions } = useSession().device;
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.system.permissions[name]);
  return (
    <SelectField
      label={label}
      options={name === 'location' ? LOCATION_STATUS_LABELS : STATUS_LABELS}
      value={status}
      onChange={nextStatus => {
        Object.assign(permissions.statuses, { [name]: nextStatus });
        void dispatch(refreshPermissions());
      }}
    />
  );
}

export function PermissionsPanel() {
  const dispatch = useAppDispatch();
  const hasConsent = useAppSelector(state => state.settings.motionConsent);
  return (
    <Panel title="Permissions">
      <PermissionField name="location" label="Location" />
      <PermissionField name="notifications" label="Notifications" />
      <PermissionField name="localNetwork" label="Local network" />
      <ToggleField
        label="Motion"
        isOn={hasConsent}
        onChange={motionConsent => dispatch(updateSettings({ motionConsent }))}
      />
    </Panel>
  );
}
