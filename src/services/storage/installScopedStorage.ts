import type { KeyValueStorage } from '../device/types';

/**
 * The iOS keychain outlives an uninstall and `markerStorage` does not, so a secure value counts
 * only while its marker exists.
 */
export function createInstallScopedStorage(
  secureStore: KeyValueStorage,
  markerStorage: KeyValueStorage,
): KeyValueStorage {
  return {
    async getItem(key) {
      const marker = await markerStorage.getItem(`${key}.marker`);
      return marker === null ? null : secureStore.getItem(key);
    },
    async setItem(key, value) {
      await secureStore.setItem(key, value);
      await markerStorage.setItem(`${key}.marker`, '1');
    },
  };
}
