import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { DeviceKeychain } from '../device';

const SESSION = 'app.hereabouts.session';
const RETIRED = 'app.hereabouts.retired';

async function read(service: string): Promise<string | null> {
  const entry = await getGenericPassword({ service });
  return entry ? entry.password : null;
}

async function write(service: string, secret: string): Promise<void> {
  await setGenericPassword('member', secret, {
    service,
    // Readable during a call on a locked phone, and never restored to another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

async function erase(service: string): Promise<void> {
  await resetGenericPassword({ service });
}

export const keychain: DeviceKeychain = {
  getToken: () => read(SESSION),
  setToken: token => write(SESSION, token),
  clearToken: () => erase(SESSION),
  getRetired: async () => (await read(RETIRED))?.split(' ') ?? [],
  setRetired: tokens => (tokens.length > 0 ? write(RETIRED, tokens.join(' ')) : erase(RETIRED)),
};
