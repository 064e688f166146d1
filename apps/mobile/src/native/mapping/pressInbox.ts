import type { DeviceNotifications, NotificationData } from '../device';

interface PressInbox {
  deliver: (data: NotificationData) => void;
  subscribe: DeviceNotifications['onPress'];
}

/** Holds the latest press while nobody listens, as when the press is what starts the app. */
export function createPressInbox(): PressInbox {
  const listeners = new Set<(data: NotificationData) => void>();
  let waiting: NotificationData | undefined;

  function flush(): void {
    const data = waiting;
    if (!data || listeners.size === 0) return;
    waiting = undefined;
    listeners.forEach(listener => listener(data));
  }

  return {
    deliver(data) {
      waiting = data;
      flush();
    },
    subscribe(listener) {
      listeners.add(listener);
      // Several features subscribe as the app mounts, and the press may be meant for the last.
      void Promise.resolve().then(flush);
      return () => void listeners.delete(listener);
    },
  };
}
