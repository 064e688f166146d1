import {
  limits,
  sessionEndSchema,
  type ClientEvent,
  type ServerEvent,
  type ServerEventOf,
  type SessionEnd,
} from '@hereabouts/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { backoffMs } from './backoff';
import type { Cancel, Clock } from './clock';
import { watchConnection, type Connection, type WebSocketLike } from './connection';
import type { Unsubscribe } from '../native/device';
import { createSignal } from './signal';

const SESSION_ENDED = 4401;

/** `offline` means that the phone has no network; `connecting` covers the waits between tries. */
export type SocketStatus = 'stopped' | 'offline' | 'connecting' | 'open';

export interface Socket {
  status: StoreApi<SocketStatus>;
  on: <Type extends ServerEvent['type']>(
    type: Type,
    handler: (event: ServerEventOf<Type>) => void
  ) => Unsubscribe;
  /** Events may have been missed: called on every connect, and when the server says so. */
  onResync: (handler: () => void) => Unsubscribe;
  /** False if there is no open connection. True does not mean that the event arrived. */
  send: (event: ClientEvent) => boolean;
  /** Checks an open connection now, or cuts short the wait for the next try. */
  probe: () => void;
  setOnline: (online: boolean) => void;
  /** At rest, heartbeats are minutes apart. Waking checks the connection at once. */
  setResting: (resting: boolean) => void;
  start: (token: string) => void;
  stop: () => void;
}

interface SocketOptions {
  serverUrl: string;
  clock: Clock;
  openWebSocket: (url: string, protocols: string[]) => WebSocketLike;
  onSessionEnded: (reason?: SessionEnd) => void;
  /** A WebSocket does not tell why it failed to open, so a refused token looks like this too. */
  onFailedToOpen?: () => void;
  random?: () => number;
}

export function createSocket(options: SocketOptions): Socket {
  const { clock } = options;
  const url = `${options.serverUrl.replace(/^http/, 'ws')}/ws`;
  const status = createStore<SocketStatus>(() => 'stopped');
  const events = createSignal<ServerEvent>();
  const resync = createSignal();

  let token: string | undefined;
  let online = true;
  let resting = false;
  let failures = 0;
  let connection: Connection | undefined;
  let cancelRetry: Cancel | undefined;

  const isOpen = (): boolean => status.getState() === 'open';
  const heartbeatMs = (): number => limits.transport[resting ? 'restingMs' : 'heartbeatMs'];

  function reconnect(): void {
    cancelRetry?.();
    connection?.close();
    connection = undefined;
    if (!token) return status.setState('stopped');
    if (!online) return status.setState('offline');
    const webSocket = options.openWebSocket(url, ['bearer', token]);
    connection = watchConnection(webSocket, clock, heartbeatMs, { onOpen, onEvent, onLost });
    status.setState('connecting');
  }

  function onOpen(): void {
    status.setState('open');
    resync.emit();
  }

  function onEvent(event: ServerEvent): void {
    // Not on opening: a server that accepts and then drops everyone must still be backed off from.
    failures = 0;
    if (event.type === 'resync') resync.emit();
    events.emit(event);
  }

  function onLost(closeCode?: number, reason?: string): void {
    connection = undefined;
    if (closeCode === SESSION_ENDED) {
      stop();
      return options.onSessionEnded(sessionEndSchema.safeParse(reason).data);
    }
    if (!isOpen()) options.onFailedToOpen?.();
    cancelRetry = clock.after(backoffMs(failures++, options.random), reconnect);
    status.setState('connecting');
  }

  function probe(): void {
    if (!connection) reconnect();
    else if (isOpen()) connection.probe();
  }

  function stop(): void {
    token = undefined;
    reconnect();
  }

  return {
    status,
    stop,
    probe,
    onResync: resync.subscribe,
    on: (type, handler) =>
      events.subscribe(event => {
        if (event.type === type) handler(event as ServerEventOf<typeof type>);
      }),
    send(event) {
      if (!isOpen()) return false;
      connection?.send(event);
      return true;
    },
    setOnline(next) {
      // Moving from one network to another breaks a connection without closing it.
      if (next === online) return probe();
      online = next;
      failures = 0;
      reconnect();
    },
    setResting(next) {
      if (resting && !next) probe();
      resting = next;
    },
    start(sessionToken) {
      token = sessionToken;
      reconnect();
    },
  };
}
