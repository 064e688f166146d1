import { isAlive } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { ConversationRow, isGone } from '../conversations';
import { Refusal } from '../platform/refusal';
import { PulseRow } from './entities';
import { packFacts, type PulseFacts } from './pulseFacts';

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
       c.title, c.participantCount, c.activityLog, ${EPOCH_TIMES}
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

export async function joinedPulseIds(manager: EntityManager, userId: string): Promise<Set<string>> {
  const rows = await manager.query<{ id: string }[]>(
    `SELECT p.id FROM participants m STRAIGHT_JOIN pulses p ON p.id = m.conversationId
     WHERE m.userId = ? AND m.leftAt IS NULL`,
    [userId]
  );
  return new Set(rows.map(({ id }) => id));
}

/** A pulse's two rows, unlocked, until its deletion time. */
export async function requirePulse(
  manager: EntityManager,
  id: string,
  now: number
): Promise<{ pulse: PulseRow; conversation: ConversationRow }> {
  const [pulse, conversation] = await Promise.all([
    manager.findOneBy(PulseRow, { id }),
    manager.findOneBy(ConversationRow, { id }),
  ]);
  if (!pulse || !conversation || isGone(conversation, now)) throw new Refusal('not_found');
  return { pulse, conversation };
}
