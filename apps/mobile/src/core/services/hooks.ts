import {
  limits,
  MINUTE_MS,
  SECOND_MS,
  type ServerEvent,
  type ServerEventOf,
} from '@hereabouts/contracts';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { SocketStatus } from '../../api/socket';
import type { Unsubscribe } from '../../native/device';
import type { Preferences } from './preferences';
import { useServices } from './services';

export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  handler: (event: ServerEventOf<Type>) => void
): void {
  const { socket } = useServices();
  const onEvent = useEffectEvent(handler);
  useEffect(() => socket.on(type, event => onEvent(event)), [socket, type]);
}

export function useSocketStatus(): SocketStatus {
  return useStore(useServices().socket.status);
}

function subscribeToOnline(onChange: () => void): Unsubscribe {
  return onlineManager.subscribe(onChange);
}

/** Whether the phone has a network. The server may still be out of reach. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}

export function useForeground(): boolean {
  return useStore(useServices().foreground);
}

export function usePreferences(): Preferences {
  return useStore(useServices().preferences);
}

/** Follows the shared ticker, but renders only when what `read` makes of the time changes. */
function useTicking<Value>(read: (now: number) => Value): Value {
  const { clock, ticker } = useServices();
  return useSyncExternalStore(ticker.subscribe, () => read(clock.now()));
}

export function useHasPassed(time: number): boolean {
  return useTicking(now => now >= time);
}

/** In whole minutes, and in whole seconds near the end. */
export function useTimeLeft(deadline: number): number {
  return useTicking(now => {
    const left = Math.max(deadline - now, 0);
    return left < limits.fading.lastMinutesMs
      ? Math.ceil(left / SECOND_MS) * SECOND_MS
      : Math.round(left / MINUTE_MS) * MINUTE_MS;
  });
}

/** The server's time. It renders again whenever that enters a new step of `granularityMs`. */
export function useNow(granularityMs: number): number {
  useTicking(now => Math.floor(now / granularityMs));
  return useServices().clock.now();
}

/** Whether `ongoing` has been true for `durationMs` on end. */
export function useHasLasted(durationMs: number, ongoing: boolean): boolean {
  const { clock } = useServices();
  const [lasted, setLasted] = useState(false);
  if (lasted && !ongoing) setLasted(false);
  useEffect(
    () => (ongoing ? clock.after(durationMs, () => setLasted(true)) : undefined),
    [clock, durationMs, ongoing]
  );
  return lasted;
}

/** `value`, once it has stayed the same for `delayMs`. */
export function useDebounced<Value>(value: Value, delayMs = 250): Value {
  const { clock } = useServices();
  const [settled, setSettled] = useState(value);
  useEffect(() => clock.after(delayMs, () => setSettled(value)), [clock, delayMs, value]);
  return settled;
}
