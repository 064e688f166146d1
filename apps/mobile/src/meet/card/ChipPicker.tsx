import { Chip, ChipGroup, FieldLabel } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface ChipPickerProps<Value> {
  label: string;
  options: readonly Value[];
  /** How many options show before "More" is tapped. */
  first: number;
  max: number;
  chosen: Value[];
  nameOf: (value: Value) => string;
  onChange: (chosen: Value[]) => void;
}

export function ChipPicker<Value extends string>(props: ChipPickerProps<Value>): ReactElement {
  const { label, options, first, max, chosen, nameOf, onChange } = props;
  const { t } = useTranslation('meet');
  const [shown, setShown] = useState<readonly Value[]>(() =>
    options.filter((option, index) => index < first || chosen.includes(option))
  );
  return (
    <View>
      <FieldLabel label={label} counter={{ count: chosen.length, max }} />
      <ChipGroup label={label}>
        {shown.map(option => {
          const selected = chosen.includes(option);
          const others = chosen.filter(other => other !== option);
          return (
            <Chip
              key={option}
              role="checkbox"
              label={nameOf(option)}
              selected={selected}
              disabled={others.length >= max}
              onPress={() => onChange(selected ? others : [...others, option])}
            />
          );
        })}
        {shown.length < options.length && (
          <Chip
            icon="plus"
            label={t('card.more')}
            aria-label={t('card.moreOf', { label })}
            onPress={() => setShown(options)}
          />
        )}
      </ChipGroup>
    </View>
  );
}
