import { useEffect } from 'react';
import { askToNotify } from '../core/services/askToNotify';
import { useServices } from '../core/services/services';
import { conversationTitle } from './conversationFacts';
import type { Chat } from './engine/chat';
import { startNotifier } from './engine/notifier';
import { useChatExtensions } from './extension';
import { previewOf } from './wording';

export function useMessageNotifications(chat: Chat): void {
  const services = useServices();
  const extensions = useChatExtensions();

  useEffect(
    () =>
      startNotifier({
        chat,
        clock: services.clock,
        notifications: services.device.notifications,
        isSwitchedOn: () => services.preferences.getState().notifications,
        isInFront: services.foreground.getState,
        describe: (conversation, message) => ({
          title: conversationTitle(conversation),
          body: previewOf(conversation, message, extensions).text,
        }),
      }),
    [chat, extensions, services]
  );

  // Someone who has just written hopes for an answer, so the question explains itself.
  useEffect(() => {
    const unsubscribe = chat.events.sent.subscribe(() => {
      unsubscribe();
      askToNotify(services);
    });
    return unsubscribe;
  }, [chat, services]);
}
