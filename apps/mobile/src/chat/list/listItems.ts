import type { Conversation } from '@hereabouts/contracts';
import { ownText } from '../engine/drafts';
import type { ChatState } from '../engine/state';
import { isArchived } from './arrangement';

/** What must not go unnoticed in the archive. */
export interface ArchiveSummary {
  count: number;
  mentionCount: number;
  hasFailure: boolean;
}

export type ListItem = { id: string } & (
  | { kind: 'conversation'; conversation: Conversation; activeAt: number }
  /** Text of mine that was never sent, to a conversation that is no longer on this phone. */
  | { kind: 'stranded'; text: string }
  | ({ kind: 'archive' } & ArchiveSummary)
);

export type ListSources = Pick<ChatState, 'listed' | 'conversations' | 'outbox' | 'drafts'>;

export function strandedItems({ listed, conversations, outbox, drafts }: ListSources): ListItem[] {
  if (!listed) return [];
  const texts = new Map([
    ...Object.entries(drafts).map(([id, draft]) => [id, ownText(draft)] as const),
    ...outbox.map(({ conversationId, text }) => [conversationId, text] as const),
  ]);
  return [...texts].flatMap(([id, text]) =>
    text && !conversations[id] ? { kind: 'stranded', id, text } : []
  );
}

/** The pinned ones first, and otherwise by their latest message, sent or not. */
function inOrder(conversations: Conversation[], { outbox }: ListSources): ListItem[] {
  const queuedAt = new Map(outbox.map(item => [item.conversationId, item.queuedAt]));
  const items = conversations.map(conversation => {
    const { id, lastMessageAt } = conversation;
    const activeAt = Math.max(Date.parse(lastMessageAt), queuedAt.get(id) ?? 0);
    return { kind: 'conversation', id, conversation, activeAt } as const;
  });
  const rank = ({ pinned }: Conversation): number => Number(!!pinned);
  return items.sort(
    (a, b) => rank(b.conversation) - rank(a.conversation) || b.activeAt - a.activeAt
  );
}

function archiveItem({ conversations, outbox }: ListSources): ListItem[] {
  const archived = Object.values(conversations).filter(isArchived);
  if (archived.length === 0) return [];
  const failedIn = new Set(outbox.flatMap(item => (item.failure ? item.conversationId : [])));
  const mentionCount = archived.reduce((sum, { mentionCount }) => sum + mentionCount, 0);
  const hasFailure = archived.some(({ id }) => failedIn.has(id));
  return [{ kind: 'archive', id: 'archive', count: archived.length, mentionCount, hasFailure }];
}

/** The rows of Chats: stranded text, the way to the archive, then the other conversations. */
export function listItems(sources: ListSources): ListItem[] {
  const listed = Object.values(sources.conversations).filter(one => !isArchived(one));
  return [...strandedItems(sources), ...archiveItem(sources), ...inOrder(listed, sources)];
}

export function archivedItems(sources: ListSources): ListItem[] {
  return inOrder(Object.values(sources.conversations).filter(isArchived), sources);
}
