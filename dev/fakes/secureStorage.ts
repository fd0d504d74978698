import type { SecureStorage } from '@/services';
import type { StateStorage } from './stateStorage';

export const SECURE_KEY_PREFIX = 'secure:';

export function createFakeSecureStorage(storage: StateStorage): SecureStorage {
  return {
    getItem: async (key) => storage.getItem(SECURE_KEY_PREFIX + key),
    setItem: async (key, value) => storage.setItem(SECURE_KEY_PREFIX + key, value),
    removeItem: async (key) => storage.removeItem(SECURE_KEY_PREFIX + key),
  };
}
