import { limits, pulseEndpoints, type NearbyPulse } from '@hereabouts/contracts';
import { together, type Unsubscribe } from '../../api/signal';
import { followMe } from '../../auth/me';
import type { ChatServices } from '../../chat/start';
import { showError } from '../../core/feedback/toast';
import { observeQuery } from '../../core/queries/queryClient';
import { t } from '../../i18n';
import { notificationLink } from '../../routes/notificationLink';
import { pulseKeys } from '../queries';
import {
  currentWatch,
  endWatch,
  newsAmong,
  startedQuery,
  updateWatch,
  watchQuery,
  type Watch,
} from './watch';

const NOTIFICATION_ID = 'watch';

/** Asks each minute what has started at the watched spot, and tells of it at most once an hour. */
export function startWatching(services: ChatServices): Unsubscribe {
  const { api, chat, clock, preferences, queryClient, socket, ticker } = services;
  const { notifications } = services.device;
  let askedAt = -Infinity;
  let sharesLocation = true;

  function tick(): void {
    const watch = currentWatch(services);
    const now = clock.now();
    if (!watch) return;
    if (now >= watch.until || !sharesLocation) {
      endWatch(services).catch(showError);
    } else if (now - askedAt >= limits.pulse.refreshMs) {
      askedAt = now;
      // After a failure, the next minute or the next connection asks again.
      ask(watch)
        .then(hear, () => undefined)
        .catch(showError);
    }
  }

  async function ask({ spot, seenAt }: Watch): Promise<NearbyPulse[]> {
    const query = { ...spot, startedAfter: new Date(seenAt).toISOString() };
    return (await api.call(pulseEndpoints.nearby, { query })).items;
  }

  async function hear(started: NearbyPulse[]): Promise<void> {
    const known = queryClient.getQueryData(startedQuery.queryKey) ?? [];
    queryClient.setQueryData(startedQuery.queryKey, started);
    // Or the list would go on saying that nothing is happening, right under the news.
    if (started.length > known.length) {
      void queryClient.invalidateQueries({ queryKey: pulseKeys.nearby });
    }
    const watch = currentWatch(services);
    const news = watch ? newsAmong(started, watch, chat.view.getState()) : [];
    // What it told of has been seen, or has faded.
    if (!watch || news.length === 0) return notifications.cancel(NOTIFICATION_ID);

    const now = clock.now();
    const untold = news.find(pulse => Date.parse(pulse.createdAt) > watch.notifiedAt);
    if (!untold || now - watch.notifiedAt < limits.watch.notifyGapMs) return;
    if (!preferences.getState().notifications || isListInView()) return;
    await updateWatch(services, { notifiedAt: now });
    await notifications.show({
      id: NOTIFICATION_ID,
      channel: 'reminders',
      title: t('watch:started'),
      body: untold.title,
      data: notificationLink('Tabs', { screen: 'Nearby', params: { segment: 'pulses' } }),
    });
  }

  /** The nearby list's query is enabled only while it is on screen. */
  function isListInView(): boolean {
    return queryClient.getQueryCache().find({ queryKey: pulseKeys.list() })?.isActive() ?? false;
  }

  return together([
    followMe(services, me => (sharesLocation = me.locationSharing)),
    observeQuery(queryClient, watchQuery(services), watch => {
      if (!watch) void notifications.cancel(NOTIFICATION_ID);
    }),
    socket.onResync(() => (askedAt = -Infinity)),
    ticker.subscribe(tick),
  ]);
}
