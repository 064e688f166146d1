import pLimit from 'p-limit';
import { DataSource, type EntityManager, type ObjectLiteral, type ObjectType } from 'typeorm';
import { connectionOptions } from './address';
import { isDeadlock, isReadOnly, isUnansweredCommit } from './errors';
import { Lifeline } from './lifeline';
import { migrations } from './migrations';
import { driver, SILENCE_LIMIT_SECONDS } from './pool';
import { runInTwoTrips, type ReadThenWrite, type Tx } from './transaction';

export { isDuplicateKey } from './errors';
export type { Tx };

// With the lifeline's, 18 connections. So eight processes fit into MySQL's default of 151.
const POOL_SIZE = 11;
/**
 * Two for each lane of sends and of read positions: one commits while the other waits for a lock.
 * That is rare, so typing needs none of its own.
 */
const EXPRESS_POOL_SIZE = 6;
/** The rest of the pool is left for reads, which never wait for a lock. */
const TRANSACTIONS_AT_ONCE = 9;
const DEADLOCK_TRIES = 5;
/** A lock's name holds for the whole server, and may be no longer than a database's. */
const MIGRATION_LOCK = "CONCAT('migrate ', CRC32(DATABASE()))";
const MIGRATION_WAIT_SECONDS = 24 * 60 * 60;

export class Database {
  /** How many transactions so far may or may not have taken effect. */
  unansweredCommits = 0;
  private readonly inTurn = pLimit(TRANSACTIONS_AT_ONCE);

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
      driver,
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

  /** For the short reads, in plain SQL, that a send or a heartbeat may be waiting behind. */
  get expressManager(): EntityManager {
    return this.express.manager;
  }

  /** `work` runs again after a deadlock, so it must leave its effects to `afterCommit`. */
  transact<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return this.untilCommitted(afterCommit =>
      this.inTurn(() => this.source.transaction(manager => work({ manager, afterCommit })))
    );
  }

  /** As `transact`, for the send path: two round trips on the express pool, in plain SQL only. */
  transactExpress<Rows extends unknown[], Result>(
    work: ReadThenWrite<Rows, Result>
  ): Promise<Result> {
    return this.untilCommitted(afterCommit => runInTwoTrips(this.express, afterCommit, work));
  }

  /** Rejects unless the database answers and takes writes. */
  async checkWritable(): Promise<void> {
    const [{ readOnly }] = await this.manager.query<[{ readOnly: number }]>(
      'SELECT @@read_only OR @@innodb_read_only AS readOnly'
    );
    if (readOnly) throw this.lifeline.cutOff('DATABASE_READ_ONLY');
  }

  /** Processes that start together take turns, and the later ones find nothing left to do. */
  async migrate(): Promise<void> {
    const holder = this.source.createQueryRunner();
    try {
      // The holder is silent for as long as the migrations take.
      await holder.query(`SET SESSION wait_timeout = ${MIGRATION_WAIT_SECONDS}`);
      await holder.query(`DO GET_LOCK(${MIGRATION_LOCK}, ${MIGRATION_WAIT_SECONDS})`);
      await this.source.runMigrations();
    } finally {
      await holder
        .query(`DO RELEASE_LOCK(${MIGRATION_LOCK})`)
        .then(() => holder.query(`SET SESSION wait_timeout = ${SILENCE_LIMIT_SECONDS}`))
        .finally(() => holder.release());
    }
  }

  async close(): Promise<void> {
    // A pool fails to close only if it has lost its connections anyway.
    await Promise.allSettled([this.source.destroy(), this.express.destroy()]);
    await this.lifeline.close();
  }

  private async untilCommitted<Result>(
    attempt: (afterCommit: Tx['afterCommit']) => Promise<Result>
  ): Promise<Result> {
    for (let tries = 1; ; tries++) {
      const effects: (() => void)[] = [];
      try {
        const result = await attempt(effect => void effects.push(effect));
        for (const effect of effects) effect();
        return result;
      } catch (error) {
        if (isUnansweredCommit(error)) this.unansweredCommits++;
        if (isReadOnly(error)) this.lifeline.cutOff('DATABASE_READ_ONLY');
        if (tries === DEADLOCK_TRIES || !isDeadlock(error)) throw error;
      }
    }
  }
}
