import type { Position } from '@hereabouts/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalNotification, PermissionState } from '../../../apps/mobile/src/native/device';
import { ADDRESS_BOOK } from '../../town/cast';
import { TOWN_CENTRE } from '../../town/places';

export type PermissionName = 'location' | 'contacts' | 'notifications' | 'microphone' | 'camera';

/** What asking for a position gives. While `searching`, the question stays unanswered. */
export type LocationSignal = 'precise' | 'approximate' | 'searching' | 'timedOut' | 'servicesOff';

/** All of a pretend phone that lies outside the app. It survives a reload. */
export interface PhoneState {
  linkId: string;
  /** An iPhone cannot stay connected. */
  system: 'android' | 'ios';
  staysConnected: boolean;
  batteryLimited: boolean;
  region: string;
  online: boolean;
  poorSignal: boolean;
  position: Position;
  locationSignal: LocationSignal;
  permissions: Record<PermissionName, PermissionState>;
  contacts: string[];
  /** Whether notifications and texted codes are drawn over the app. */
  banners: boolean;
  /** False runs the app with no screen, as Android does for a service or a notification's button. */
  appMounted: boolean;
  token: string | null;
  retiredTokens: string[];
  notifications: LocalNotification[];
  scheduled: (LocalNotification & { atMs: number })[];
  clipboard: string;
  shares: string[];
  openedUrls: string[];
}

export type PhoneStore = StoreApi<PhoneState>;

export function phoneStateKey(phoneName: string): string {
  return `phone-${phoneName}`;
}

function newPhone(): PhoneState {
  return {
    linkId: crypto.randomUUID(),
    system: 'android',
    staysConnected: false,
    batteryLimited: true,
    region: 'GB',
    online: true,
    poorSignal: false,
    position: TOWN_CENTRE,
    locationSignal: 'precise',
    permissions: {
      location: 'undetermined',
      contacts: 'undetermined',
      notifications: 'granted',
      microphone: 'granted',
      camera: 'granted',
    },
    contacts: ADDRESS_BOOK,
    banners: true,
    appMounted: true,
    token: null,
    retiredTokens: [],
    notifications: [],
    scheduled: [],
    clipboard: '',
    shares: [],
    openedUrls: [],
  };
}

export function createPhoneStore(phoneName: string): PhoneStore {
  const key = phoneStateKey(phoneName);
  const store = createStore(newPhone);
  store.subscribe(state => localStorage.setItem(key, JSON.stringify(state)));
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<PhoneState>);
  return store;
}

export function setPermission(store: PhoneStore, name: PermissionName, to: PermissionState): void {
  store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: to } }));
}

/** Resolves as soon as the phone's state passes `test`. */
export function until(store: PhoneStore, test: (state: PhoneState) => boolean): Promise<void> {
  if (test(store.getState())) return Promise.resolve();
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(state => {
      if (!test(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
