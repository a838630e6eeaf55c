// Secrets in the iOS keychain or under an Android Keystore key, one keychain
// service for each key. They never leave this phone, even in a backup.

import * as Keychain from 'react-native-keychain';

import type { KeyValueStore } from '../storage';

const SERVICE_PREFIX = 'app.nodkin.';

export function createNativeSecureStore(): KeyValueStore {
  return {
    async getItem(key) {
      const service = SERVICE_PREFIX + key;
      const credentials = await Keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      await Keychain.setGenericPassword(key, value, {
        service: SERVICE_PREFIX + key,
        // A socket reconnects under the locked screen.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async removeItem(key) {
      await Keychain.resetGenericPassword({ service: SERVICE_PREFIX + key });
    },
    async getAllKeys() {
      const services = await Keychain.getAllGenericPasswordServices({});
      return services
        .filter(service => service.startsWith(SERVICE_PREFIX))
        .map(service => service.slice(SERVICE_PREFIX.length));
    },
  };
}
