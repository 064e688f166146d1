import { ChoiceRow, ListRow, Section, SwitchRow } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useUpdateMe } from '../auth/me';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { useBlocks } from '../people/blocks';
import { FeatureRows } from './FeatureRows';
import { SheetRow } from './SheetRow';
import { VisibilityChoice } from './VisibilityChoice';

function MessagePolicyChoice(): ReactElement {
  const { t } = useTranslation('settings');
  const me = useMe();
  const update = useUpdateMe({ meta: { inlineError: true } });
  return (
    <>
      <Section role="radiogroup">
        {(['everyone', 'contacts'] as const).map(messagePolicy => (
          <ChoiceRow
            key={messagePolicy}
            strong
            title={t(`policy.${messagePolicy}.name`)}
            subtitle={t(`policy.${messagePolicy}.hint`)}
            selected={me.messagePolicy === messagePolicy}
            onPress={() => update.mutate({ messagePolicy })}
          />
        ))}
      </Section>
      <ErrorBanner error={update.error} />
    </>
  );
}

export function PrivacySection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const me = useMe();
  const update = useUpdateMe();
  const blockedCount = useBlocks().data?.length;

  return (
    <Section label={t('sections.privacy')}>
      <SheetRow
        icon="incognito"
        title={t('visibility.title')}
        value={t(`visibility.${me.pulseVisibility}.name`)}
        footnote={t('visibility.footnote')}
      >
        <VisibilityChoice name={me.displayName ?? ''} />
      </SheetRow>
      <SwitchRow
        icon="map-marker-outline"
        title={t('location.title')}
        subtitle={t(me.locationSharing ? 'location.whileOn' : 'location.whileOff')}
        value={me.locationSharing}
        onValueChange={locationSharing => update.mutate({ locationSharing })}
      />
      <SheetRow
        icon="message-lock-outline"
        title={t('policy.title')}
        value={t(`policy.${me.messagePolicy}.name`)}
        footnote={t('policy.footnote')}
      >
        <MessagePolicyChoice />
      </SheetRow>
      <FeatureRows section="privacy" />
      <ListRow
        chevron
        icon="cancel"
        title={t('blocked.title')}
        value={blockedCount ? String(blockedCount) : undefined}
        onPress={() => navigation.navigate('Blocked')}
      />
    </Section>
  );
}
