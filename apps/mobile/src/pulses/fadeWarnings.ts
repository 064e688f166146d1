import {
  idSchema,
  limits,
  SECOND_MS,
  type Conversation,
  type Message,
} from '@hereabouts/contracts';
import { z } from 'zod';
import { together } from '../api/signal';
import type { Chat } from '../chat/engine/chat';
import { throttle } from '../core/timing/pacing';
import type { Services } from '../core/services/services';
import { formatTime } from '../core/text/time';
import { t } from '../i18n';
import type { DeviceNotifications, LocalNotification, Unsubscribe } from '../native/device';
import { notificationLink } from '../routes/notificationLink';

const storedWrittenIn = { key: 'pulses.writtenIn', schema: z.array(idSchema) };
/** Each message of a busy pulse moves its deadline; the phone's scheduler hears at most this often. */
const RESCHEDULE_MS = 2 * SECOND_MS;

interface WarningOptions extends Pick<
  Services,
  'clock' | 'storage' | 'preferences' | 'foreground'
> {
  chat: Pick<Chat, 'view' | 'events'>;
  notifications: Pick<DeviceNotifications, 'schedule' | 'cancel'>;
  /** The phone's own clock, by which it fires notifications. */
  phoneNow: () => number;
}

const warningId = (pulseId: string): string => `fading:${pulseId}`;

function warningOf({ id, title, lifetime }: Conversation, fadesAt: number): LocalNotification {
  const words = lifetime?.cause === 'limit' ? 'limit' : 'mayFade';
  return {
    id: warningId(id),
    channel: 'reminders',
    title: title ?? '',
    body: t(`pulses:warning.${words}`, { time: formatTime(fadesAt) }),
    data: notificationLink('Conversation', { conversationId: id }),
  };
}

/** Keeps a notification scheduled shortly before the deadline of each pulse that I wrote in. */
export function startFadeWarnings(options: WarningOptions): Unsubscribe {
  const { chat, clock, storage, preferences, notifications, phoneNow } = options;
  const writtenIn = new Set<string>();
  /** By pulse, what the phone was last told. Null: cancelled. Absent: unknown, as after a start. */
  const told = new Map<string, { fadesAt: number; phoneTime: number } | null>();

  function update(id: string, anew = false): void {
    const conversation = chat.view.getState().conversations[id];
    if (!conversation?.lifetime) return;
    const last = told.get(id);
    const { lifetime, muted } = conversation;
    if (lifetime.state !== 'active' || muted || !preferences.getState().notifications) {
      if (last !== null) void notifications.cancel(warningId(id));
      told.set(id, null);
      return;
    }

    const fadesAt = Date.parse(lifetime.fadesAt);
    if (last?.fadesAt === fadesAt && !anew) return;
    const dueInMs = fadesAt - limits.fading.warningMs - clock.now();
    // An overdue warning has been given already, unless a jump of the clock skipped it.
    const skipped = last && last.phoneTime > phoneNow() && fadesAt > clock.now();
    if (dueInMs <= 0 && !skipped) return;
    const phoneTime = phoneNow() + dueInMs;
    told.set(id, { fadesAt, phoneTime });
    void notifications.schedule(warningOf(conversation, fadesAt), phoneTime);
  }

  const renew = (): void => writtenIn.forEach(id => update(id, true));
  const updateSoon = throttle(clock, RESCHEDULE_MS, () => writtenIn.forEach(id => update(id)));
  const restored = storage.read(storedWrittenIn).then(ids => {
    ids?.forEach(id => writtenIn.add(id));
    renew();
  });

  async function remember({ message }: { message: Message }): Promise<void> {
    const { conversationId: id, mine, type } = message;
    const inPulse = chat.view.getState().conversations[id]?.kind === 'pulse';
    if (!inPulse || !mine || type === 'system' || writtenIn.has(id)) return;
    await restored;
    writtenIn.add(id);
    update(id);
    await storage.write(storedWrittenIn, [...writtenIn]);
  }

  async function forget(id: string): Promise<void> {
    await restored;
    if (!writtenIn.delete(id)) return;
    told.delete(id);
    await notifications.cancel(warningId(id));
    await storage.write(storedWrittenIn, [...writtenIn]);
  }

  return together([
    chat.events.sent.subscribe(sent => void remember(sent)),
    chat.events.message.subscribe(received => void remember(received)),
    chat.events.erased.subscribe(({ conversationId }) => void forget(conversationId)),
    chat.view.subscribe(() => updateSoon()),
    preferences.subscribe(renew),
    clock.onJump(renew),
    // The phone drops warnings while it lacks permission, which is given outside the app.
    options.foreground.subscribe(renew),
    () => writtenIn.clear(),
  ]);
}
