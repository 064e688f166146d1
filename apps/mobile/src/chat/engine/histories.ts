import {
  limits,
  messageEndpoints,
  type Conversation,
  type HistoryPage,
  type HistoryQuery,
  type Message,
} from '@hereabouts/contracts';
import type { Api } from '../../api/client';
import { coalesce } from '../../core/timing/pacing';
import { canShow, changedSince, mergeMessages, recentPart, syncedTo } from './merge';
import { put, type ChatStore, type History, type MessageWindow } from './state';
import { isInside, windowAt, windowOf, withRoomFor } from './windows';

/** Past this many changes, starting again from the newest page is cheaper than catching up. */
const FAR_BEHIND = 2 * limits.conversation.changesPage;
/** How much of a window is fetched again, when it has to be replaced under a reader. */
const MOST_PAGES = 10;

export interface Histories {
  /** Fetches what is missing, if anything is. A failure is kept in `historyErrors`. */
  sync: (id: string) => Promise<void>;
  /**
   * Loads the window around a place, and tells whether there is a message there for me to see.
   * Rejects if it cannot be fetched.
   */
  open: (id: string, seq: number) => Promise<boolean>;
  /** Adds a page to the window at `seq`, or to the newest. A failure is kept in `historyErrors`. */
  loadOlder: (id: string, seq?: number) => Promise<void>;
  loadNewer: (id: string, seq: number) => Promise<void>;
  /** Starts a history from the newest page, where another answer brought that along. */
  adopt: (id: string, page: HistoryPage) => void;
  receive: (conversation: Conversation, message: Message) => void;
  /** Keeps all loaded messages in memory until the result is called. */
  hold: (id: string) => () => void;
  /** Drops all but the recent messages from memory. */
  forgetOlder: (id: string) => void;
  isHeld: (id: string) => boolean;
  /** Whether it is on screen or cached. */
  isKept: (id: string) => boolean;
}

/** Whether a history is brought up to date change by change, rather than fetched afresh. */
export function canCatchUp(history: History | undefined, { rev }: Conversation): boolean {
  return rev - (history?.syncedRev ?? -Infinity) <= FAR_BEHIND;
}

type Fetched = History & { syncedRev: number };

function asFetched(page: HistoryPage, asked?: HistoryQuery): Fetched {
  return { ...windowOf(page, asked), syncedRev: page.rev, epoch: page.epoch };
}

function withPage(history: Fetched, page: Fetched): Fetched {
  return {
    ...mergeMessages(withRoomFor(history, page), page.messages),
    // A change to one of these messages was passed over if it came while the page was on its way.
    syncedRev: Math.min(history.syncedRev, page.syncedRev),
  };
}

/** How to ask for the next page at one end of a window, unless the conversation ends there. */
type Direction = (window: MessageWindow) => HistoryQuery | false;
const backwards: Direction = ({ fromSeq }) => fromSeq > 0 && { cursor: String(fromSeq) };
const forwards: Direction = ({ toSeq }) => toSeq !== undefined && { newerCursor: String(toSeq) };

interface HistoryListeners {
  /** A page that the reader asked for. */
  onFetched: (messages: readonly Message[]) => void;
  /** What brought a history up to date, which may be news. */
  onSynced: (messages: readonly Message[]) => void;
  onHeldChanged: () => void;
}

export function createHistories(
  store: ChatStore,
  api: Pick<Api, 'call'>,
  { onFetched, onSynced, onHeldChanged }: HistoryListeners
): Histories {
  const held: string[] = [];
  const pagesOnTheirWay = new Map<string, Promise<void>>();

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

  async function fetchPage(id: string, query: HistoryQuery): Promise<Fetched> {
    return asFetched(await api.call(messageEndpoints.history, { params: { id }, query }), query);
  }

  async function fetchWindow(id: string, backTo = Infinity, toSeq?: number): Promise<Fetched> {
    const fresh = await fetchPage(id, toSeq === undefined ? {} : { cursor: String(toSeq + 1) });
    for (let pages = 1; fresh.fromSeq > backTo && pages < MOST_PAGES; pages += 1) {
      const older = await fetchPage(id, { cursor: String(fresh.fromSeq) });
      fresh.messages.unshift(...older.messages);
      fresh.fromSeq = older.fromSeq;
    }
    return fresh;
  }

  /** Replaces the history in one step, so that a reader sees no empty list in between. */
  async function restart(id: string, backTo?: number): Promise<void> {
    const [newest, ...older] = await Promise.all([
      fetchWindow(id, backTo),
      ...(historyOf(id)?.older ?? []).map(({ fromSeq, toSeq }) => fetchWindow(id, fromSeq, toSeq)),
    ]);
    const fresh = older.reduce(withPage, newest);
    const meanwhile = changedSince(historyOf(id), fresh.syncedRev);
    save(id, syncedTo(mergeMessages(fresh, meanwhile), fresh.syncedRev));
    onSynced([newest, ...older].flatMap(({ messages }) => messages));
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
    // A page that arrived meanwhile may lack changes from before these.
    if (history.syncedRev < after) return catchUp(id, history.syncedRev);
    save(id, syncedTo(mergeMessages(history, changes.items), changes.rev));
    onSynced(changes.items);
    if (changes.hasMore) await catchUp(id, changes.rev);
  }

  function recordingFailure(id: string, loading: Promise<void>): Promise<void> {
    put(store, 'historyErrors', id, undefined);
    return loading.catch((error: unknown) => put(store, 'historyErrors', id, error));
  }

  async function fetchMissing(id: string): Promise<void> {
    const conversation = store.getState().conversations[id];
    const history = historyOf(id);
    if (!conversation) return;
    if (history && history.epoch < conversation.epoch) return replaceOutdated(id, history);
    if (!history || history.syncedRev === null) return restart(id);
    if (!canCatchUp(history, conversation)) return restart(id);
    if (conversation.rev > history.syncedRev) return catchUp(id, history.syncedRev);
  }

  const sync = coalesce((id: string) => recordingFailure(id, fetchMissing(id)));

  async function addPage(id: string, query: HistoryQuery): Promise<void> {
    const page = await fetchPage(id, query);
    const history = historyOf(id);
    if (!history || history.syncedRev === null) return;
    if (page.epoch !== history.epoch) {
      await replaceOutdated(id, history);
      return addPage(id, query);
    }
    save(id, withPage({ ...history, syncedRev: history.syncedRev }, page));
    onFetched(page.messages);
    void sync(id);
  }

  /** Asking twice for the same page brings that page, not the next one too. */
  async function extend(id: string, seq: number | undefined, towards: Direction): Promise<void> {
    const history = historyOf(id);
    if (history?.syncedRev === null) return sync(id);
    const query = history && towards(windowAt(history, seq));
    if (!query) return;
    const key = JSON.stringify([id, query]);
    const loading =
      pagesOnTheirWay.get(key) ??
      recordingFailure(id, addPage(id, query)).finally(() => pagesOnTheirWay.delete(key));
    pagesOnTheirWay.set(key, loading);
    return loading;
  }

  async function open(id: string, seq: number): Promise<boolean> {
    if (canShow(historyOf(id), seq)) return true;
    await sync(id);
    const failure = store.getState().historyErrors[id];
    if (failure instanceof Error) throw failure;
    if (!isInside(historyOf(id), seq)) await addPage(id, { around: seq });
    return canShow(historyOf(id), seq);
  }

  return {
    sync,
    open,
    forgetOlder,
    loadOlder: (id, seq) => extend(id, seq, backwards),
    loadNewer: (id, seq) => extend(id, seq, forwards),
    adopt(id, page) {
      put(store, 'histories', id, asFetched(page));
      onFetched(page.items);
    },
    isHeld: id => held.includes(id),
    isKept: id => held.includes(id) || historyOf(id) !== undefined,
    receive({ id, epoch, lastMessage }, message) {
      const unfetched = { messages: [], syncedRev: null, epoch, fromSeq: lastMessage?.seq ?? 0 };
      const history = mergeMessages(historyOf(id) ?? unfetched, [message]);
      const followsOn = history.syncedRev === message.rev - 1;
      save(id, followsOn ? { ...history, syncedRev: message.rev } : history);
    },
    hold(id) {
      held.push(id);
      onHeldChanged();
      return () => {
        held.splice(held.indexOf(id), 1);
        if (!held.includes(id)) forgetOlder(id);
        onHeldChanged();
      };
    },
  };
}
