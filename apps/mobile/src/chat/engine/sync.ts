import {
  limits,
  SECOND_MS,
  type Conversation,
  type Lifetime,
  type Message,
} from '@hereabouts/contracts';
import type { StoreApi } from 'zustand/vanilla';
import type { Api } from '../../api/client';
import type { Timers } from '../../api/clock';
import type { Signal, Unsubscribe } from '../../api/signal';
import type { Socket } from '../../api/socket';
import { throttle } from '../../core/timing/pacing';
import { createConversations, type Conversations } from './conversations';
import { createHistories, type Histories } from './histories';
import { createJoining, type Joining } from './joining';
import type { Outbox } from './outbox';
import { applyPeopleUpdate, type PeopleUpdate } from './peopleUpdates';
import { retractedUnseen } from './retractions';
import { createSkimming } from './skimming';
import { latestFirst, type ChatStore, type Outgoing } from './state';
import { withLifetime, withMessage, withRead } from './summary';

/** Hidden messages leave gaps all the time, so a gap is looked into at most this often. */
const GAP_CHECK_MS = 3 * SECOND_MS;
/** So many of the latest conversations are fetched unopened, to be readable without signal. */
const PREFETCHED = 10;

export interface ChatEvents {
  /** Each message that arrives live. */
  message: { conversation: Conversation; message: Message };
  /** Someone else pinned a message. */
  pinned: { conversation: Conversation; message: Message };
  /** The server accepted a message sent from this phone. */
  sent: { conversationId: string; message: Message; gainedMs: number };
  /** A message has left the outbox for the server, whether or not its ack came. */
  delivered: { outgoing: Outgoing; message: Message };
  /** A message has a new text, which its copies must take. */
  edited: Message;
  /**
   * A message is deleted or folded, so its copies must go. Without `seq`, any of them may be. With
   * `onlyNames`, a name is withdrawn, and copies that follow `people.updated` can stay.
   */
  retracted: { conversationId: string; seq?: number; onlyNames?: true };
  /** Nothing of this conversation may stay on the phone, but for my own unsent text. */
  erased: { conversationId: string };
}

export type ChatSignals = { [Name in keyof ChatEvents]: Signal<ChatEvents[Name]> };

export interface Sync {
  conversations: Conversations;
  histories: Histories;
  receive: (message: Message, lifetime?: Lifetime) => void;
  joining: Joining;
  markRead: (id: string, seq: number) => void;
  listen: () => Unsubscribe[];
}

interface SyncOptions {
  store: ChatStore;
  api: Pick<Api, 'call'>;
  socket: Socket;
  clock: Timers;
  foreground: StoreApi<boolean>;
  outbox: Outbox;
  events: ChatSignals;
}

/** The socket is a hint and the server's answers are the truth: any doubt leads to a fetch. */
export function createSync(options: SyncOptions): Sync {
  const { store, api, socket, clock, foreground, outbox, events } = options;
  const histories = createHistories(store, api, {
    onFetched: settleOutbox,
    onSynced: hearChanges,
    onHeldChanged: () => skimming.update(),
  });
  const conversations = createConversations({
    store,
    api,
    onFetched,
    onErased: conversationId => events.erased.emit({ conversationId }),
  });
  /** An edited message comes again with each reaction to it. */
  const heardEdits = new Map<Message['id'], string>();
  const joining = createJoining(conversations, histories, clock);
  const skimming = createSkimming({ ...options, conversations, histories });
  let latestPeopleUpdate: PeopleUpdate | undefined;

  const conversationOf = (id: string): Conversation | undefined =>
    store.getState().conversations[id];

  const refreshSoon = throttle(clock, GAP_CHECK_MS, (id: string) => void conversations.refresh(id));

  const sendReadSoon = throttle(clock, limits.conversation.readReportMs, sendRead);
  const sendReadLater = throttle(clock, limits.conversation.crowdReadReportMs, sendRead);

  function sendRead(conversationId: string): void {
    const seq = conversationOf(conversationId)?.lastReadSeq;
    if (seq) socket.send({ type: 'read', conversationId, seq });
  }

  function reportRead(id: string): void {
    if ((conversationOf(id)?.participantCount ?? 0) > limits.conversation.crowd) sendReadLater(id);
    else sendReadSoon(id);
  }

  function settleOutbox(accepted: readonly Message[]): void {
    for (const message of accepted) {
      if (!message.clientId) continue;
      const outgoing = store
        .getState()
        .outbox.find(({ clientId }) => clientId === message.clientId);
      outbox.settle(message.clientId);
      if (outgoing) events.delivered.emit({ outgoing, message });
    }
  }

  function hearChanges(messages: readonly Message[]): void {
    settleOutbox(messages);
    for (const message of messages) {
      const { id, conversationId, seq, deleted, folded, editedAt } = message;
      if (deleted ?? folded) events.retracted.emit({ conversationId, seq });
      if (!editedAt || editedAt <= (heardEdits.get(id) ?? '')) continue;
      heardEdits.set(id, editedAt);
      events.edited.emit(message);
    }
  }

  /** Where the one change that a history lacks has come with the list, no request need follow. */
  function takeLastMessage(fetched: Conversation): void {
    const { id, epoch, lastMessage, lastMessageWhole } = fetched;
    const history = store.getState().histories[id];
    if (!lastMessage || !lastMessageWhole || history?.epoch !== epoch) return;
    if (history.syncedRev !== lastMessage.rev - 1) return;
    histories.receive(fetched, lastMessage);
    hearChanges([lastMessage]);
  }

  function onFetched(fetched: Conversation[]): void {
    fetched.forEach(takeLastMessage);
    const state = store.getState();
    const prefetched = latestFirst(state.conversations).slice(0, PREFETCHED);
    for (const { id, lastReadSeq } of fetched) {
      const held = conversationOf(id);
      if (!held) continue;
      // Read while offline, or the report was lost.
      if (held.lastReadSeq > lastReadSeq) reportRead(id);
      // The answer was overtaken by someone's new name.
      if (held.epoch < (state.histories[id]?.epoch ?? 0)) refreshSoon(id);
      if (histories.isKept(id) || prefetched.includes(held)) skimming.keepUp(id);
    }
  }

  const syncedRevOf = (id: string): number => store.getState().histories[id]?.syncedRev ?? 0;

  /** Offline, odd messages out of skimmed talk would read as if nothing were missing between them. */
  function isOutOfContext(message: Message, { id, lastMessage }: Conversation): boolean {
    const isNewTalk = message.seq > (lastMessage?.seq ?? 0) && !message.mine && !message.forMe;
    return isNewTalk && skimming.expectsGaps(id) && syncedRevOf(id) < message.rev - 1;
  }

  function receive(message: Message, lifetime?: Lifetime): void {
    const id = message.conversationId;
    const before = conversationOf(id);
    hearChanges([message]);
    if (!before) return refreshSoon(id);
    if (!isOutOfContext(message, before)) histories.receive(before, message);
    conversations.update(id, held => withLifetime(withMessage(held, message), lifetime));

    const hasGap = syncedRevOf(id) < message.rev && !skimming.expectsGaps(id);
    // What the filter folds was never counted.
    const isTakenOut = !!message.deleted || message.folded === 'reports';
    const lostUnread = isTakenOut && message.seq > before.lastReadSeq;
    if (hasGap || lostUnread) refreshSoon(id);
  }

  async function receiveNew(message: Message, lifetime?: Lifetime): Promise<void> {
    const id = message.conversationId;
    if (!conversationOf(id)) await conversations.refresh(id);
    receive(message, lifetime);
    const conversation = conversationOf(id);
    if (conversation) events.message.emit({ conversation, message });
  }

  function receivePeople(update: PeopleUpdate): void {
    const { conversationId, people } = update;
    latestPeopleUpdate = update;
    if (!applyPeopleUpdate(store, update)) refreshSoon(conversationId);
    // A page that is on its way may still show the old names.
    else if (histories.isKept(conversationId)) skimming.keepUp(conversationId);
    if (people.some(({ kind }) => kind === 'earlier' || kind === 'deleted'))
      events.retracted.emit({ conversationId, onlyNames: true });
  }

  function moveReadPosition(id: string, seq: number): void {
    conversations.update(id, held => withRead(held, seq, store.getState().histories[id]));
  }

  function refreshRegularly(): Unsubscribe {
    let cancel: Unsubscribe;
    const refresh = (): void => {
      const inFront = foreground.getState();
      cancel = clock.after(
        inFront ? limits.conversation.listRefreshMs : limits.transport.restingMs,
        refresh
      );
      void skimming.refreshList();
    };
    refresh();
    return () => cancel();
  }

  const listen = (): Unsubscribe[] => [
    store.subscribe((state, previous) => {
      for (const { id } of retractedUnseen(
        state,
        previous,
        latestPeopleUpdate,
        skimming.expectsGaps
      )) {
        events.retracted.emit({ conversationId: id });
      }
    }),
    skimming.listen(),
    refreshRegularly(),
    socket.on('message.new', ({ message, lifetime }) => void receiveNew(message, lifetime)),
    socket.on('message.updated', ({ message }) => receive(message)),
    socket.on('message.status', status => {
      if (status.status === 'sent') {
        const { message, lifetime, gainedMs = 0 } = status;
        receive(message, lifetime);
        return events.sent.emit({ conversationId: message.conversationId, message, gainedMs });
      }
      outbox.refuse(status.clientId, status.error);
      // The refusal may be the first news that it faded, or that I was removed.
      const refused = store.getState().outbox.find(({ clientId }) => clientId === status.clientId);
      if (refused?.failure) refreshSoon(refused.conversationId);
    }),
    socket.on('pin.added', ({ pin: { message }, mine }) => {
      const conversation = conversationOf(message.conversationId);
      if (conversation && !mine) events.pinned.emit({ conversation, message });
    }),
    socket.on('read', ({ conversationId, seq, mine }) => {
      if (mine) return moveReadPosition(conversationId, seq);
      conversations.update(conversationId, held =>
        seq > held.othersReadSeq ? { ...held, othersReadSeq: seq } : held
      );
    }),
    socket.on('read.all', ({ conversationId, seq }) =>
      conversations.update(conversationId, held =>
        seq > (held.allReadSeq ?? 0) ? { ...held, allReadSeq: seq } : held
      )
    ),
    socket.on('conversation.changed', event => joining.refreshOnChange(event.conversationId)),
    socket.on('people.updated', receivePeople),
    socket.on('conversation.gone', event =>
      conversations.erase(event.conversationId, event.reason)
    ),
    socket.on('pulse.edited', ({ conversationId, title, photosOff }) =>
      conversations.update(conversationId, held => ({ ...held, title, photosOff }))
    ),
    socket.on('pulse.faded', ({ conversationId, lifetime }) =>
      conversations.update(conversationId, held => withLifetime(held, lifetime))
    ),
  ];

  return {
    conversations,
    histories,
    receive,
    joining,
    listen,
    markRead(id, seq) {
      if (seq <= (conversationOf(id)?.lastReadSeq ?? seq)) return;
      moveReadPosition(id, seq);
      reportRead(id);
    },
  };
}
