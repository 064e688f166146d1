import type { DeviceKeychain } from '../device';

/** Sets a token aside, to be revoked once the server can be reached. */
export async function retire(keychain: DeviceKeychain, token: string | null): Promise<void> {
  if (token) await keychain.setRetired([...(await keychain.getRetired()), token]);
}
