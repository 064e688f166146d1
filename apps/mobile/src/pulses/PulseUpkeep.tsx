import { deletesAt, SECOND_MS } from '@hereabouts/contracts';
import { useEffect } from 'react';
import { useChat } from '../chat/ChatContext';
import { useChatEvent } from '../chat/hooks';
import { useNow, useServerEvent } from '../core/services/hooks';
import { useServices } from '../core/services/services';
import { startFadeWarnings } from './fadeWarnings';
import { unlist } from './nearby/storedList';
import { pulseKeys } from './queries';

const SWEEP_MS = 10 * SECOND_MS;

/** Runs while signed in: warns before pulses fade, and erases what is cached of those now gone. */
export function PulseUpkeep(): null {
  const services = useServices();
  const { device, queryClient } = services;
  const chat = useChat();
  const now = useNow(SWEEP_MS);

  useEffect(() => {
    const { notifications } = device;
    return startFadeWarnings({ ...services, chat, notifications, phoneNow: () => Date.now() });
  }, [services, chat, device]);

  // The stored list also names pulses that I never joined, whose deletion nobody announces.
  useEffect(
    () => unlist(queryClient, pulse => now >= deletesAt(Date.parse(pulse.fadesAt))),
    [queryClient, now]
  );

  useServerEvent('pulse.faded', ({ pulseId }) => {
    unlist(queryClient, pulse => pulse.id === pulseId);
    void queryClient.invalidateQueries({ queryKey: pulseKeys.mine });
  });

  useChatEvent('erased', ({ conversationId }) => {
    unlist(queryClient, pulse => pulse.id === conversationId);
    queryClient.removeQueries({ queryKey: pulseKeys.one(conversationId) });
    // If I only left it, it is still around.
    void queryClient.invalidateQueries({ queryKey: pulseKeys.nearby });
  });

  return null;
}
