import { together, type Unsubscribe } from '../api/signal';
import { conversationKey } from '../core/queries/conversationKey';
import { askToNotify } from '../core/services/askToNotify';
import type { Services } from '../core/services/services';
import { conversationTitle } from './conversationFacts';
import type { Chat } from './engine/chat';
import { startNotifier } from './engine/notifier';
import type { ChatExtension } from './extension';
import { previewOf } from './wording';

/** What `start` is given, as far as chat and the features that build on it need to know. */
export interface ChatServices extends Services {
  chat: Chat;
  chatExtensions: readonly ChatExtension[];
}

export function startChat(services: ChatServices): Unsubscribe {
  const { chat, foreground, queryClient } = services;

  // Someone who has just written hopes for an answer, so the question explains itself.
  const stopWaitingToAsk = chat.events.sent.subscribe(() => {
    stopWaitingToAsk();
    askToNotify(services);
  });

  return together([
    stopWaitingToAsk,
    startNotifier({
      chat,
      clock: services.clock,
      notifications: services.device.notifications,
      isSwitchedOn: () => services.preferences.getState().notifications,
      isInFront: foreground.getState,
      describe: (conversation, message) => ({
        title: conversationTitle(conversation),
        body: previewOf(conversation, message, services.chatExtensions).text,
      }),
    }),
    chat.start(),
    foreground.subscribe(chat.checkpoint),
    chat.events.erased.subscribe(({ conversationId }) =>
      queryClient.removeQueries({ queryKey: conversationKey(conversationId) })
    ),
  ]);
}
