import { randomUUID } from 'node:crypto';
import {
  afterActivity,
  allowsPhotos,
  contentTraits,
  fadesAt,
  kindPolicies,
  lifetimeAt,
  type ErrorCode,
  type Lifetime,
  type Person,
  type PickedPerson,
} from '@hereabouts/contracts';
import { blockedReach } from '../../blocks/rules';
import { found } from '../../platform/refusal';
import { logMessage } from '../activityLog';
import type { Content } from '../content';
import type { ConversationRow, MessageRow } from '../entities';
import { isOpen, lifeOf } from '../life';
import type { Roster } from '../roster';

/** A message that is yet to be stored. */
export type NewMessage = Envelope & Content;

export interface Envelope {
  conversationId: string;
  senderId: string;
  /** Storing the same one again gives back the first message. */
  clientId: string;
  replyToSeq?: number;
  /** Those whom a text names after an "@". */
  mentions?: PickedPerson[];
  /** An upload of the sender's, whose caption the text is. */
  photoId?: string;
  /** Counts as unread for nobody. Left out, its type decides. */
  silent?: boolean;
  /** The persona to write under, where it is not the sender's current one. */
  personId?: string;
  /** How the sender appeared when they wrote it. */
  writtenAs?: Pick<Person, 'id' | 'kind'>;
  /** The sender's connection, which gets an ack instead of `message.new`. */
  connectionId?: string;
}

export interface Placed {
  row: MessageRow;
  lifetime?: Lifetime;
  gainedMs?: number;
}

/** Why a member may not write in a conversation right now. */
export function writeRefusal(
  conversation: ConversationRow,
  roster: Roster,
  userId: string,
  now: number
): ErrorCode | undefined {
  if (!roster.members.has(userId)) return 'not_found';
  if (!isOpen(conversation, now)) return 'faded';
  if (kindPolicies[conversation.kind].blockEffect !== 'refuse') return undefined;
  const peerId = roster.userIds.find(id => id !== userId);
  return peerId ? blockedReach(roster.blocks, userId, peerId) : 'not_delivered';
}

/** What `place` changes in a conversation's row. */
export const ADVANCED_COLUMNS: (keyof ConversationRow)[] = [
  'lastSeq',
  'rev',
  'activityCount',
  'activityLog',
  'expiresAt',
  'lastActivityAt',
];

/** Why a message cannot take a place in this conversation, if so. */
export function placeRefusal(
  { type, senderId, personId, replyToSeq = 0, writtenAs, photoId }: NewMessage,
  conversation: ConversationRow,
  roster: Roster,
  now: number
): ErrorCode | undefined {
  const refusal =
    contentTraits[type].needsPermission && writeRefusal(conversation, roster, senderId, now);
  if (refusal) return refusal;
  const sender = roster.members.get(senderId)?.person;
  if (!personId && !sender) return 'not_found';
  if (writtenAs && (writtenAs.id !== sender?.id || writtenAs.kind !== sender.kind))
    return 'appearance_changed';
  if (photoId && !allowsPhotos(conversation)) return 'photos_off';
  return replyToSeq > conversation.lastSeq ? 'invalid_request' : undefined;
}

/** Gives a message the next place in a locked conversation, whose row it updates in memory. */
export function place(
  newMessage: NewMessage,
  conversation: ConversationRow,
  roster: Roster,
  now: number
): Placed {
  const { type, senderId, replyToSeq = null } = newMessage;
  const traits = contentTraits[type];
  const personId = newMessage.personId ?? found(roster.members.get(senderId)).person.id;

  const row: MessageRow = {
    conversationId: conversation.id,
    seq: ++conversation.lastSeq,
    id: randomUUID(),
    rev: ++conversation.rev,
    senderId,
    personId,
    clientId: newMessage.clientId,
    type,
    text: newMessage.text ?? null,
    details: newMessage.details ? JSON.stringify(newMessage.details) : null,
    replyToSeq,
    silent: (newMessage.silent ?? !traits.countsAsUnread) ? 1 : 0,
    hasReactions: 0,
    deleted: null,
    folded: null,
    createdAt: new Date(now),
  };
  return traits.addsTime ? { row, ...countActivity(conversation, personId, now) } : { row };
}

function countActivity(
  conversation: ConversationRow,
  personId: string,
  now: number
): Omit<Placed, 'row'> {
  conversation.activityCount++;
  const before = lifeOf(conversation);
  if (!before) return {};
  const after = afterActivity(before, now);
  conversation.expiresAt = new Date(after.expiresAt);
  conversation.lastActivityAt = new Date(after.lastActivityAt);
  if (kindPolicies[conversation.kind].openToJoin) {
    conversation.activityLog = logMessage(conversation.activityLog, personId, after.lastActivityAt);
  }
  return { lifetime: lifetimeAt(after, now), gainedMs: fadesAt(after) - fadesAt(before) };
}
