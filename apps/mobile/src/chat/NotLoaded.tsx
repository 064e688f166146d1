import { SkeletonRows } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../core/services/hooks';
import { QueryState } from '../core/ui/QueryState';

interface NotLoadedProps {
  error: unknown;
  onRetry: () => unknown;
  shape?: 'row' | 'bubble';
}

/** The loading, offline and error states of what the chat engine fetches. */
export function NotLoaded({ error, onRetry, shape }: NotLoadedProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <QueryState
      query={{
        data: undefined,
        error: error instanceof Error ? error : null,
        fetchStatus: error && !online ? 'paused' : 'idle',
        refetch: onRetry,
      }}
      skeleton={<SkeletonRows label={t('loading')} variant={shape} />}
    >
      {() => null}
    </QueryState>
  );
}
