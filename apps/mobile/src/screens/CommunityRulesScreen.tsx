import { Screen, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { CommunityRules } from '../settings/CommunityRules';

export function CommunityRulesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen scroll header={<ScreenHeader title={t('rules.title')} />}>
      <CommunityRules />
      <Text variant="secondary" tone="muted">
        {t('rules.enforcement')}
      </Text>
    </Screen>
  );
}
