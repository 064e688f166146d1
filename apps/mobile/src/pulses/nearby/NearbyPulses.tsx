import { Button, EmptyState, floatingClearance, SkeletonRows, spacing } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/services/hooks';
import { List } from '../../core/ui/List';
import { QueryState } from '../../core/ui/QueryState';
import { loadMoreOf, ShowMore } from '../../core/ui/ShowMore';
import { usePull } from '../../core/ui/usePull';
import { LocationGate } from '../../location/LocationGate';
import { WatchStatus } from '../watch/WatchStatus';
import { EmptyTown } from './EmptyTown';
import { FilterChips } from './FilterChips';
import { ListStatus, type ListProps } from './ListStatus';
import { PulseCard } from './PulseCard';
import { useFilteredNearby, type FilteredNearby } from './useFilteredNearby';

interface NearbyPulsesProps extends Pick<ListProps, 'location'> {
  /** Shown above the list, unless nothing is on. */
  search: ReactNode;
}

/** The Pulses segment of Pulse Around Me. */
export function NearbyPulses({ location, search }: NearbyPulsesProps): ReactElement {
  const { t } = useTranslation();
  const { state } = location;
  const position = state.kind === 'fix' ? state : undefined;
  const nearby = useFilteredNearby(position ?? null);
  const { query } = nearby;
  const { error, fetchStatus, refetch } = query;
  const isEmptyTown = nearby.chosen === 'all' && nearby.list?.pulses.length === 0;

  const results = (
    <>
      {!isEmptyTown && search}
      <FilterChips {...nearby} />
      <QueryState
        query={{ data: nearby.list, error, fetchStatus, refetch }}
        skeleton={
          <SkeletonRows variant="card" count={4} label={t('loading')} style={styles.gutter} />
        }
      >
        {list => <Results key={nearby.chosen} {...nearby} list={list} location={location} />}
      </QueryState>
    </>
  );
  // A fix can take long without signal, and until then the last list is better than none.
  const awaitingFix = state.kind === 'locating' || state.kind === 'timedOut';
  const showsResults = state.kind === 'fix' || (awaitingFix && !!query.data?.pulses.length);
  return (
    <>
      <WatchStatus position={position} besideOffer={isEmptyTown} />
      {showsResults ? results : <LocationGate location={location}>{() => results}</LocationGate>}
    </>
  );
}

type ResultsProps = ListProps & Pick<FilteredNearby, 'choose'>;

function Results({ choose, ...props }: ResultsProps): ReactElement {
  const { list, query, location, chosen } = props;
  const { t } = useTranslation('pulses');
  const navigation = useNavigation();
  const pull = usePull(query);
  const canRefresh = useOnline() && location.state.kind === 'fix';

  if (list.pulses.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        <View style={styles.gutter}>
          <ListStatus {...props} />
        </View>
        {chosen === 'all' ? (
          <EmptyTown position={location.state.kind === 'fix' ? location.state : undefined} />
        ) : (
          <EmptyState
            icon="filter-variant"
            title={t(`nearby.noneThat.${chosen}`)}
            secondaryAction={{ label: t('nearby.showAll'), onPress: () => choose('all') }}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      <List
        data={list.pulses}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PulseCard pulse={item} />}
        refreshing={pull.refreshing}
        onRefresh={canRefresh ? pull.onRefresh : location.retry}
        onEndReached={canRefresh ? loadMoreOf(query) : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={<ListStatus {...props} />}
        ListFooterComponent={
          canRefresh ? <ShowMore query={query} label={t('nearby.more')} /> : null
        }
      />
      <Button
        floating
        icon="plus"
        label={t('start')}
        onPress={() => navigation.navigate('PulseComposer')}
        style={styles.start}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
  empty: { flexGrow: 1 },
  list: { paddingHorizontal: spacing.lg, paddingBottom: floatingClearance },
  start: { position: 'absolute', end: spacing.lg, bottom: spacing.lg },
});
