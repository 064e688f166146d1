import type { NearbyPulse } from '@hereabouts/contracts';
import { Button, EmptyState, floatingClearance, SkeletonRows, spacing } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/services/hooks';
import { List } from '../../core/ui/List';
import { QueryState } from '../../core/ui/QueryState';
import { loadMoreOf, ShowMore } from '../../core/ui/ShowMore';
import { usePull } from '../../core/ui/usePull';
import { LocationGate } from '../../location/LocationGate';
import { ListStatus, type ListProps } from './ListStatus';
import { PreviewSheet } from './PreviewSheet';
import { PulseCard } from './PulseCard';
import { useNearby } from './useNearby';

/** The Pulses segment of Pulse Around Me. */
export function NearbyPulses({
  location,
  words,
}: Pick<ListProps, 'location' | 'words'>): ReactElement {
  const { t } = useTranslation();
  const { state } = location;
  const query = useNearby(state.kind === 'fix' ? state : null, words);
  const [previewed, setPreviewed] = useState<NearbyPulse | null>(null);

  const results = (
    <QueryState
      query={query}
      skeleton={
        <SkeletonRows variant="card" count={4} label={t('loading')} style={styles.gutter} />
      }
    >
      {list => <Results {...{ list, query, location, words }} onPreview={setPreviewed} />}
    </QueryState>
  );
  // A fix can take long without signal, and until then the last list is better than none.
  const awaitingFix = state.kind === 'locating' || state.kind === 'timedOut';
  const showsResults = state.kind === 'fix' || (awaitingFix && !!query.data?.pulses.length);
  return (
    <>
      {showsResults ? results : <LocationGate location={location}>{() => results}</LocationGate>}
      <PreviewSheet
        pulse={query.data?.pulses.find(({ id }) => id === previewed?.id) ?? previewed}
        onClose={() => setPreviewed(null)}
      />
    </>
  );
}

interface ResultsProps extends ListProps {
  onPreview: (pulse: NearbyPulse) => void;
}

function Results({ onPreview, ...props }: ResultsProps): ReactElement {
  const { list, query, location, words } = props;
  const { t } = useTranslation('pulses');
  const navigation = useNavigation();
  const pull = usePull(query);
  const canRefresh = useOnline() && location.state.kind === 'fix';
  const start = {
    icon: 'plus',
    label: t('start'),
    onPress: () => navigation.navigate('PulseComposer', { preset: { title: words } }),
  } as const;

  if (list.pulses.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        <View style={styles.gutter}>
          <ListStatus {...props} />
        </View>
        <EmptyState
          icon={words ? 'magnify' : 'access-point'}
          title={words ? t('nearby.noMatchTitle', { query: words }) : t('nearby.emptyTitle')}
          body={t(words ? 'nearby.noMatchBody' : 'nearby.emptyBody')}
          action={start}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <List
        data={list.pulses}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PulseCard pulse={item} onPreview={onPreview} />}
        refreshing={pull.refreshing}
        onRefresh={canRefresh ? pull.onRefresh : location.retry}
        onEndReached={canRefresh ? loadMoreOf(query) : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={<ListStatus {...props} />}
        ListFooterComponent={
          canRefresh ? <ShowMore query={query} label={t('nearby.more')} /> : null
        }
      />
      <Button floating {...start} style={styles.start} />
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
  empty: { flexGrow: 1 },
  list: { paddingHorizontal: spacing.lg, paddingBottom: floatingClearance },
  start: { position: 'absolute', end: spacing.lg, bottom: spacing.lg },
});
