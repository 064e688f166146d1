import type { DeviceKeychain, DeviceStorage } from '../../apps/mobile/src/native/device';

export function memoryStorage(disk = new Map<string, string>()): DeviceStorage {
  return {
    get: async key => disk.get(key) ?? null,
    set: async (key, value) => void disk.set(key, value),
    remove: async key => void disk.delete(key),
    keys: async () => [...disk.keys()],
    clear: async () => disk.clear(),
  };
}

export function memoryKeychain(): DeviceKeychain {
  let token: string | null = null;
  let retired: string[] = [];
  return {
    getToken: async () => token,
    setToken: async next => void (token = next),
    clearToken: async () => void (token = null),
    getRetired: async () => retired,
    setRetired: async next => void (retired = next),
  };
}
