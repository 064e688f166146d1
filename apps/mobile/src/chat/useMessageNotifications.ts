import { useEffect } from 'react';
import { z } from 'zod';
import { useServices, type Services } from '../core/services';
import { showError } from '../core/toast';
import { conversationTitle } from './conversationFacts';
import type { Chat } from './engine/chat';
import { startNotifier } from './engine/notifier';
import { useChatExtensions } from './extension';
import { previewOf } from './wording';

const ASKED_KEY = 'chat.askedToNotify';

export async function askPermissionOnce({ device, storage, preferences }: Services): Promise<void> {
  if (!preferences.getState().notifications || (await storage.read(ASKED_KEY, z.boolean()))) return;
  if ((await device.notifications.checkPermission()) !== 'undetermined') return;
  await storage.write(ASKED_KEY, true);
  await device.notifications.requestPermission();
}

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
      askPermissionOnce(services).catch(showError);
    });
    return unsubscribe;
  }, [chat, services]);
}
