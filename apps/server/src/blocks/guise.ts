import type { Person } from '@hereabouts/contracts';
import type { User } from '../people/entities';
import { namedPerson } from '../people/person';

export const GUISE_KINDS = ['named', 'alias', 'earlier'];

/** How an account appeared to someone: under its name, an alias, or a name since withdrawn. */
export interface Guise {
  kind: 'named' | 'alias' | 'earlier';
  alias: string | null;
}

export const BY_NAME: Guise = { kind: 'named', alias: null };

/** Only a named guise lets anything of the account through. */
export function personIn(
  guise: Guise,
  id: string,
  user: Pick<User, 'id' | 'displayName' | 'avatarId'>
): Person {
  if (guise.kind === 'named' || user.displayName === null) return namedPerson(user, id);
  return { id, name: guise.alias ?? 'Earlier participant', kind: guise.kind };
}
