import type { Unsubscribe } from '../device';

interface Inbox<Item> {
  deliver: (item: Item) => void;
  subscribe: (listener: (item: Item) => void) => Unsubscribe;
}

/**
 * Holds presses or links while nobody listens, as when one is what starts the app. Each takes the
 * place of those before it, except those that must be kept.
 */
export function createInbox<Item>(mustKeep: (item: Item) => boolean = () => false): Inbox<Item> {
  const listeners = new Set<(item: Item) => void>();
  let waiting: Item[] = [];

  function flush(): void {
    if (listeners.size === 0) return;
    for (const item of waiting.splice(0)) listeners.forEach(listener => listener(item));
  }

  return {
    deliver(item) {
      waiting = [...waiting.filter(mustKeep), item];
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
