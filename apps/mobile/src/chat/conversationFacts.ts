import { kindPolicies, type Conversation, type ConversationKind } from '@hereabouts/contracts';
import { personName } from '../people/person';

/** Only the server's word closes a conversation: others may have written since we last heard. */
export function isClosed({ lifetime }: Pick<Conversation, 'lifetime'>): boolean {
  return lifetime !== null && lifetime.state !== 'active';
}

export function conversationTitle({ title, peer }: Conversation): string {
  return title ?? personName(peer ?? { kind: 'deleted', name: '' });
}

/** Whether a message needs its sender's name to be understood. */
export function hasManyVoices(kind: ConversationKind): boolean {
  return !kindPolicies[kind].hasPeer;
}
