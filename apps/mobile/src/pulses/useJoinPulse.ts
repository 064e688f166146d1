import { pulseEndpoints, type AppearanceChoice, type Pulse } from '@hereabouts/contracts';
import type { UseMutationResult } from '@tanstack/react-query';
import { useChat } from '../chat/ChatContext';
import { useEnterPulse } from './useEnterPulse';

interface Joining {
  id: string;
  as: AppearanceChoice;
}

/** Joins a pulse. The one answer holds all that its screen first draws. */
export function useJoinPulse(): UseMutationResult<Pulse, Error, Joining> {
  const chat = useChat();
  return useEnterPulse(async (api, position, { id, as }: Joining) => {
    const { conversation, history, ...pulse } = await chat.join(id, () =>
      api.call(pulseEndpoints.join, { params: { id }, body: { ...position, as } })
    );
    return pulse;
  });
}
