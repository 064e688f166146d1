import {
  limits,
  SECOND_MS,
  serverEventSchema,
  tolerant,
  type ClientEvent,
  type ServerEvent,
} from '@hereabouts/contracts';
import type { Cancel, Clock } from './clock';
import { parseJson } from './parseJson';

const OPEN_TIMEOUT_MS = 15 * SECOND_MS;

/** The part of a WebSocket that the app uses. */
export interface WebSocketLike {
  onopen: (() => void) | null;
  onmessage: ((event: { data: unknown }) => void) | null;
  onclose: ((event: { code?: number; reason?: string }) => void) | null;
  send: (data: string) => void;
  close: () => void;
}

export interface Connection {
  send: (event: ClientEvent) => void;
  /** Sends the next heartbeat now. */
  probe: () => void;
  /** No handler is called afterwards. */
  close: () => void;
}

interface ConnectionHandlers {
  onOpen: () => void;
  onEvent: (event: ServerEvent) => void;
  /** It closed, never opened, or stopped answering. */
  onLost: (closeCode?: number, reason?: string) => void;
}

/** One WebSocket from opening to loss, with the heartbeat that notices a silent one. */
export function watchConnection(
  webSocket: WebSocketLike,
  clock: Clock,
  heartbeatMs: () => number,
  handlers: ConnectionHandlers
): Connection {
  // An event that nobody asked for was sent at some time since the connection began.
  const unaskedReading = clock.expectReading();
  let cancelTimer: Cancel = clock.after(OPEN_TIMEOUT_MS, () => lose());
  let awaitedPong: ((serverTime: string) => void) | undefined;

  function setTimer(ms: number, callback: () => void): void {
    cancelTimer();
    cancelTimer = clock.after(ms, callback);
  }

  function send(event: ClientEvent): void {
    webSocket.send(JSON.stringify(event));
  }

  function probe(): void {
    if (awaitedPong) return;
    awaitedPong = clock.expectReading();
    setTimer(limits.transport.heartbeatGraceMs, () => lose());
    send({ type: 'ping' });
  }

  function close(): void {
    cancelTimer();
    webSocket.onmessage = webSocket.onclose = null;
    // Android ignores a close while it is still connecting, and would leave the socket open for good.
    webSocket.onopen = () => webSocket.close();
    webSocket.close();
  }

  function lose(closeCode?: number, reason?: string): void {
    close();
    handlers.onLost(closeCode, reason);
  }

  webSocket.onopen = () => {
    setTimer(heartbeatMs(), probe);
    handlers.onOpen();
  };
  webSocket.onclose = ({ code, reason }) => lose(code, reason);
  webSocket.onmessage = ({ data }) => {
    // A newer server may send events that this app does not know yet.
    const event = parseJson(String(data), tolerant(serverEventSchema));
    if (!event) return;
    if (event.type === 'resync') unaskedReading(event.now);
    if (event.type === 'pong') {
      awaitedPong?.(event.now);
      awaitedPong = undefined;
      setTimer(heartbeatMs(), probe);
    }
    handlers.onEvent(event);
  };

  return { send, probe, close };
}
