import type { DeviceStorage } from '../../../apps/mobile/src/native/device';

/** The phones of one browser share its localStorage, so each keeps to keys of its own. */
export function createStorage(prefix: string): DeviceStorage {
  const ownKeys = (): string[] => Object.keys(localStorage).filter(key => key.startsWith(prefix));
  return {
    get: async key => localStorage.getItem(prefix + key),
    set: async (key, value) => localStorage.setItem(prefix + key, value),
    remove: async key => localStorage.removeItem(prefix + key),
    keys: async () => ownKeys().map(key => key.slice(prefix.length)),
    clear: async () => ownKeys().forEach(key => localStorage.removeItem(key)),
  };
}
