import {
  alertLevelOf,
  conversationEndpoints,
  type Conversation,
  type Message,
} from '@hereabouts/contracts';
import { together, type Unsubscribe } from '../../api/signal';
import { deservesAlert, type Alert } from './alertRule';
import type { Chat } from './chat';
import { followMentions, type MentionFeedOptions } from './mentionFeed';
import type { ChatState } from './state';
import type { ChatEvents } from './sync';
import { createTray, type TrayOptions } from './tray';

interface NotifierOptions extends TrayOptions, MentionFeedOptions {
  chat: Pick<Chat, 'view' | 'events' | 'watched'>;
  isSwitchedOn: () => boolean;
  isInFront: () => boolean;
}

export function startNotifier(options: NotifierOptions): Unsubscribe {
  const { chat } = options;
  const tray = createTray(options);
  /** The last message of each conversation that deserved an alert, until it is read. */
  const lastRaised = new Map<string, Message['id']>();
  /** Fetched messages up to this one are no news. */
  const knownSeq = new Map<string, number>();

  function raise(alert: Alert): void {
    const { id } = alert.conversation;
    if (chat.watched.has(id) || !options.isSwitchedOn()) return;
    lastRaised.set(id, alert.message.id);
    tray.add(alert);
  }

  function raiseOrdinary(conversation: Conversation, message: Message): void {
    const { id, mentionSeqs } = conversation;
    if (lastRaised.get(id) === message.id) return;
    knownSeq.set(id, message.seq);
    // A preview has no quote, so it can't tell that it is a reply to me.
    const isForMe = message.forMe ?? mentionSeqs?.includes(message.seq);
    if (!isForMe) raise({ reason: 'message', conversation, message });
  }

  /** What came while the connection was down is fetched rather than announced. */
  function raiseMissed(conversation: Conversation, state: ChatState, previous: ChatState): void {
    const { id, lastMessage } = conversation;
    const known = options.isInFront()
      ? (lastMessage?.seq ?? 0)
      : (knownSeq.get(id) ?? previous.conversations[id]?.lastMessage?.seq ?? 0);
    knownSeq.set(id, known);
    if (!lastMessage || lastMessage.seq <= known) return;
    const missed = [...(state.histories[id]?.messages ?? []), lastMessage].findLast(
      message => message.seq > known && deservesAlert(conversation, message)
    );
    if (missed) raiseOrdinary(conversation, missed);
  }

  function clear(conversationId: string): void {
    lastRaised.delete(conversationId);
    tray.clear(conversationId);
  }

  /** In a crowd some name or message is always changing, which must not cost me a reply. */
  async function recheck(id: string): Promise<void> {
    const kept = tray.keepOnlyForMe(id);
    if (kept.length === 0) return void lastRaised.delete(id);
    const answer = await options.api
      .call(conversationEndpoints.mentions, { params: { id } })
      .catch(() => undefined);
    for (const { seq, text, sender } of kept) {
      const current = answer?.items.find(message => message.seq === seq);
      if (current?.text !== text || current.sender.name !== sender.name)
        tray.remove(id, seq, false);
    }
  }

  function retract({ conversationId, seq }: ChatEvents['retracted']): void {
    if (seq === undefined) return void recheck(conversationId);
    const lastReadSeq = chat.view.getState().conversations[conversationId]?.lastReadSeq ?? 0;
    tray.remove(conversationId, seq, seq <= lastReadSeq);
  }

  function follow(state: ChatState, previous: ChatState): void {
    const { conversations, histories } = state;
    if (conversations === previous.conversations && histories === previous.histories) return;
    for (const conversation of Object.values(conversations)) {
      const { id, lastReadSeq } = conversation;
      const before = previous.conversations[id];
      if (conversation === before && histories[id] === previous.histories[id]) continue;
      const wasRead = before && lastReadSeq > before.lastReadSeq;
      if (wasRead && (before.unreadCount > 0 || lastRaised.has(id))) clear(id);
      // Coming out of storage is no change.
      if (before || previous.restored) raiseMissed(conversation, state, previous);
    }
  }

  return together([
    chat.events.message.subscribe(({ conversation, message }) => {
      if (deservesAlert(conversation, message)) raiseOrdinary(conversation, message);
    }),
    followMentions(options, (conversation, message) => {
      // An edit can add a mention to a message that has had its alert.
      if (deservesAlert(conversation, message) && !tray.holds(message))
        raise({ reason: 'forMe', conversation, message });
    }),
    chat.events.pinned.subscribe(pinned => {
      if (alertLevelOf(pinned.conversation) !== 'none') raise({ reason: 'pin', ...pinned });
    }),
    chat.events.edited.subscribe(message => {
      const conversation = chat.view.getState().conversations[message.conversationId];
      if (conversation) tray.rewrite(conversation, message);
    }),
    chat.events.retracted.subscribe(retract),
    chat.events.erased.subscribe(({ conversationId }) => clear(conversationId)),
    chat.view.subscribe(follow),
    tray.stop,
  ]);
}
