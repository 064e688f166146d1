import type { SignInNotice } from '@hereabouts/contracts';
import { z } from 'zod';
import { together, type Unsubscribe } from '../../api/signal';
import { observeQuery } from '../../core/queries/queryClient';
import type { Services } from '../../core/services/services';
import { formatDayAndTime } from '../../core/text/time';
import { t } from '../../i18n';
import { notificationLink } from '../../routes/notificationLink';
import { nameOfDevice, noticesQuery, refreshDevices } from './devices';

const notifiedSignIns = { key: 'notifiedSignIns', schema: z.array(z.string()) };

/** Raises one notification for each sign-in on another device, however late this one hears of it. */
export function startAccount(services: Services): Unsubscribe {
  const { socket, storage, clock, preferences, queryClient } = services;
  const { notifications } = services.device;

  async function notify(notices: SignInNotice[]): Promise<void> {
    const notified = (await storage.read(notifiedSignIns)) ?? [];
    const ids = notices.map(notice => notice.id);
    for (const id of notified) if (!ids.includes(id)) void notifications.cancel(id);
    for (const notice of notices) {
      if (notified.includes(notice.id) || !preferences.getState().notifications) continue;
      const time = formatDayAndTime(notice.signedInAt, clock.now());
      void notifications.show({
        id: notice.id,
        channel: 'messages',
        title: t('account:signIn.title'),
        body: t('account:signIn.body', { device: nameOfDevice(notice), time }),
        data: notificationLink('Devices', undefined),
      });
    }
    if (ids.join() !== notified.join()) await storage.write(notifiedSignIns, ids);
  }

  return together([
    socket.on('sessions.changed', () => refreshDevices(services)),
    observeQuery(queryClient, noticesQuery(services), notices => void notify(notices)),
  ]);
}
