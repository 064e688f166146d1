import type { ObjectLiteral, ObjectType } from 'typeorm';
import type { Database } from '../db/database';

const BATCH = 1000;

/** A deadline job that deletes the rows whose indexed time `column` has come. */
export function deleteDue<Row extends ObjectLiteral>(
  db: Database,
  entity: ObjectType<Row>,
  column: keyof Row & string
): (now: number) => Promise<boolean> {
  return async now => {
    const { affectedRows } = await db.transact(({ manager }) =>
      manager.query<{ affectedRows: number }>('DELETE FROM ?? WHERE ?? <= ? LIMIT ?', [
        db.source.getMetadata(entity).tableName,
        column,
        new Date(now),
        BATCH,
      ])
    );
    return affectedRows === BATCH;
  };
}
