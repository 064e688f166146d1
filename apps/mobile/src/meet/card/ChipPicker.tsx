import { Button, Chip, ChipGroup, ChoiceRow, FieldLabel, Sheet } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface ChipPickerProps<Value> {
  label: string;
  options: readonly Value[];
  /** How many options always have a chip. "More" lists them all. */
  first: number;
  max: number;
  chosen: Value[];
  nameOf: (value: Value) => string;
  onChange: (chosen: Value[]) => void;
}

interface Toggle {
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ChipPicker<Value extends string>(props: ChipPickerProps<Value>): ReactElement {
  const { label, options, first, max, chosen, nameOf, onChange } = props;
  const { t } = useTranslation(['meet', 'common']);
  const [listing, setListing] = useState(false);
  const close = (): void => setListing(false);
  const chips = options.filter((option, index) => index < first || chosen.includes(option));
  const alphabetical = [...options].sort((a, b) => nameOf(a).localeCompare(nameOf(b)));

  function toggleOf(option: Value): Toggle {
    const selected = chosen.includes(option);
    const others = chosen.filter(other => other !== option);
    return {
      selected,
      disabled: others.length >= max,
      onPress: () => onChange(selected ? others : [...others, option]),
    };
  }

  return (
    <View>
      <FieldLabel label={label} counter={{ count: chosen.length, max }} />
      <ChipGroup label={label}>
        {chips.map(option => (
          <Chip key={option} role="checkbox" label={nameOf(option)} {...toggleOf(option)} />
        ))}
        <Chip
          icon="plus"
          label={t('card.more')}
          aria-label={t('card.moreOf', { label })}
          onPress={() => setListing(true)}
        />
      </ChipGroup>
      <Sheet
        visible={listing}
        title={label}
        subtitle={t('card.upTo', { max })}
        closeLabel={t('common:close')}
        onClose={close}
        padded={false}
        footer={<Button label={t('card.done')} onPress={close} />}
      >
        {alphabetical.map(option => (
          <ChoiceRow key={option} role="checkbox" title={nameOf(option)} {...toggleOf(option)} />
        ))}
      </Sheet>
    </View>
  );
}
