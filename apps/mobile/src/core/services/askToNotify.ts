import { z } from 'zod';
import type { Services } from './services';
import { showError } from '../feedback/toast';

export const permissionKey = ['notificationPermission'];

const hasAsked = { key: 'chat.askedToNotify', schema: z.boolean() };

async function askOnce({ device, storage, preferences, queryClient }: Services): Promise<void> {
  if (!preferences.getState().notifications || (await storage.read(hasAsked))) return;
  if ((await device.notifications.checkPermission()) !== 'undetermined') return;
  await storage.write(hasAsked, true);
  queryClient.setQueryData(permissionKey, await device.notifications.requestPermission());
}

/** Asks for permission to notify, the first time that the member is waiting for someone. */
export function askToNotify(services: Services): void {
  askOnce(services).catch(showError);
}
