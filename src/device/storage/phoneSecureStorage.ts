import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { phoneStorage } from './phoneStorage';
import type { SecureStorage } from './storage.types';

const USERNAME = 'kapsel';

/**
 * The keychain holds one value per service. Android also uses the service as a
 * Keystore alias, so the punctuation in Firebase's keys is escaped.
 */
function getService(key: string): string {
  return `pl.kapsel.app.${encodeURIComponent(key)}`;
}

/**
 * The iOS keychain outlasts an uninstall, and ordinary storage does not. A value
 * without this marker belongs to an earlier installation.
 */
function getMarkerKey(key: string): string {
  return `keychain/${key}`;
}

export const phoneSecureStorage: SecureStorage = {
  async getItem(key) {
    if ((await phoneStorage.getItem(getMarkerKey(key))) === null) {
      return null;
    }
    const credentials = await getGenericPassword({ service: getService(key) });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(USERNAME, value, {
      service: getService(key),
      // Background fetch reads the session while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('setGenericPassword did not store the value.');
    }
    await phoneStorage.setItem(getMarkerKey(key), 'true');
  },

  async removeItem(key) {
    await resetGenericPassword({ service: getService(key) });
  },
};
