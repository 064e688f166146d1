import { conversationSchema, messageSchema, seqSchema, tolerant } from '@hereabouts/contracts';
import { z } from 'zod';
import type { StoredItem } from '../../core/storage/storage';
import { createAutosave, type Autosave, type AutosaveOptions } from './autosave';
import { recentPart } from './merge';
import { latestFirst, type ChatState, type History } from './state';

const STORED_CONVERSATIONS = 500;
const STORED_HISTORIES = 30;

const HISTORY_PREFIX = 'chat.history.';
const storedList = { key: 'chat.conversations', schema: tolerant(z.array(conversationSchema)) };

const historySchema: z.ZodType<History> = z.object({
  messages: z.array(messageSchema),
  fromSeq: seqSchema,
  syncedRev: seqSchema.nullable(),
  epoch: seqSchema,
});

// The app may have been updated since, so what it could not read then is fetched again.
const storedHistorySchema = tolerant(historySchema).transform(history =>
  history.messages.some(({ type }) => type === 'unknown')
    ? { ...history, syncedRev: null }
    : history
);

function storedHistory(id: string): StoredItem<History> {
  return { key: HISTORY_PREFIX + id, schema: storedHistorySchema };
}

const tryNextTime = (): void => undefined;

/** Copies of what the server holds. One that cannot be read or written is fetched again. */
interface Cache extends Autosave {
  readList: () => Promise<Pick<ChatState, 'conversations' | 'listed'>>;
  readHistories: () => Promise<[id: string, history: History][]>;
}

export function createCache(options: AutosaveOptions): Cache {
  const { store, storage, clock } = options;
  /** By key, the part of the state that storage holds, to tell whether it has changed since. */
  const written = new Map<string, unknown>();

  async function read<Value>(item: StoredItem<Value>): Promise<Value | undefined> {
    const value = await storage.read(item).catch(() => undefined);
    written.set(item.key, value);
    return value;
  }

  async function write<Value>(
    item: StoredItem<Value>,
    source: unknown,
    build: () => Value
  ): Promise<void> {
    if (!autosave.isFollowing() || written.get(item.key) === source) return;
    await storage.write(item, build()).then(() => written.set(item.key, source), tryNextTime);
  }

  const autosave = createAutosave(options, async () => {
    const { conversations, listed, histories, restored } = store.getState();
    const latest = latestFirst(conversations).slice(0, STORED_CONVERSATIONS);
    const kept = latest
      .flatMap(({ id, epoch }) => {
        const history = histories[id];
        return history && history.epoch >= epoch ? { item: storedHistory(id), history } : [];
      })
      .slice(0, STORED_HISTORIES);

    if (listed) await write(storedList, conversations, () => latest);
    for (const { item, history } of kept) await write(item, history, () => recentPart(history));

    // Until all are restored, a history that has been read is not in the state yet.
    if (!restored || !autosave.isFollowing()) return;
    const wanted = new Set([listed && storedList.key, ...kept.map(({ item }) => item.key)]);
    for (const key of [...written.keys()].filter(key => !wanted.has(key))) {
      await storage.remove(key).then(() => written.delete(key), tryNextTime);
    }
  });

  return {
    ...autosave,
    async readList() {
      const list = await read(storedList);
      const conversations = Object.fromEntries((list ?? []).map(item => [item.id, item]));
      if (list) written.set(storedList.key, conversations);
      return { conversations, listed: list !== undefined };
    },
    async readHistories() {
      const keys = await storage.keys(HISTORY_PREFIX).catch(() => []);
      const histories: [string, History][] = [];
      for (const id of keys.map(key => key.slice(HISTORY_PREFIX.length))) {
        // Checking thousands of messages at one go would hold up the drawing of the list.
        await new Promise<void>(resolve => clock.after(0, resolve));
        const history = await read(storedHistory(id));
        if (history) histories.push([id, history]);
      }
      return histories;
    },
  };
}
