import { randomUUID } from 'node:crypto';
import {
  afterActivity,
  fadesAt,
  lifetimeAt,
  type ContentType,
  type ErrorCode,
  type Lifetime,
} from '@hereabouts/contracts';
import { blockedReach } from '../../blocks/rules';
import type { ConversationRow, MessageDetails, MessageRow } from '../entities';
import { isOpen, lifeOf } from '../life';
import type { Roster } from '../roster';

/** A message that is yet to be stored. */
export interface NewMessage {
  conversationId: string;
  senderId: string;
  /** Storing the same one again gives back the first message. */
  clientId: string;
  type: ContentType;
  text?: string;
  details?: MessageDetails;
  replyToSeq?: number;
  /** Counts as unread for nobody. System lines always are. */
  silent?: boolean;
  /** The persona to write under, where it is not the sender's current one. */
  personId?: string;
  /** The sender's connection, which gets an ack instead of `message.new`. */
  connectionId?: string;
}

export interface Placed {
  row: MessageRow;
  lifetime?: Lifetime;
  gainedMs?: number;
}

/** Texts and polls are people speaking. Call entries and system lines only record what happened. */
function isActivity(newMessage: NewMessage): boolean {
  return newMessage.type === 'text' || newMessage.type === 'poll';
}

/** Why a member may not speak in a conversation right now. */
export function writeRefusal(
  conversation: ConversationRow,
  roster: Roster,
  userId: string,
  now: number
): ErrorCode | undefined {
  if (!roster.members.has(userId)) return 'not_found';
  if (!isOpen(conversation, now)) return 'faded';
  if (conversation.kind !== 'direct') return undefined;
  const peerId = roster.userIds.find(id => id !== userId);
  return peerId ? blockedReach(roster.blocks, userId, peerId) : 'not_delivered';
}

/** What `place` changes in a conversation's row. */
export const ADVANCED_COLUMNS: (keyof ConversationRow)[] = [
  'lastSeq',
  'rev',
  'activityCount',
  'expiresAt',
  'lastActivityAt',
];

/** Gives a message the next place in a locked conversation, whose row it updates in memory. */
export function place(
  newMessage: NewMessage,
  conversation: ConversationRow,
  roster: Roster,
  now: number
): Placed | ErrorCode {
  const refusal =
    isActivity(newMessage) && writeRefusal(conversation, roster, newMessage.senderId, now);
  if (refusal) return refusal;
  const personId = newMessage.personId ?? roster.members.get(newMessage.senderId)?.person.id;
  if (!personId) return 'not_found';
  if (newMessage.replyToSeq && newMessage.replyToSeq > conversation.lastSeq)
    return 'invalid_request';

  const row: MessageRow = {
    conversationId: conversation.id,
    seq: ++conversation.lastSeq,
    id: randomUUID(),
    rev: ++conversation.rev,
    senderId: newMessage.senderId,
    personId,
    clientId: newMessage.clientId,
    type: newMessage.type,
    text: newMessage.text ?? null,
    details: newMessage.details ? JSON.stringify(newMessage.details) : null,
    replyToSeq: newMessage.replyToSeq ?? null,
    silent: newMessage.silent || newMessage.type === 'system' ? 1 : 0,
    hasReactions: 0,
    deleted: null,
    createdAt: new Date(now),
  };
  return isActivity(newMessage) ? { row, ...countActivity(conversation, now) } : { row };
}

function countActivity(conversation: ConversationRow, now: number): Omit<Placed, 'row'> {
  conversation.activityCount++;
  const before = lifeOf(conversation);
  if (!before) return {};
  const after = afterActivity(before, now);
  conversation.expiresAt = new Date(after.expiresAt);
  conversation.lastActivityAt = new Date(after.lastActivityAt);
  return { lifetime: lifetimeAt(after, now), gainedMs: fadesAt(after) - fadesAt(before) };
}
