import type { DataSource, EntityManager } from 'typeorm';

export type Statement = [sql: string, values: unknown[]];

/** What may follow a commit: telling the world, but no query. */
export interface AfterCommit {
  /** `effect` runs only if the transaction commits. */
  afterCommit(effect: () => void): void;
}

/** An open transaction. Use nothing but its `manager` inside, or a busy pool can starve itself. */
export interface Tx extends AfterCommit {
  manager: EntityManager;
}

/**
 * Work that can take two round trips: the reads go with the start of a transaction, and the writes
 * with its commit. The writes are returned, not run, so no code holds a `Tx` past the commit.
 */
export interface ReadThenWrite<Rows extends unknown[], Result> {
  reads: Statement[];
  /** `rows` holds one result for each of `reads`. */
  decide(tx: Tx, rows: Rows): Promise<{ writes: Statement[]; result: Result }>;
}

/** Does `work` as one step of a longer transaction. */
export async function runWithin<Rows extends unknown[], Result>(
  tx: Tx,
  work: ReadThenWrite<Rows, Result>
): Promise<Result> {
  const rows: unknown[] = [];
  for (const read of work.reads) rows.push(await tx.manager.query(...read));
  const { writes, result } = await work.decide(tx, rows as Rows);
  for (const write of writes) await tx.manager.query(...write);
  return result;
}

/** Does `work` as a transaction of its own. */
export async function runInTwoTrips<Rows extends unknown[], Result>(
  source: DataSource,
  afterCommit: Tx['afterCommit'],
  work: ReadThenWrite<Rows, Result>
): Promise<Result> {
  const runner = source.createQueryRunner();
  const { manager } = runner;
  const trip = (statements: Statement[]): Promise<unknown[]> =>
    manager.query(
      statements.map(([sql]) => sql).join(';'),
      statements.flatMap(([, values]) => values)
    );

  try {
    const [, ...rows] = await trip([['START TRANSACTION', []], ...work.reads]);
    const { writes, result } = await work.decide({ manager, afterCommit }, rows as Rows);
    await trip([...writes, ['COMMIT', []]]);
    return result;
  } catch (error) {
    // It fails only with its connection, which rolls back too. The first error is the one to tell.
    await runner.query('ROLLBACK').catch(() => undefined);
    throw error;
  } finally {
    await runner.release();
  }
}
