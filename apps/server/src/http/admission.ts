import type { IncomingMessage } from 'node:http';
import { isIP, isIPv6, type BlockList } from 'node:net';
import type { Authenticate, Caller } from '../platform/caller';
import type { Clock } from '../platform/clock';
import { RateLimiter, type RateLimits } from '../platform/rateLimits';
import { Refusal } from '../platform/refusal';

export interface AdmissionSettings {
  rateLimits?: RateLimits;
  /** The only peers whose `X-Forwarded-For` is believed. */
  trustedProxies?: BlockList;
}

/** Who is calling, and whether they call too often. Requests and sockets share it. */
export class Admission {
  readonly limiter: RateLimiter;

  constructor(
    readonly authenticate: Authenticate,
    clock: Clock,
    private readonly settings: AdmissionSettings
  ) {
    this.limiter = new RateLimiter(clock, settings.rateLimits);
  }

  /** Gives the address against which the call was counted. */
  admitVisitor(request: IncomingMessage, action?: string): string {
    const address = subscriberOf(this.addressOf(request));
    this.limiter.admit('address', address, action);
    return address;
  }

  async admitCaller(
    request: IncomingMessage,
    action: string,
    token: string | undefined,
    access: 'session' | 'member'
  ): Promise<Caller> {
    if (!token) throw new Refusal('unauthorized');
    const caller = await this.authenticate(token, access).catch((error: unknown) => {
      // Counted afterwards, so that a flood of bad tokens shuts out no member at that address.
      this.admitVisitor(request);
      throw error;
    });
    this.limiter.admit('member', caller.userId, action);
    return caller;
  }

  /** Each proxy appends its peer, so whatever stands before the first stranger may be made up. */
  private addressOf({ socket, headers }: IncomingMessage): string {
    const hops = String(headers['x-forwarded-for'] ?? '').split(',');
    let address = socket.remoteAddress ?? '';
    while (this.settings.trustedProxies?.check(address, isIPv6(address) ? 'ipv6' : 'ipv4')) {
      const hop = hops.pop()?.trim() ?? '';
      if (!isIP(hop)) break;
      address = hop;
    }
    return address;
  }
}

/** One subscriber may hold a whole /48 of IPv6 addresses, so those count as one. */
function subscriberOf(address: string): string {
  const unmapped = address.replace(/^::ffff:(?=\d+\.)/i, '');
  if (!isIPv6(unmapped)) return unmapped;
  const [beforeZeros = ''] = unmapped.split('::');
  return [...beforeZeros.split(':'), '0', '0'].slice(0, 3).join(':');
}
