import { isUpcoming, limits } from '@hereabouts/contracts';
import { together, type Unsubscribe } from '../../api/signal';
import { observeQuery, onAnswersChanged } from '../../core/queries/queryClient';
import type { Services } from '../../core/services/services';
import { formatTime } from '../../core/text/time';
import { t } from '../../i18n';
import type { LocalNotification } from '../../native/device';
import { notificationLink } from '../../routes/notificationLink';
import { checkInsQuery, checkInTime, type CheckIn } from '../checkIn/checkIns';
import { isMeetChatQuery } from '../conversation/meetChat';
import { heldPlans, type HeldPlan } from './followPlans';

interface Reminder extends Omit<LocalNotification, 'channel'> {
  /** On the server's clock. */
  dueAt: number;
}

function beforeMeeting({ conversationId, plan }: HeldPlan): Reminder {
  return {
    id: `plan:${plan.id}`,
    dueAt: Date.parse(plan.at) - limits.meet.reminderMs,
    title: t('meet:plan.reminder', { time: formatTime(plan.at) }),
    body: plan.place,
    data: notificationLink('Conversation', { conversationId }),
  };
}

function afterMeeting({ plan }: CheckIn): Reminder {
  return {
    id: `checkIn:${plan.id}`,
    dueAt: checkInTime(plan),
    title: t('meet:checkIn.title'),
    body: t('meet:checkIn.asked'),
    data: notificationLink('CheckIn', { planId: plan.id }),
  };
}

/** Has the phone itself remind of each plan and ask each check-in, so that neither needs a signal. */
export function startReminders(services: Services): Unsubscribe {
  const { clock, foreground, preferences, queryClient } = services;
  const { notifications } = services.device;
  let checkIns: CheckIn[] = [];
  const scheduled = new Map<string, { content: string; phoneTime: number }>();

  function wanted(): Reminder[] {
    if (!preferences.getState().notifications) return [];
    const now = clock.now();
    const ahead = heldPlans(queryClient).filter(
      ({ plan }) => plan.confirmed && isUpcoming(plan, now) && now < Date.parse(plan.at)
    );
    return [
      ...ahead.map(beforeMeeting),
      ...checkIns.filter(({ plan }) => plan.confirmed).map(afterMeeting),
    ];
  }

  function schedule({ dueAt, ...notification }: Reminder, anew: boolean): void {
    const last = scheduled.get(notification.id);
    const content = JSON.stringify(notification);
    if (last?.content === content && !anew) return;
    const phoneTime = Date.now() + dueAt - clock.now();
    scheduled.set(notification.id, { content, phoneTime });
    // An overdue one has been shown already, unless a jump of the clock skipped it.
    if (Math.max(phoneTime, last?.phoneTime ?? 0) <= Date.now()) return;
    void notifications.schedule({ ...notification, channel: 'reminders' }, phoneTime);
  }

  function update(anew = false): void {
    const reminders = wanted();
    for (const id of scheduled.keys()) {
      if (reminders.some(reminder => reminder.id === id)) continue;
      scheduled.delete(id);
      void notifications.cancel(id);
    }
    for (const reminder of reminders) schedule(reminder, anew);
  }
  update();

  return together([
    observeQuery(queryClient, checkInsQuery(services), stored => {
      checkIns = stored;
      update();
    }),
    onAnswersChanged(queryClient, { predicate: isMeetChatQuery }, update),
    preferences.subscribe(() => update()),
    clock.onJump(() => update(true)),
    // The phone drops them while it lacks permission, which is given outside the app.
    foreground.subscribe(() => update(true)),
  ]);
}
