import { randomUUID } from 'node:crypto';
import {
  limits,
  type authEndpoints,
  type EndpointRequest,
  type EndpointResponse,
} from '@hereabouts/contracts';
import { IsNull, MoreThan } from 'typeorm';
import type { Tx } from '../db/database';
import { User } from '../people/entities';
import { newUser } from '../people/newUser';
import { phoneOwner } from '../people/phoneOwners';
import { Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';
import type { Codes } from './codes';
import { Session } from './entities';
import { keyedHash } from './keyedHash';
import { hashToken, newSession } from './sessions';
import type { Suspensions } from './suspensions';

type Attempt = EndpointRequest<typeof authEndpoints.verify>['body'];
type SignedIn = EndpointResponse<typeof authEndpoints.verify>;

/** Exchanges a right code for a session, in the number's account or a new one. */
export class Verification {
  constructor(
    private readonly platform: Platform,
    private readonly codes: Codes,
    private readonly suspensions: Suspensions,
    private readonly secret: string
  ) {}

  /**
   * The token is derived from the whole attempt. So the caller who repeats one, with the random
   * `clientId` that only they know, gets the same session, while the code is spent for anyone else.
   */
  async verify({ phone, code, clientId = randomUUID() }: Attempt): Promise<SignedIn> {
    const token = keyedHash(this.secret, `session ${phone} ${code} ${clientId}`);
    const user = await this.codes
      .redeem(phone, code, tx => this.startSession(tx, phone, token))
      .catch(async (error: unknown) => {
        const repeater = error instanceof Refusal && (await this.justSignedIn(token));
        if (!repeater) throw error;
        return repeater;
      });
    return { token, isNew: user.displayName === null };
  }

  private async startSession(tx: Tx, phone: string, token: string): Promise<User> {
    const now = this.platform.clock.now();
    const known = await lockOwner(tx, phone);
    const user = known ?? newUser(phone, now);
    // Only now, so that nobody but the number's holder learns of a suspension.
    await this.suspensions.refuseSuspended(tx, phone, user.id);
    if (!known) await tx.manager.insert(User, user);
    await tx.manager.insert(Session, newSession(user.id, now, token).session);
    return user;
  }

  /** The account in which `token` began a session, no longer ago than a code lasts. */
  private async justSignedIn(token: string): Promise<User | null> {
    const { db, clock } = this.platform;
    const session = await db.manager.findOneBy(Session, {
      tokenHash: hashToken(token),
      createdAt: MoreThan(new Date(clock.now() - limits.code.validMs)),
    });
    return session && db.manager.findOneBy(User, { id: session.userId });
  }
}

/** Waits for a deletion or suspension under way. */
async function lockOwner({ manager }: Tx, phone: string): Promise<User | null> {
  const id = await phoneOwner(manager, phone);
  if (!id) return null;
  const where = { id, deletedAt: IsNull() };
  return manager.findOne(User, { where, lock: { mode: 'pessimistic_write' } });
}
