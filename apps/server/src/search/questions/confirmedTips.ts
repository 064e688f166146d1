import type { EntityManager } from 'typeorm';
import type { Viewer } from '../../conversations';
import type { TipRow } from '../../tips/entities';

export type ConfirmedTip = Pick<TipRow, 'conversationId' | 'seq' | 'confirmations' | 'fadesAt'>;

export function readConfirmedTips(
  manager: EntityManager,
  viewers: Viewer[],
  now: number
): Promise<ConfirmedTip[]> {
  return manager.query(
    `SELECT conversationId, seq, confirmations, fadesAt FROM tips
     WHERE conversationId IN (?) AND confirmations > 0 AND fadesAt > ?`,
    [['', ...viewers.map(viewer => viewer.conversationId)], new Date(now)]
  );
}
