import { SECOND_MS } from '@hereabouts/contracts';
import mysql, { type Pool, type PoolOptions } from 'mysql2';

/**
 * MySQL ends a connection that has been silent for this long, and frees its locks. By default, a
 * process that freezes or loses its network would keep them for eight hours.
 */
export const SILENCE_LIMIT_SECONDS = 10;
/** Shorter, or a frozen process's waiting transactions would inherit a lock one after another. */
const LOCK_WAIT_SECONDS = 4;

const SESSION_SETUP = [
  `SET SESSION wait_timeout = ${SILENCE_LIMIT_SECONDS}, net_read_timeout = ${SILENCE_LIMIT_SECONDS},
     net_write_timeout = ${SILENCE_LIMIT_SECONDS}, innodb_lock_wait_timeout = ${LOCK_WAIT_SECONDS}`,
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
];

function createPool(options: PoolOptions & { connectionLimit: number }): Pool {
  const pool = mysql.createPool({
    ...options,
    // We close an unused connection before MySQL would. mysql2 does that only if `maxIdle` is lower.
    idleTimeout: (SILENCE_LIMIT_SECONDS / 2) * SECOND_MS,
    maxIdle: options.connectionLimit - 1,
    gracefulEnd: true,
  });
  return pool.on('connection', connection => {
    // The pool hears only a connection's first error. When MySQL ends one, it has two.
    connection.on('error', () => undefined);
    for (const statement of SESSION_SETUP) {
      connection.query(statement, error => error && connection.destroy());
    }
  });
}

/** For TypeORM's `driver` option: mysql2, with every connection set up as above. */
export const driver = { ...mysql, createPool };
