import type { Position } from '@hereabouts/contracts';
import { Chip, ChipGroup, EmptyState, spacing } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WatchOffer } from '../watch/WatchOffer';

const READY_TITLES = ['tonight', 'food', 'newcomer'] as const;

/** Where nothing is on yet. */
export function EmptyTown({ position }: { position?: Position }): ReactElement {
  const { t } = useTranslation('pulses');
  const navigation = useNavigation();
  const start = (title: string): void =>
    navigation.navigate('PulseComposer', { preset: { title } });
  return (
    <EmptyState
      icon="access-point"
      title={t('nearby.emptyTitle')}
      body={t('nearby.emptyBody')}
      action={{ icon: 'plus', label: t('start'), onPress: () => start('') }}
    >
      <ChipGroup label={t('nearby.readyTitles.label')} style={styles.titles}>
        {READY_TITLES.map(key => t(`nearby.readyTitles.${key}`)).map(title => (
          <Chip key={title} label={title} onPress={() => start(title)} />
        ))}
      </ChipGroup>
      <View style={styles.watch}>
        <WatchOffer position={position} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  titles: { justifyContent: 'center' },
  watch: { alignSelf: 'stretch', gap: spacing.sm },
});
