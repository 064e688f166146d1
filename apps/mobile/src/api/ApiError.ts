import { errorCatalog, type ErrorCode, type RefusalBody } from '@hereabouts/contracts';

/** The server's codes, and the ways in which a request can fail without a refusal. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'cancelled' | 'bad_response';

const TRANSIENT: ReadonlySet<ApiErrorCode> = new Set<ApiErrorCode>([
  'offline',
  'timeout',
  'rate_limited',
  'unavailable',
  'internal',
]);

function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(errorCatalog, code);
}

export class ApiError extends Error {
  override readonly name = 'ApiError';

  /** `retryAt` is when a limit lifts. Both times are epoch milliseconds on the server's clock. */
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAt?: number,
    readonly userIds?: string[],
    readonly refusedAt = Date.now(),
    readonly reason?: RefusalBody['reason']
  ) {
    super(code);
  }

  static fromRefusal(
    { code, retryAt, userIds, reason }: RefusalBody,
    refusedAt?: number
  ): ApiError {
    return new ApiError(
      isErrorCode(code) ? code : 'bad_response',
      retryAt ? Date.parse(retryAt) : undefined,
      userIds,
      refusedAt,
      reason
    );
  }

  /** Whether the same request may succeed a little later. */
  get transient(): boolean {
    return TRANSIENT.has(this.code);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
