import {
  DataSource,
  QueryFailedError,
  type EntityManager,
  type ObjectLiteral,
  type ObjectType,
} from 'typeorm';
import { connectionOptions } from './address';
import { Lifeline } from './lifeline';
import { migrations } from './migrations';
import { runInTwoTrips, type ReadThenWrite, type Statement, type Tx } from './transaction';

export type { Tx };

const POOL_SIZE = 20;
const EXPRESS_POOL_SIZE = 4;
const DEADLOCK_TRIES = 5;
/** A lock's name holds for the whole server, and may be no longer than a database's. */
const MIGRATION_LOCK = "CONCAT('migrate ', CRC32(DATABASE()))";
const MIGRATION_WAIT_SECONDS = 24 * 60 * 60;

function hasSqlCode(error: unknown, code: string): boolean {
  return (
    error instanceof QueryFailedError && (error.driverError as { code?: string }).code === code
  );
}

/** With `index`, only a clash on the index of that name. */
export function isDuplicateKey(error: unknown, index = ''): boolean {
  return hasSqlCode(error, 'ER_DUP_ENTRY') && (error as Error).message.endsWith(`${index}'`);
}

async function untilCommitted<Result>(
  attempt: (afterCommit: Tx['afterCommit']) => Promise<Result>
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    const effects: (() => void)[] = [];
    try {
      const result = await attempt(effect => void effects.push(effect));
      for (const effect of effects) effect();
      return result;
    } catch (error) {
      if (tries === DEADLOCK_TRIES || !hasSqlCode(error, 'ER_LOCK_DEADLOCK')) throw error;
    }
  }
}

export class Database {
  private constructor(
    readonly source: DataSource,
    /** A pool of its own: a rush of requests cannot starve it, and only it takes joined statements. */
    private readonly express: DataSource,
    readonly lifeline: Lifeline
  ) {}

  static async connect(url: string, entities: ObjectType<ObjectLiteral>[]): Promise<Database> {
    const address = connectionOptions(url);
    const lifeline = new Lifeline(address);
    const options = {
      type: 'mysql',
      charset: 'utf8mb4_bin',
      timezone: 'Z',
      bigNumberStrings: false,
      trace: false,
      extra: { ...address, decimalNumbers: true, stream: lifeline.stream },
    } as const;
    const source = new DataSource({
      ...options,
      entities,
      migrations,
      // MySQL commits each schema change by itself.
      migrationsTransactionMode: 'none',
      poolSize: POOL_SIZE,
    });
    const express = new DataSource({
      ...options,
      multipleStatements: true,
      poolSize: EXPRESS_POOL_SIZE,
    });
    return new Database(await source.initialize(), await express.initialize(), lifeline);
  }

  get manager(): EntityManager {
    return this.source.manager;
  }

  /** `work` runs again after a deadlock, so it must leave its effects to `afterCommit`. */
  transact<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return untilCommitted(afterCommit =>
      this.source.transaction('READ COMMITTED', manager => work({ manager, afterCommit }))
    );
  }

  /** As `transact`, for the send path: two round trips on the express pool, in plain SQL only. */
  transactExpress<Rows extends unknown[], Result>(
    work: ReadThenWrite<Rows, Result>
  ): Promise<Result> {
    return untilCommitted(afterCommit => runInTwoTrips(this.express, afterCommit, work));
  }

  /** One statement that commits by itself, on the express pool. */
  async writeExpress(statement: Statement): Promise<void> {
    await untilCommitted(() => this.express.query(...statement));
  }

  /** Processes that start together take turns, and the later ones find nothing left to do. */
  async migrate(): Promise<void> {
    const holder = this.source.createQueryRunner();
    try {
      await holder.query(`DO GET_LOCK(${MIGRATION_LOCK}, ${MIGRATION_WAIT_SECONDS})`);
      await this.source.runMigrations();
    } finally {
      await holder.query(`DO RELEASE_LOCK(${MIGRATION_LOCK})`).finally(() => holder.release());
    }
  }

  async close(): Promise<void> {
    // A pool fails to close only if it has lost its connections anyway.
    await Promise.allSettled([this.source.destroy(), this.express.destroy()]);
    await this.lifeline.close();
  }
}
