import type { EntityManager } from 'typeorm';
import { Refusal } from '../platform/refusal';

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
  const [user] = await manager.query<{ locationSharing: number }[]>(
    'SELECT locationSharing FROM users WHERE id = ?',
    [userId]
  );
  requireLocationSharing(user);
}
