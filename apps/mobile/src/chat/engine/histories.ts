import { limits, messageEndpoints, type Conversation, type Message } from '@hereabouts/contracts';
import type { Api } from '../../api/client';
import { coalesce } from '../../core/timing/pacing';
import { changedSince, mergeMessages, recentPart, syncedTo } from './merge';
import { put, type ChatStore, type History } from './state';

/** Past this many changes, starting again from the newest page is cheaper than catching up. */
const FAR_BEHIND = 2 * limits.conversation.changesPage;
/** How far back one request of the reader's may page. */
const MOST_PAGES = 10;

export interface Histories {
  /** Fetches what is missing, if anything is. A failure is kept in `historyErrors`. */
  sync: (id: string) => Promise<void>;
  loadOlder: (id: string) => Promise<void>;
  /** Pages back towards a message, within reason, and tells the `fromSeq` that it got to. */
  reach: (id: string, seq: number) => Promise<number>;
  receive: (conversation: Conversation, message: Message) => void;
  /** Keeps all loaded messages in memory until the result is called. */
  hold: (id: string) => () => void;
  /** Drops all but the recent messages from memory. */
  forgetOlder: (id: string) => void;
  /** Whether it is on screen or cached. */
  isKept: (id: string) => boolean;
}

/** Whether a history is brought up to date change by change, rather than fetched afresh. */
export function canCatchUp(history: History | undefined, { rev }: Conversation): boolean {
  return rev - (history?.syncedRev ?? -Infinity) <= FAR_BEHIND;
}

export function createHistories(
  store: ChatStore,
  api: Pick<Api, 'call'>,
  onFetched: (messages: readonly Message[]) => void
): Histories {
  const held: string[] = [];
  const wantedBefore = new Map<string, number | undefined>();

  const historyOf = (id: string): History | undefined => store.getState().histories[id];

  function save(id: string, history: History): void {
    // An answer may arrive after its conversation was erased.
    if (!store.getState().conversations[id]) return;
    put(store, 'histories', id, held.includes(id) ? history : recentPart(history));
  }

  function forgetOlder(id: string): void {
    const history = historyOf(id);
    if (history) save(id, recentPart(history));
  }

  async function fetchPage(id: string, before?: number): Promise<History & { syncedRev: number }> {
    const query = { cursor: before?.toString() };
    const page = await api.call(messageEndpoints.history, { params: { id }, query });
    return {
      messages: page.items.reverse(),
      syncedRev: page.rev,
      epoch: page.epoch,
      fromSeq: Number(page.nextCursor),
    };
  }

  /** Replaces the history in one step, so that a reader sees no empty list in between. */
  async function restart(id: string, backTo = Infinity): Promise<void> {
    const fresh = await fetchPage(id);
    for (let pages = 1; fresh.fromSeq > backTo && pages < MOST_PAGES; pages += 1) {
      const older = await fetchPage(id, fresh.fromSeq);
      fresh.messages.unshift(...older.messages);
      fresh.fromSeq = older.fromSeq;
    }
    const meanwhile = changedSince(historyOf(id), fresh.syncedRev);
    save(id, syncedTo(mergeMessages(fresh, meanwhile), fresh.syncedRev));
    onFetched(fresh.messages);
  }

  /** What was cached may show someone who is now blocked, or a name that is now withdrawn. */
  async function replaceOutdated(id: string, outdated: History): Promise<void> {
    const onScreen = held.includes(id);
    if (!onScreen) put(store, 'histories', id, undefined);
    try {
      await restart(id, onScreen ? outdated.fromSeq : Infinity);
    } catch (error) {
      put(store, 'histories', id, undefined);
      throw error;
    }
  }

  async function catchUp(id: string, after: number): Promise<void> {
    const changes = await api.call(messageEndpoints.changes, { params: { id }, query: { after } });
    const history = historyOf(id);
    if (!history || history.syncedRev === null) return;
    if (changes.epoch !== history.epoch) return replaceOutdated(id, history);
    save(id, syncedTo(mergeMessages(history, changes.items), changes.rev));
    onFetched(changes.items);
    if (changes.hasMore) await catchUp(id, changes.rev);
  }

  function recordingFailure(load: (id: string) => Promise<void>): (id: string) => Promise<void> {
    return coalesce((id: string) => {
      put(store, 'historyErrors', id, undefined);
      return load(id).catch((error: unknown) => put(store, 'historyErrors', id, error));
    });
  }

  const sync = recordingFailure(async id => {
    const conversation = store.getState().conversations[id];
    const history = historyOf(id);
    if (!conversation) return;
    if (history && history.epoch < conversation.epoch) return replaceOutdated(id, history);
    if (!history || history.syncedRev === null) return restart(id);
    const behind = conversation.rev - history.syncedRev;
    if (behind > FAR_BEHIND) return restart(id);
    if (behind > 0) return catchUp(id, history.syncedRev);
  });

  const fetchOlder = recordingFailure(async id => {
    const before = historyOf(id)?.fromSeq;
    if (historyOf(id)?.syncedRev === null) return sync(id);
    if (!before || before !== wantedBefore.get(id)) return;
    const page = await fetchPage(id, before);
    const history = historyOf(id);
    if (history?.fromSeq !== before || history.syncedRev === null) return;
    if (page.epoch !== history.epoch) return replaceOutdated(id, history);
    save(id, {
      ...page,
      messages: [...page.messages, ...history.messages],
      // A change to one of these messages was passed over if it came while the page was on its way.
      syncedRev: Math.min(history.syncedRev, page.syncedRev),
    });
    void sync(id);
  });

  /** Asking twice for the same page brings that page, not the next one too. */
  function loadOlder(id: string): Promise<void> {
    wantedBefore.set(id, historyOf(id)?.fromSeq);
    return fetchOlder(id);
  }

  return {
    sync,
    loadOlder,
    forgetOlder,
    isKept: id => held.includes(id) || historyOf(id) !== undefined,
    async reach(id, seq) {
      const reached = (): number => historyOf(id)?.fromSeq ?? 0;
      await sync(id);
      for (let pages = 0; pages < MOST_PAGES && reached() > seq; pages += 1) {
        if (store.getState().historyErrors[id]) break;
        await loadOlder(id);
      }
      return reached();
    },
    receive({ id, epoch, lastMessage }, message) {
      const unfetched = { messages: [], syncedRev: null, epoch, fromSeq: lastMessage?.seq ?? 0 };
      const history = mergeMessages(historyOf(id) ?? unfetched, [message]);
      const followsOn = history.syncedRev === message.rev - 1;
      save(id, followsOn ? { ...history, syncedRev: message.rev } : history);
    },
    hold(id) {
      held.push(id);
      return () => {
        held.splice(held.indexOf(id), 1);
        if (!held.includes(id)) forgetOlder(id);
      };
    },
  };
}
