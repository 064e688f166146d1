import type { DeviceKeychain, DeviceStorage } from '../../apps/mobile/src/native/device';
import type { PhotoFolder } from '../../apps/mobile/src/native/photos';

export function memoryFolder(): PhotoFolder {
  const files = new Map<string, Uint8Array>();
  return {
    list: async () => Object.fromEntries([...files.keys()].map(id => [id, `memory:${id}`])),
    async write(id, bytes) {
      files.set(id, bytes);
      return `memory:${id}`;
    },
    read: async id => files.get(id) ?? Promise.reject(new Error('No such photo')),
    remove: async id => void files.delete(id),
  };
}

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
