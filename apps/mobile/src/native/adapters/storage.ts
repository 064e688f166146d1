import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from '../device';

export function createStorage(databaseName: string): DeviceStorage {
  const database = createAsyncStorage(databaseName);
  return {
    get: key => database.getItem(key),
    set: (key, value) => database.setItem(key, value),
    remove: key => database.removeItem(key),
    keys: () => database.getAllKeys(),
    clear: () => database.clear(),
  };
}
