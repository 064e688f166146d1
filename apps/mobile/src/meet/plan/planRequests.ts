import {
  meetChatEndpoints,
  type Arrival,
  type MeetChat,
  type Person,
  type Plan,
} from '@hereabouts/contracts';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ConversationProps } from '../../chat/extension';
import { showError } from '../../core/feedback/toast';
import { useServices } from '../../core/services/services';
import { formatDateAndTime } from '../../core/text/time';
import { useChatChange } from '../conversation/meetChat';

export interface PlanProps extends ConversationProps {
  plan: Plan;
}

export function useSetArrival(
  id: string,
  planId: string,
  options?: Parameters<typeof useChatChange>[1]
): UseMutationResult<MeetChat, Error, Arrival> {
  return useChatChange(
    (api, arrival: Arrival) =>
      api.call(meetChatEndpoints.arrive, { params: { id }, body: { planId, arrival } }),
    options
  );
}

/** Opens the share sheet with whom I meet, where and when. */
export function useTellFriend(
  occasion: 'before' | 'after',
  { place, at }: Plan,
  peer: Person | null | undefined
): () => void {
  const { t } = useTranslation('meet');
  const { device } = useServices();
  const isKnown = peer && peer.kind !== 'deleted';
  const who = isKnown ? t('share.named', { name: peer.name }) : t('share.unnamed');
  const message = t(`share.${occasion}`, { who, place, when: formatDateAndTime(at) });
  return () => void device.share(message).catch(showError);
}
