// Android's permissions. A check says only whether one is granted, so the
// prompt history separates "denied" from "not asked yet".

import { Linking } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionName, PermissionStatus } from '../../permissions';
import type {
  PermissionHandler,
  PermissionHandlers,
  PromptHistory,
} from './types';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
// From Android 12, a request for the fine location alone is ignored.
const LOCATION_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

async function checkLocation(): Promise<PermissionStatus> {
  const results = await checkMultiple(LOCATION_PERMISSIONS);
  if (results[ACCESS_FINE_LOCATION] === 'granted') {
    return (await Geolocation.isLocationEnabled()) ? 'granted' : 'servicesOff';
  }
  return results[ACCESS_COARSE_LOCATION] === 'granted'
    ? 'approximate'
    : 'denied';
}

async function checkNotificationAccess(): Promise<PermissionStatus> {
  const { status } = await checkNotifications();
  return status === 'granted' ? 'granted' : 'denied';
}

async function openLocationSettings() {
  if ((await checkLocation()) === 'servicesOff') {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await openSettings();
  }
}

export function createAndroidHandlers(
  history: PromptHistory
): PermissionHandlers {
  function createHandler(
    name: PermissionName,
    checkStatus: () => Promise<PermissionStatus>,
    showPrompt: () => Promise<unknown>
  ): PermissionHandler {
    async function getStatus() {
      const status = await checkStatus();
      const wasPrompted = await history.wasPrompted(name);
      if (status === 'denied') return wasPrompted ? 'denied' : 'undetermined';
      // "Only this time" expires, and the app may then ask again.
      if (wasPrompted) await history.clearPrompt(name);
      return status;
    }

    return {
      getStatus,
      async requestAccess() {
        await history.recordPrompt(name);
        await showPrompt();
        return getStatus();
      },
    };
  }

  return {
    location: {
      ...createHandler('location', checkLocation, () =>
        requestMultiple(LOCATION_PERMISSIONS)
      ),
      openSystemSettings: openLocationSettings,
    },
    notifications: {
      ...createHandler('notifications', checkNotificationAccess, () =>
        requestNotifications()
      ),
      openSystemSettings: () => openSettings('notifications'),
    },
    // Android guards the local network only for apps that target API 37.
    localNetwork: {
      getStatus: () => Promise.resolve('granted'),
      requestAccess: () => Promise.resolve('granted'),
    },
  };
}
