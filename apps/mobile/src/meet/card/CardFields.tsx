import {
  ageBands,
  cleanLine,
  holdsContactDetails,
  limits,
  linkIn,
  meetIntents,
  meetInterests,
  meetLanguages,
  textLength,
  type MeetIntent,
} from '@hereabouts/contracts';
import {
  Chip,
  ChipGroup,
  FieldLabel,
  SegmentedControl,
  spacing,
  Text,
  TextField,
  type IconName,
  type TextFieldRef,
} from '@hereabouts/design';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../auth/me';
import { ChipPicker } from './ChipPicker';
import type { CardValues } from './myCard';

const INTENT_ICONS: Record<MeetIntent, IconName> = {
  food: 'silverware-fork-knife',
  coffee: 'coffee-outline',
  walk: 'walk',
  music: 'music',
  anything: 'account-multiple-outline',
};

const AUDIENCES = ['listed', 'unlisted'] as const;

interface CardFieldsProps {
  choices: CardValues;
  onChange: (changes: Partial<CardValues>) => void;
  lineRef: Ref<TextFieldRef>;
}

export function CardFields({ choices, onChange, lineRef }: CardFieldsProps): ReactElement {
  const { t } = useTranslation(['meet', 'common']);
  const contactsOnly = useMe().messagePolicy === 'contacts';
  const audience = choices.listed && !contactsOnly ? 'listed' : 'unlisted';
  const counter = { count: textLength(cleanLine(choices.line)), max: limits.meet.lineLength };
  const tooLong =
    counter.count > counter.max ? t('common:tooLong', { max: counter.max }) : undefined;
  const link = linkIn(choices.line);
  const contactError = link ? t('card.lineLink', { link }) : t('card.lineContact');

  return (
    <>
      <View>
        <FieldLabel label={t('card.intent')} />
        <ChipGroup role="radiogroup" label={t('card.intent')}>
          {meetIntents.map(intent => (
            <Chip
              key={intent}
              role="radio"
              icon={INTENT_ICONS[intent]}
              label={t(`intents.${intent}.choice`)}
              selected={intent === choices.intent}
              onPress={() => onChange({ intent })}
            />
          ))}
        </ChipGroup>
      </View>
      <TextField
        ref={lineRef}
        label={t('card.line')}
        placeholder={t('card.linePlaceholder')}
        enterKeyHint="done"
        counter={counter}
        error={holdsContactDetails(choices.line) ? contactError : tooLong}
        value={choices.line}
        onChangeText={line => onChange({ line })}
      />
      <ChipPicker
        label={t('card.interests')}
        options={meetInterests}
        first={7}
        max={limits.meet.interests}
        chosen={choices.interests}
        nameOf={interest => t(`interests.${interest}`)}
        onChange={interests => onChange({ interests })}
      />
      <ChipPicker
        label={t('card.languages')}
        options={meetLanguages}
        first={3}
        max={limits.meet.languages}
        chosen={choices.languages}
        nameOf={language => t(`languages.${language}`)}
        onChange={languages => onChange({ languages })}
      />
      <View>
        <FieldLabel label={t('card.age')} />
        <ChipGroup label={t('card.age')}>
          {ageBands.map(band => (
            <Chip
              key={band}
              role="checkbox"
              label={t(`ageBands.${band}`)}
              selected={band === choices.ageBand}
              onPress={() => onChange({ ageBand: band === choices.ageBand ? undefined : band })}
            />
          ))}
        </ChipGroup>
      </View>
      <View style={styles.audience}>
        <SegmentedControl
          showLabel
          label={t('card.audience')}
          options={AUDIENCES.map(value => ({ value, label: t(`card.${value}.title`) }))}
          value={audience}
          disabled={contactsOnly}
          onChange={chosen => onChange({ listed: chosen === 'listed' })}
        />
        <Text variant="meta" tone="muted">
          {t(contactsOnly ? 'card.contactsOnly' : `card.${audience}.body`)}
        </Text>
      </View>
      <SegmentedControl
        showLabel
        label={t('card.minutes')}
        options={limits.meet.openMinutes.map(minutes => ({
          value: minutes,
          label: t('card.minutesOption', { minutes }),
        }))}
        value={choices.minutes}
        onChange={minutes => onChange({ minutes })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  audience: { gap: spacing.sm },
});
