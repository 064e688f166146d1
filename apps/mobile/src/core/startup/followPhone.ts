import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { together } from '../../api/signal';
import type { Unsubscribe } from '../../native/device';
import { revokeRetired } from './revokeRetired';
import type { Services } from '../services/services';
import { adoptTimeSettings } from '../text/time';

/** Keeps the services in step with the phone's network, and with the app leaving and returning. */
export function followPhone(services: Services): Unsubscribe {
  const { device, clock, socket, foreground, ticker, queryClient } = services;
  // Queries that waited for a network go on when it returns, even with no screen up.
  queryClient.mount();
  // No list is polled out of focus, and Android can start the app that way.
  if (!foreground.getState()) focusManager.setFocused(false);
  const stopRevoking = revokeRetired(device, clock);
  const stopWatchingNetwork = device.network.subscribe(online => {
    onlineManager.setOnline(online);
    socket.setOnline(online);
  });
  const appState = AppState.addEventListener('change', state => {
    const inFront = state === 'active';
    foreground.setState(inFront);
    focusManager.setFocused(inFront);
    if (!inFront) return;
    adoptTimeSettings(device);
    socket.probe();
    ticker.tick();
  });
  return together([
    stopRevoking,
    stopWatchingNetwork,
    () => appState.remove(),
    () => queryClient.unmount(),
  ]);
}
