import {
  conversationEndpoints,
  editEndpoints,
  messageEndpoints,
  MINUTE_MS,
  type Conversation,
  type Message,
} from '@hereabouts/contracts';
import { ApiError } from '../../api/ApiError';
import { backoffMs } from '../../api/backoff';
import type { Api } from '../../api/client';
import type { Cancel, Timers } from '../../api/clock';
import { coalesce } from '../../core/timing/pacing';
import type { Conversations } from './conversations';
import type { Outbox } from './outbox';
import type { ChatStore, QueuedChange } from './state';

/** For so long, a message that the server doesn't know may still be on its way there. */
const IN_TRANSIT_MS = 15 * MINUTE_MS;

/** Choices that show at once, and wait on the phone until the server has them. */
export interface Changes {
  add: (change: QueuedChange) => void;
  /** The server has this message of mine, so a withdrawal that was too early can go now. */
  hearArrival: (clientId: string) => void;
  resume: () => void;
  stop: () => void;
}

/** A withdrawal is never reported as refused: usually its message had not arrived. */
export type RefusedChange = Exclude<QueuedChange, { kind: 'withdrawal' }>;

interface ChangesOptions {
  store: ChatStore;
  api: Pick<Api, 'call'>;
  clock: Timers;
  conversations: Conversations;
  outbox: Pick<Outbox, 'keepRefusedEdit'>;
  receive: (message: Message) => void;
  persist: () => Promise<void>;
  onChangeRefused: (change: RefusedChange, error: unknown) => void;
}

/** Of several changes to one thing, only the latest needs sending. */
function subjectOf(change: QueuedChange): string {
  if (change.kind === 'withdrawal') return change.clientId;
  return [change.kind, change.conversationId, 'seq' in change && change.seq].join();
}

/** The conversation as it will be once the server has this change. */
export function withChange(conversation: Conversation, change: QueuedChange): Conversation {
  if (change.conversationId !== conversation.id) return conversation;
  switch (change.kind) {
    case 'alerts':
      return { ...conversation, alerts: change.alerts, muted: change.alerts === 'none' };
    case 'place':
      return { ...conversation, pinned: change.pinned, archivedSeq: change.archivedSeq };
    case 'unreadMark':
      return { ...conversation, markedUnread: change.markedUnread };
    case 'reaction':
    case 'edit':
    case 'withdrawal':
      return conversation;
  }
}

export function createChanges(options: ChangesOptions): Changes {
  const { store, api, clock, conversations } = options;
  let failures = 0;
  let cancelRetry: Cancel | undefined;
  let stopped = false;

  /** Each request sets a value, so it is safe to repeat. */
  function request(change: QueuedChange): Promise<Conversation | Message> {
    const id = change.conversationId;
    switch (change.kind) {
      case 'alerts':
        return api.call(conversationEndpoints.setAlerts, {
          params: { id },
          body: { alerts: change.alerts },
        });
      case 'reaction':
        return api.call(messageEndpoints.react, {
          params: { id, seq: change.seq },
          body: { emoji: change.emoji },
        });
      case 'edit':
        return api.call(editEndpoints.edit, {
          params: { id, seq: change.seq },
          body: { text: change.text, mentions: change.mentions ?? [] },
        });
      case 'withdrawal':
        return api.call(messageEndpoints.withdraw, { params: { id, clientId: change.clientId } });
      case 'place':
      case 'unreadMark': {
        const { kind, conversationId, ...body } = change;
        return api.call(conversationEndpoints.arrange, { params: { id }, body });
      }
    }
  }

  function finish(change: QueuedChange): void {
    store.setState(({ changes }) => ({ changes: changes.filter(other => other !== change) }));
    failures = 0;
  }

  const send = coalesce(async (subject: string) => {
    const change = store.getState().changes.find(queued => subjectOf(queued) === subject);
    if (!change || stopped) return;
    try {
      const answer = await request(change);
      finish(change);
      if ('seq' in answer) options.receive(answer);
      else if (answer.id in store.getState().conversations) conversations.adopt(answer);
    } catch (error) {
      if (error instanceof ApiError && error.transient) {
        cancelRetry ??= clock.after(backoffMs(failures++), resume);
        return;
      }
      if (change.kind === 'withdrawal') {
        if (clock.now() > change.discardedAt + IN_TRANSIT_MS) finish(change);
        return;
      }
      if (change.kind === 'edit' && change.text && store.getState().changes.includes(change))
        options.outbox.keepRefusedEdit(change.conversationId, change);
      finish(change);
      options.onChangeRefused(change, error);
      void conversations.refresh(change.conversationId);
    }
  });

  function resume(): void {
    cancelRetry?.();
    cancelRetry = undefined;
    for (const change of store.getState().changes) void send(subjectOf(change));
  }

  return {
    resume,
    hearArrival: clientId => void send(clientId),
    add(change) {
      const subject = subjectOf(change);
      const others = store.getState().changes.filter(queued => subjectOf(queued) !== subject);
      store.setState({ changes: [...others, change] });
      conversations.update(change.conversationId, held => withChange(held, change));
      void options.persist();
      void send(subject);
    },
    stop() {
      stopped = true;
      cancelRetry?.();
    },
  };
}
