// One system permission and its status. A press leads to where it is changed.

import type { LucideIcon } from 'lucide-react-native';

import type { PermissionName } from '../../device/permissions';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { changePermission } from '../../store/system/permissionThunks';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { PERMISSION_STATUS_LABELS } from './permissionTexts';

interface Props {
  name: PermissionName;
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

export function PermissionRow({ name, icon, ...rowProps }: Props) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.system.permissions[name]);
  return (
    <Row
      {...rowProps}
      value={PERMISSION_STATUS_LABELS[status]}
      leading={<IconTile icon={icon} />}
      onPress={() => dispatch(changePermission(name))}
    />
  );
}
