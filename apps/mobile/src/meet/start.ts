import type { MeetStatus } from '@hereabouts/contracts';
import { together, type Unsubscribe } from '../api/signal';
import type { ChatServices } from '../chat/start';
import { showError } from '../core/feedback/toast';
import { onAnswersChanged } from '../core/queries/queryClient';
import { hideWithoutLocation } from './card/hideWithoutLocation';
import { changeCheckIns, updatedCheckIn } from './checkIn/checkIns';
import { isMeetChatQuery, storeMeetChat } from './conversation/meetChat';
import { startMeetNotifications } from './notifications';
import { followPlans, heldChats } from './plan/followPlans';
import { startReminders } from './plan/reminders';
import { meetKeys, patchStatus } from './queries';

/** No event tells that a card has closed or a wave has lapsed, so it works offline too. */
function dropLapsed({ clock, queryClient }: ChatServices): void {
  const status = queryClient.getQueryData<MeetStatus>(meetKeys.status);
  if (!status) return;
  const isOpen = (wave: { lapsesAt: string }): boolean => Date.parse(wave.lapsesAt) > clock.now();
  const card = status.card && Date.parse(status.card.expiresAt) > clock.now() ? status.card : null;
  if (card === status.card && [...status.received, ...status.sent].every(isOpen)) return;
  patchStatus(queryClient, ({ received, sent }) => ({
    card,
    received: received.filter(isOpen),
    sent: sent.filter(isOpen),
  }));
}

function keepCheckInsInStep(services: ChatServices): Unsubscribe {
  const { clock, queryClient } = services;
  function update(): void {
    changeCheckIns(services, checkIns =>
      checkIns.flatMap(
        checkIn => updatedCheckIn(checkIn, heldChats(queryClient), clock.now()) ?? []
      )
    ).catch(showError);
  }
  update();
  return onAnswersChanged(queryClient, { predicate: isMeetChatQuery }, update);
}

/** Keeps what is known of cards, waves and meet chats in step with the server and the clock. */
export function startMeet(services: ChatServices): Unsubscribe {
  const { chat, socket, ticker, queryClient } = services;
  const refresh = (): void => void queryClient.invalidateQueries({ queryKey: meetKeys.status });

  return together([
    socket.on('meet.changed', refresh),
    socket.on('wave.new', refresh),
    socket.on('wave.accepted', refresh),
    socket.on('pulse.faded', ({ pulseId }) => pulseId === undefined && refresh()),
    socket.on('meet.chat', event => storeMeetChat(services, event.chat)),
    chat.events.erased.subscribe(refresh),
    ticker.subscribe(() => dropLapsed(services)),
    hideWithoutLocation(services),
    followPlans(services),
    keepCheckInsInStep(services),
    startReminders(services),
    startMeetNotifications(services),
  ]);
}
