import { LargeHeader, ListRow, Screen, Section, spacing, useRoom } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../auth/me';
import { namedPerson } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';
import { AccountSection } from '../settings/account/AccountSection';
import { AppearanceRow } from '../settings/AppearanceRow';
import { ContactRow } from '../settings/ContactRow';
import { FeatureRows } from '../settings/FeatureRows';
import { LegalSection } from '../settings/LegalLinks';
import { NotificationsRow } from '../settings/NotificationsRow';
import { PrivacySection } from '../settings/PrivacySection';
import { SignOutDialog } from '../settings/SignOutDialog';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const me = useMe();
  const { cramped } = useRoom();
  const person = namedPerson(me);
  const [signingOut, setSigningOut] = useState(false);

  return (
    <Screen scroll edges={['top']} header={<LargeHeader title={t('common:tabs.Settings')} />}>
      <Section>
        <ListRow
          strong
          chevron
          leading={!cramped && <PersonAvatar person={person} size={52} style={styles.avatar} />}
          title={person.name}
          subtitle={t(`visibility.${me.pulseVisibility}.summary`, { alias: me.pulseAlias })}
          aria-label={t('profile.open', { name: person.name })}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Section>
      <PrivacySection />
      <Section label={t('sections.app')}>
        <FeatureRows section="app" />
        <NotificationsRow />
        <AppearanceRow />
      </Section>
      <AccountSection />
      <Section label={t('sections.about')}>
        <ListRow
          chevron
          icon="hand-heart-outline"
          title={t('rules.title')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <ListRow
          chevron
          icon="shield-lock-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ContactRow />
      </Section>
      <LegalSection />
      <Section>
        <ListRow icon="logout" title={t('signOut.action')} onPress={() => setSigningOut(true)} />
        <ListRow
          danger
          icon="trash-can-outline"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
      <SignOutDialog visible={signingOut} onCancel={() => setSigningOut(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { marginVertical: spacing.sm },
});
