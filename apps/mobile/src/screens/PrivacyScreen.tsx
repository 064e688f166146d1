import { Screen } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { Points } from '../settings/Points';

const TOPICS = [
  ['messages', 'message-text-outline'],
  ['number', 'phone-outline'],
  ['account', 'cellphone-key'],
  ['requests', 'account-question-outline'],
  ['location', 'map-marker-outline'],
  ['alias', 'incognito'],
  ['folds', 'eye-off-outline'],
  ['contacts', 'account-multiple-outline'],
  ['ai', 'creation'],
  ['reports', 'flag-outline'],
  ['leaving', 'trash-can-outline'],
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const points = TOPICS.map(([topic, icon]) => ({
    icon,
    title: t(`privacy.${topic}.title`),
    body: t(`privacy.${topic}.body`),
  }));
  return (
    <Screen scroll header={<ScreenHeader title={t('privacy.title')} />}>
      <Points points={points} />
    </Screen>
  );
}
