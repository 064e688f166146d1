import type { SessionEnd, SuspensionNotice } from '@hereabouts/contracts';
import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import type { StoreApi } from 'zustand';
import type { Api } from '../../api/client';
import type { Clock } from '../../api/clock';
import type { Socket } from '../../api/socket';
import type { Device } from '../../native/device';
import type { Preferences } from './preferences';
import type { Storage } from '../storage/storage';
import type { Ticker } from '../timing/ticker';
import { useProvided } from './useProvided';

export type EndReason = 'signedOut' | SessionEnd;

interface Session {
  token: StoreApi<string | null>;
  /** Why there can be no token, from when the server says so until the member has read it. */
  suspension: StoreApi<SuspensionNotice | null>;
  begin: (token: string) => Promise<void>;
  /** Wipes the phone. These services are spent afterwards, and the app starts again on new ones. */
  end: (reason?: EndReason) => Promise<void>;
}

export interface Services {
  device: Device;
  api: Api;
  socket: Socket;
  clock: Clock;
  ticker: Ticker;
  storage: Storage;
  queryClient: QueryClient;
  preferences: StoreApi<Preferences>;
  /** Whether the app is in front. */
  foreground: StoreApi<boolean>;
  session: Session;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}
