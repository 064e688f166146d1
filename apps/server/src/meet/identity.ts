import { firstName, limits, type CardDetails } from '@hereabouts/contracts';
import type { Appearance } from '../blocks/appearance';
import type { User } from '../people/entities';

/**
 * How somebody appeared when a wave was made. Waves and chats are matched by identity and never by
 * account, so that nothing shows two identities to be one person.
 */
export interface MeetIdentity extends Appearance {
  /** The account's id under its whole name; otherwise the card's or the persona's. */
  knownAs: string;
  card: CardDetails | null;
}

export function identityOf(
  { id, userId, kind, alias }: Appearance & { id: string; userId: string },
  card: CardDetails | null = null
): MeetIdentity {
  return { knownAs: kind === 'named' ? userId : id, kind, alias, card };
}

export function cardAppearance(
  { alias }: Pick<Appearance, 'alias'>,
  { displayName }: Pick<User, 'displayName'>
): Appearance {
  return alias === null
    ? { kind: 'firstName', alias: firstName(displayName ?? '') }
    : { kind: 'alias', alias };
}

export function showsOwnName({ kind }: Appearance): boolean {
  return kind === 'named' || kind === 'firstName';
}

export function isNewHere({ createdAt }: Pick<User, 'createdAt'>, now: number): boolean {
  return now - createdAt.getTime() <= limits.meet.newHereMs;
}
