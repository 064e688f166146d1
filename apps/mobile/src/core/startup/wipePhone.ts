import type { Device } from '../../native/device';
import { createStorage, type Storage } from '../storage/storage';
import { showError } from '../feedback/toast';

/** Erases all that a member has left on the phone. One part failing does not spare the others. */
export async function wipePhone(
  device: Device,
  storage: Storage = createStorage(device.storage)
): Promise<void> {
  await Promise.all([
    // The token goes last, because data without one reads as a keychain that has lost it.
    storage.wipe().finally(() => device.keychain.clearToken()),
    // A rejection here would restart the app while the token is still there, or bar signing in.
    device.notifications.cancelAll().catch(showError),
    device.images.clearCache().catch(showError),
  ]);
}
