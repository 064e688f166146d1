import { kindPolicies } from '@hereabouts/contracts';
import { blockedReach, closedToStranger } from '../blocks/rules';
import { requireMembership, type Conversations } from '../conversations';
import type { Tx } from '../db/database';
import { lockMembers } from '../people/locks';
import { Refusal } from '../platform/refusal';

/** Refuses a call that may not be made. Otherwise locks both accounts and their chat. */
export async function reachCallee(
  tx: Tx,
  engine: Conversations,
  { callerId, conversationId }: { callerId: string; conversationId: string },
  now: number
): Promise<string> {
  const conversation = await requireMembership(tx.manager, callerId, conversationId, now);
  if (!kindPolicies[conversation.kind].allowsCalls) throw new Refusal('not_callable');
  const { userIds } = await engine.rosters.of(tx.manager, conversation);
  const calleeId = userIds.find(id => id !== callerId);
  if (!calleeId) throw new Refusal('not_delivered');

  const [, callee] = await lockMembers(tx, [callerId, calleeId]);
  const { blocks } = await engine.rosters.of(tx.manager, await engine.lock(tx, conversationId));
  const blocked = blockedReach(blocks, callerId, calleeId);
  if (blocked) throw new Refusal(blocked);
  const closed = await closedToStranger(tx.manager, callerId, [callee]);
  if (closed.length > 0) throw new Refusal('contacts_only');
  return calleeId;
}
