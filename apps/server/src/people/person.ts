import type { Person } from '@hereabouts/contracts';
import type { User } from './entities';

export function avatarUrl(avatarId: string | null): string | null {
  return avatarId && `/avatars/${avatarId}`;
}

/** An account under its own name. Only deletion takes a member's name away. */
export function namedPerson(
  user: Pick<User, 'id' | 'displayName' | 'avatarId'>,
  id = user.id
): Person {
  if (user.displayName === null) return { id, name: 'Deleted user', kind: 'deleted' };
  return {
    id,
    name: user.displayName,
    kind: 'named',
    userId: user.id,
    avatarUrl: avatarUrl(user.avatarId) ?? undefined,
  };
}
