import { SECOND_MS } from '@hereabouts/contracts';
import { Banner, Button, spacing, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow, useOnline } from '../../core/services/hooks';
import { formatAgo } from '../../core/text/time';
import { PrecisionHint } from '../../location/LocationBanners';
import type { Location } from '../../location/useLocation';
import type { FilteredNearby } from './useFilteredNearby';
import type { NearbyList, NearbyListQuery } from './useNearby';

const AGE_STEP_MS = 10 * SECOND_MS;

export interface ListProps {
  list: NearbyList;
  query: NearbyListQuery;
  location: Location;
  chosen: FilteredNearby['chosen'];
}

/** How many pulses there are, how old that news is, and why it is no fresher. */
export function ListStatus({ list, query, location, chosen }: ListProps): ReactElement {
  const { t } = useTranslation('pulses');
  const now = useNow(AGE_STEP_MS);
  const { length } = list.pulses;
  const amount = query.hasNextPage ? t('nearby.atLeast', { amount: length }) : length;
  const locating = useOnline() && location.state.kind === 'locating';
  const counted = t(chosen === 'all' ? 'nearby.inRange' : 'nearby.found', { amount });
  const summary = locating ? t('location.locating') : counted;
  return (
    <View style={styles.status}>
      <Trouble query={query} location={location} />
      <PrecisionHint state={location.state} />
      {length > 0 && (
        <Text variant="meta" tone="muted">
          {t('nearby.updated', { summary, ago: formatAgo(list.fetchedAt, now) })}
        </Text>
      )}
    </View>
  );
}

function Trouble({ query, location }: Pick<ListProps, 'query' | 'location'>): ReactElement | null {
  const { t } = useTranslation(['pulses', 'common']);
  const shared = { role: 'status', subtitle: t('nearby.lastList') } as const;
  if (!useOnline()) {
    return <Banner {...shared} tone="muted" icon="cloud-off-outline" title={t('nearby.offline')} />;
  }
  const lost = location.state.kind === 'timedOut';
  if (!lost && !query.isRefetchError) return null;
  return (
    <Banner
      {...shared}
      tone="warning"
      title={t(lost ? 'location.timedOut.title' : 'nearby.unreachable')}
      trailing={
        <Button
          size="small"
          variant="secondary"
          label={t('common:tryAgain')}
          loading={query.isFetching}
          onPress={lost ? location.retry : () => void query.refetch()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.md, paddingBottom: 10 },
});
