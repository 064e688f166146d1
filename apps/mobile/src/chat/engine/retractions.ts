import type { Conversation } from '@hereabouts/contracts';
import { canCatchUp } from './histories';
import type { ChatState } from './state';

/** A revision either adds a message or changes one. */
const changeCount = ({ rev, lastMessage }: Conversation): number => rev - (lastMessage?.seq ?? 0);

/** The conversations that may just have lost a message, where this phone will not learn which. */
export function retractedUnseen({ conversations }: ChatState, previous: ChatState): Conversation[] {
  if (conversations === previous.conversations) return [];
  return Object.values(conversations).filter(conversation => {
    const before = previous.conversations[conversation.id];
    if (!before || before === conversation) return false;
    // A block, a withdrawn name or a deleted account.
    if (conversation.epoch !== before.epoch) return true;
    const history = previous.histories[conversation.id];
    return changeCount(conversation) > changeCount(before) && !canCatchUp(history, conversation);
  });
}
