import type { Position, Pulse } from '@hereabouts/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Api } from '../api/client';
import { useServices } from '../core/services/services';
import { useFreshPosition } from '../location/freshPosition';
import { pulseKeys } from './queries';

/** Starts or joins a pulse from a fresh position. `request` ends once the conversation can open. */
export function useEnterPulse<Input>(
  request: (api: Api, position: Position, input: Input) => Promise<Pulse>,
  /** How far off the position may be. */
  toleranceM?: (input: Input) => number
): UseMutationResult<Pulse, Error, Input> {
  const { api, queryClient } = useServices();
  const freshPosition = useFreshPosition();
  return useMutation({
    mutationFn: async (input: Input) =>
      request(api, await freshPosition(toleranceM?.(input)), input),
    onSuccess: pulse => void queryClient.setQueryData(pulseKeys.one(pulse.id), pulse),
    // A refusal, too, is a sign that the lists are out of date.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: pulseKeys.nearby });
      void queryClient.invalidateQueries({ queryKey: pulseKeys.mine });
    },
    meta: { inlineError: true },
  });
}
