import { cleanLine, limits } from '@hereabouts/contracts';
import { IconButton, LargeHeader, Screen, SearchField, spacing } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounced } from '../core/hooks';
import { useLocation } from '../location/useLocation';
import { NearbyPulses } from '../pulses/nearby/NearbyPulses';

export function PulseAroundMeScreen(): ReactElement {
  const { t } = useTranslation(['pulses', 'common']);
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
      header={<LargeHeader title={t('common:tabs.Nearby')} actions={searchButton} />}
    >
      {search !== null && (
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
      <NearbyPulses location={location} words={search === null ? '' : words} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
