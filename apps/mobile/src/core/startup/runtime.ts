import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { together } from '../../api/signal';
import type { Device, Unsubscribe } from '../../native/device';
import type { EndReason, Services } from '../services/services';
import { followPhone } from './followPhone';
import { startServices } from './startServices';

type RuntimeState =
  | { phase: 'starting' | 'failed' | 'stopped' }
  | { phase: 'running'; services: Services; lastEndReason?: StoreApi<EndReason> };

/** Keeps one set of services running, with or without a screen. Signing out replaces them. */
export interface Runtime {
  device: Device;
  state: StoreApi<RuntimeState>;
  /** Starts again if the last start failed, as it does while the keychain is locked. */
  retry: () => void;
  /** Ends all work and erases nothing. */
  stop: () => void;
}

/** `run` is called with each new set of services, and its result when that set is spent. */
export function startRuntime(device: Device, run: (services: Services) => Unsubscribe): Runtime {
  const state = createStore<RuntimeState>(() => ({ phase: 'stopped' }));
  let stopRunning: Unsubscribe | undefined;

  function enter(next: RuntimeState): void {
    stopRunning?.();
    stopRunning = together(
      next.phase === 'running' ? [followPhone(next.services), run(next.services)] : []
    );
    state.setState(next, true);
  }

  async function start(lastEndReason?: StoreApi<EndReason>): Promise<void> {
    enter({ phase: 'starting' });
    const services = await startServices(device, reason => void start(reason)).catch(
      () => undefined
    );
    if (state.getState().phase === 'stopped') return;
    enter(services ? { phase: 'running', services, lastEndReason } : { phase: 'failed' });
  }

  function retry(): void {
    if (state.getState().phase === 'failed') void start();
  }

  function stop(): void {
    appState.remove();
    enter({ phase: 'stopped' });
  }

  // The system may start the app before the phone is unlocked.
  const appState = AppState.addEventListener('change', next => next === 'active' && retry());
  void start();
  return { device, state, retry, stop };
}
