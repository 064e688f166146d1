import type { Conversation, Lifetime, Me, Message, Person } from '@hereabouts/contracts';
import { v4 as uuid } from 'uuid';

export function aPerson(name: string): Person {
  const id = uuid();
  return { id, userId: id, name, kind: 'named' };
}

export const me = aPerson('Sam Rivera');
export const peer = aPerson('Noor Haddad');

export const myAccount: Me = {
  id: me.id,
  phone: '+447700900001',
  displayName: me.name,
  avatarUrl: null,
  pulseAlias: 'Bold Owl',
  pulseVisibility: 'alias',
  messagePolicy: 'everyone',
  locationSharing: true,
  aiEnabled: true,
  aiDrafts: true,
  aiCatchUp: true,
  aiPollOptions: true,
  createdAt: new Date().toISOString(),
};

export function aConversation(fields: Partial<Conversation> = {}): Conversation {
  const now = new Date().toISOString();
  return {
    id: uuid(),
    kind: 'direct',
    title: null,
    peer,
    me,
    role: 'member',
    muted: false,
    participantCount: 2,
    createdAt: now,
    lastMessageAt: now,
    lastMessage: null,
    unreadCount: 0,
    mentionCount: 0,
    lastReadSeq: 0,
    othersReadSeq: 0,
    rev: 0,
    epoch: 0,
    lifetime: null,
    ...fields,
  };
}

export function aMessage(fields: Partial<Message> & { seq: number }): Message {
  return {
    id: uuid(),
    conversationId: uuid(),
    rev: fields.seq,
    type: 'text',
    text: `Message ${fields.seq}`,
    sender: fields.mine ? me : peer,
    mine: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function aLifetime(msLeft: number): Lifetime {
  const fadesAt = new Date(Date.now() + msLeft).toISOString();
  const lastActivityAt = new Date().toISOString();
  return { state: 'active', cause: 'expiry', expiresAt: fadesAt, fadesAt, lastActivityAt };
}
