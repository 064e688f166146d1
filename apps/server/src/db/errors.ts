import { QueryFailedError } from 'typeorm';

// By number, since the driver knows only MySQL's names, and MariaDB gives some numbers other meanings.
const DUPLICATE_KEY = 1062;
const DEADLOCK = 1213;
const LOCK_WAIT_TIMEOUT = 1205;
/** The column to add is there, the key to add is there, what was to be dropped is gone. */
const ALREADY_ALTERED = [1060, 1061, 1091];
/** For the server, for any one user, and for this user. */
const TOO_MANY_CONNECTIONS = [1040, 1203, 1226];
/** The server, the transaction, the storage engine. */
const READ_ONLY = [1290, 1792, 1836];
/** Shutting down, statement killed, connection killed, connection idle for too long. */
const INTERRUPTED = [1053, 1317, 1927, 4031];

interface DriverError {
  code?: string;
  errno?: number;
  /** Set by mysql2 when it has no connection, or has lost it. */
  fatal?: boolean;
}

export function driverError(error: unknown): DriverError {
  if (!(error instanceof Error)) return {};
  return (error instanceof QueryFailedError ? error.driverError : error) as DriverError;
}

function isAmong(error: unknown, ...errnos: number[]): boolean {
  return errnos.includes(driverError(error).errno ?? 0);
}

function isInterrupted(error: unknown): boolean {
  return driverError(error).fatal === true || isAmong(error, ...INTERRUPTED);
}

/** With `index`, only a clash on the index of that name. */
export function isDuplicateKey(error: unknown, index = ''): boolean {
  return isAmong(error, DUPLICATE_KEY) && (error as Error).message.endsWith(`${index}'`);
}

export function isAlreadyAltered(error: unknown): boolean {
  return isAmong(error, ...ALREADY_ALTERED);
}

export function isDeadlock(error: unknown): boolean {
  return isAmong(error, DEADLOCK);
}

export function isReadOnly(error: unknown): boolean {
  return isAmong(error, ...READ_ONLY);
}

/** A COMMIT got no answer, so the transaction may or may not have taken effect. */
export function isUnansweredCommit(error: unknown): boolean {
  return (
    error instanceof QueryFailedError && error.query.endsWith('COMMIT') && isInterrupted(error)
  );
}

/** The database cannot serve this now, though the same request may work later. */
export function isUnavailable(error: unknown): boolean {
  return (
    isInterrupted(error) ||
    isAmong(error, DEADLOCK, LOCK_WAIT_TIMEOUT, ...TOO_MANY_CONNECTIONS, ...READ_ONLY)
  );
}
