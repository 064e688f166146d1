import { LargeHeader, Screen, SegmentedControl, spacing } from '@hereabouts/design';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocation } from '../location/useLocation';
import { PeopleSegment } from '../meet/people/PeopleSegment';
import { useWavesWaiting } from '../meet/queries';
import type { TabRoutes } from '../routes';
import { NearbyPulses } from '../pulses/nearby/NearbyPulses';
import { AskButton } from '../search/place/AskButton';

export function PulseAroundMeScreen(): ReactElement {
  const { t } = useTranslation(['pulses', 'meet', 'common']);
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Nearby'>>();
  const { segment = 'pulses' } = useRoute<RouteProp<TabRoutes, 'Nearby'>>().params ?? {};
  const wavesWaiting = useWavesWaiting();
  const location = useLocation();

  return (
    <Screen edges={['top']} header={<LargeHeader title={t('common:tabs.Nearby')} />}>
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
      {segment === 'pulses' ? (
        <NearbyPulses location={location} search={<AskButton />} />
      ) : (
        <PeopleSegment location={location} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
