import { contentTypesThat, kindPolicies } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { Correspondent } from '../auth/dormancy';

const PRIVATE_KINDS = Object.entries(kindPolicies).flatMap(([kind, { amongStrangers }]) =>
  amongStrangers ? [] : kind
);

/**
 * Those who were in a direct chat or group when the member wrote there. It is empty only if the member
 * never did: someone who can no longer be told has neither name nor number.
 */
export function correspondentsOf(manager: EntityManager, userId: string): Promise<Correspondent[]> {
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
