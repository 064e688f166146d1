import type { Unsubscribe } from '../device';

interface Inbox<Item> {
  deliver: (item: Item) => void;
  subscribe: (listener: (item: Item) => void) => Unsubscribe;
}

/** Holds the latest press or link while nobody listens, as when it is what starts the app. */
export function createInbox<Item>(): Inbox<Item> {
  const listeners = new Set<(item: Item) => void>();
  let waiting: Item | undefined;

  function flush(): void {
    const item = waiting;
    if (!item || listeners.size === 0) return;
    waiting = undefined;
    listeners.forEach(listener => listener(item));
  }

  return {
    deliver(item) {
      waiting = item;
      flush();
    },
    subscribe(listener) {
      listeners.add(listener);
      // Several features subscribe as the app starts, and the item may be meant for the last.
      void Promise.resolve().then(flush);
      return () => void listeners.delete(listener);
    },
  };
}
