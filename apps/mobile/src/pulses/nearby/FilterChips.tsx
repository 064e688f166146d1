import { Chip, ChipGroup, spacing } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../../i18n';
import type { FilteredNearby, FilterOption } from './useFilteredNearby';

function labelOf({ choice, count, orMore }: FilterOption): string {
  const name = t(`pulses:nearby.filters.${choice}`);
  if (!orMore) return `${name} ${count}`;
  return count > 0 ? `${name} ${t('pulses:nearby.atLeast', { amount: count })}` : name;
}

export function FilterChips({ options, chosen, choose }: FilteredNearby): ReactElement | null {
  if (options.length === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <ChipGroup role="radiogroup" label={t('pulses:nearby.filters.label')} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.choice}
            pinned
            role="radio"
            icon={option.choice === 'busy' ? 'fire' : undefined}
            label={labelOf(option)}
            selected={option.choice === chosen}
            onPress={() => choose(option.choice)}
          />
        ))}
      </ChipGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs, marginBottom: spacing.xs },
  chips: { flexWrap: 'nowrap', paddingHorizontal: spacing.lg },
});
