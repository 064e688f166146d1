import type { Device } from '../../../apps/mobile/src/native/device';
import { createInbox } from '../../../apps/mobile/src/native/mapping/inbox';
import { POOR_SIGNAL } from '../link/conditions';
import { createBrowserCalls, type BrowserCalls } from './calls/browserCalls';
import { createImages } from './images';
import { createLink, type LinkControl } from './link';
import { createLocation } from './location';
import { createNotifications, type PressableNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createPhoneStore, phoneStateKey, type PhoneStore } from './phoneState';
import { createStorage } from './storage';
import { createSystemUi, type SystemUi } from './systemUi';

/** A pretend phone: the Device that the app gets, and the handles that work it from outside. */
export interface BrowserPhone {
  device: Device & { notifications: PressableNotifications; calls: BrowserCalls };
  store: PhoneStore;
  ui: SystemUi;
  setOnline(online: boolean): Promise<void>;
  setPoorSignal(poorSignal: boolean): Promise<void>;
  /** As when a link to the app is pressed in another app, or its code is scanned. */
  openInApp(url: string): void;
  /** Changes the way to the server without telling the app. */
  changeLink: LinkControl['change'];
}

declare global {
  interface Window {
    /** For the panel and the journeys. */
    phone: BrowserPhone;
  }
}

export async function createBrowserPhone(name: string): Promise<BrowserPhone> {
  const store = createPhoneStore(name);
  const ui = createSystemUi();
  const permissions = createPermissions(store, ui);
  const link = createLink(store.getState().linkId);
  const incomingUrls = createInbox<string>();

  link.onTextedCode(textedCode => ui.setState({ textedCode }));

  async function setPoorSignal(poorSignal: boolean): Promise<void> {
    await link.change({ signal: poorSignal ? POOR_SIGNAL : null });
    store.setState({ poorSignal });
  }

  async function setOnline(online: boolean): Promise<void> {
    await link.change({ up: online });
    store.setState({ online });
  }

  await Promise.all([
    setOnline(store.getState().online),
    setPoorSignal(store.getState().poorSignal),
  ]);

  const device: BrowserPhone['device'] = {
    serverUrl: link.serverUrl,
    region: store.getState().region,
    model: 'Preview phone',
    uses24HourClock: () =>
      !new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions().hour12,
    storage: createStorage(`${phoneStateKey(name)}/`),
    keychain: {
      getToken: async () => store.getState().token,
      async setToken(token) {
        store.setState({ token });
        ui.setState({ textedCode: null });
      },
      clearToken: async () => store.setState({ token: null }),
      getRetired: async () => store.getState().retiredTokens,
      setRetired: async retiredTokens => store.setState({ retiredTokens }),
    },
    network: {
      subscribe(listener) {
        listener(store.getState().online);
        return store.subscribe(({ online }, previous) => {
          if (online !== previous.online) listener(online);
        });
      },
    },
    location: createLocation(store, permissions),
    images: createImages(phoneStateKey(name), permissions),
    contacts: {
      checkPermission: () => permissions.check('contacts'),
      async readNumbers() {
        const kind = await permissions.request('contacts');
        return kind === 'granted' ? { kind, numbers: store.getState().contacts } : { kind };
      },
    },
    notifications: createNotifications(store, ui, permissions),
    calls: createBrowserCalls(permissions),
    stayConnected:
      store.getState().system === 'ios'
        ? null
        : {
            setOn: staysConnected => store.setState({ staysConnected }),
            isBatteryLimited: async () => store.getState().batteryLimited,
            openBatterySettings: () => device.openSettings(),
          },
    clipboard: {
      copy(clipboard) {
        store.setState({ clipboard });
        void navigator.clipboard.writeText(clipboard);
      },
    },
    async share(text) {
      store.setState(({ shares }) => ({ shares: [...shares, text] }));
      ui.setState({ sharing: text });
    },
    async openUrl(url) {
      store.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
      // A computer may be able to place real calls, to an emergency number too.
      if (url.startsWith('tel:')) ui.setState({ dialling: url.slice('tel:'.length) });
      else window.open(url, '_blank', 'noreferrer');
    },
    onOpenUrl: incomingUrls.subscribe,
    openSettings: async () => ui.setState({ settingsOpen: true }),
  };

  return {
    device,
    store,
    ui,
    setOnline,
    setPoorSignal,
    openInApp: incomingUrls.deliver,
    changeLink: link.change,
  };
}
