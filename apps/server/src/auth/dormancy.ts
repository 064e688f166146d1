import { DAY_MS, foldedWords, limits, normalizePhone, phoneSpellings } from '@hereabouts/contracts';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { MoreThan, type EntityManager } from 'typeorm';
import type { Tx } from '../db/database';
import { User } from '../people/entities';
import type { Quota } from '../platform/quotas';
import { Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';
import { Session } from './entities';

export type Correspondent = Pick<User, 'displayName' | 'phone'>;
export type CorrespondentsOf = (manager: EntityManager, userId: string) => Promise<Correspondent[]>;

/**
 * Carriers give unused numbers to new owners. So an account is dormant, and a code alone does not
 * open it, once it has long been unused and has messages in a direct chat or group.
 */
export class Dormancy {
  private readonly tries: Quota;

  constructor(
    private readonly platform: Platform,
    private readonly correspondentsOf: CorrespondentsOf
  ) {
    this.tries = platform.quotas.define({
      name: 'dormant answers',
      limit: limits.account.answersPerDay,
      windowMs: DAY_MS,
      refusal: 'answer_daily_limit',
    });
  }

  async isLongUnused({ manager }: Tx, user: User): Promise<boolean> {
    const since = new Date(this.platform.clock.now() - limits.account.dormantMs);
    if (user.lastUsedAt > since) return false;
    return !(await manager.existsBy(Session, { userId: user.id, lastUsedAt: MoreThan(since) }));
  }

  async isDormant(tx: Tx, user: User): Promise<boolean> {
    if (!(await this.isLongUnused(tx, user))) return false;
    return (await this.correspondentsOf(tx.manager, user.id)).length > 0;
  }

  /**
   * Whether `answer` names one of the locked account's correspondents. Past the limits it refuses before
   * looking, so a right answer and a wrong one then fare alike.
   */
  async tryAnswer(tx: Tx, user: User, answer: string): Promise<boolean> {
    if (user.wrongAnswers >= limits.account.answersInAll) throw new Refusal('answers_used_up');
    await this.tries.take(tx, user.id);
    const isRight = namesAny(answer, await this.correspondentsOf(tx.manager, user.id), user);
    await tx.manager.update(User, user.id, { wrongAnswers: isRight ? 0 : user.wrongAnswers + 1 });
    return isRight;
  }
}

function namesAny(answer: string, people: Correspondent[], owner: User): boolean {
  const [country] = parsePhoneNumberFromString(owner.phone ?? '')?.getPossibleCountries() ?? [];
  const number = normalizePhone(answer, country);
  const spellings: (string | null)[] = number ? phoneSpellings(number) : [];
  if (people.some(({ phone }) => spellings.includes(phone))) return true;

  const name = comparable(answer);
  // Anyone can find the account's own name by searching for its number.
  if (name === comparable(owner.displayName)) return false;
  return people.some(({ displayName }) => comparable(displayName) === name);
}

function comparable(name: string | null): string | null {
  return name && (foldedWords(name).join('') || name);
}
