import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { DeviceKeychain } from '../device';

const service = 'app.hereabouts.session';

export const keychain: DeviceKeychain = {
  async getToken() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async setToken(token) {
    await setGenericPassword('member', token, {
      service,
      // Readable during a call on a locked phone, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
};
