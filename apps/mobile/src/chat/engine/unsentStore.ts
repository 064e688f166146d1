import { z } from 'zod';
import type { StoredItem } from '../../core/storage/storage';
import { createAutosave, type Autosave, type AutosaveOptions } from './autosave';
import { joined } from './drafts';
import { draftSchema, outgoingSchema, type ChatState, type Draft, type Unsent } from './state';

const storedOutbox: StoredItem<Unsent['outbox']> = {
  key: 'chat.outbox',
  schema: z.array(outgoingSchema),
};

const storedDrafts: StoredItem<Unsent['drafts']> = {
  key: 'chat.drafts',
  schema: z.record(z.string(), draftSchema),
};

/** The outbox and drafts. The server has no copy, so neither is written over before it is read. */
interface UnsentStore extends Autosave {
  /** Leaves out what cannot be read now. That is tried again with every save. */
  read: () => Promise<Unsent>;
}

interface UnsentStoreOptions extends AutosaveOptions {
  onOutboxNotStored: () => void;
  /** What could not be read at first has been added to the state. */
  onReadLate: () => void;
}

/** Puts what an earlier run left unsent ahead of what has been written since this one began. */
function withLateUnsent({ outbox, drafts, gone }: ChatState, found: Unsent): Unsent {
  const foundDrafts = Object.entries(found.drafts).flatMap(([id, draft]): [string, Draft][] =>
    draft && !gone[id] ? [[id, { ...draft, ...drafts[id], ...joined(draft, drafts[id]) }]] : []
  );
  return {
    outbox: [...found.outbox.filter(({ conversationId }) => !gone[conversationId]), ...outbox],
    drafts: { ...drafts, ...Object.fromEntries(foundDrafts) },
  };
}

export function createUnsentStore(options: UnsentStoreOptions): UnsentStore {
  const { store, storage, onOutboxNotStored } = options;
  const unread = new Set<StoredItem<unknown>>([storedOutbox, storedDrafts]);
  const written = new Map<StoredItem<unknown>, unknown>();
  let warnedOf: Unsent['outbox'] | undefined;

  async function readOnce<Value>(item: StoredItem<Value>): Promise<Value | undefined> {
    if (!unread.has(item)) return undefined;
    const value = await storage.read(item);
    unread.delete(item);
    written.set(item, value);
    return value;
  }

  async function read(): Promise<Unsent> {
    const [outbox = [], drafts = {}] = await Promise.all([
      readOnce(storedOutbox).catch(() => undefined),
      readOnce(storedDrafts).catch(() => undefined),
    ]);
    return { outbox, drafts };
  }

  async function readAgain(): Promise<void> {
    const waiting = unread.size;
    const found = await read();
    if (!autosave.isFollowing()) return;
    if (unread.size < waiting) {
      store.setState(state => withLateUnsent(state, found));
      options.onReadLate();
    }
    if (unread.size > 0) autosave.flushSoon();
    const { outbox } = store.getState();
    if (unread.has(storedOutbox) && outbox.length > 0 && outbox !== warnedOf) onOutboxNotStored();
    warnedOf = outbox;
  }

  async function write<Value>(item: StoredItem<Value>, value: Value): Promise<void> {
    if (!autosave.isFollowing() || unread.has(item) || written.get(item) === value) return;
    await storage.write(item, value);
    written.set(item, value);
  }

  const autosave = createAutosave(options, async () => {
    if (autosave.isFollowing() && unread.size > 0) await readAgain();
    const { outbox, drafts } = store.getState();
    // The outbox goes first: a draft must not be cleared before its text is safe there.
    await write(storedOutbox, outbox).catch(onOutboxNotStored);
    await write(storedDrafts, drafts).catch(() => undefined);
  });

  return { ...autosave, read };
}
