import { fadesAt, isAlive, MINUTE_MS, type PulseActivity } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { ConversationRow } from '../conversations/entities';
import { lifeOf } from '../conversations/life';
import { found } from '../platform/refusal';
import { packFacts, type PulseFacts } from './pulseFacts';

/** How many bars the timeline draws between a pulse's start and its deadline. */
const ACTIVITY_BUCKETS = 14;
const MIN_BUCKET_MINUTES = 3;

/** As numbers, because parsing dates would be most of the cost of reading a cell. */
const EPOCH_TIMES = ['createdAt', 'expiresAt', 'lastActivityAt']
  .map(name => `TIMESTAMPDIFF(MICROSECOND, '1970-01-01', c.${name}) DIV 1000 AS ${name}`)
  .join();

async function activeBy(
  manager: EntityManager,
  column: 'cell' | 'creatorId',
  values: number[] | string[],
  now: number
): Promise<PulseFacts[]> {
  const rows = await manager.query<Omit<PulseFacts, 'endedAt' | 'fadesWhenQuiet'>[]>(
    `SELECT p.id, p.cell, p.lat, p.lng, p.radiusM, p.lifetimeH, p.description,
       c.title, c.participantCount, ${EPOCH_TIMES}
     FROM pulses p STRAIGHT_JOIN conversations c ON c.id = p.id
     WHERE p.${column} IN (?) AND c.purgeAt IS NULL AND c.endedAt IS NULL`,
    [values]
  );
  return rows.map(row => packFacts(row, null)).filter(pulse => isAlive(pulse, now));
}

export function activeInCells(
  manager: EntityManager,
  cells: number[],
  now: number
): Promise<PulseFacts[]> {
  return activeBy(manager, 'cell', cells, now);
}

export async function activeOwnedBy(
  manager: EntityManager,
  userId: string,
  now: number
): Promise<PulseFacts[]> {
  const owned = await activeBy(manager, 'creatorId', [userId], now);
  return owned.sort((a, b) => a.createdAt - b.createdAt);
}

export async function activityOf(
  manager: EntityManager,
  conversation: ConversationRow,
  now: number
): Promise<PulseActivity> {
  const life = found(lifeOf(conversation));
  const lifeMs = fadesAt(life) - life.createdAt;
  const bucketMinutes = Math.ceil(lifeMs / ACTIVITY_BUCKETS / MINUTE_MS);
  const bucketMs = Math.max(bucketMinutes, MIN_BUCKET_MINUTES) * MINUTE_MS;
  const rows = await manager.query<{ bucket: number; messages: number }[]>(
    `SELECT TIMESTAMPDIFF(MICROSECOND, ?, createdAt) DIV ? AS bucket, COUNT(*) AS messages
     FROM messages WHERE conversationId = ? AND type IN ('text', 'poll') GROUP BY bucket`,
    [conversation.createdAt, bucketMs * 1000, conversation.id]
  );
  const counts = new Map(rows.map(({ bucket, messages }) => [bucket, messages]));
  const length = Math.floor(Math.min(now - life.createdAt, lifeMs) / bucketMs) + 1;
  return {
    messageCount: conversation.activityCount,
    bucketMs,
    buckets: Array.from({ length }, (_, bucket) => counts.get(bucket) ?? 0),
  };
}
