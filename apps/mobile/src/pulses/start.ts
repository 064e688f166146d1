import { deletesAt, type Pulse } from '@hereabouts/contracts';
import { together, type Unsubscribe } from '../api/signal';
import type { ChatServices } from '../chat/start';
import { patchAnswer } from '../core/queries/queryClient';
import { startFadeWarnings } from './fadeWarnings';
import { unlist } from './nearby/storedList';
import { pulseKeys } from './queries';

/** Warns before pulses fade, and takes those that are gone out of the nearby lists. */
export function startPulses(services: ChatServices): Unsubscribe {
  const { chat, clock, socket, ticker, queryClient } = services;
  const { notifications } = services.device;

  // The stored list also names pulses that I never joined, whose deletion nobody announces.
  const sweep = (): void =>
    unlist(queryClient, pulse => clock.now() >= deletesAt(Date.parse(pulse.fadesAt)));
  sweep();

  return together([
    startFadeWarnings({ ...services, notifications, phoneNow: () => Date.now() }),
    ticker.subscribe(sweep),
    socket.on('pulse.edited', ({ conversationId, title, description }) =>
      patchAnswer<Pulse>(queryClient, pulseKeys.one(conversationId), pulse => ({
        ...pulse,
        title,
        description,
      }))
    ),
    socket.on('pulse.faded', ({ pulseId }) => {
      unlist(queryClient, pulse => pulse.id === pulseId);
      void queryClient.invalidateQueries({ queryKey: pulseKeys.mine });
    }),
    chat.events.erased.subscribe(({ conversationId }) => {
      unlist(queryClient, pulse => pulse.id === conversationId);
      // If I only left it, it is still around.
      void queryClient.invalidateQueries({ queryKey: pulseKeys.nearby });
    }),
  ]);
}
