import { deviceEndpoints, type DeviceSession, type SignInNotice } from '@hereabouts/contracts';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { Services } from '../../core/services/services';
import { t } from '../../i18n';

const KEY = 'devices';

export function devicesQuery({ api }: Services): UseQueryOptions<DeviceSession[]> {
  return {
    queryKey: [KEY, 'list'],
    queryFn: async ({ signal }) => (await api.call(deviceEndpoints.list, {}, { signal })).items,
    meta: { live: true },
  };
}

export function noticesQuery({ api }: Services): UseQueryOptions<SignInNotice[]> {
  return {
    queryKey: [KEY, 'notices'],
    queryFn: async ({ signal }) => (await api.call(deviceEndpoints.notices, {}, { signal })).items,
    meta: { live: true },
  };
}

/** Fetches both again. It is not awaited, since offline it would wait for the network. */
export function refreshDevices({ queryClient }: Services): void {
  void queryClient.invalidateQueries({ queryKey: [KEY] });
}

export function nameOfDevice({ deviceName }: SignInNotice): string {
  return deviceName ?? t('account:devices.unnamed');
}
