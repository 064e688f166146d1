import { SECOND_MS } from '@hereabouts/contracts';
import type { Timers } from '../../api/clock';
import { together, type Unsubscribe } from '../../api/signal';
import type { Storage } from '../../core/storage/storage';
import { coalesce, throttle } from '../../core/timing/pacing';
import type { ChatStore } from './state';

export interface AutosaveOptions {
  store: ChatStore;
  clock: Timers;
  storage: Storage;
}

export interface Autosave {
  /** Saves each change of the state, at most once a second, until the result is called. */
  follow: () => Unsubscribe;
  /** Before storage is read, and after stopping, the state is not the one to keep. */
  isFollowing: () => boolean;
  /** Saves now. Never rejects. */
  flush: () => Promise<void>;
  flushSoon: () => void;
}

export function createAutosave(options: AutosaveOptions, save: () => Promise<void>): Autosave {
  let following = false;
  const flush = coalesce(save);
  const flushSoon = throttle(options.clock, SECOND_MS, () => void flush());
  return {
    flush,
    flushSoon,
    isFollowing: () => following,
    follow() {
      following = true;
      return together([options.store.subscribe(() => flushSoon()), () => (following = false)]);
    },
  };
}
