import type { MiddlewareHandler } from 'hono';
import { Refusal } from '../platform/refusal';

const MEGABYTE = 1024 * 1024;
/** Each byte is held about three times over: as received, as text and parsed. */
const BUDGET_BYTES = 112 * MEGABYTE;

/** Bounds the large bodies that a process holds at once. Small ones always pass. */
export class UploadBudget {
  private heldBytes = 0;

  guard(maxBytes: number): MiddlewareHandler {
    return async (context, next) => {
      const bytes = Math.min(Number(context.req.header('content-length') ?? maxBytes), maxBytes);
      if (bytes <= MEGABYTE) return next();
      if (this.heldBytes + bytes > BUDGET_BYTES) throw new Refusal('unavailable');
      this.heldBytes += bytes;
      await next().finally(() => (this.heldBytes -= bytes));
    };
  }
}
