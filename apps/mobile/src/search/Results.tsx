import { SkeletonRows, spacing } from '@hereabouts/design';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '../core/ui/QueryState';

interface ResultsProps<Data> {
  query: ComponentProps<typeof QueryState<Data>>['query'] &
    Pick<UseQueryResult, 'isPlaceholderData'>;
  rows?: 'card';
  children: (data: Data) => ReactNode;
}

/** A search's results. Those of the last words stay, dimmed, while the next are on their way. */
export function Results<Data>({ query, rows, children }: ResultsProps<Data>): ReactElement {
  const { t } = useTranslation('search');
  const { isPlaceholderData: isOutdated, error, fetchStatus, refetch } = query;
  const data = isOutdated && fetchStatus === 'paused' ? undefined : query.data;
  return (
    <QueryState
      query={{ data, error, fetchStatus, refetch }}
      skeleton={
        <SkeletonRows
          variant={rows}
          count={3}
          label={t('searching')}
          style={rows && styles.cards}
        />
      }
    >
      {found => (
        <View aria-busy={isOutdated} style={[styles.results, isOutdated && styles.outdated]}>
          {children(found)}
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  outdated: { opacity: 0.6 },
  cards: { padding: spacing.lg },
});
