import type { Unsubscribe } from '../../api/signal';
import type { CallMachine } from './machine';
import type { MediaSession } from './mediaSession';
import { isActive, type CallState } from './state';

/** The session of a call whose microphone is open. */
export function openSession(state: CallState): MediaSession | undefined {
  return isActive(state) && state.phase !== 'preparing' ? state.session : undefined;
}

/** Runs `effect` for as long as `select` gives the same thing, and then undoes it. */
export function during<Value>(
  { store }: CallMachine,
  select: (state: CallState) => Value | undefined | false,
  effect: (value: Value) => Unsubscribe
): Unsubscribe {
  let undo: Unsubscribe | undefined;
  const unsubscribe = store.subscribe((state, previous) => {
    const value = select(state);
    if (value === select(previous)) return;
    undo?.();
    undo = value ? effect(value) : undefined;
  });
  return () => {
    unsubscribe();
    undo?.();
  };
}
