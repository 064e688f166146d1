import { conversationSchema, SECOND_MS } from '@hereabouts/contracts';
import { z } from 'zod';
import type { Timers } from '../../api/clock';
import { coalesce, throttle } from '../../core/timing/pacing';
import type { Storage } from '../../core/storage/storage';
import { recentPart } from './merge';
import {
  draftSchema,
  historySchema,
  latestFirst,
  outgoingSchema,
  type ChatState,
  type ChatStore,
  type History,
  type Unsent,
} from './state';

const OUTBOX = 'chat.outbox';
const DRAFTS = 'chat.drafts';
const CONVERSATIONS = 'chat.conversations';
const HISTORY = 'chat.history.';

const STORED_CONVERSATIONS = 500;
const STORED_HISTORIES = 30;
const WRITE_EVERY_MS = SECOND_MS;

interface Cache {
  /** What an earlier run stored, but for the messages. Whatever cannot be read is left out. */
  readList: () => Promise<Partial<ChatState>>;
  readHistories: () => Promise<[id: string, history: History][]>;
  /** Makes storage follow the state, erasures included, until the result is called. */
  follow: () => () => void;
  /** Writes what has changed, now. Never rejects. */
  flush: () => Promise<void>;
}

interface CacheOptions {
  store: ChatStore;
  clock: Timers;
  storage: Storage;
  onOutboxNotStored: () => void;
  /** Is given the outbox or drafts that could not be read at first, to add to the state. */
  onReadLate: (found: Unsent) => void;
}

/** `source` is compared to see whether the key needs writing; only then is `value` built. */
interface Entry {
  source: unknown;
  value: () => unknown;
}

function entriesOf(state: ChatState): Map<string, Entry> {
  const { conversations, listed, histories, outbox, drafts } = state;
  const latest = latestFirst(conversations).slice(0, STORED_CONVERSATIONS);
  const historyEntries = latest.flatMap(({ id, epoch }): [string, Entry][] => {
    const history = histories[id];
    if (!history || history.epoch < epoch) return [];
    return [[HISTORY + id, { source: history, value: () => recentPart(history) }]];
  });
  // The outbox goes first: a draft must not be cleared before its text is safe there.
  return new Map<string, Entry>([
    [OUTBOX, { source: outbox, value: () => outbox }],
    [DRAFTS, { source: drafts, value: () => drafts }],
    [CONVERSATIONS, { source: listed && conversations, value: () => (listed ? latest : null) }],
    ...historyEntries.slice(0, STORED_HISTORIES),
  ]);
}

export function createCache(options: CacheOptions): Cache {
  const { store, clock, storage, onOutboxNotStored, onReadLate } = options;
  const written = new Map<string, unknown>();
  // The server has no copy of these, so neither is written over before it has been read.
  const unread = new Set<string>();
  let following = false;
  let warnedOf: Unsent['outbox'] | undefined;

  async function readKey<Schema extends z.ZodType>(
    key: string,
    schema: Schema
  ): Promise<z.output<Schema> | undefined> {
    written.set(key, undefined);
    try {
      const value = await storage.read(key, schema);
      written.set(key, value);
      unread.delete(key);
      return value;
    } catch {
      return undefined;
    }
  }

  async function readUnsent(): Promise<Unsent> {
    const [outbox = [], drafts = {}] = await Promise.all([
      unread.has(OUTBOX) ? readKey(OUTBOX, z.array(outgoingSchema)) : undefined,
      unread.has(DRAFTS) ? readKey(DRAFTS, z.record(z.string(), draftSchema)) : undefined,
    ]);
    return { outbox, drafts };
  }

  async function readList(): Promise<Partial<ChatState>> {
    unread.add(OUTBOX).add(DRAFTS);
    const [unsent, list] = await Promise.all([
      readUnsent(),
      readKey(CONVERSATIONS, z.array(conversationSchema)),
    ]);
    const conversations = Object.fromEntries((list ?? []).map(item => [item.id, item]));
    if (list) written.set(CONVERSATIONS, conversations);
    return { ...unsent, conversations, listed: list !== undefined };
  }

  async function readHistories(): Promise<[string, History][]> {
    const keys = await storage.keys(HISTORY).catch(() => []);
    const histories = await Promise.all(
      keys.map(async (key): Promise<[string, History][]> => {
        const history = await readKey(key, historySchema);
        return history ? [[key.slice(HISTORY.length), history]] : [];
      })
    );
    return histories.flat();
  }

  async function write(key: string, entry: Entry | undefined): Promise<void> {
    if (!entry) {
      await storage.remove(key);
      written.delete(key);
    } else if (written.get(key) !== entry.source) {
      await storage.write(key, entry.value());
      written.set(key, entry.source);
    }
  }

  async function readAgain(): Promise<void> {
    const waiting = unread.size;
    const found = await readUnsent();
    if (!following) return;
    if (unread.size < waiting) onReadLate(found);
    if (unread.size > 0) flushSoon();
    const { outbox } = store.getState();
    if (unread.has(OUTBOX) && outbox.length > 0 && outbox !== warnedOf) onOutboxNotStored();
    warnedOf = outbox;
  }

  const flushSoon = throttle(clock, WRITE_EVERY_MS, () => void flush());
  const flush = coalesce(async () => {
    if (following && unread.size > 0) await readAgain();
    const state = store.getState();
    const entries = entriesOf(state);
    // Until all are restored, a history that has been read is not in the state yet.
    const erasable = state.restored ? written.keys() : [];
    for (const key of new Set([...entries.keys(), ...erasable])) {
      // Before storage is read, or after stopping, the state is not the one to keep.
      if (!following) return;
      if (unread.has(key)) continue;
      // A key that could not be written is tried again with the next flush.
      await write(key, entries.get(key)).catch(() => {
        if (key === OUTBOX) onOutboxNotStored();
      });
    }
  });

  return {
    readList,
    readHistories,
    flush,
    follow() {
      following = true;
      const unsubscribe = store.subscribe(() => flushSoon());
      return () => {
        following = false;
        unsubscribe();
      };
    },
  };
}
