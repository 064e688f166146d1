import { foldedWords, limits, mustStartWord, wordPattern, type Page } from '@hereabouts/contracts';
import { canSee, type Viewer } from '../conversations';
import { paged } from '../http/paged';
import type { Address } from './text/queries';
import type { TextCache } from './text/textCache';

const { page } = limits.messageSearch;

interface Hit extends Address {
  sentAt: number;
}

function newestFirst(a: Hit, b: Hit): number {
  return b.sentAt - a.sentAt || b.seq - a.seq || a.conversationId.localeCompare(b.conversationId);
}

function formatCursor({ sentAt, seq, conversationId }: Hit): string {
  return `${sentAt}_${seq}_${conversationId}`;
}

function parseCursor(cursor: string): Hit {
  const [sentAt, seq, conversationId = ''] = cursor.split('_');
  return { sentAt: Number(sentAt), seq: Number(seq), conversationId };
}

/** A page of the messages that hold every word of `q` literally, newest first. */
export async function findWords(
  cache: TextCache,
  viewers: Viewer[],
  { q, cursor }: { q: string; cursor?: string }
): Promise<Page<Address>> {
  const words = [...new Set(foldedWords(q))].sort((a, b) => b.length - a.length);
  const patterns = words.map(word => new RegExp(wordPattern(word)));
  // The longest word is likely the rarest, so only messages with that one are looked at.
  const longest = words.slice(0, 1);
  const clues = longest.every(mustStartWord)
    ? { starts: longest, pieces: [] }
    : { starts: [], pieces: longest };
  const after = cursor ? parseCursor(cursor) : undefined;
  let newest: Hit[] = [];

  await cache.scan(viewers, viewer => block => {
    const last = newest[page];
    for (const [entry, text] of block.candidates(clues)) {
      const hit = { conversationId: viewer.conversationId, seq: entry.seq, sentAt: entry.sentAt };
      if ((after && newestFirst(after, hit) >= 0) || (last && newestFirst(last, hit) < 0)) continue;
      if (canSee(viewer, entry) && patterns.every(word => word.test(text))) newest.push(hit);
    }
    newest = newest.sort(newestFirst).slice(0, page + 1);
  });
  return paged(newest, page, formatCursor);
}
