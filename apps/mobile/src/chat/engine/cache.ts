import { conversationSchema, SECOND_MS } from '@hereabouts/contracts';
import { z } from 'zod';
import type { Timers } from '../../api/clock';
import { coalesce, throttle } from '../../core/pacing';
import type { Storage } from '../../core/storage';
import { recentPart } from './merge';
import {
  draftSchema,
  historySchema,
  latestFirst,
  outgoingSchema,
  type ChatState,
  type ChatStore,
  type History,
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

export function createCache({ store, clock, storage, onOutboxNotStored }: CacheOptions): Cache {
  const written = new Map<string, unknown>();
  let following = false;

  async function readKey<Schema extends z.ZodType>(
    key: string,
    schema: Schema
  ): Promise<z.output<Schema> | undefined> {
    const value = await storage.read(key, schema).catch(() => undefined);
    written.set(key, value);
    return value;
  }

  async function readList(): Promise<Partial<ChatState>> {
    const [outbox = [], drafts = {}, list] = await Promise.all([
      readKey(OUTBOX, z.array(outgoingSchema)),
      readKey(DRAFTS, z.record(z.string(), draftSchema)),
      readKey(CONVERSATIONS, z.array(conversationSchema)),
    ]);
    const conversations = Object.fromEntries((list ?? []).map(item => [item.id, item]));
    if (list) written.set(CONVERSATIONS, conversations);
    return { outbox, drafts, conversations, listed: list !== undefined };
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

  const flush = coalesce(async () => {
    const state = store.getState();
    const entries = entriesOf(state);
    // Until all are restored, a history that has been read is not in the state yet.
    const erasable = state.restored ? written.keys() : [];
    for (const key of new Set([...entries.keys(), ...erasable])) {
      // Before storage is read, or after stopping, the state is not the one to keep.
      if (!following) return;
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
      const flushSoon = throttle(clock, WRITE_EVERY_MS, () => void flush());
      const unsubscribe = store.subscribe(() => flushSoon());
      return () => {
        following = false;
        unsubscribe();
      };
    },
  };
}
