import { contentTypesThat, kindPolicies } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { Correspondent } from '../auth/dormancy';

const PRIVATE_KINDS = Object.entries(kindPolicies).flatMap(([kind, { amongStrangers }]) =>
  amongStrangers ? [] : kind
);

/**
 * Those whom the member wrote to or, failing that, heard from. It is empty only if the member has no
 * private messages: someone who must not count, or can no longer be told, has neither name nor number.
 */
export async function correspondentsOf(
  manager: EntityManager,
  userId: string
): Promise<Correspondent[]> {
  const recipients = await writtenTo(manager, userId);
  return recipients.length > 0 ? recipients : heardFrom(manager, userId);
}

/** Those who were in a direct chat or group when the member wrote there. */
function writtenTo(manager: EntityManager, userId: string): Promise<Correspondent[]> {
  return manager.query(
    `SELECT DISTINCT u.displayName, COALESCE(u.phone, u.formerPhone) AS phone FROM (
       SELECT m.conversationId, MIN(m.createdAt) AS firstAt, MAX(m.seq) AS lastSeq
       FROM messages m JOIN conversations c ON c.id = m.conversationId
       WHERE m.senderId = ? AND m.type IN (?) AND c.kind IN (?) GROUP BY m.conversationId
     ) wrote
     LEFT JOIN participants p ON p.conversationId = wrote.conversationId AND p.userId <> ?
       AND p.afterSeq < wrote.lastSeq AND (p.leftAt IS NULL OR p.leftAt >= wrote.firstAt)
     LEFT JOIN users u ON u.id = p.userId`,
    [userId, contentTypesThat('needsPermission'), PRIVATE_KINDS, userId]
  );
}

/** Anyone can write to an account, so a sender counts only once read, or as one of its contacts. */
function heardFrom(manager: EntityManager, userId: string): Promise<Correspondent[]> {
  return manager.query(
    `SELECT DISTINCT u.displayName, COALESCE(u.phone, u.formerPhone) AS phone
     FROM participants p JOIN conversations c ON c.id = p.conversationId
     JOIN messages m ON m.conversationId = c.id AND m.seq > p.afterSeq AND m.senderId <> p.userId
     LEFT JOIN contacts k ON k.ownerId = p.userId AND k.contactUserId = m.senderId
     LEFT JOIN users u ON u.id = m.senderId AND (m.seq <= p.lastReadSeq OR k.ownerId IS NOT NULL)
     WHERE p.userId = ? AND p.leftAt IS NULL AND m.type IN (?) AND c.kind IN (?)`,
    [userId, contentTypesThat('countsAsUnread'), PRIVATE_KINDS]
  );
}
