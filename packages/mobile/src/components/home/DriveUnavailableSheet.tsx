// Says why Drive is unavailable, and offers the way to make it available.

import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { updateSettings } from '../../store/settings/settingsSlice';
import { changePermission } from '../../store/system/permissionThunks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet, type SheetVisibility } from '../common/Sheet';
import { LOCATION_EXPLANATIONS } from '../settings/permissionTexts';

export function DriveUnavailableSheet({ isOpen, onClose }: SheetVisibility) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.system.permissions.location);

  // The user asked for Drive, so it starts as soon as location is granted,
  // whether at the prompt or in the system's settings.
  useEffect(() => {
    if (!isOpen || status !== 'granted') return;
    dispatch(updateSettings({ mode: 'drive' }));
    onClose();
  }, [dispatch, isOpen, onClose, status]);

  return (
    <Sheet title="Drive needs location" isOpen={isOpen} onClose={onClose}>
      <AppText color="textMuted">{LOCATION_EXPLANATIONS[status]}</AppText>
      <Button
        label={
          status === 'undetermined' ? 'Allow location' : 'Open system settings'
        }
        onPress={() => dispatch(changePermission('location'))}
      />
    </Sheet>
  );
}
