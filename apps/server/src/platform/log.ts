import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { QueryFailedError, TypeORMError } from 'typeorm';
import { Refusal } from './refusal';

export type { Logger };

/** Database errors quote their statement and its values, so only their code is kept. */
function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const cause: unknown = error instanceof QueryFailedError ? error.driverError : error;
  return {
    type: error.name,
    code: (cause as { code?: unknown }).code,
    message: error instanceof TypeORMError ? undefined : error.message,
    stack: error.stack?.replace(error.message, ''),
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}

/** What the caller is told about `error`. Anything unexpected is logged, and stays inside. */
export function asRefusal(error: unknown, log: Logger, action: string): Refusal {
  if (error instanceof Refusal) return error;
  log.error({ err: error, action }, 'unexpected failure');
  return new Refusal('internal');
}
