import { meEndpoints } from '@hereabouts/contracts';
import { Header, Screen, Text } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeChange } from '../auth/me';
import { Agreement } from '../settings/Agreement';
import { CommunityRules } from '../settings/CommunityRules';
import { SignOutDialog } from '../settings/SignOutDialog';

/** For a member who signed up before there were terms of use. */
export function AcceptTermsScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'settings']);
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
      <SignOutDialog visible={leaving} onCancel={() => setLeaving(false)} />
    </Screen>
  );
}
