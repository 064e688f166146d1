import type { DataSource, EntityManager } from 'typeorm';

export type Statement = [sql: string, values: unknown[]];

/** One transaction. Use nothing but its `manager` inside, or a busy pool can starve itself. */
export interface Tx {
  manager: EntityManager;
  /** Runs the opening statements in order, and gives their results. */
  runFirst<Results extends unknown[]>(...statements: Statement[]): Promise<Results>;
  /** The same for the closing ones. An express transaction can make no query after it. */
  runLast<Results extends unknown[]>(...statements: Statement[]): Promise<Results>;
  /** For telling the world: runs only if the transaction commits. */
  afterCommit(effect: () => void): void;
}

type Work<Result> = (tx: Omit<Tx, 'afterCommit'>) => Promise<Result>;

export function inTransaction<Result>(source: DataSource, work: Work<Result>): Promise<Result> {
  return source.transaction('READ COMMITTED', manager => {
    async function runAll<Results>(...statements: Statement[]): Promise<Results> {
      const results: unknown[] = [];
      for (const statement of statements) results.push(await manager.query(...statement));
      return results as Results;
    }
    return work({ manager, runFirst: runAll, runLast: runAll });
  });
}

const ISOLATE = 'SET TRANSACTION ISOLATION LEVEL READ COMMITTED';
const START = 'START TRANSACTION';

/** A transaction whose start travels with `runFirst`, and whose commit travels with `runLast`. */
export async function inTwoTrips<Result>(source: DataSource, work: Work<Result>): Promise<Result> {
  const runner = source.createQueryRunner();
  const transaction = { isOpen: false };

  async function trip<Results>(opening: string[], statements: Statement[]): Promise<Results> {
    transaction.isOpen = true;
    const results = await runner.manager.query<unknown[]>(
      [...opening, ...statements.map(([sql]) => sql)].join(';'),
      statements.flatMap(([, values]) => values)
    );
    return results.slice(opening.length) as Results;
  }

  try {
    return await work({
      manager: runner.manager,
      runFirst: (...statements) => trip([ISOLATE, START], statements),
      async runLast<Results>(...statements: Statement[]) {
        const opening = transaction.isOpen ? [] : [START];
        const results = await trip<Results>(opening, [...statements, ['COMMIT', []]]);
        transaction.isOpen = false;
        return results;
      },
    });
  } finally {
    try {
      if (transaction.isOpen) await runner.query('ROLLBACK');
    } finally {
      await runner.release();
    }
  }
}
