import { Banner, Button, Section, SwitchRow, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetRow } from '../settings/SheetRow';
import { useStayConnected } from './useStayConnected';

export function StayConnectedRow(): ReactElement {
  const { t } = useTranslation(['background', 'common']);
  const { isPossible, notifies, on = false, choose, ...battery } = useStayConnected();

  if (!isPossible) {
    return (
      <SheetRow icon="cellphone-lock" title={t('impossible.row')}>
        <Text>{t('impossible.body')}</Text>
      </SheetRow>
    );
  }
  return (
    <SheetRow
      icon="cellphone-wireless"
      title={t('title')}
      value={t(on && notifies ? 'common:on' : 'common:off')}
      footnote={t('footnote')}
    >
      <Section>
        <SwitchRow title={t('title')} subtitle={t('hint')} value={on} onValueChange={choose} />
      </Section>
      {on && !notifies && (
        <Banner
          role="status"
          tone="warning"
          icon="bell-off-outline"
          title={t('needsNotifications')}
        />
      )}
      {on && notifies && battery.isBatteryLimited && (
        <>
          <Banner
            role="status"
            tone="warning"
            icon="battery-alert-variant-outline"
            title={t('battery.title')}
            subtitle={t('battery.body')}
          />
          <Button label={t('battery.open')} onPress={battery.openBatterySettings} />
        </>
      )}
    </SheetRow>
  );
}
