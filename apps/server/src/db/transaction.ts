import type { DataSource, EntityManager } from 'typeorm';

export type Statement = [sql: string, values: unknown[]];

/** One transaction. Use nothing but its `manager` inside, or a busy pool can starve itself. */
export interface Tx {
  manager: EntityManager;
  /** Runs statements in order, and gives their results. */
  runAll<Results extends unknown[]>(...statements: Statement[]): Promise<Results>;
  /** For telling the world: runs only if the transaction commits. */
  afterCommit(effect: () => void): void;
}

type Work<Result> = (tx: Omit<Tx, 'afterCommit'>) => Promise<Result>;

export function inTransaction<Result>(source: DataSource, work: Work<Result>): Promise<Result> {
  return source.transaction('READ COMMITTED', manager =>
    work({
      manager,
      async runAll<Results>(...statements: Statement[]) {
        const results: unknown[] = [];
        for (const statement of statements) results.push(await manager.query(...statement));
        return results as Results;
      },
    })
  );
}

const BEGIN = ['SET TRANSACTION ISOLATION LEVEL READ COMMITTED', 'START TRANSACTION'];

/**
 * A transaction in two round trips. `work` begins with a `runAll` that locks and reads, which
 * carries the start; its second `runAll` does all the writing, and carries the commit.
 */
export async function inTwoTrips<Result>(source: DataSource, work: Work<Result>): Promise<Result> {
  const runner = source.createQueryRunner();
  const transaction = { isOpen: false };

  async function runAll<Results>(...statements: Statement[]): Promise<Results> {
    const isFirst = !transaction.isOpen;
    const sql = statements.map(([text]) => text);
    transaction.isOpen = true;
    const results = await runner.manager.query<unknown[]>(
      (isFirst ? [...BEGIN, ...sql] : [...sql, 'COMMIT']).join(';'),
      statements.flatMap(([, values]) => values)
    );
    transaction.isOpen = isFirst;
    return (isFirst ? results.slice(BEGIN.length) : results) as Results;
  }

  try {
    return await work({ manager: runner.manager, runAll });
  } finally {
    try {
      if (transaction.isOpen) await runner.query('ROLLBACK');
    } finally {
      await runner.release();
    }
  }
}
