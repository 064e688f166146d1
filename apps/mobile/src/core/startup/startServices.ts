import { meEndpoints, type SuspensionNotice } from '@hereabouts/contracts';
import { AppState } from 'react-native';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../../api/client';
import { createClock, systemTimers, type Clock } from '../../api/clock';
import type { WebSocketLike } from '../../api/connection';
import { createSocket } from '../../api/socket';
import type { Device } from '../../native/device';
import { loadPreferences } from '../services/preferences';
import { createQueryClient } from '../queries/queryClient';
import { persistQueries } from '../queries/queryPersistence';
import type { EndReason, Services } from '../services/services';
import { createStorage, type Storage } from '../storage/storage';
import { createTicker } from '../timing/ticker';
import { adoptTimeSettings } from '../text/time';
import { showError } from '../feedback/toast';
import { wipePhone } from './wipePhone';

const clockOffset = { key: 'clockOffset', schema: z.number() };

async function loadClock(storage: Storage): Promise<Clock> {
  const clock = createClock(systemTimers, await storage.read(clockOffset));
  clock.onJump(offsetMs => void storage.write(clockOffset, offsetMs));
  return clock;
}

/**
 * Builds the services of one session from what the phone has stored. Needs no network. If it cannot
 * tell who is signed in, it rejects and erases nothing.
 */
export async function startServices(
  device: Device,
  onEnded: (reason: EndReason, suspension: SuspensionNotice | null) => void
): Promise<Services> {
  const { serverUrl } = device;
  const storage = createStorage(device.storage);
  const queryClient = createQueryClient(showError);
  const [storedToken, clock, preferences] = await Promise.all([
    device.keychain.getToken(),
    loadClock(storage),
    loadPreferences(storage),
    persistQueries(queryClient, storage),
  ]);
  // A member's data without their token must not reach whoever signs in next.
  const personal = queryClient.getQueriesData({
    predicate: ({ meta }) => meta?.persist !== 'about',
  });
  if (!storedToken && personal.length > 0) throw new Error('The keychain has lost the session');
  // The last session's screens were up while it was wiped, and may have left something since.
  if (!storedToken) await wipePhone(device);
  adoptTimeSettings(device);

  const token = createStore(() => storedToken);
  const suspension = createStore<SuspensionNotice | null>(() => null);
  const onSessionEnded = (reason?: EndReason): void =>
    void services.session.end(reason).catch(showError);
  const api = createApi({
    serverUrl,
    clock,
    token: token.getState,
    onSessionEnded,
    onSuspended: suspension.setState,
  });
  const socket = createSocket({
    serverUrl,
    clock,
    openWebSocket: (url, protocols) => new WebSocket(url, protocols) as WebSocketLike,
    onSessionEnded(reason) {
      if (reason !== 'suspended') return onSessionEnded(reason);
      // A close frame has no room for why and until when. The refusal of any request has.
      void api
        .call(meEndpoints.get)
        .catch(() => undefined)
        .then(() => onSessionEnded(reason));
    },
    // If the token was the reason, this is refused too, which ends the session.
    onFailedToOpen: () => void api.call(meEndpoints.get).catch(() => undefined),
  });
  socket.onResync(
    () => void queryClient.invalidateQueries({ predicate: query => !!query.meta?.live })
  );

  async function begin(newToken: string): Promise<void> {
    await device.keychain.setToken(newToken);
    token.setState(newToken);
  }

  function end(reason: EndReason): Promise<void> {
    socket.stop();
    return wipePhone(device, storage).finally(() => onEnded(reason, suspension.getState()));
  }

  let ending: Promise<void> | undefined;
  const services: Services = {
    device,
    api,
    socket,
    clock,
    ticker: createTicker(clock),
    storage,
    queryClient,
    preferences,
    foreground: createStore(() => AppState.currentState !== 'background'),
    session: {
      token,
      suspension,
      begin,
      end: (reason = 'signedOut') => (ending ??= end(reason)),
    },
  };
  return services;
}
