import { limits } from '@hereabouts/contracts';
import { In, type EntityManager } from 'typeorm';
import type { Tx } from '../db/database';
import type { Accused } from './cases/readReports';
import { LogEntry, suspensionTerms } from './entities';

export type Actor = Pick<LogEntry, 'actorId' | 'actorName'>;

export const OPERATOR: Actor = { actorId: null, actorName: 'The operator' };

export type Logged = Actor &
  Pick<LogEntry, 'action'> &
  Partial<Pick<LogEntry, 'accusedId' | keyof Accused | 'reason' | 'closedReports' | 'note'>>;

/** In the action's own transaction, so that none goes unrecorded. */
export async function writeLog({ manager }: Tx, now: number, entry: Logged): Promise<void> {
  await manager.insert(LogEntry, {
    closedReports: 0,
    note: '',
    isAnonymous: false,
    ...entry,
    createdAt: new Date(now),
    deleteAt: new Date(now + limits.moderation.logMs),
  });
}

/** How these accounts appeared when they were last suspended, by account. */
export async function lastSuspendedAs(
  manager: EntityManager,
  userIds: string[]
): Promise<Map<LogEntry['accusedId'], Accused>> {
  const entries = await manager.find(LogEntry, {
    where: { accusedId: In(userIds), action: In(suspensionTerms) },
    order: { id: 'ASC' },
  });
  return new Map(
    entries.map(({ accusedId, subject, isAnonymous }) => [accusedId, { subject, isAnonymous }])
  );
}
