import { useCallback, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useDebounced } from '../../core/services/hooks';
import { messageAt } from '../engine/merge';
import { isUnread } from '../engine/summary';
import { useChatState } from '../hooks';

/** Longer than the list takes to report a message that is on screen from the start. */
const SETTLES_MS = 600;

interface UnseenMentions {
  /** Oldest first. */
  seqs: number[];
  markSeen: (seqs: number[]) => void;
}

/**
 * The replies to me and mentions of me that have yet to be on screen. The screen keeps its own
 * record, since the conversation's is emptied by marking it read.
 */
export function useUnseenMentions(id: string, readAtOpening: number): UnseenMentions {
  const [isSeen, setIsSeen] = useState<ReadonlyMap<number, boolean>>(new Map());

  const arrived = useChatState(
    useShallow(({ conversations, histories }) => [
      ...(conversations[id]?.mentionSeqs ?? []),
      ...(histories[id]?.messages ?? [])
        .filter(message => message.forMe && isUnread(message, readAtOpening))
        .map(({ seq }) => seq),
    ])
  );
  // Before the first arrivals are recorded, so that they too have to settle.
  const settled = useDebounced(isSeen, SETTLES_MS);
  if (arrived.some(seq => !isSeen.has(seq)))
    setIsSeen(new Map([...arrived.map(seq => [seq, false] as const), ...isSeen]));

  const markSeen = useCallback((seqs: number[]) => {
    setIsSeen(held => {
      const news = seqs.filter(seq => held.get(seq) === false);
      return news.length > 0 ? new Map([...held, ...news.map(seq => [seq, true] as const)]) : held;
    });
  }, []);

  const history = useChatState(state => state.histories[id]);
  const seqs = [...settled.keys()].filter(
    seq => !isSeen.get(seq) && !messageAt(history, seq)?.deleted
  );
  return { seqs: seqs.sort((a, b) => a - b), markSeen };
}
