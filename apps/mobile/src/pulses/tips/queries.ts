import { SECOND_MS, tipEndpoints, type Message, type Tip } from '@hereabouts/contracts';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { conversationKey } from '../../core/queries/conversationKey';
import { patchAnswer } from '../../core/queries/queryClient';
import { useNow } from '../../core/services/hooks';
import { useServices, type Services } from '../../core/services/services';
import { liveTips, withTip } from './tipList';

interface Answer {
  message: Message;
  stillTrue: boolean;
}

function tipsKey(conversationId: string): string[] {
  return conversationKey(conversationId, 'tips');
}

export function tipsQuery({ api }: Services, id: string): UseQueryOptions<Tip[]> {
  return {
    queryKey: tipsKey(id),
    queryFn: async () => (await api.call(tipEndpoints.list, { params: { id } })).items,
    staleTime: Infinity,
    gcTime: Infinity,
    meta: { live: true, persist: 'tips' },
  };
}

/** A pulse's live tips, best first. */
export function useTips(id: string): UseQueryResult<Tip[]> {
  const now = useNow(SECOND_MS);
  return useQuery({ ...tipsQuery(useServices(), id), select: tips => liveTips(tips, now) });
}

export function hearTip({ queryClient, clock }: Services, tip: Tip): void {
  patchAnswer<Tip[]>(queryClient, tipsKey(tip.message.conversationId), tips =>
    withTip(tips, tip, clock.now())
  );
}

export async function answerTip(services: Services, { message, stillTrue }: Answer): Promise<void> {
  const params = { id: message.conversationId, seq: message.seq };
  hearTip(services, await services.api.call(tipEndpoints.answer, { params, body: { stillTrue } }));
}

export function useAnswerTip(meta?: { inlineError: true }): UseMutationResult<void, Error, Answer> {
  const services = useServices();
  return useMutation({ mutationFn: (answer: Answer) => answerTip(services, answer), meta });
}
