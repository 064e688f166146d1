import { foldEndpoints, type Conversation, type Message } from '@hereabouts/contracts';
import { useQuery } from '@tanstack/react-query';
import type { Api } from '../../../api/client';
import { isClosed, isInCharge } from '../../../chat/conversationFacts';
import { conversationKey } from '../../../core/queries/conversationKey';
import { useServices } from '../../../core/services/services';

export function reportedKey(pulseId: string): string[] {
  return conversationKey(pulseId, 'reported');
}

export function isHostedByMe(conversation: Conversation): boolean {
  return conversation.kind === 'pulse' && isInCharge(conversation) && !isClosed(conversation);
}

export async function fetchReported(api: Api, id: string): Promise<Message[]> {
  return (await api.call(foldEndpoints.list, { params: { id } })).items;
}

/** The messages that reports have folded, and that wait for me as a host. */
export function useReported(conversation: Conversation): Message[] {
  const { api } = useServices();
  const enabled = isHostedByMe(conversation);
  const { data = [] } = useQuery({
    queryKey: reportedKey(conversation.id),
    queryFn: () => fetchReported(api, conversation.id),
    enabled,
    meta: { live: true },
  });
  return enabled ? data : [];
}
