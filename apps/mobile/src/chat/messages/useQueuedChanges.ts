import { locateMentions, UNCAPTIONED_TEXT, type Message } from '@hereabouts/contracts';
import { useMemo } from 'react';
import type { MessageWindow, QueuedChange } from '../engine/state';
import { useChatState } from '../hooks';
import { withMyReaction } from './myReaction';

interface AsChanged {
  shown: MessageWindow | undefined;
  /** The messages whose edit the server has yet to get. */
  unsavedSeqs?: number[];
}

function withQueued(message: Message, change: Extract<QueuedChange, { seq: number }>): Message {
  if (change.seq !== message.seq || message.deleted) return message;
  if (change.kind === 'reaction') return withMyReaction(message, change.emoji);
  const { text, mentions } = change;
  return {
    ...message,
    text: text || UNCAPTIONED_TEXT,
    mentions: mentions && locateMentions(text, mentions),
  };
}

/** A reaction or an edit shows at once this way, and goes by itself if it is refused. */
export function useQueuedChanges(id: string, shown: MessageWindow | undefined): AsChanged {
  const changes = useChatState(state => state.changes);
  return useMemo(() => {
    const queued = changes.flatMap(change =>
      'seq' in change && change.conversationId === id ? change : []
    );
    if (!shown || queued.length === 0) return { shown };
    return {
      shown: {
        ...shown,
        messages: shown.messages.map(message => queued.reduce(withQueued, message)),
      },
      unsavedSeqs: queued.flatMap(({ kind, seq }) => (kind === 'edit' ? seq : [])),
    };
  }, [id, shown, changes]);
}
