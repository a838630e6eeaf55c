// iOS's permissions.

import { BRIDGE_SERVICE_TYPE } from '@nodkin/shared';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import Zeroconf from 'react-native-zeroconf';

import {
  LOCAL_NETWORK_PROBE_TIMEOUT_SEC,
  LOCAL_NETWORK_PROMPT_TIMEOUT_SEC,
} from '../../../config/native';
import type { PermissionStatus } from '../../permissions';
import type {
  PermissionHandler,
  PermissionHandlers,
  PromptHistory,
} from './types';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'drive';

const STATUSES = {
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
  granted: 'granted',
  limited: 'granted',
} as const satisfies Record<LibraryStatus, PermissionStatus>;

async function getLocationStatus(): Promise<PermissionStatus> {
  const status = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  if (status === 'granted') {
    const accuracy = await checkLocationAccuracy();
    return accuracy === 'full' ? 'granted' : 'approximate';
  }
  if (status === 'blocked') {
    // This cannot prompt once blocked. It tells whether Location Services is off.
    const result = await Geolocation.requestAuthorization('whenInUse');
    if (result === 'disabled') return 'servicesOff';
  }
  return STATUSES[status];
}

const locationHandler: PermissionHandler = {
  getStatus: getLocationStatus,
  async requestAccess() {
    if ((await getLocationStatus()) === 'approximate') {
      await requestLocationAccuracy({
        purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
      });
    } else {
      await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    }
    return getLocationStatus();
  },
};

const notificationsHandler: PermissionHandler = {
  getStatus: async () => STATUSES[(await checkNotifications()).status],
  requestAccess: async () =>
    STATUSES[(await requestNotifications(['alert', 'sound'])).status],
};

/** iOS has no query for this permission. The first probe shows the prompt. */
async function probeLocalNetwork(
  timeoutSec: number
): Promise<PermissionStatus> {
  const zeroconf = new Zeroconf();
  zeroconf.removeDeviceListeners();
  const result = await zeroconf.checkLocalNetworkAccess({
    type: BRIDGE_SERVICE_TYPE,
    timeout: timeoutSec,
  });
  // "unknown" is a timeout during which the system refused nothing.
  return result === 'denied' ? 'denied' : 'granted';
}

export function createIosHandlers(history: PromptHistory): PermissionHandlers {
  return {
    location: locationHandler,
    notifications: notificationsHandler,
    localNetwork: {
      async getStatus() {
        if (!(await history.wasPrompted('localNetwork'))) return 'undetermined';
        return probeLocalNetwork(LOCAL_NETWORK_PROBE_TIMEOUT_SEC);
      },
      async requestAccess() {
        if (await history.wasPrompted('localNetwork')) {
          return probeLocalNetwork(LOCAL_NETWORK_PROBE_TIMEOUT_SEC);
        }
        await history.recordPrompt('localNetwork');
        return probeLocalNetwork(LOCAL_NETWORK_PROMPT_TIMEOUT_SEC);
      },
    },
  };
}
