import { meEndpoints } from '@hereabouts/contracts';
import { Header, ListRow, Screen, Section, Text } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeChange } from '../auth/me';
import { Agreement } from '../settings/Agreement';
import { CommunityRules } from '../settings/CommunityRules';
import { SignOutDialog } from '../settings/SignOutDialog';

/** For a member who signed up before there were terms of use. */
export function AcceptTermsScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'settings']);
  const navigation = useNavigation();
  const accept = useMeChange(api => api.call(meEndpoints.acceptTerms), {
    meta: { inlineError: true },
  });
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen
      scroll
      header={
        <Header
          title={t('terms.title')}
          back={{
            icon: 'close',
            label: t('settings:signOut.action'),
            onPress: () => setLeaving(true),
          }}
        />
      }
      footer={
        <Agreement error={accept.error} saving={accept.isPending} onAgree={() => accept.mutate()} />
      }
    >
      <Text tone="muted">{t('terms.body')}</Text>
      <CommunityRules />
      <Section>
        <ListRow
          danger
          icon="trash-can-outline"
          title={t('settings:deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
      <SignOutDialog visible={leaving} onCancel={() => setLeaving(false)} />
    </Screen>
  );
}
