import { alertLevelOf, type Conversation } from '@hereabouts/contracts';

/** The highest place that a message can have. */
const LAST_SEQ = 2 ** 31 - 1;

export function isArchived({ archivedSeq, lastMessage }: Conversation): boolean {
  return (lastMessage?.seq ?? 0) <= (archivedSeq ?? -1);
}

/** A conversation leaves the archive with its next message, if that would alert me. */
export function comesBackWithNews(conversation: Conversation): boolean {
  return alertLevelOf(conversation) === 'all';
}

/** It goes by what this phone knows, so a message that I missed while offline is not put away too. */
export function seqToArchiveAt(conversation: Conversation): number {
  return comesBackWithNews(conversation) ? (conversation.lastMessage?.seq ?? 0) : LAST_SEQ;
}
