// Does what a user would before a drive: onboarding, permissions and the mode.

import { updateSettings } from '@nodkin/mobile/src/store/settings/settingsSlice';

import { ONBOARDED_SETTINGS } from '../../standIns/onboardedSettings';
import type { LaunchedApp } from '../launchApp';

export function enterDriveMode({ device, runtime }: LaunchedApp): void {
  device.permissions.statuses.location = 'granted';
  // The app reads its permissions again on each return to the foreground.
  device.lifecycle.setState('active');
  runtime.store.dispatch(
    updateSettings({
      ...ONBOARDED_SETTINGS,
      reactionSounds: true,
      mode: 'drive',
    })
  );
}
