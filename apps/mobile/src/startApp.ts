import { createStore, type StoreApi } from 'zustand/vanilla';
import { startRuntime, type Runtime } from './core/startup/runtime';
import type { Device } from './native/device';
import type { SessionServices } from './wiring/AppFeature';
import { runSession } from './wiring/session';

export interface RunningApp extends Runtime {
  /** Null unless a member is signed in and has a name. */
  session: StoreApi<SessionServices | null>;
}

/** Starts all of the app that needs no screen. An entry point calls it once, and `<App>` draws it. */
export function startApp(device: Device): RunningApp {
  const session = createStore<SessionServices | null>(() => null);
  return { ...startRuntime(device, services => runSession(services, session)), session };
}
