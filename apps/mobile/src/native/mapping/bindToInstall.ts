import type { DeviceKeychain, DeviceStorage } from '../device';
import { retire } from './retire';

const MARK = 'tokenSaved';

/**
 * iOS keeps the keychain when an app is deleted. Storage goes with the app, so a token with no mark
 * there was left by an earlier install, and is retired instead of signing its owner back in.
 */
export function bindToInstall(
  keychain: DeviceKeychain,
  storage: Pick<DeviceStorage, 'get' | 'set'>
): DeviceKeychain {
  return {
    ...keychain,
    async getToken() {
      if (await storage.get(MARK)) return keychain.getToken();
      await retire(keychain, await keychain.getToken());
      await keychain.clearToken();
      return null;
    },
    async setToken(token) {
      await keychain.setToken(token);
      await storage.set(MARK, 'yes');
    },
  };
}
