import { pulseEndpoints, type Pulse } from '@hereabouts/contracts';
import type { UseMutationResult } from '@tanstack/react-query';
import { useChat } from '../chat/ChatContext';
import { useEnterPulse } from './useEnterPulse';

/** Joins the pulse with this id. The one answer holds all that its screen first draws. */
export function useJoinPulse(): UseMutationResult<Pulse, Error, string> {
  const chat = useChat();
  return useEnterPulse(async (api, body, id: string) => {
    const { conversation, history, ...pulse } = await chat.join(id, () =>
      api.call(pulseEndpoints.join, { params: { id }, body })
    );
    return pulse;
  });
}
