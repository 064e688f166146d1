import type { ChatState, Draft, Unsent } from './state';

function joined(earlier: Draft, later: Draft | undefined): Draft {
  return {
    text: [earlier.text, later?.text].filter(Boolean).join('\n'),
    replyToSeq: later?.replyToSeq ?? earlier.replyToSeq,
  };
}

/** Puts what an earlier run left unsent ahead of what has been written since this one began. */
export function withLateUnsent({ outbox, drafts, gone }: ChatState, found: Unsent): Unsent {
  const foundDrafts = Object.entries(found.drafts).flatMap(([id, draft]): [string, Draft][] =>
    draft && !gone[id] ? [[id, joined(draft, drafts[id])]] : []
  );
  return {
    outbox: [...found.outbox.filter(({ conversationId }) => !gone[conversationId]), ...outbox],
    drafts: { ...drafts, ...Object.fromEntries(foundDrafts) },
  };
}
