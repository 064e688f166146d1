import {
  meetChatEndpoints,
  MINUTE_MS,
  planStage,
  type Arrival,
  type Plan,
} from '@hereabouts/contracts';
import type { Member } from '../town/member';

const QUARTER_MS = 15 * MINUTE_MS;
const EARLY_MS = 20 * MINUTE_MS;

/** In 45 to 60 min: the sign is there at once, and the reminder is still to come. */
export async function proposeSoon(
  member: Member,
  id: string,
  place: string,
  now: number
): Promise<void> {
  const at = new Date((Math.ceil(now / QUARTER_MS) + 3) * QUARTER_MS).toISOString();
  await member.call(meetChatEndpoints.propose, { params: { id }, body: { place, at } });
}

/** They come early, or as soon as the other is there. */
function arrivalAt(plan: Plan, now: number): Arrival {
  const isThere = plan.myArrival === 'here' || plan.theirArrival === 'here';
  return isThere || Date.parse(plan.at) - now <= EARLY_MS ? 'here' : 'onMyWay';
}

/** Confirms what the other proposes, then sets out and turns up. */
export async function keepPlan(member: Member, id: string, now: number): Promise<void> {
  const params = { id };
  const { plan } = await member.call(meetChatEndpoints.get, { params });
  if (!plan) return;
  const stage = planStage(plan, now);
  const arrival = arrivalAt(plan, now);
  if (stage === 'proposed' && !plan.mine) {
    await member.call(meetChatEndpoints.confirm, { params, body: { planId: plan.id } });
  } else if (stage === 'near' && arrival !== plan.myArrival) {
    await member.call(meetChatEndpoints.arrive, { params, body: { planId: plan.id, arrival } });
  }
}
