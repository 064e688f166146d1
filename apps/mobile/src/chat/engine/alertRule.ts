import { alertLevelOf, type Conversation, type Message } from '@hereabouts/contracts';
import { isUnread } from './summary';

export interface Alert {
  /** Any but `message` is important: it goes first, and no ordinary alert takes its place. */
  reason: 'message' | 'forMe' | 'pin';
  conversation: Conversation;
  message: Message;
}

/** The line is silent for the rest of the group. */
function addsMe({ me, lastReadSeq }: Conversation, message: Message): boolean {
  if (message.type !== 'system' || message.mine || message.seq <= lastReadSeq) return false;
  const { event, people = [] } = message.system ?? {};
  return (
    event === 'group.created' || (event === 'group.added' && people.some(({ id }) => id === me.id))
  );
}

/** Whether a message is worth a notification, wherever the member is looking. */
export function deservesAlert(conversation: Conversation, message: Message): boolean {
  const level = alertLevelOf(conversation);
  if (level === 'none' || (level === 'mentions' && !message.forMe)) return false;
  return isUnread(message, conversation.lastReadSeq) || addsMe(conversation, message);
}
