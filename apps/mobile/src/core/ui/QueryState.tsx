import { EmptyState, SkeletonRows } from '@hereabouts/design';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../feedback/errorText';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  /** For use inside a sheet or a card. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even if stale; without any, its loading, offline or error state. */
export function QueryState<Data>({
  query,
  skeleton,
  compact,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        compact={compact}
        icon="cloud-off-outline"
        tone="muted"
        title={t('offline.title')}
        body={t('offline.body')}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <EmptyState
        compact={compact}
        icon="alert-circle-outline"
        tone="danger"
        title={t('loadFailed')}
        body={errorText(query.error)}
        action={{ label: t('tryAgain'), onPress: () => void query.refetch() }}
      />
    );
  }
  return skeleton ?? <SkeletonRows label={t('loading')} count={compact ? 3 : 6} />;
}
