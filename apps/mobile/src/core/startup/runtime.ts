import type { SuspensionNotice } from '@hereabouts/contracts';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { together } from '../../api/signal';
import type { Device, Unsubscribe } from '../../native/device';
import type { EndReason, Services } from '../services/services';
import { followPhone } from './followPhone';
import { startServices } from './startServices';

type RuntimeState =
  | { phase: 'starting' | 'failed' }
  | { phase: 'running'; services: Services; lastEndReason?: EndReason };

/** Keeps one set of services running, with or without a screen. Signing out replaces them. */
export interface Runtime {
  device: Device;
  state: StoreApi<RuntimeState>;
  /** Starts again if the last start failed, as it does while the keychain is locked. */
  retry: () => void;
}

/** `run` is called with each new set of services, and its result when that set is spent. */
export function startRuntime(device: Device, run: (services: Services) => Unsubscribe): Runtime {
  const state = createStore<RuntimeState>(() => ({ phase: 'starting' }));

  async function start(
    lastEndReason?: EndReason,
    suspension: SuspensionNotice | null = null
  ): Promise<void> {
    state.setState({ phase: 'starting' }, true);
    const services = await startServices(device, (reason, notice) => {
      stop();
      // A suspension has a screen of its own, in place of a word about the reason.
      void start(notice ? undefined : reason, notice);
    }).catch(() => undefined);
    if (!services) return state.setState({ phase: 'failed' });
    services.session.suspension.setState(suspension);
    const stop = together([followPhone(services), run(services)]);
    state.setState({ phase: 'running', services, lastEndReason });
  }

  function retry(): void {
    if (state.getState().phase === 'failed') void start();
  }

  // The system may start the app before the phone is unlocked.
  AppState.addEventListener('change', next => next === 'active' && retry());
  void start();
  return { device, state, retry };
}
