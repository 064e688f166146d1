import { kindPolicies } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { Persona } from './entities';
import type { Membership } from './rows';

function wearsBadge(manager: EntityManager, personId: string): Promise<boolean> {
  return manager.existsBy(Persona, { id: personId, host: 1 });
}

/** Whether they run the conversation: as a group's admin, or a pulse's creator or co-host. */
export async function isInCharge(
  manager: EntityManager,
  { role, personId }: Pick<Membership, 'role' | 'personId'>
): Promise<boolean> {
  return role === 'admin' || wearsBadge(manager, personId);
}

/** A co-host has no say over a host. Only the badge decides, so a refusal tells nothing new. */
export async function hasSayOver(
  manager: EntityManager,
  membership: Membership,
  personId: string
): Promise<boolean> {
  if (membership.role === 'admin') return true;
  return (await wearsBadge(manager, membership.personId)) && !(await wearsBadge(manager, personId));
}

/** Whether they may remove what `personId` wrote. */
export async function moderatesMessages(
  manager: EntityManager,
  membership: Membership,
  personId: string
): Promise<boolean> {
  return (
    kindPolicies[membership.kind].adminRemovesMessages && hasSayOver(manager, membership, personId)
  );
}
