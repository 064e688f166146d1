import { cleanLine, limits } from '@hereabouts/contracts';
import {
  IconButton,
  LargeHeader,
  Screen,
  SearchField,
  SegmentedControl,
  spacing,
} from '@hereabouts/design';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounced } from '../core/services/hooks';
import { useLocation } from '../location/useLocation';
import { PeopleSegment } from '../meet/people/PeopleSegment';
import { useWavesWaiting } from '../meet/queries';
import type { TabRoutes } from '../routes';
import { NearbyPulses } from '../pulses/nearby/NearbyPulses';

export function PulseAroundMeScreen(): ReactElement {
  const { t } = useTranslation(['pulses', 'meet', 'common']);
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Nearby'>>();
  const { segment = 'pulses' } = useRoute<RouteProp<TabRoutes, 'Nearby'>>().params ?? {};
  const wavesWaiting = useWavesWaiting();
  const location = useLocation();
  /** Null while the search field is closed. */
  const [search, setSearch] = useState<string | null>(null);
  const words = useDebounced(cleanLine(search ?? ''));

  const searchButton = (location.state.kind === 'fix' || search !== null) && (
    <IconButton
      icon={search === null ? 'magnify' : 'close'}
      label={t(search === null ? 'nearby.search' : 'nearby.closeSearch')}
      onPress={() => setSearch(search === null ? '' : null)}
    />
  );
  return (
    <Screen
      edges={['top']}
      header={
        <LargeHeader
          title={t('common:tabs.Nearby')}
          actions={segment === 'pulses' && searchButton}
        />
      }
    >
      <SegmentedControl
        role="tablist"
        label={t('meet:segments.label')}
        options={[
          { value: 'pulses', label: t('meet:segments.pulses') },
          { value: 'people', label: t('meet:segments.people'), badge: wavesWaiting },
        ]}
        value={segment}
        onChange={chosen => navigation.setParams({ segment: chosen })}
        style={styles.control}
      />
      {segment === 'pulses' && search !== null && (
        <SearchField
          autoFocus
          label={t('nearby.search')}
          clearLabel={t('common:clear')}
          maxLength={limits.search.queryLength}
          value={search}
          onChangeText={setSearch}
          style={styles.control}
        />
      )}
      {segment === 'pulses' ? (
        <NearbyPulses location={location} words={search === null ? '' : words} />
      ) : (
        <PeopleSegment location={location} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
