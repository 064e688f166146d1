import { HOUR_MS, reportEndpoints } from '@hereabouts/contracts';
import { Banner, IconButton } from '@hereabouts/design';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Unsubscribe } from '../api/signal';
import { useNow } from '../core/services/hooks';
import { useServices, type Services } from '../core/services/services';
import { formatDayAndTime } from '../core/text/time';

const queryKey = ['reportNotices'];

export function startReportNotices({ socket, queryClient }: Services): Unsubscribe {
  return socket.on('reports.handled', () => void queryClient.invalidateQueries({ queryKey }));
}

/** What came of my reports, one at a time, above the chats. */
export function ReportNotice(): ReactElement | null {
  const { t } = useTranslation('people');
  const { api, queryClient } = useServices();
  const now = useNow(HOUR_MS);
  const notice = useQuery({
    queryKey,
    queryFn: ({ signal }) => api.call(reportEndpoints.notices, {}, { signal }),
    meta: { live: true },
  }).data?.items[0];
  const dismiss = useMutation({
    mutationFn: (id: string) => api.call(reportEndpoints.dismissNotice, { params: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
  if (!notice) return null;

  const what = t(`report.handled.about.${notice.target.kind}`);
  const time = formatDayAndTime(notice.reportedAt, now);
  return (
    <Banner
      role="status"
      icon="shield-check-outline"
      title={t('report.handled.title')}
      subtitle={t(`report.handled.${notice.outcome}`, { what, time })}
      trailing={
        <IconButton
          icon="close"
          label={t('report.handled.dismiss')}
          onPress={() => dismiss.mutate(notice.id)}
        />
      }
    />
  );
}
