import type { Browser } from '@playwright/test';
import { phoneStateKey, type PhoneState } from '../../../dev/preview/device/phoneState';

type Circumstances = Pick<
  PhoneState,
  'position' | 'locationSignal' | 'contacts' | 'region' | 'appMounted' | 'online' | 'system'
>;

export interface PhoneOptions extends Partial<Circumstances> {
  /** All are granted unless named here. `undetermined` makes a request show the prompt. */
  permissions?: Partial<PhoneState['permissions']>;
  /** Draws texted codes and notifications over the app, where they can cover what a test presses. */
  banners?: boolean;
  colorScheme?: 'dark' | 'light';
  size?: { width: number; height: number };
  /** How far ahead the phone's own clock is. Give it, even as 0, to use `advanceClock`. */
  clockSkewMs?: number;
  /** What an earlier run of the app stored, by key. By default, that Stay connected was declined. */
  storage?: Record<string, unknown>;
}

export type PageOptions = PhoneOptions & { token?: string };

/** A blank page, in a browser profile of its own that holds a pretend phone. */
export async function openPage(browser: Browser, origin: string, options: PageOptions) {
  const {
    colorScheme = 'dark',
    size,
    clockSkewMs,
    permissions,
    storage = { preferences: { format: 1, value: { stayConnected: false } } },
    ...circumstances
  } = options;
  const state: Partial<PhoneState> = {
    banners: false,
    contacts: [],
    ...circumstances,
    permissions: {
      location: 'granted',
      contacts: 'granted',
      notifications: 'granted',
      microphone: 'granted',
      camera: 'granted',
      ...permissions,
    },
  };
  const context = await browser.newContext({
    baseURL: origin,
    colorScheme,
    viewport: size ?? { width: 390, height: 844 },
    deviceScaleFactor: process.env.SHOTS_DIR ? 2 : 1,
    // Compressing the bundle for each phone costs more than it saves on loopback.
    extraHTTPHeaders: { 'accept-encoding': 'identity' },
  });
  await context.addInitScript(
    first => {
      if (location.origin !== first.origin || first.key in localStorage) return;
      localStorage[first.key] = JSON.stringify(first.state);
      for (const [key, value] of Object.entries(first.storage)) {
        localStorage[`${first.key}/${key}`] = JSON.stringify(value);
      }
    },
    { origin, key: phoneStateKey('1'), state, storage }
  );
  if (clockSkewMs !== undefined) await context.clock.install({ time: Date.now() + clockSkewMs });
  return context.newPage();
}
