import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  type SecureStoreOptions,
} from 'expo-secure-store';
import type { KeyValueDatabase, SecureStorage } from '@/services';

/** Readable while the phone is locked, for background work, and never restored to another device. */
const OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * iOS keeps Keychain items after an uninstall but deletes `markerDatabase`. An item without a
 * marker therefore belongs to an earlier installation, and is deleted instead of returned.
 */
export function createSecureStorage(markerDatabase: KeyValueDatabase): SecureStorage {
  return {
    async getItem(key) {
      const [value, markers] = await Promise.all([
        getItemAsync(key, OPTIONS),
        markerDatabase.getMany([key]),
      ]);
      if (value === null || markers[key]) return value;
      await deleteItemAsync(key, OPTIONS);
      return null;
    },
    async setItem(key, value) {
      await setItemAsync(key, value, OPTIONS);
      await markerDatabase.setMany({ [key]: 'stored' });
    },
    removeItem: (key) => deleteItemAsync(key, OPTIONS),
  };
}
