import { limits, SECOND_MS } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import type { Clock } from './clock';
import { Refusal } from './refusal';

interface Rate {
  /** How many may come at once. */
  burst: number;
  perSecond: number;
}

/** Rows are named for a route or an event. `address` and `member` count those without a row. */
export type RateLimits = Record<string, Rate> &
  Record<'address' | 'member' | 'socket' | 'openSockets' | 'pulse copy', Rate>;

/**
 * Guards against floods, far above real use, and counted by each process for itself. Sizes and the
 * product's own allowances are in the contracts' `limits`.
 */
const RATE_LIMITS: RateLimits = {
  // Per address, for callers without a session. Loose, since a festival shares few addresses.
  address: { burst: 20_000, perSecond: 2000 },
  // Past its share of texts, an address could tell members' numbers by their getting through. So it
  // may try about as many numbers in a day as a member may look up.
  'post /auth/code': { burst: 10_000, perSecond: 0.25 },
  'post /auth/verify': { burst: 20_000, perSecond: 50 },

  // Per member.
  member: { burst: 3000, perSecond: 100 },
  socket: { burst: 200, perSecond: 2 },
  // Each multiplies the cost of the member's events. Past this many, the oldest gives way.
  openSockets: { burst: 16, perSecond: 0 },
  // Any frame, before it is validated and counted as its event.
  frame: { burst: 6000, perSecond: 200 },
  'message.send': { burst: 1000, perSecond: 10 },
  ping: { burst: 3000, perSecond: 10 },
  typing: { burst: 300, perSecond: 5 },
  'get /people': { burst: 300, perSecond: 10 },
  'get /pulses/search': { burst: 300, perSecond: 3 },
  'get /messages/search': { burst: 300, perSecond: 3 },
  'patch /me': { burst: 100, perSecond: 1 },
  'post /me/alias': { burst: 100, perSecond: 1 },
  'put /me/avatar': { burst: 20, perSecond: 0.1 },
  'post /conversations/:id/photos': { burst: 60, perSecond: 1 },
  'post /contacts/match': { burst: 50, perSecond: 0.5 },
  'post /conversations': { burst: 600, perSecond: 1 },
  // These reach a whole crowd, or make its roster load again.
  'post /conversations/:id/polls': { burst: 300, perSecond: 2 },
  'put /conversations/:id/messages/:seq/reaction': { burst: 300, perSecond: 2 },
  'patch /conversations/:id': { burst: 300, perSecond: 2 },
  'put /meet/chats/:id/plan': { burst: 300, perSecond: 2 },
  'post /pulses': { burst: 300, perSecond: 2 },
  'post /pulses/:id/join': { burst: 300, perSecond: 2 },
  'post /blocks': { burst: 1100, perSecond: 2 },
  'call.invite': { burst: 60, perSecond: 0.2 },

  // Per member and pulse. They are here so that they scale with the rest.
  'pulse message': { burst: limits.flood.burst, perSecond: SECOND_MS / limits.flood.gapMs },
  // Copies are counted in a window rather than a bucket.
  'pulse copy': { burst: limits.flood.copies, perSecond: 0 },
};

const CALLERS_PER_ROW = 50_000;

export function scaledRateLimits(factor: number): RateLimits {
  const scaled = { ...RATE_LIMITS };
  for (const [row, { burst, perSecond }] of Object.entries(RATE_LIMITS)) {
    scaled[row] = { burst: Math.ceil(burst * factor), perSecond: perSecond * factor };
  }
  return scaled;
}

/** Token buckets, each kept as the one time at which it is full again. */
export class RateLimiter {
  private readonly fullAt: Record<string, LRUCache<string, number>> = {};

  constructor(
    private readonly clock: Clock,
    readonly limits = RATE_LIMITS
  ) {}

  /** Counts `action` against the address or member `caller`, or refuses it. */
  admit(per: 'address' | 'member', caller: string, action: string = per): void {
    const refusal = this.refusal(per, caller, action);
    if (refusal) throw refusal;
  }

  /** `admit` for work that is done in batches, where one item's refusal must not stop the rest. */
  refusal(per: 'address' | 'member', caller: string, action: string): Refusal | undefined {
    const own = this.limits[action];
    const { burst, perSecond } = own ?? this.limits[per];
    const buckets = (this.fullAt[own ? action : per] ??= new LRUCache({ max: CALLERS_PER_ROW }));
    const now = this.clock.now();
    const costMs = SECOND_MS / perSecond;
    const stored = buckets.get(caller) ?? 0;
    // Emptier than a bucket can be: the clock was set back, which is not the caller's doing.
    const fullAt = (stored > now + (burst + 1) * costMs ? now : Math.max(stored, now)) + costMs;
    const retryAt = Math.round(fullAt - burst * costMs);
    if (retryAt > now) return new Refusal('rate_limited', { retryAt });
    buckets.set(caller, fullAt);
    return undefined;
  }
}
