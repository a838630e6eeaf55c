// System permissions on react-native-permissions.

import { Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';

import type { PermissionName, Permissions } from '../../permissions';
import type { KeyValueStore } from '../../storage';
import { createAndroidHandlers } from './androidHandlers';
import { createIosHandlers } from './iosHandlers';
import type { PromptHistory } from './types';

function createPromptHistory(store: KeyValueStore): PromptHistory {
  const getKey = (name: PermissionName) => `permissionPrompted.${name}`;
  return {
    wasPrompted: async name => (await store.getItem(getKey(name))) !== null,
    recordPrompt: name => store.setItem(getKey(name), 'true'),
    clearPrompt: name => store.removeItem(getKey(name)),
  };
}

export function createNativePermissions(store: KeyValueStore): Permissions {
  const history = createPromptHistory(store);
  const handlers =
    Platform.OS === 'ios'
      ? createIosHandlers(history)
      : createAndroidHandlers(history);
  return {
    getStatus: name => handlers[name].getStatus(),
    requestAccess: name => handlers[name].requestAccess(),
    openSystemSettings(name) {
      const openPage = name && handlers[name].openSystemSettings;
      return openPage ? openPage() : openSettings();
    },
  };
}
