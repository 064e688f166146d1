import { z } from 'zod';
import type { Services } from './services';
import { showError } from '../feedback/toast';

const ASKED_KEY = 'chat.askedToNotify';

async function askOnce({ device, storage, preferences }: Services): Promise<void> {
  if (!preferences.getState().notifications || (await storage.read(ASKED_KEY, z.boolean()))) return;
  if ((await device.notifications.checkPermission()) !== 'undetermined') return;
  await storage.write(ASKED_KEY, true);
  await device.notifications.requestPermission();
}

/** Asks for permission to notify, the first time that the member is waiting for someone. */
export function askToNotify(services: Services): void {
  askOnce(services).catch(showError);
}
