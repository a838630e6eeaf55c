// Does what a user would on a first launch: onboarding, permissions and the mode.

import type { Mode } from '@nodkin/mobile/src/config/settings';
import { updateSettings } from '@nodkin/mobile/src/store/settings/settingsSlice';

import { ONBOARDED_SETTINGS } from '../../standIns/onboardedSettings';
import type { LaunchedApp } from '../launchApp';

export function enterMode({ device, runtime }: LaunchedApp, mode: Mode): void {
  device.permissions.statuses.location = 'granted';
  // The app reads its permissions again on each return to the foreground.
  device.lifecycle.setState('active');
  runtime.store.dispatch(
    updateSettings({
      ...ONBOARDED_SETTINGS,
      reactionSounds: true,
      mode,
    })
  );
}
