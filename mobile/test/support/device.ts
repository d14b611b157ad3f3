// The state of the pretend phone, which its mocked native modules read.
const ANDROID_STORAGE_BYTES = 6 * 1024 * 1024;
const ANDROID_ENTRY_BYTES = 2 * 1024 * 1024;

const fresh = () => ({
  language: 'en',
  storage: new Map<string, string>(),
  storageLimit: ANDROID_STORAGE_BYTES,
  keychain: new Map<string, string>(),
});

export const device = { ...fresh(), serverUrl: 'http://127.0.0.1:1', networkListeners: new Set<(state) => void>() };

export const resetDevice = () => Object.assign(device, fresh());

export const storedBytes = () =>
  [...device.storage].reduce((sum, [key, value]) => sum + Buffer.byteLength(key) + Buffer.byteLength(value), 0);

/** AsyncStorage with Android's limits. */
export const limitedStorage = {
  async getItem(key) {
    const value = device.storage.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > ANDROID_ENTRY_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return value;
  },
  async setItem(key, value) {
    const growth = Buffer.byteLength(value) - Buffer.byteLength(device.storage.get(key) ?? '');
    if (storedBytes() + growth > device.storageLimit) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    device.storage.set(key, value);
  },
  removeItem: async (key) => void device.storage.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => device.storage.delete(key)),
  getAllKeys: async () => [...device.storage.keys()],
};
