import { Banner, Button, Section, SwitchRow } from '@hereabouts/design';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { usePreferences } from '../core/services/hooks';
import { useServices } from '../core/services/services';
import { useOpenSettings } from '../core/services/useOpenSettings';
import { SheetRow } from './SheetRow';

const PERMISSION_KEY = ['permissions', 'notifications'];

/** Notifications are on when both the phone and the member's own switch allow them. */
export function NotificationsRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { device, preferences, queryClient } = useServices();
  const openSettings = useOpenSettings();
  // Checked again on coming back, whether from another screen or from the phone's settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => device.notifications.checkPermission(),
    enabled: useIsFocused(),
    networkMode: 'always',
    staleTime: 0,
  });
  const on = usePreferences().notifications && permission === 'granted';

  const toggle = useMutation({
    async mutationFn(notifications: boolean) {
      preferences.setState({ notifications });
      if (!notifications) return device.notifications.cancelAll();
      queryClient.setQueryData(PERMISSION_KEY, await device.notifications.requestPermission());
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
