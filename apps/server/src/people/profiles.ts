import type { Profile } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { avatarUrl } from './person';

interface ProfileRow {
  id: string;
  displayName: string;
  avatarId: string | null;
  isContact: number;
}

const names = new Intl.Collator('en');

/** The members among `ids`: the viewer's contacts first, then by name. */
export async function findProfiles(
  manager: EntityManager,
  viewerId: string,
  ids: string[]
): Promise<Profile[]> {
  if (ids.length === 0) return [];
  const rows = await manager.query<ProfileRow[]>(
    `SELECT u.id, u.displayName, u.avatarId, c.ownerId IS NOT NULL AS isContact
     FROM users u LEFT JOIN contacts c ON c.ownerId = ? AND c.contactUserId = u.id
     WHERE u.id IN (?) AND u.displayName IS NOT NULL`,
    [viewerId, ids]
  );
  return rows
    .sort((a, b) => b.isContact - a.isContact || names.compare(a.displayName, b.displayName))
    .map(({ id, displayName, avatarId, isContact }) => ({
      id,
      displayName,
      avatarUrl: avatarUrl(avatarId),
      isContact: Boolean(isContact),
    }));
}
