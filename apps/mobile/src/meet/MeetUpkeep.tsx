import { useEffect, useEffectEvent } from 'react';
import { useChatEvent } from '../chat/hooks';
import { useHasPassed, useServerEvent } from '../core/services/hooks';
import { replaceAnswer } from '../core/queries/queryClient';
import { useServices } from '../core/services/services';
import { meetKeys, useMeetStatus, usePatchStatus } from './queries';
import { useMeetNotifications } from './useMeetNotifications';

/** Keeps what is known of cards, waves and meet chats in step with the server and the clock. */
export function MeetUpkeep(): null {
  const { queryClient } = useServices();
  const refresh = (): void => void queryClient.invalidateQueries({ queryKey: meetKeys.status });

  useServerEvent('meet.changed', refresh);
  useServerEvent('wave.new', refresh);
  useServerEvent('wave.accepted', refresh);
  useServerEvent('pulse.faded', ({ pulseId }) => pulseId === undefined && refresh());
  useServerEvent('meet.chat', ({ chat }) =>
    replaceAnswer(queryClient, meetKeys.chat(chat.conversationId), chat)
  );
  useChatEvent('erased', ({ conversationId }) => {
    queryClient.removeQueries({ queryKey: meetKeys.chat(conversationId) });
    refresh();
  });

  useLapsing();
  useMeetNotifications();
  return null;
}

/** No event tells that a card has closed or a wave has lapsed, so it works offline too. */
function useLapsing(): void {
  const { clock } = useServices();
  const { card, received = [], sent = [] } = useMeetStatus().data ?? {};
  const patch = usePatchStatus();
  const deadlines = [...received, ...sent].map(wave => Date.parse(wave.lapsesAt));
  const first = Math.min(card ? Date.parse(card.expiresAt) : Infinity, ...deadlines);
  const due = useHasPassed(first);

  const dropLapsed = useEffectEvent(() => {
    const ahead = (time: string): boolean => Date.parse(time) > clock.now();
    patch(status => ({
      card: status.card && ahead(status.card.expiresAt) ? status.card : null,
      received: status.received.filter(wave => ahead(wave.lapsesAt)),
      sent: status.sent.filter(wave => ahead(wave.lapsesAt)),
    }));
  });
  useEffect(() => {
    if (due) dropLapsed();
  }, [due, first]);
}
