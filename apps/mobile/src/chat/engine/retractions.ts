import type { Conversation } from '@hereabouts/contracts';
import { canCatchUp } from './histories';
import type { PeopleUpdate } from './peopleUpdates';
import type { ChatState } from './state';

/** A revision either adds a message or changes one. */
const changeCount = ({ rev, lastMessage }: Conversation): number => rev - (lastMessage?.seq ?? 0);

/**
 * The conversations that may just have lost a message, where this phone will not learn which. An
 * epoch that `latest` alone has raised changed no more than the people in it.
 */
export function retractedUnseen(
  { conversations }: ChatState,
  previous: ChatState,
  latest: PeopleUpdate | undefined,
  hearsDeletions: (id: string) => boolean
): Conversation[] {
  if (conversations === previous.conversations) return [];
  return Object.values(conversations).filter(conversation => {
    const before = previous.conversations[conversation.id];
    if (!before || before === conversation) return false;
    const isExplained =
      latest?.conversationId === conversation.id &&
      latest.epoch === conversation.epoch &&
      latest.epoch === before.epoch + 1;
    // A block, or a change of name that was missed.
    if (conversation.epoch !== before.epoch && !isExplained) return true;
    if (hearsDeletions(conversation.id)) return false;
    const history = previous.histories[conversation.id];
    return changeCount(conversation) > changeCount(before) && !canCatchUp(history, conversation);
  });
}
