import type { Person } from '@hereabouts/contracts';
import type { User } from '../people/entities';
import { namedPerson } from '../people/person';

export const APPEARANCE_KINDS = ['named', 'alias', 'earlier', 'firstName'];

/**
 * How an account appeared to someone: under its name, an alias, a name since withdrawn, or the first
 * name on a meet card.
 */
export interface Appearance {
  kind: 'named' | 'alias' | 'earlier' | 'firstName';
  /** What stands in for the account's name: the alias, or the first name as it was. */
  alias: string | null;
}

export const BY_NAME: Appearance = { kind: 'named', alias: null };

export function isSameAppearance(one: Appearance, other: Appearance): boolean {
  return one.kind === other.kind && one.alias === other.alias;
}

/** Only a named appearance lets anything of the account through. */
export function personIn(
  appearance: Appearance,
  id: string,
  user: Pick<User, 'id' | 'displayName' | 'avatarId'>
): Person {
  if (appearance.kind === 'named' || user.displayName === null) return namedPerson(user, id);
  const kind = appearance.kind === 'firstName' ? 'named' : appearance.kind;
  return { id, name: appearance.alias ?? 'Earlier participant', kind };
}
