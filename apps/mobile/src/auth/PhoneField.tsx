import { Icon, radius, spacing, Text, TextField, Touchable, useTheme } from '@hereabouts/design';
import type { CountryCode } from 'libphonenumber-js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countryOf, exampleNumber, readInternational } from './countries';
import { CountryPicker } from './CountryPicker';

export interface PhoneEntry {
  country: CountryCode;
  /** Exactly as typed or pasted. */
  text: string;
}

interface PhoneFieldProps {
  label: string;
  value: PhoneEntry;
  error?: string;
  onChange: (entry: PhoneEntry) => void;
  onSubmit: () => void;
}

export function PhoneField({
  label,
  value,
  error,
  onChange,
  onSubmit,
}: PhoneFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const [picking, setPicking] = useState(false);
  const { name, flag, prefix } = countryOf(value.country);
  const international = readInternational(value.text);

  function pick(country: CountryCode): void {
    onChange({ country, text: international?.national ?? value.text });
    setPicking(false);
  }

  return (
    <>
      <TextField
        label={label}
        value={value.text}
        placeholder={exampleNumber(value.country)}
        error={error}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onChangeText={text =>
          onChange({ text, country: readInternational(text)?.country ?? value.country })
        }
        onSubmitEditing={onSubmit}
        before={
          <Touchable
            aria-label={t('country.button', { name, prefix })}
            onPress={() => setPicking(true)}
            style={[styles.country, { backgroundColor: colors.surface, borderColor: colors.line }]}
          >
            <Text>{international ? flag : `${flag} ${prefix}`}</Text>
            <Icon name="chevron-down" size={18} tone="muted" />
          </Touchable>
        }
      />
      <CountryPicker visible={picking} onPick={pick} onClose={() => setPicking(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.input,
  },
});
