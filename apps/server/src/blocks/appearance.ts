import type { Person } from '@hereabouts/contracts';
import type { User } from '../people/entities';
import { namedPerson } from '../people/person';

export const APPEARANCE_KINDS = ['named', 'alias', 'earlier'];

/** How an account appeared to someone: under its name, an alias, or a name since withdrawn. */
export interface Appearance {
  kind: 'named' | 'alias' | 'earlier';
  alias: string | null;
}

export const BY_NAME: Appearance = { kind: 'named', alias: null };

/** Only a named appearance lets anything of the account through. */
export function personIn(
  appearance: Appearance,
  id: string,
  user: Pick<User, 'id' | 'displayName' | 'avatarId'>
): Person {
  if (appearance.kind === 'named' || user.displayName === null) return namedPerson(user, id);
  return { id, name: appearance.alias ?? 'Earlier participant', kind: appearance.kind };
}
