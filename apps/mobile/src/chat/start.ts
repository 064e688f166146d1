import { together, type Unsubscribe } from '../api/signal';
import { conversationKey } from '../core/queries/conversationKey';
import { askToNotify } from '../core/services/askToNotify';
import type { Services } from '../core/services/services';
import { conversationTitle } from './conversationFacts';
import type { Chat } from './engine/chat';
import { obeyButtons } from './engine/notificationButtons';
import { startNotifier } from './engine/notifier';
import type { ChatExtension } from './extension';
import { describeAlert } from './wording';

/** What `start` is given, as far as chat and the features that build on it need to know. */
export interface ChatServices extends Services {
  chat: Chat;
  chatExtensions: readonly ChatExtension[];
}

/** Someone who has sent or received a message expects another, so the question explains itself. */
function askOnceInConversation(services: ChatServices): Unsubscribe {
  const { chat, foreground } = services;
  const stop = together([chat.view.subscribe(check), foreground.subscribe(check)]);
  function check(): void {
    const conversations = Object.values(chat.view.getState().conversations);
    if (!foreground.getState() || !conversations.some(({ lastMessage }) => lastMessage)) return;
    stop();
    askToNotify(services);
  }
  return stop;
}

export function startChat(services: ChatServices): Unsubscribe {
  const { chat, foreground, queryClient } = services;

  return together([
    askOnceInConversation(services),
    startNotifier({
      chat,
      api: services.api,
      clock: services.clock,
      notifications: services.device.notifications,
      isSwitchedOn: () => services.preferences.getState().notifications,
      isInFront: foreground.getState,
      describe: (conversation, message, reason) => ({
        title: conversationTitle(conversation),
        body: describeAlert({ conversation, message, reason }, services.chatExtensions),
      }),
    }),
    obeyButtons({ ...services, notifications: services.device.notifications }),
    chat.start(),
    foreground.subscribe(chat.checkpoint),
    foreground.subscribe(inFront => inFront && void chat.photos.forgetEvicted()),
    chat.events.erased.subscribe(({ conversationId }) =>
      queryClient.removeQueries({ queryKey: conversationKey(conversationId) })
    ),
  ]);
}
