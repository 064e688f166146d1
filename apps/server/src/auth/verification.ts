import { randomUUID } from 'node:crypto';
import {
  limits,
  type authEndpoints,
  type EndpointRequest,
  type EndpointResponse,
} from '@hereabouts/contracts';
import { MoreThan } from 'typeorm';
import type { Tx } from '../db/database';
import { User } from '../people/entities';
import { lockPhoneOwner } from '../people/locks';
import { newUser } from '../people/newUser';
import { Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';
import type { Codes } from './codes';
import { addDevice } from './devices';
import type { Dormancy } from './dormancy';
import { Session } from './entities';
import { keyedHash } from './keyedHash';
import type { Numbers } from './numbers';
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
    private readonly dormancy: Dormancy,
    private readonly numbers: Numbers,
    private readonly secret: string
  ) {}

  /**
   * The token is derived from the whole attempt. So the caller who repeats one, with the random
   * `clientId` that only they know, gets the same session, while the code is spent for anyone else.
   */
  async verify(attempt: Attempt): Promise<SignedIn> {
    const { phone, code, clientId = randomUUID() } = attempt;
    const token = keyedHash(this.secret, `session ${phone} ${code} ${clientId}`);
    const user = await this.codes
      .redeem([{ phone, code }], tx => this.startSession(tx, attempt, token))
      .catch(async (error: unknown) => {
        const repeater = error instanceof Refusal && (await this.justSignedIn(token));
        if (!repeater) throw error;
        return repeater;
      });
    return { token, isNew: user.displayName === null };
  }

  private async startSession(tx: Tx, attempt: Attempt, token: string): Promise<User | Refusal> {
    const { clock, sockets } = this.platform;
    const user = await this.accountFor(tx, attempt);
    if (user instanceof Refusal) return user;
    const { session } = newSession(user.id, clock.now(), token);
    await addDevice(tx, sockets, { ...session, deviceName: attempt.deviceName ?? null });
    return user;
  }

  private async accountFor(
    tx: Tx,
    { phone, answer, startAfresh }: Attempt
  ): Promise<User | Refusal> {
    const known = await lockPhoneOwner(tx, phone);
    const fresh = newUser(phone, this.platform.clock.now());
    // Only now, so that nobody but the number's holder learns of a suspension.
    await this.suspensions.refuseSuspended(tx, phone, (known ?? fresh).id);

    if (known && !startAfresh) {
      if (!(await this.dormancy.isDormant(tx, known))) return known;
      if (!answer) throw new Refusal('account_dormant');
      return (await this.dormancy.tryAnswer(tx, known, answer))
        ? known
        : new Refusal('answer_wrong');
    }
    if (known) await this.numbers.takeFrom(tx, known);
    await tx.manager.insert(User, fresh);
    return fresh;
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
