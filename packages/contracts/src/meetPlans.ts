import { z } from 'zod';
import { idSchema, timeSchema } from './common';
import { limits } from './limits';
import { lineSchema } from './text';

// A plan's id picks its sign from these two lists, so changing either changes signs that are in use.

export const signColors = ['yellow', 'orange', 'red', 'pink', 'purple', 'blue', 'green'] as const;

// prettier-ignore
export const signSymbols = [
  'boat', 'star', 'moon', 'key', 'umbrella', 'bell', 'anchor', 'tree', 'fish', 'crown', 'bicycle',
  'rocket', 'leaf', 'cactus', 'plane', 'cloud',
] as const;

const signSchema = z.object({ color: z.enum(signColors), symbol: z.enum(signSymbols) });
export type Sign = z.infer<typeof signSchema>;

/** What someone says of their way to the meeting. No position is behind it. */
export const arrivals = ['onMyWay', 'late', 'here', 'met'] as const;
export const arrivalSchema = z.enum(arrivals);
export type Arrival = z.infer<typeof arrivalSchema>;

export const proposalSchema = z.object({
  place: lineSchema(1, limits.meet.placeLength),
  at: timeSchema,
});
export type Proposal = z.infer<typeof proposalSchema>;

export const planSchema = proposalSchema.extend({
  id: idSchema,
  /** I proposed it, so it is for the other to confirm. */
  mine: z.boolean(),
  confirmed: z.boolean(),
  /** What both phones show, to find each other by. It comes with confirming, to be there offline. */
  sign: signSchema.optional(),
  myArrival: arrivalSchema.optional(),
  theirArrival: arrivalSchema.optional(),
});
export type Plan = z.infer<typeof planSchema>;

/** `near` is the hour before a confirmed plan's time and the hour after it. */
export type PlanStage = 'proposed' | 'lapsed' | 'confirmed' | 'near' | 'met' | 'past' | 'gone';

/** When a plan is deleted. A confirmed one keeps its meet chat open until then. */
export function planEndsAt({ at }: Proposal): number {
  return Date.parse(at) + limits.meet.planKeptMs;
}

export function planStage(plan: Plan, now: number): PlanStage {
  const aheadMs = Date.parse(plan.at) - now;
  if (now >= planEndsAt(plan)) return 'gone';
  if (!plan.confirmed) return aheadMs > 0 ? 'proposed' : 'lapsed';
  if (plan.myArrival === 'met' || plan.theirArrival === 'met') return 'met';
  if (aheadMs > limits.meet.planNearMs) return 'confirmed';
  return aheadMs > -limits.meet.planNearMs ? 'near' : 'past';
}

/** Whether somebody may yet turn up for it. */
export function isUpcoming(plan: Plan, now: number): boolean {
  const stage = planStage(plan, now);
  return stage === 'proposed' || stage === 'confirmed' || stage === 'near';
}
