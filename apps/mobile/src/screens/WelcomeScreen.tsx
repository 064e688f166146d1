import { pinnedTextScale, Screen, spacing, Text, useRoom } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhoneForm } from '../auth/PhoneForm';
import { useRequestCode } from '../auth/session';
import { WelcomeArt } from '../auth/WelcomeArt';
import type { ScreenProps } from '../routes';
import { LegalLinks } from '../settings/LegalLinks';

/** The picture takes the height that the words and the form leave over. */
const ART = { smallest: 150, largest: 290, otherContent: 462 };

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { height, cramped } = useRoom();
  const request = useRequestCode();

  async function sendCode(phone: string): Promise<void> {
    navigation.navigate('CodeEntry', await request.mutateAsync(phone));
  }

  return (
    <Screen
      scroll
      padded={false}
      style={styles.body}
      footer={
        <View style={styles.form}>
          <PhoneForm label={t('welcome.phoneLabel')} send={sendCode} />
          <Text variant="meta" tone="muted" align="center" maxFontSizeMultiplier={pinnedTextScale}>
            {t('welcome.promise')}
          </Text>
          <LegalLinks />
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
