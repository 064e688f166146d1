import { errorCatalog, type ErrorCode, type RefusalBody } from '@hereabouts/contracts';
import type { z } from 'zod';

interface RefusalDetails {
  message?: string;
  /** Epoch milliseconds. */
  retryAt?: number;
  /** Only ever ids that the caller sent. */
  userIds?: string[];
  reason?: RefusalBody['reason'];
  sessionEnd?: RefusalBody['sessionEnd'];
  suspension?: RefusalBody['suspension'];
}

/** An expected "no". Thrown anywhere, it reaches the caller as `{ error }`. */
export class Refusal extends Error {
  readonly retryAt: number | undefined;

  constructor(
    readonly code: ErrorCode,
    private readonly details: RefusalDetails = {}
  ) {
    super(details.message ?? errorCatalog[code].message);
    this.retryAt = details.retryAt;
  }

  get body(): RefusalBody {
    const retryAt = this.retryAt === undefined ? undefined : new Date(this.retryAt).toISOString();
    const { userIds, reason, sessionEnd, suspension } = this.details;
    return {
      code: this.code,
      message: this.message,
      retryAt,
      userIds,
      reason,
      sessionEnd,
      suspension,
    };
  }
}

/** Validates input from outside, naming the first field that is wrong. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.');
  throw new Refusal('invalid_request', {
    message: [field, issue?.message].filter(Boolean).join(': '),
  });
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid_request', { message: 'Expected JSON.' });
  }
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal('not_found');
  return value;
}
