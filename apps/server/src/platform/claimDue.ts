import type { ObjectLiteral, ObjectType } from 'typeorm';
import type { Database, Tx } from '../db/database';

interface DueRows<Row> {
  entity: ObjectType<Row>;
  /** An indexed time column. `handle` must clear it, move it on or delete the row. */
  column: keyof Row & string;
  limit: number;
  handle(tx: Tx, rows: Row[], now: number): Promise<void>;
}

/** A deadline job that locks the due rows which no other process has claimed. */
export function claimDue<Row extends ObjectLiteral>(
  db: Database,
  job: DueRows<Row>
): (now: number) => Promise<boolean> {
  const condition = `due.${job.column} <= :now`;
  return async now => {
    const parameters = { now: new Date(now) };
    const anyDue = await db.manager
      .createQueryBuilder(job.entity, 'due')
      .where(condition, parameters)
      .getExists();
    if (!anyDue) return false;

    return db.transact(async tx => {
      const rows = await tx.manager
        .createQueryBuilder(job.entity, 'due')
        .where(condition, parameters)
        .orderBy(`due.${job.column}`)
        .limit(job.limit)
        .setLock('pessimistic_write')
        .setOnLocked('skip_locked')
        .getMany();
      if (rows.length > 0) await job.handle(tx, rows, now);
      return rows.length > 0;
    });
  };
}
