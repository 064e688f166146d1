import { cleanText, UNCAPTIONED_TEXT } from '@hereabouts/contracts';
import type { Unsubscribe } from '../../api/signal';
import { put, type ChatStore, type Content, type Draft } from './state';

const BLANK: Draft = { text: '' };

/** Each conversation's one draft. Unlike the view, this tells of every keystroke at once. */
export interface Drafts {
  get: (id: string) => Draft;
  set: (id: string, draft: Draft) => void;
  clear: (id: string) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createDrafts(store: ChatStore): Drafts {
  return {
    subscribe: store.subscribe,
    get: id => store.getState().drafts[id] ?? BLANK,
    clear: id => put(store, 'drafts', id, undefined),
    set(id, draft) {
      const isBlank =
        !draft.text &&
        !draft.photos?.length &&
        !draft.edit &&
        !draft.replyToSeq &&
        !draft.asTip &&
        !draft.suggestion?.replaced.text;
      put(store, 'drafts', id, isBlank ? undefined : draft);
    },
  };
}

export function joined(earlier: Content, later: Content | undefined): Content {
  return {
    mentions: earlier.mentions?.concat(later?.mentions ?? []) ?? later?.mentions,
    text: [earlier.text, later?.text].filter(Boolean).join('\n'),
    replyToSeq: later?.replyToSeq ?? earlier.replyToSeq,
  };
}

/** All that I wrote myself: what a suggestion replaced, and the suggestion once I have edited it. */
export function ownContent({ suggestion, ...shown }: Draft): Content {
  if (!suggestion) return shown;
  return shown.text === suggestion.text ? suggestion.replaced : joined(suggestion.replaced, shown);
}

/** What is worth keeping of a draft that can't be sent, if anything is. */
export function worthKeeping(draft: Draft = BLANK): Draft | undefined {
  const text = cleanText(joined(ownContent(draft), draft.edit).text);
  if (draft.photos?.length) return { text, photos: draft.photos };
  return text ? { text } : undefined;
}

/** The same in words. Empty if there is nothing. */
export function ownText(draft: Draft | undefined): string {
  const kept = worthKeeping(draft);
  return kept ? kept.text || UNCAPTIONED_TEXT : '';
}
