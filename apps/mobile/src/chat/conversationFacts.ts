import {
  kindPolicies,
  type Conversation,
  type ConversationKind,
  type Person,
} from '@hereabouts/contracts';
import { personName } from '../people/person';

/** Only the server's word closes a conversation: others may have written since we last heard. */
export function isClosed({ lifetime }: Pick<Conversation, 'lifetime'>): boolean {
  return lifetime !== null && lifetime.state !== 'active';
}

export function conversationTitle({ title, peer }: Conversation): string {
  return title ?? personName(peer ?? { kind: 'deleted', name: '' });
}

/** Whether I run it: as a group's admin, or a pulse's creator or co-host. */
export function isInCharge({ role, me }: Conversation): boolean {
  return role === 'admin' || !!me.host;
}

/** A co-host has no say over a host. */
export function hasSayOver({ role, me }: Conversation, person: Person): boolean {
  return role === 'admin' || (!!me.host && !person.host);
}

/** Whether a message needs its sender's name to be understood. */
export function hasManyVoices(kind: ConversationKind): boolean {
  return !kindPolicies[kind].hasPeer;
}

/** A shorter conversation is read sooner than it is searched. */
const WORTH_SEARCHING = 10;

export function isWorthSearching({ lastMessage }: Conversation): boolean {
  return (lastMessage?.seq ?? 0) >= WORTH_SEARCHING;
}
