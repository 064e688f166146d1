import type { MeetChat, MeetStatus, Plan } from '@hereabouts/contracts';
import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import { together, type Unsubscribe } from '../../api/signal';
import { onAnswersChanged } from '../../core/queries/queryClient';
import type { Services } from '../../core/services/services';
import { isMeetChatQuery, meetChatQuery, ownPlan } from '../conversation/meetChat';
import { meetKeys } from '../queries';

export interface HeldPlan {
  conversationId: string;
  plan: Plan;
}

export function heldChats(queryClient: QueryClient): MeetChat[] {
  const held = queryClient.getQueriesData<MeetChat>({ predicate: isMeetChatQuery });
  return held.flatMap(([, chat]) => chat ?? []);
}

export function heldPlans(queryClient: QueryClient): HeldPlan[] {
  return heldChats(queryClient).flatMap(chat => {
    const plan = ownPlan(chat);
    return plan ? { conversationId: chat.conversationId, plan } : [];
  });
}

/** Keeps every plan on the phone and fresh, so that its reminder and sign need no visit to its chat. */
export function followPlans(services: Services): Unsubscribe {
  const { queryClient } = services;
  const followed = new Map<string, Unsubscribe>();

  function follow(ids: string[]): void {
    for (const [id, stop] of followed) {
      if (!ids.includes(id) && followed.delete(id)) stop();
    }
    for (const id of ids) {
      if (followed.has(id)) continue;
      const observer = new QueryObserver(queryClient, meetChatQuery(services, id));
      const stop = observer.subscribe(() => undefined);
      followed.set(id, stop);
    }
  }

  function update(): void {
    const { planned = [] } = queryClient.getQueryData<MeetStatus>(meetKeys.status) ?? {};
    follow([...planned, ...heldPlans(queryClient).map(held => held.conversationId)]);
  }
  update();

  return together([
    onAnswersChanged(queryClient, { queryKey: meetKeys.status }, update),
    onAnswersChanged(queryClient, { predicate: isMeetChatQuery }, update),
    () => follow([]),
  ]);
}
