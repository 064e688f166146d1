import type { CardDetails, MeetInterest } from '@hereabouts/contracts';
import { Chip, ChipGroup } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface CardChipsProps extends Pick<CardDetails, 'interests' | 'languages'> {
  liked?: MeetInterest[];
}

/** Read out as one sentence, since colour marks what is shared and languages show as codes. */
export function CardChips({ interests, languages, liked = [] }: CardChipsProps): ReactElement {
  const { t } = useTranslation('meet');
  const chips = interests.map(interest => ({
    label: t(`interests.${interest}`),
    selected: liked.includes(interest),
  }));
  const spoken = [
    ...chips.map(({ label, selected }) =>
      selected ? t('card.shared', { interest: label }) : label
    ),
    ...languages.map(language => t('card.speaks', { language: t(`languages.${language}`) })),
  ];
  return (
    <View accessible role="img" aria-label={spoken.join('. ')}>
      <ChipGroup>
        {chips.map(chip => (
          <Chip key={chip.label} {...chip} />
        ))}
        {languages.length > 0 && <Chip label={languages.join(' · ').toUpperCase()} />}
      </ChipGroup>
    </View>
  );
}
