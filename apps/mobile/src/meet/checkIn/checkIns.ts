import {
  DAY_MS,
  idSchema,
  limits,
  planSchema,
  type MeetChat,
  type Plan,
} from '@hereabouts/contracts';
import { replaceEqualDeep, type UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import type { Services } from '../../core/services/services';

/**
 * A wish to be asked "Did it go OK?". It is kept on the phone with its own copy of the plan: the
 * other person never learns of it, and cannot remove it by ending the chat once we have met.
 */
const checkInSchema = z.object({ conversationId: idSchema, plan: planSchema });
export type CheckIn = z.infer<typeof checkInSchema>;

const storedCheckIns = { key: 'meet.checkIns', schema: z.array(checkInSchema) };

export function checkInTime({ at }: Plan): number {
  return Date.parse(at) + limits.meet.checkInMs;
}

export function isForgotten({ plan }: CheckIn, now: number): boolean {
  return now >= Date.parse(plan.at) + DAY_MS;
}

function mayHaveGone(plan: Plan, now: number): boolean {
  const underWay = plan.myArrival !== undefined || plan.theirArrival !== undefined;
  return plan.confirmed && (underWay || now >= Date.parse(plan.at));
}

/** A check-in, given what has become of its plan. Null if there is nothing left to ask about. */
export function updatedCheckIn(checkIn: CheckIn, chats: MeetChat[], now: number): CheckIn | null {
  if (isForgotten(checkIn, now)) return null;
  const { plan: held } = checkIn;
  const chat =
    chats.find(({ plan, kept }) => plan?.id === held.id && !kept) ??
    chats.find(({ conversationId }) => conversationId === checkIn.conversationId);
  if (!chat) return checkIn;

  const { plan } = chat;
  const { conversationId } = chat.kept ?? chat;
  const isSameOuting = plan?.confirmed && Date.parse(plan.at) < checkInTime(held);
  if (mayHaveGone(held, now) && !isSameOuting) return { conversationId, plan: held };
  return plan && { conversationId, plan };
}

export function checkInsQuery({ storage }: Services): UseQueryOptions<CheckIn[]> {
  return {
    queryKey: [storedCheckIns.key],
    queryFn: async () => (await storage.read(storedCheckIns)) ?? [],
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  };
}

export async function changeCheckIns(
  services: Services,
  change: (checkIns: CheckIn[]) => CheckIn[]
): Promise<void> {
  const { queryClient, storage } = services;
  const query = checkInsQuery(services);
  await queryClient.ensureQueryData(query);
  const held = queryClient.getQueryData<CheckIn[]>(query.queryKey) ?? [];
  const changed = replaceEqualDeep(held, change(held));
  if (changed === held) return;
  queryClient.setQueryData(query.queryKey, changed);
  await storage.write(storedCheckIns, changed);
}

export function setCheckIn(services: Services, checkIn: CheckIn, wanted: boolean): Promise<void> {
  return changeCheckIns(services, held => {
    const others = held.filter(({ plan }) => plan.id !== checkIn.plan.id);
    return wanted ? [...others, checkIn] : others;
  });
}
