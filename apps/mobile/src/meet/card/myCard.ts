import {
  cardChoicesSchema,
  meetEndpoints,
  type CardChoices,
  type CardDetails,
  type MeetIntent,
  type MyCard,
} from '@hereabouts/contracts';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { askToNotify } from '../../core/services/askToNotify';
import { useServices } from '../../core/services/services';
import { showError } from '../../core/feedback/toast';
import { useFreshPosition } from '../../location/freshPosition';
import { meetKeys, usePatchStatus } from '../queries';

/** A card that is still being written may lack its intent. */
export type ShownDetails = Omit<CardDetails, 'intent'> & { intent?: MeetIntent };
export type CardValues = Omit<CardChoices, 'intent'> & ShownDetails;

const storedChoices = { key: 'meet.choices', schema: cardChoicesSchema.omit({ intent: true }) };

const FIRST_CHOICES: CardValues = {
  interests: [],
  languages: ['en'],
  line: '',
  minutes: 60,
  listed: true,
};

/** My last card, less its intent, which is chosen anew, and its line, which would link aliases. */
export function useLastChoices(): CardValues | undefined {
  const { storage } = useServices();
  const { data, isPending } = useQuery({
    queryKey: [storedChoices.key],
    queryFn: async () => (await storage.read(storedChoices)) ?? null,
    networkMode: 'always',
    gcTime: 0,
  });
  return isPending ? undefined : (data ?? FIRST_CHOICES);
}

export function useOpenCard(): UseMutationResult<MyCard, Error, CardChoices> {
  const services = useServices();
  const { api, storage, queryClient } = services;
  const freshPosition = useFreshPosition();
  const patch = usePatchStatus();
  return useMutation({
    mutationFn: async choices =>
      api.call(meetEndpoints.open, { body: { ...choices, ...(await freshPosition()) } }),
    onSuccess(card, choices) {
      patch(() => ({ card }));
      void queryClient.invalidateQueries({ queryKey: meetKeys.people });
      storage.write(storedChoices, { ...choices, line: '' }).catch(showError);
      askToNotify(services);
    },
    meta: { inlineError: true },
  });
}

export function useHideCard(): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  const patch = usePatchStatus();
  return useMutation({
    mutationFn: () => api.call(meetEndpoints.hide),
    onSuccess: () => patch(() => ({ card: null })),
  });
}
