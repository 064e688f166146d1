import type { Unsubscribe } from '../native/device';

export type { Unsubscribe };

/** One way to end several subscriptions or timers. */
export function together(stops: readonly Unsubscribe[]): Unsubscribe {
  return () => stops.forEach(stop => stop());
}

export interface Signal<Value = void> {
  emit: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
