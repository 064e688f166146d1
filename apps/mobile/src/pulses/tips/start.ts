import type { Message } from '@hereabouts/contracts';
import { MutationObserver } from '@tanstack/react-query';
import { ApiError } from '../../api/ApiError';
import { together, type Unsubscribe } from '../../api/signal';
import { followMessageCopies } from '../../chat/messageCopies';
import type { ChatServices } from '../../chat/start';
import { errorText } from '../../core/feedback/errorText';
import { showToast } from '../../core/feedback/toast';
import { t } from '../../i18n';
import { answerTip, hearTip, tipsQuery } from './queries';

const RETRIES = 5;

/** Keeps the tips that the phone holds up to date, and makes tips of messages written as such. */
export function startTips(services: ChatServices): Unsubscribe {
  const { chat, socket, queryClient } = services;

  function makeTip(message: Message): void {
    new MutationObserver(queryClient, {
      mutationFn: () => answerTip(services, { message, stillTrue: true }),
      networkMode: 'online',
      retry: (failures, error) =>
        failures < RETRIES && error instanceof ApiError && error.transient,
      meta: { inlineError: true },
    })
      .mutate()
      .catch((error: unknown) =>
        showToast(`${t('board:tip.onlySent')} ${errorText(error)}`, 'error')
      );
  }

  return together([
    followMessageCopies(services, tipsQuery),
    socket.on('tip.updated', ({ tip }) => hearTip(services, tip)),
    chat.events.delivered.subscribe(({ outgoing, message }) => {
      if (outgoing.asTip) makeTip(message);
    }),
  ]);
}
