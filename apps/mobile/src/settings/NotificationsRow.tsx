import { Banner, Button, Section, SwitchRow } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { usePreferences } from '../core/services/hooks';
import { useServices } from '../core/services/services';
import { useNotificationPermission } from '../core/services/useNotificationPermission';
import { useOpenSettings } from '../core/services/useOpenSettings';
import { SheetRow } from './SheetRow';

/** Notifications are on when both the phone and the member's own switch allow them. */
export function NotificationsRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { device, preferences } = useServices();
  const openSettings = useOpenSettings();
  const { state: permission, request } = useNotificationPermission();
  const on = usePreferences().notifications && permission === 'granted';

  const toggle = useMutation({
    async mutationFn(notifications: boolean) {
      preferences.setState({ notifications });
      if (!notifications) return device.notifications.cancelAll();
      await request();
    },
    meta: { inlineError: true },
  });

  return (
    <SheetRow
      icon="bell-outline"
      title={t('notifications.title')}
      value={permission && t(on ? 'common:on' : 'common:off')}
      footnote={t('notifications.footnote')}
    >
      <Section>
        <SwitchRow
          title={t('notifications.switch')}
          subtitle={t('notifications.hint')}
          value={on}
          onValueChange={next => toggle.mutate(next)}
        />
      </Section>
      <ErrorBanner error={toggle.error} />
      {permission === 'denied' && (
        <>
          <Banner
            role="status"
            tone="warning"
            icon="bell-off-outline"
            title={t('notifications.denied')}
          />
          <Button label={t('common:openSettings')} onPress={openSettings} />
        </>
      )}
    </SheetRow>
  );
}
