import { conversationEndpoints, type Conversation } from '@hereabouts/contracts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { ApiError, hasErrorCode } from '../../api/ApiError';
import type { Api } from '../../api/client';
import { coalesce } from '../../core/timing/pacing';
import { withChange } from './changes';
import { worthKeeping } from './drafts';
import { put, type ChatState, type ChatStore, type GoneReason } from './state';
import { reconciled } from './summary';

export interface Conversations {
  /** Never rejects: a failure is kept in `listError`. */
  refreshAll: () => Promise<void>;
  /** Never rejects: what is held stays as it is. */
  refresh: (id: string) => Promise<void>;
  adopt: (conversation: Conversation) => void;
  update: (id: string, change: (conversation: Conversation) => Conversation) => void;
  erase: (id: string, reason: GoneReason) => void;
}

interface ConversationsOptions {
  store: ChatStore;
  api: Pick<Api, 'call'>;
  /** Is given the conversations as the server told them. */
  onFetched: (fetched: Conversation[]) => void;
  onErased: (id: string) => void;
}

export function createConversations(options: ConversationsOptions): Conversations {
  const { store, api } = options;
  const learnedAt = new Map<string, number>();
  let moment = 0;

  // A slow answer must neither erase a conversation begun since, nor bring back one erased since.
  function isNews(id: string, askedAt: number): boolean {
    if ((learnedAt.get(id) ?? 0) > askedAt) return false;
    learnedAt.set(id, askedAt);
    return true;
  }

  function accept(
    answer: Conversation[],
    askedAt: number,
    heldWhenAsked: ChatState['conversations'] = {}
  ): void {
    const fetched = answer.filter(({ id }) => isNews(id, askedAt));
    const { histories, changes } = store.getState();
    const conversations = { ...store.getState().conversations };
    for (const conversation of fetched) {
      const { id } = conversation;
      // Only a server restored from a backup goes back, and it then reuses positions that I hold.
      const wentBack = conversation.rev < (heldWhenAsked[id]?.rev ?? 0);
      if (wentBack) put(store, 'histories', id, undefined);
      const held = wentBack ? undefined : conversations[id];
      const current = reconciled(conversation, held, histories[id]);
      conversations[id] = replaceEqualDeep(held, changes.reduce(withChange, current));
      put(store, 'gone', id, undefined);
    }
    store.setState({ conversations });
    options.onFetched(fetched);
  }

  function erase(id: string, reason: GoneReason, askedAt = ++moment): void {
    if (!isNews(id, askedAt)) return;
    const { gone, drafts } = store.getState();
    put(store, 'gone', id, reason === 'missing' ? (gone[id] ?? reason) : reason);
    for (const table of ['conversations', 'histories', 'historyErrors'] as const) {
      put(store, table, id, undefined);
    }
    // What I wrote and never sent stays mine, like the outbox. A suggestion may echo the others.
    put(store, 'drafts', id, worthKeeping(drafts[id]));
    options.onErased(id);
  }

  const refreshAll = coalesce(async () => {
    const askedAt = ++moment;
    const { conversations } = store.getState();
    store.setState({ listError: undefined });
    try {
      const { items } = await api.call(conversationEndpoints.list);
      const listed = new Set(items.map(({ id }) => id));
      for (const id of Object.keys(conversations)) {
        if (!listed.has(id)) erase(id, 'missing', askedAt);
      }
      accept(items, askedAt, conversations);
      store.setState({ listed: true });
    } catch (listError) {
      store.setState({ listError });
    }
  });

  const refresh = coalesce(async (id: string) => {
    const askedAt = ++moment;
    const { conversations } = store.getState();
    try {
      const fetched = await api.call(conversationEndpoints.get, { params: { id } });
      accept([fetched], askedAt, conversations);
    } catch (error) {
      if (error instanceof ApiError && error.reason) erase(id, error.reason, askedAt);
      else if (hasErrorCode(error, 'not_found', 'forbidden')) erase(id, 'missing', askedAt);
      else if (!store.getState().conversations[id]) put(store, 'historyErrors', id, error);
    }
  });

  return {
    refreshAll,
    refresh,
    erase,
    adopt: conversation => accept([conversation], ++moment),
    update(id, change) {
      const conversation = store.getState().conversations[id];
      if (conversation) put(store, 'conversations', id, change(conversation));
    },
  };
}
