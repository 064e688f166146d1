import { Chip, ChipGroup, EmptyState } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const TOPICS = [
  ['water', 'water-outline'],
  ['toilets', 'human-male-female'],
  ['food', 'silverware-fork-knife'],
  ['charging', 'battery-charging-outline'],
  ['lift', 'car-outline'],
  ['lost', 'bag-personal-outline'],
] as const;

/** What Ask this place shows before anything is typed. */
export function Topics({ onPick }: { onPick: (topic: string) => void }): ReactElement {
  const { t } = useTranslation('search');
  return (
    <EmptyState icon="magnify" title={t('place.introTitle')} body={t('place.introBody')}>
      <ChipGroup style={styles.chips}>
        {TOPICS.map(([topic, icon]) => {
          const label = t(`place.topics.${topic}`);
          return <Chip key={topic} icon={icon} label={label} onPress={() => onPick(label)} />;
        })}
      </ChipGroup>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  chips: { justifyContent: 'center' },
});
