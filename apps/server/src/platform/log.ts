import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { QueryFailedError, TypeORMError } from 'typeorm';
import { Refusal } from './refusal';

export type { Logger };

/** Too many connections, shutting down, read-only, statement killed, connection killed. */
const OUTAGE_ERRNOS = new Set([1040, 1053, 1290, 1317, 1927]);

interface DriverError {
  code?: string;
  errno?: number;
  /** Set by mysql2 when it has no connection, or has lost it. */
  fatal?: boolean;
}

function driverError(error: Error): DriverError {
  return (error instanceof QueryFailedError ? error.driverError : error) as DriverError;
}

function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { fatal = false, errno = 0 } = driverError(error);
  return fatal || OUTAGE_ERRNOS.has(errno);
}

/** Database and parser errors quote what they were given, so their messages are left out. */
function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const quotesInput =
    error instanceof TypeORMError || error instanceof SyntaxError || 'sql' in error;
  return {
    type: error.name,
    code: driverError(error).code,
    message: quotesInput ? undefined : error.message,
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}

export function logFailure(error: unknown, log: Logger, action: string): void {
  if (isOutage(error)) log.warn({ err: error, action }, 'database unavailable');
  else log.error({ err: error, action }, 'unexpected failure');
}

/** What the caller is told about `error`. Anything unexpected is logged, and stays inside. */
export function asRefusal(error: unknown, log: Logger, action: string): Refusal {
  if (error instanceof Refusal) return error;
  logFailure(error, log, action);
  return new Refusal(isOutage(error) ? 'unavailable' : 'internal');
}
