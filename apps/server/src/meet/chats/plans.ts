import { randomUUID } from 'node:crypto';
import {
  isUpcoming,
  limits,
  planEndsAt,
  planStage,
  type Arrival,
  type Plan,
  type Proposal,
} from '@hereabouts/contracts';
import { writeRefusal, type Conversations } from '../../conversations';
import type { Tx } from '../../db/database';
import { Refusal } from '../../platform/refusal';
import { PlanRow, Side } from '../entities';
import type { Author, Meeting, Meetings } from './meetings';
import { planView } from './planRow';

async function storedPlan(tx: Tx, { conversationId, userId }: Author): Promise<Plan | null> {
  const row = await tx.manager.findOneBy(PlanRow, { conversationId });
  return row && planView(row, userId);
}

/** Where and when two people meet. A request that comes twice changes nothing the second time. */
export class Plans {
  constructor(
    private readonly engine: Conversations,
    private readonly meetings: Meetings
  ) {}

  async propose(meeting: Meeting, proposal: Proposal): Promise<void> {
    const { tx, now, membership } = meeting;
    const { place } = proposal;
    const at = new Date(proposal.at);
    const plan = await this.planToChange(meeting);
    const aheadMs = at.getTime() - now;
    if (aheadMs <= 0 || aheadMs > limits.meet.planAheadMs) throw new Refusal('plan_time');
    const isSame = plan?.place === place && plan.at === at.toISOString();
    if (isSame && (plan.mine || plan.confirmed)) return;

    const row: PlanRow = {
      conversationId: membership.id,
      id: randomUUID(),
      proposerId: membership.userId,
      place,
      at,
      confirmed: false,
      proposerArrival: null,
      inviteeArrival: null,
      deleteAt: new Date(planEndsAt(proposal)),
    };
    await tx.manager.upsert(PlanRow, row, ['conversationId']);
    // As the line's text, the place is among the words that a report copies.
    await this.meetings.postLine(tx, membership, 'meet.proposed', place);
  }

  async confirm(meeting: Meeting, planId: string): Promise<void> {
    const { tx, now, membership } = meeting;
    const plan = await this.planToChange(meeting);
    if (plan?.id !== planId) throw new Refusal('plan_changed');
    if (plan.mine) throw new Refusal('forbidden');
    if (plan.confirmed) return;
    if (!isUpcoming(plan, now)) throw new Refusal('plan_passed');

    await tx.manager.update(PlanRow, membership.id, { confirmed: true });
    await this.engine.lifetimes.keepOpen(tx, membership, planEndsAt(plan));
    await this.meetings.postLine(tx, membership, 'meet.confirmed');
  }

  async setArrival(meeting: Meeting, planId: string, arrival: Arrival): Promise<void> {
    const { tx, now, membership } = meeting;
    const { conversationId } = membership;
    const plan = await this.planToChange(meeting);
    if (plan?.id !== planId) throw new Refusal('plan_changed');
    const stage = planStage(plan, now);
    if (stage === 'met' || plan.myArrival === arrival) return;
    if (stage === 'proposed' || stage === 'confirmed') throw new Refusal('plan_not_near');
    if (stage === 'lapsed' || stage === 'gone') throw new Refusal('plan_passed');

    const column = plan.mine ? 'proposerArrival' : 'inviteeArrival';
    await tx.manager.update(PlanRow, conversationId, { [column]: arrival });
    if (arrival === 'met') await tx.manager.update(Side, { conversationId }, { met: true });
    await this.meetings.postLine(tx, membership, `meet.${arrival}`);
  }

  /** With a `planId`, a plan that has taken that one's place meanwhile is left alone. */
  async cancel(meeting: Meeting, planId?: string): Promise<void> {
    const plan = await this.planToChange(meeting);
    if (plan && planId && plan.id !== planId) throw new Refusal('plan_changed');
    await this.callOff(meeting.tx, meeting.membership, meeting.now);
  }

  /** Deletes a locked chat's plan, and says so if the other might still have turned up. */
  async callOff(tx: Tx, author: Author, now: number): Promise<void> {
    const plan = await storedPlan(tx, author);
    if (!plan) return;
    await tx.manager.delete(PlanRow, author.conversationId);
    if (isUpcoming(plan, now)) await this.meetings.postLine(tx, author, 'meet.cancelled');
  }

  /** The plan goes on in the direct chat, in place of any that the two had there. */
  async move({ tx, now, membership }: Meeting, directId: string): Promise<void> {
    const plan = await storedPlan(tx, membership);
    if (!plan || planStage(plan, now) === 'lapsed') return;
    await tx.manager.delete(PlanRow, directId);
    await tx.manager.update(PlanRow, membership.id, { conversationId: directId });
  }

  /** Whoever may not write in the chat may not change its plan. */
  private async planToChange({ tx, now, membership }: Meeting): Promise<Plan | null> {
    const roster = await this.engine.rosters.of(tx.manager, membership);
    const refusal = writeRefusal(membership, roster, membership.userId, now);
    if (refusal) throw new Refusal(refusal);
    return storedPlan(tx, membership);
  }
}
