import type { Conversation, Message } from '@hereabouts/contracts';
import { together, type Unsubscribe } from '../../../api/signal';
import { conversationTitle } from '../../../chat/conversationFacts';
import type { ChatServices } from '../../../chat/start';
import { patchAnswer, replaceAnswer } from '../../../core/queries/queryClient';
import { t } from '../../../i18n';
import { notificationLink } from '../../../routes/notificationLink';
import { fetchReported, isHostedByMe, reportedKey } from './queries';

const notificationId = (pulseId: string): string => `reported:${pulseId}`;

/** Alerts a host to messages that reports have folded, also if the phone was offline at the time. */
export function startReportAlerts(services: ChatServices): Unsubscribe {
  const { api, chat, socket, queryClient, preferences } = services;
  const { notifications } = services.device;
  const known = new Set<Message['id']>();

  async function check(pulse: Conversation): Promise<void> {
    const { id, muted } = pulse;
    // After a failure, the next connection asks again.
    const reported = await fetchReported(api, id).catch(() => undefined);
    if (!reported || !(id in chat.view.getState().conversations)) return;
    replaceAnswer(queryClient, reportedKey(id), reported);
    const news = reported.filter(message => !known.has(message.id));
    for (const message of news) known.add(message.id);
    if (news.length === 0 || muted || chat.watched.has(id) || !preferences.getState().notifications)
      return;
    await notifications.show({
      id: notificationId(id),
      channel: 'messages',
      title: conversationTitle(pulse),
      body: t('folds:waiting', { count: reported.length }),
      data: notificationLink('Conversation', { conversationId: id }),
    });
  }

  function checkHosted(pulseId?: string): void {
    for (const pulse of Object.values(chat.view.getState().conversations).filter(isHostedByMe))
      if (pulse.id === (pulseId ?? pulse.id)) void check(pulse);
  }

  function settle({ conversationId, seq }: Message): void {
    const key = reportedKey(conversationId);
    if (!queryClient.getQueryData<Message[]>(key)?.some(held => held.seq === seq)) return;
    patchAnswer<Message[]>(queryClient, key, held => held.filter(message => message.seq !== seq));
    void notifications.cancel(notificationId(conversationId));
  }

  return together([
    socket.on('message.folded', ({ message }) => checkHosted(message.conversationId)),
    socket.onResync(() => checkHosted()),
    socket.on('message.updated', ({ message }) => {
      if (!message.folded) settle(message);
    }),
    chat.events.erased.subscribe(
      ({ conversationId }) => void notifications.cancel(notificationId(conversationId))
    ),
  ]);
}
