import { AI_SWITCHES, type AiAction } from '@hereabouts/contracts';
import { ListRow, Screen, Section, SwitchRow, type IconName } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuotaMeter } from '../ai/QuotaMeter';
import { AI_ACTIONS } from '../ai/switches';
import { useMe, useUpdateMe } from '../auth/me';
import { ScreenHeader } from '../core/ui/ScreenHeader';

const ACTION_ICONS: Record<AiAction, IconName> = {
  draft: 'message-reply-text-outline',
  catchup: 'text-box-check-outline',
  pollOptions: 'poll',
};

const PROMISES = [
  ['onTap', 'gesture-tap'],
  ['sees', 'eye-outline'],
  ['hosted', 'server-outline'],
] as const;

export function AiSettingsScreen(): ReactElement {
  const { t } = useTranslation('ai');
  const me = useMe();
  const updateMe = useUpdateMe();
  return (
    <Screen scroll header={<ScreenHeader title={t('settings.title')} />}>
      <Section footnote={t('settings.scope')}>
        <SwitchRow
          icon="creation"
          title={t('settings.title')}
          value={me.aiEnabled}
          onValueChange={aiEnabled => updateMe.mutate({ aiEnabled })}
        />
      </Section>
      {me.aiEnabled && (
        <>
          <Section>
            {AI_ACTIONS.map(action => (
              <SwitchRow
                key={action}
                icon={ACTION_ICONS[action]}
                title={t(`settings.actions.${action}.title`)}
                subtitle={t(`settings.actions.${action}.body`)}
                value={me[AI_SWITCHES[action]]}
                onValueChange={on => updateMe.mutate({ [AI_SWITCHES[action]]: on })}
              />
            ))}
          </Section>
          <Section label={t('settings.allowance')}>
            <QuotaMeter />
          </Section>
        </>
      )}
      <Section label={t('settings.promises')}>
        {PROMISES.map(([promise, icon]) => (
          <ListRow
            key={promise}
            icon={icon}
            title={t(`settings.${promise}.title`)}
            subtitle={t(`settings.${promise}.body`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
