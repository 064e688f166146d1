import { Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import type { DeviceContacts } from '../device';
import { toPermissionState } from '../mapping/permissionState';

const PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CONTACTS : PERMISSIONS.ANDROID.READ_CONTACTS;

// From iOS 18 the contacts library's own permission calls never answer for limited or unasked access.
export const contacts: DeviceContacts = {
  checkPermission: async () => toPermissionState(await check(PERMISSION)),
  async readNumbers() {
    if (toPermissionState(await request(PERMISSION)) !== 'granted') return { kind: 'denied' };
    const people = await Contacts.getAllWithoutPhotos();
    const numbers = people.flatMap(person => person.phoneNumbers.map(entry => entry.number));
    return { kind: 'granted', numbers };
  },
};
