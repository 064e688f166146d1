import { conversationEndpoints, type Conversation, type Message } from '@hereabouts/contracts';
import { backoffMs } from '../../api/backoff';
import type { Api } from '../../api/client';
import type { Timers } from '../../api/clock';
import { together, type Unsubscribe } from '../../api/signal';
import { coalesce } from '../../core/timing/pacing';
import type { Chat } from './chat';
import type { ChatState } from './state';

export interface MentionFeedOptions {
  chat: Pick<Chat, 'view' | 'events'>;
  api: Pick<Api, 'call'>;
  clock: Timers;
}

/** Tells of each reply to me and mention of me once, whether it came live or during a lost connection. */
export function followMentions(
  { chat, api, clock }: MentionFeedOptions,
  listener: (conversation: Conversation, message: Message) => void
): Unsubscribe {
  const told = new Set<string>();
  const placeOf = (conversationId: string, seq: number): string => `${conversationId}/${seq}`;
  const conversationOf = (id: string): Conversation | undefined =>
    chat.view.getState().conversations[id];
  let failures = 0;
  let stopped = false;

  function tell(conversation: Conversation | undefined, message: Message): void {
    const place = placeOf(message.conversationId, message.seq);
    if (!conversation || stopped || told.has(place)) return;
    told.add(place);
    listener(conversation, message);
  }

  // The list tells only where they are, which may be far behind the messages that the phone holds.
  const fetchMissed = coalesce(async (id: string) => {
    const hasMissed = conversationOf(id)?.mentionSeqs?.some(seq => !told.has(placeOf(id, seq)));
    if (!hasMissed || stopped) return;
    try {
      const { items } = await api.call(conversationEndpoints.mentions, { params: { id } });
      failures = 0;
      for (const message of items.reverse()) tell(conversationOf(id), message);
    } catch {
      clock.after(backoffMs(failures++), () => void fetchMissed(id));
    }
  });

  function follow({ conversations }: ChatState, previous: ChatState): void {
    if (conversations === previous.conversations) return;
    for (const { id, mentionSeqs } of Object.values(conversations)) {
      if (mentionSeqs === previous.conversations[id]?.mentionSeqs) continue;
      // What was stored on the phone, or waits at signing in, is no news.
      if (previous.listed) void fetchMissed(id);
      else mentionSeqs?.forEach(seq => told.add(placeOf(id, seq)));
    }
  }

  return together([
    chat.events.message.subscribe(({ conversation, message }) => {
      if (message.forMe) tell(conversation, message);
    }),
    chat.view.subscribe(follow),
    () => (stopped = true),
  ]);
}
