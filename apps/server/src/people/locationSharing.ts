import type { EntityManager } from 'typeorm';
import { Refusal } from '../platform/refusal';
import { sharedRowsOfMember } from '../platform/sharedRead';

const sharingOf = sharedRowsOfMember<{ locationSharing: number }>(
  'SELECT id AS userId, locationSharing FROM users WHERE id IN (?)'
);

export function requireLocationSharing(
  user: { locationSharing: boolean | number } | undefined
): void {
  if (!user?.locationSharing) throw new Refusal('location_sharing_off');
}

/** For reads, which lock no account. */
export async function requireLocationSharingOf(
  manager: EntityManager,
  userId: string
): Promise<void> {
  const [user] = await sharingOf(manager, userId);
  requireLocationSharing(user);
}
