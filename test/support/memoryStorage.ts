/** A KeyValueStorage whose next `failedReadCount` reads reject. */
export function createMemoryStorage(initialItems, failedReadCount = 0) {
  const storage = {
    items: new Map(initialItems),
    failedReadCount,
    async getItem(key) {
      if (storage.failedReadCount === 0) return storage.items.get(key) ?? null;
      storage.failedReadCount -= 1;
      throw new Error(`Reading ${key} failed`);
    },
    async setItem(key, value) {
      storage.items.set(key, value);
    },
  };
  return storage;
}
