import { kindPolicies, type ConversationKind } from '@hereabouts/contracts';
import { In, type EntityManager } from 'typeorm';
import { Contact, type User } from '../people/entities';
import { sharedRowsOfMember } from '../platform/sharedRead';
import type { BlockRow } from './entities';

export type BlockEdge = Pick<BlockRow, 'blockerId' | 'blockedId' | 'kind'>;

/** The blocks that a member has made, and those made against them. */
export const blocksAround = sharedRowsOfMember<BlockEdge>(
  `SELECT blockerId AS userId, blockerId, blockedId, kind FROM blocks WHERE blockerId IN (?)
   UNION ALL SELECT blockedId, blockerId, blockedId, kind FROM blocks WHERE blockedId IN (?)`
);

export function otherSide(block: BlockEdge, userId: string): string {
  return block.blockerId === userId ? block.blockedId : block.blockerId;
}

/** Whether a block hides its two people from each other in a kind of conversation. */
export function hidesIn(kind: ConversationKind, block: BlockEdge): boolean {
  const { blockEffect } = kindPolicies[kind];
  return blockEffect === 'hide' || (blockEffect === 'hideNamed' && block.kind === 'named');
}

/** Why one member cannot message or call another. One's own block on an alias never shows here. */
export function blockedReach(
  blocks: BlockEdge[],
  fromId: string,
  toId: string
): 'blocked_by_you' | 'not_delivered' | undefined {
  const mine = blocks.filter(block => block.blockerId === fromId && block.blockedId === toId);
  if (mine.some(block => block.kind === 'named')) return 'blocked_by_you';
  const theirs = blocks.some(block => block.blockerId === toId && block.blockedId === fromId);
  return theirs ? 'not_delivered' : undefined;
}

/** Those of `recipients` who hear only from contacts, and do not have the sender as one. */
export async function closedToStranger(
  manager: EntityManager,
  fromId: string,
  recipients: User[]
): Promise<User[]> {
  const guarded = recipients.filter(user => user.messagePolicy === 'contacts');
  if (guarded.length === 0) return [];
  const contacts = await manager.findBy(Contact, {
    ownerId: In(guarded.map(user => user.id)),
    contactUserId: fromId,
  });
  return guarded.filter(user => !contacts.some(contact => contact.ownerId === user.id));
}
