import type { EntityManager } from 'typeorm';
import { Lane } from './lane';

const MAX_BATCH = 128;

/** Reads for many at once, and gives a look-up of each one's answer. */
type ReadAll<Key, Answer> = (manager: EntityManager, keys: Key[]) => Promise<(key: Key) => Answer>;

/**
 * A query costs far more than a row, so callers who come together share one. Nothing is cached: the
 * query begins after each of them has asked. They may be given the same rows, and must not change them.
 */
export function sharedRead<Key, Answer>(
  readAll: ReadAll<Key, Answer>
): (manager: EntityManager, key: Key) => Promise<Answer> {
  const lanes = new WeakMap<EntityManager, Lane<Key, Promise<Answer>>>();
  return async (manager, key) => {
    // A transaction has its connection to itself, and nobody to wait for.
    if (manager.queryRunner) return (await readAll(manager, [key]))(key);
    const lane =
      lanes.get(manager) ??
      new Lane<Key, Promise<Answer>>({
        maxBatch: MAX_BATCH,
        // Not awaited, so that a slow query holds up no later one.
        async commit(keys) {
          const reading = readAll(manager, keys);
          return keys.map(async key => (await reading)(key));
        },
      });
    lanes.set(manager, lane);
    return lane.push(key);
  };
}

/** A `sharedRead` of one member's rows. Each `?` of `sql` stands for the list of members. */
export function sharedRowsOfMember<Row>(
  sql: string
): (manager: EntityManager, userId: string) => Promise<Row[]> {
  const places = sql.split('?').slice(1);
  return sharedRead(async (manager, userIds: string[]) => {
    const rows = await manager.query<(Row & { userId: string })[]>(
      sql,
      places.map(() => userIds)
    );
    const byMember = new Map(userIds.map(userId => [userId, [] as Row[]]));
    for (const row of rows) byMember.get(row.userId)?.push(row);
    return userId => byMember.get(userId) ?? [];
  });
}
