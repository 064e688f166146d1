import type { Device } from '../native/device';
import { createStorage, type Storage } from './storage';

/** Erases all that a member has left on the phone. One part failing does not spare the others. */
export async function wipePhone(
  device: Device,
  storage: Storage = createStorage(device.storage)
): Promise<void> {
  await Promise.all([
    // The token goes last, because data without one reads as a keychain that has lost it.
    storage.wipe().finally(() => device.keychain.clearToken()),
    device.notifications.cancelAll(),
    device.images.clearCache(),
  ]);
}
