import { deviceEndpoints, HOUR_MS, type DeviceSession } from '@hereabouts/contracts';
import { Button, ListRow, Screen, Section, Text } from '@hereabouts/design';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../core/services/hooks';
import { useServices } from '../core/services/services';
import { formatDay } from '../core/text/time';
import { ConfirmRequest } from '../core/ui/ConfirmRequest';
import { QueryState } from '../core/ui/QueryState';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { devicesQuery, nameOfDevice, refreshDevices } from '../settings/account/devices';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('account');
  const services = useServices();
  const query = useQuery(devicesQuery(services));
  const [chosen, setChosen] = useState<DeviceSession | 'others' | null>(null);
  const one = chosen === 'others' ? null : chosen;

  async function signOut(which: DeviceSession | 'others'): Promise<void> {
    if (which === 'others') await services.api.call(deviceEndpoints.signOutOthers);
    else await services.api.call(deviceEndpoints.signOut, { params: { id: which.id } });
    refreshDevices(services);
  }
  const confirmation = {
    confirmLabel: t('devices.signOut'),
    request: signOut,
    onClose: () => setChosen(null),
  };

  return (
    <Screen scroll header={<ScreenHeader title={t('devices.title')} />}>
      <QueryState query={query}>
        {([current, ...others]) => (
          <>
            <Section label={t('devices.current')}>
              {current && <DeviceRow device={{ ...current, deviceName: services.device.model }} />}
            </Section>
            {others.length === 0 ? (
              <Text variant="secondary" tone="muted">
                {t('devices.none')}
              </Text>
            ) : (
              <Section label={t('devices.others')} footnote={t('devices.footnote')}>
                {others.map(device => (
                  <DeviceRow key={device.id} device={device} onSignOut={() => setChosen(device)} />
                ))}
              </Section>
            )}
            {others.length > 1 && (
              <Button
                variant="secondaryDanger"
                label={t('devices.signOutAll')}
                onPress={() => setChosen('others')}
              />
            )}
          </>
        )}
      </QueryState>
      <ConfirmRequest
        {...confirmation}
        subject={one}
        title={t('devices.signOutTitle', { device: one ? nameOfDevice(one) : '' })}
        body={t('devices.signOutBody')}
      />
      <ConfirmRequest
        {...confirmation}
        subject={one ? null : chosen}
        title={t('devices.signOutAllTitle')}
        body={t('devices.signOutAllBody')}
      />
    </Screen>
  );
}

interface DeviceRowProps {
  device: DeviceSession;
  onSignOut?: () => void;
}

function DeviceRow({ device, onSignOut }: DeviceRowProps): ReactElement {
  const { t } = useTranslation('account');
  const now = useNow(HOUR_MS);
  const name = nameOfDevice(device);
  const day = formatDay(device.signedInAt, now);
  const used = !device.current && device.lastUsedAt && formatDay(device.lastUsedAt, now);
  return (
    <ListRow
      icon="cellphone"
      title={name}
      subtitle={used ? t('devices.used', { used, day }) : t('devices.signedIn', { day })}
      trailing={
        onSignOut && (
          <Button
            variant="secondaryDanger"
            size="small"
            label={t('devices.signOut')}
            aria-label={t('devices.signOutNamed', { device: name })}
            onPress={onSignOut}
          />
        )
      }
    />
  );
}
