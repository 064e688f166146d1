import {
  DataSource,
  QueryFailedError,
  type EntityManager,
  type ObjectLiteral,
  type ObjectType,
} from 'typeorm';
import { connectionOptions } from './address';
import { migrations } from './migrations';

const POOL_SIZE = 20;
const DEADLOCK_TRIES = 5;
/** A lock's name holds for the whole server, and may be no longer than a database's. */
const MIGRATION_LOCK = "CONCAT('migrate ', CRC32(DATABASE()))";
const MIGRATION_WAIT_SECONDS = 24 * 60 * 60;

/** One transaction. Use nothing but its `manager` inside, or a busy pool can starve itself. */
export interface Tx {
  manager: EntityManager;
  /** For telling the world: runs only if the transaction commits. */
  afterCommit(effect: () => void): void;
}

function hasSqlCode(error: unknown, code: string): boolean {
  return (
    error instanceof QueryFailedError && (error.driverError as { code?: string }).code === code
  );
}

/** With `index`, only a clash on the index of that name. */
export function isDuplicateKey(error: unknown, index = ''): boolean {
  return hasSqlCode(error, 'ER_DUP_ENTRY') && (error as Error).message.endsWith(`${index}'`);
}

export class Database {
  private constructor(readonly source: DataSource) {}

  static async connect(url: string, entities: ObjectType<ObjectLiteral>[]): Promise<Database> {
    const source = new DataSource({
      type: 'mysql',
      entities,
      migrations,
      // MySQL commits each schema change by itself.
      migrationsTransactionMode: 'none',
      isolationLevel: 'READ COMMITTED',
      charset: 'utf8mb4_bin',
      timezone: 'Z',
      bigNumberStrings: false,
      trace: false,
      poolSize: POOL_SIZE,
      extra: { ...connectionOptions(url), decimalNumbers: true },
    });
    return new Database(await source.initialize());
  }

  get manager(): EntityManager {
    return this.source.manager;
  }

  /** `work` runs again after a deadlock, so it must leave its effects to `afterCommit`. */
  async transact<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      const effects: (() => void)[] = [];
      try {
        const result = await this.source.transaction(manager =>
          work({ manager, afterCommit: effect => void effects.push(effect) })
        );
        for (const effect of effects) effect();
        return result;
      } catch (error) {
        if (attempt === DEADLOCK_TRIES || !hasSqlCode(error, 'ER_LOCK_DEADLOCK')) throw error;
      }
    }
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

  close(): Promise<void> {
    return this.source.destroy();
  }
}
