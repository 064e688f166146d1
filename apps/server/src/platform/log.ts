import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { TypeORMError } from 'typeorm';
import { driverError, isUnavailable } from '../db/errors';
import { Refusal } from './refusal';

export type { Logger };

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
  if (isUnavailable(error)) log.warn({ err: error, action }, 'database unavailable');
  else log.error({ err: error, action }, 'unexpected failure');
}

/** What the caller is told about `error`. Anything unexpected is logged, and stays inside. */
export function asRefusal(error: unknown, log: Logger, action: string): Refusal {
  if (error instanceof Refusal) return error;
  logFailure(error, log, action);
  return new Refusal(isUnavailable(error) ? 'unavailable' : 'internal');
}
