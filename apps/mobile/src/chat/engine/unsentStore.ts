import { z } from 'zod';
import type { StoredItem } from '../../core/storage/storage';
import { createAutosave, type Autosave, type AutosaveOptions } from './autosave';
import { joined } from './drafts';
import { draftSchema, outgoingSchema, queuedChangeSchema, type Draft, type Unsent } from './state';

const storedOutbox: StoredItem<Unsent['outbox']> = {
  key: 'chat.outbox',
  schema: z.array(outgoingSchema),
};

const storedChanges: StoredItem<Unsent['changes']> = {
  key: 'chat.changes',
  schema: z.array(queuedChangeSchema),
};

const storedDrafts: StoredItem<Unsent['drafts']> = {
  key: 'chat.drafts',
  schema: z.record(z.string(), draftSchema),
};

/** The server has no copy of these, so none is written over before it is read. */
interface UnsentStore extends Autosave {
  /** Leaves out what cannot be read now. That is tried again with every save. */
  read: () => Promise<Unsent>;
  isRead: () => boolean;
}

interface UnsentStoreOptions extends AutosaveOptions {
  onOutboxNotStored: () => void;
  /** What could not be read at first has been added to the state. */
  onReadLate: () => void;
}

/** Puts what an earlier run left unsent ahead of what has been written since this one began. */
function withLateUnsent({ outbox, changes, drafts }: Unsent, found: Unsent): Unsent {
  const foundDrafts = Object.entries(found.drafts).map(([id, draft]): [string, Draft] => [
    id,
    { ...draft, ...drafts[id], ...joined(draft, drafts[id]) },
  ]);
  return {
    outbox: [...found.outbox, ...outbox],
    changes: [...found.changes, ...changes],
    drafts: { ...drafts, ...Object.fromEntries(foundDrafts) },
  };
}

export function createUnsentStore(options: UnsentStoreOptions): UnsentStore {
  const { store, storage, onOutboxNotStored } = options;
  const unread = new Set<StoredItem<unknown>>([storedOutbox, storedChanges, storedDrafts]);
  const written = new Map<StoredItem<unknown>, unknown>();
  let warnedOf: Unsent['outbox'] | undefined;

  async function readOnce<Value>(item: StoredItem<Value>, empty: Value): Promise<Value> {
    if (!unread.has(item)) return empty;
    try {
      const value = (await storage.read(item)) ?? empty;
      unread.delete(item);
      written.set(item, value);
      return value;
    } catch {
      return empty;
    }
  }

  async function read(): Promise<Unsent> {
    const [outbox, changes, drafts] = await Promise.all([
      readOnce(storedOutbox, []),
      readOnce(storedChanges, []),
      readOnce(storedDrafts, {}),
    ]);
    return { outbox, changes, drafts };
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
    const { outbox, changes, drafts } = store.getState();
    // A message moves from draft to outbox to withdrawal, and is safe in the next before it leaves.
    await write(storedChanges, changes).catch(() => undefined);
    await write(storedOutbox, outbox).catch(onOutboxNotStored);
    await write(storedDrafts, drafts).catch(() => undefined);
  });

  return { ...autosave, read, isRead: () => unread.size === 0 };
}
