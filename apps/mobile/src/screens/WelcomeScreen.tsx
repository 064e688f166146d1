import { normalizePhone } from '@hereabouts/contracts';
import { Button, pinnedTextScale, Screen, spacing, Text, useRoom } from '@hereabouts/design';
import { isSupportedCountry } from 'libphonenumber-js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { unusualLength } from '../auth/countries';
import { PhoneField, type PhoneEntry } from '../auth/PhoneField';
import { useRequestCode } from '../auth/session';
import { WelcomeArt } from '../auth/WelcomeArt';
import { errorText } from '../core/feedback/errorText';
import { useServices } from '../core/services/services';
import type { ScreenProps } from '../routes';

/** The picture takes the height that the words and the form leave over. */
const ART = { smallest: 150, largest: 290, otherContent: 430 };

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { region } = useServices().device;
  const { height, cramped } = useRoom();
  const [entry, setEntry] = useState<PhoneEntry>({
    country: region && isSupportedCountry(region) ? region : 'US',
    text: '',
  });
  const [problem, setProblem] = useState<string>();
  const [doubtedPhone, setDoubtedPhone] = useState<string>();
  const request = useRequestCode();

  function edit(next: PhoneEntry): void {
    setEntry(next);
    setProblem(undefined);
    setDoubtedPhone(undefined);
  }

  function submit(): void {
    const phone = normalizePhone(entry.text, entry.country);
    if (!phone) return setProblem(t(entry.text.trim() ? 'welcome.invalid' : 'welcome.missing'));
    const doubt = unusualLength(phone);
    if (!doubt) return sendCode(phone);
    setProblem(t(`welcome.${doubt}`));
    setDoubtedPhone(phone);
  }

  function sendCode(phone: string): void {
    if (request.isPending) return;
    setProblem(undefined);
    request.mutate(phone, {
      onSuccess: params => navigation.navigate('CodeEntry', params),
      onError: error => setProblem(errorText(error)),
    });
  }

  return (
    <Screen
      scroll
      padded={false}
      style={styles.body}
      footer={
        <View style={styles.form}>
          <PhoneField value={entry} error={problem} onChange={edit} onSubmit={submit} />
          {doubtedPhone && (
            <Button
              variant="secondary"
              label={t('welcome.sendAnyway')}
              onPress={() => sendCode(doubtedPhone)}
            />
          )}
          <Button label={t('welcome.send')} loading={request.isPending} onPress={submit} />
          <Text variant="meta" tone="muted" align="center" maxFontSizeMultiplier={pinnedTextScale}>
            {t('welcome.promise')}
          </Text>
        </View>
      }
    >
      {!cramped && (
        <WelcomeArt
          size={Math.min(Math.max(height - ART.otherContent, ART.smallest), ART.largest)}
        />
      )}
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.3}>
        {t('common:appName')}
      </Text>
      <Text tone="muted">{t('welcome.tagline')}</Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  form: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.md },
});
