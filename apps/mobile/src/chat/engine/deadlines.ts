import { deletesAt, SECOND_MS } from '@hereabouts/contracts';
import type { Cancel, Timers } from '../../api/clock';
import type { Conversations } from './conversations';
import { expiryOf, type Outbox } from './outbox';
import type { ChatStore } from './state';

/** The server announces a fade by itself. Asking is for when that word was lost. */
const ANNOUNCEMENT_GRACE_MS = 2 * SECOND_MS;

export interface Deadlines {
  /** Does whatever is due, and sets one timer for what is due next. */
  check: () => void;
  stop: () => void;
}

interface DeadlinesOptions {
  store: ChatStore;
  clock: Timers;
  conversations: Conversations;
  outbox: Outbox;
}

export function createDeadlines(options: DeadlinesOptions): Deadlines {
  const { store, clock, conversations, outbox } = options;
  const askedAbout = new Map<string, number>();
  let cancelTimer: Cancel | undefined;

  function check(): void {
    const now = clock.now();
    let next = Infinity;
    const isDue = (time: number): boolean => {
      if (time > now) next = Math.min(next, time);
      return time <= now;
    };

    for (const { id, lifetime } of Object.values(store.getState().conversations)) {
      if (!lifetime) continue;
      const fadesAt = Date.parse(lifetime.fadesAt);
      const unconfirmed = lifetime.state === 'active' && askedAbout.get(id) !== fadesAt;
      if (isDue(deletesAt(fadesAt))) {
        conversations.erase(id, 'deleted');
      } else if (unconfirmed && isDue(fadesAt + ANNOUNCEMENT_GRACE_MS)) {
        askedAbout.set(id, fadesAt);
        void conversations.refresh(id);
      }
    }
    for (const outgoing of store.getState().outbox) {
      if (!outgoing.failure && isDue(expiryOf(outgoing))) outbox.drain();
    }

    cancelTimer?.();
    if (next < Infinity) cancelTimer = clock.after(next - now, check);
  }

  return { check, stop: () => cancelTimer?.() };
}
