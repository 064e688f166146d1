import {
  cleanLine,
  cleanText,
  HOUR_MS,
  limits,
  textLength,
  type PulseChoices,
} from '@hereabouts/contracts';
import { SegmentedControl, spacing, Text, TextField } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../core/text/time';
import { formatDistance } from '../distance';
import type { PulseForm } from './usePulseForm';

const { minTitleLength, titleLength, descriptionLength, radiiM, lifetimesH } = limits.pulse;
/** The description's counter stays out of the way until the limit is near. */
const COUNTER_FROM = descriptionLength - 80;

interface PulseFieldsProps {
  form: PulseForm;
}

export function TitleAndDescription({ form }: PulseFieldsProps): ReactElement {
  const { t } = useTranslation('pulses');
  const { values, change, isWrong, inputs } = form;
  const described = textLength(cleanText(values.description ?? ''));
  return (
    <View style={styles.group}>
      <TextField
        ref={inputs.title}
        label={t('composer.title')}
        placeholder={t('composer.titlePlaceholder')}
        value={values.title}
        onChangeText={title => change({ title })}
        counter={{ count: textLength(cleanLine(values.title)), max: titleLength }}
        error={
          isWrong('title')
            ? t('composer.titleError', { min: minTitleLength, max: titleLength })
            : null
        }
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => inputs.description.current?.focus()}
      />
      <TextField
        ref={inputs.description}
        hideLabel
        multiline
        label={t('composer.description')}
        placeholder={t('composer.descriptionPlaceholder')}
        value={values.description ?? ''}
        onChangeText={description => change({ description })}
        counter={
          described < COUNTER_FROM ? undefined : { count: described, max: descriptionLength }
        }
        error={
          isWrong('description') ? t('composer.descriptionError', { max: descriptionLength }) : null
        }
      />
    </View>
  );
}

export function PulseFields({ form }: PulseFieldsProps): ReactElement {
  const { t } = useTranslation('pulses');
  const { values, change } = form;
  const lifetimeMs = values.lifetimeH * HOUR_MS;
  return (
    <>
      <TitleAndDescription form={form} />
      <SegmentedControl<PulseChoices['radiusM']>
        showLabel
        label={t('composer.radius')}
        options={radiiM.map(value => ({ value, label: formatDistance(value) }))}
        value={values.radiusM}
        onChange={radiusM => change({ radiusM })}
      />
      <View style={styles.group}>
        <SegmentedControl<PulseChoices['lifetimeH']>
          showLabel
          label={t('composer.lifetime')}
          options={lifetimesH.map(value => ({ value, label: formatDuration(value * HOUR_MS) }))}
          value={values.lifetimeH}
          onChange={lifetimeH => change({ lifetimeH })}
        />
        <Text variant="meta" tone="muted">
          {t('composer.rule', {
            silent: formatDuration(Math.min(lifetimeMs, limits.fading.quietMs)),
            lifetime: formatDuration(lifetimeMs),
          })}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
