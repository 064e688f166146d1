import type { Message } from '@hereabouts/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../../api/client';
import type { Clock } from '../../api/clock';
import { createSignal, type Unsubscribe } from '../../api/signal';
import type { Socket } from '../../api/socket';
import type { Storage } from '../../core/storage/storage';
import { createCache } from './cache';
import { createChanges, type Changes, type RefusedChange } from './changes';
import type { Conversations } from './conversations';
import { createDeadlines } from './deadlines';
import { createDrafts, type Drafts } from './drafts';
import type { Histories } from './histories';
import type { Joining } from './joining';
import { createOutbox, type Outbox } from './outbox';
import { createPhotos, type PhotoFolders, type Photos } from './photos';
import { emptyState, type ChatStore } from './state';
import { createSync, type ChatSignals } from './sync';
import { createTyping } from './typing';
import { createUnsentStore } from './unsentStore';
import { createView } from './view';

interface ChatDependencies {
  api: Pick<Api, 'call'>;
  socket: Socket;
  foreground: StoreApi<boolean>;
  clock: Clock;
  storage: Storage;
  photoFolders: PhotoFolders;
  /** Queued messages are still sent, but would not outlast a restart. */
  onOutboxNotStored: () => void;
  onChangeRefused: (change: RefusedChange, error: unknown) => void;
}

export interface Chat extends Omit<Conversations, 'update'>, Omit<Joining, 'refreshOnChange'> {
  /** The state that screens draw. */
  view: ChatStore;
  events: ChatSignals;
  /** The conversations that the member is looking at right now. */
  watched: Set<string>;
  histories: Omit<Histories, 'receive' | 'isHeld' | 'isKept' | 'adopt'>;
  outbox: Pick<Outbox, 'send' | 'retry' | 'discard'>;
  drafts: Drafts;
  photos: Omit<Photos, 'upload' | 'follow'>;
  changes: Pick<Changes, 'add'>;
  receive: (message: Message) => void;
  markRead: (id: string, seq: number) => void;
  announceTyping: (id: string) => void;
  /** For when the app leaves or regains the screen, since it may be killed or have been frozen. */
  checkpoint: () => void;
  /** Restores what is stored and keeps in step with the server, until the result is called. */
  start: () => () => void;
}

export function createChat(dependencies: ChatDependencies): Chat {
  const { socket, clock } = dependencies;
  const store = createStore(() => emptyState);
  const view = createView(store, clock);
  const events: ChatSignals = {
    message: createSignal(),
    pinned: createSignal(),
    sent: createSignal(),
    delivered: createSignal(),
    edited: createSignal(),
    retracted: createSignal(),
    erased: createSignal(),
  };
  const cache = createCache({ ...dependencies, store });
  const unsent = createUnsentStore({ ...dependencies, store, onReadLate: resume });
  const photos = createPhotos({ ...dependencies, store, events, isUnsentRead: unsent.isRead });
  const outbox = createOutbox({
    photos,
    store,
    clock,
    socket,
    persist: unsent.flush,
    onDiscarded: ({ conversationId, clientId }) =>
      changes.add({ kind: 'withdrawal', conversationId, clientId, discardedAt: clock.now() }),
    onSettled: clientId => changes.hearArrival(clientId),
  });
  const sync = createSync({ ...dependencies, store, outbox, events });
  const { conversations, receive } = sync;
  const changes = createChanges({
    ...dependencies,
    store,
    conversations,
    outbox,
    receive,
    persist: unsent.flush,
  });
  const deadlines = createDeadlines({ store, clock, conversations, outbox });
  const watched = new Set<string>();
  const typing = createTyping(store, clock, socket);

  function resume(): void {
    outbox.resume();
    changes.resume();
  }

  const saveNow = (): void => [unsent, cache].forEach(part => void part.flush());

  const keep = (): Unsubscribe[] => [
    unsent.follow(),
    cache.follow(),
    events.erased.subscribe(saveNow),
    clock.onJump(deadlines.check),
    view.subscribe(deadlines.check),
    deadlines.stop,
    outbox.stop,
    changes.stop,
  ];

  const listen = (): Unsubscribe[] => [
    events.message.subscribe(({ conversation, message }) =>
      typing.finish(conversation.id, message.sender)
    ),
    socket.on('typing', typing.hear),
    socket.onResync(resume),
    ...sync.listen(),
    photos.follow(),
  ];

  function start(): () => void {
    let stopped = false;
    const subscriptions: Unsubscribe[] = [];

    async function restoreList(): Promise<void> {
      const [list, written] = await Promise.all([cache.readList(), unsent.read()]);
      if (stopped) return;
      store.setState({ ...list, ...written });
      subscriptions.push(...keep());
      deadlines.check();
      await restoreHistories();
    }

    async function restoreHistories(): Promise<void> {
      const stored = await cache.readHistories();
      if (stopped) return;
      store.setState(state => {
        const unerased = stored.filter(([id]) => id in state.conversations);
        return {
          histories: { ...Object.fromEntries(unerased), ...state.histories },
          restored: true,
        };
      });
      saveNow();
      subscriptions.push(...listen());
      resume();
    }

    void restoreList();
    return () => {
      stopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  return {
    ...conversations,
    ...sync.joining,
    view,
    events,
    outbox,
    changes,
    photos,
    start,
    watched,
    drafts: createDrafts(store),
    histories: sync.histories,
    receive,
    markRead: sync.markRead,
    announceTyping: typing.announce,
    checkpoint() {
      deadlines.check();
      saveNow();
    },
  };
}
