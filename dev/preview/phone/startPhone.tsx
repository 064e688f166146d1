import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { App } from '../../../apps/mobile/src/App';
import { startApp, type RunningApp } from '../../../apps/mobile/src/startApp';
import { townEndpoints } from '../../town/endpoints';
import { devApi } from '../devApi';
import { createBrowserPhone, type BrowserPhone } from '../device/browserPhone';
import { Banners } from './Banners';
import { releaseFocusFromClosingModals } from './releaseFocus';
import { SystemDialogs } from './SystemDialogs';
import './controls.css';
import './phone.css';

declare global {
  interface Window {
    /** For the journeys, which wait until it is connected. */
    app: RunningApp;
  }
}

/** Leaves the phone as a fresh install would be just after that demo member signed in. */
async function signIn({ device }: BrowserPhone, name: string): Promise<void> {
  const { token } = await devApi.call(townEndpoints.signIn, { body: { name } });
  await device.storage.clear();
  await device.notifications.cancelAll();
  await device.keychain.setToken(token);
}

/** The app on a pretend phone. Phones with different names share nothing. */
export async function startPhone(name: string, signInAs: string | null): Promise<ReactElement> {
  const phone = await createBrowserPhone(name);
  if (signInAs) await signIn(phone, signInAs).catch(console.error);
  // A phone has its fonts before the first frame, and lists measure their rows only once.
  await Promise.all([...document.fonts].map(font => font.load()));

  releaseFocusFromClosingModals();
  window.phone = phone;
  document.documentElement.classList.toggle('framed', window.frameElement !== null);
  window.frameElement?.dispatchEvent(new Event('phonestart'));

  const app = startApp(phone.device);
  window.app = app;
  function MountedApp(): ReactElement | null {
    return useStore(phone.store, state => state.appMounted) ? <App app={app} /> : null;
  }

  return (
    <>
      <MountedApp />
      <Banners phone={phone} />
      <SystemDialogs phone={phone} />
    </>
  );
}
