import { useMutation, useQuery } from '@tanstack/react-query';
import { usePreferences } from '../core/services/hooks';
import { useServices } from '../core/services/services';
import { useNotificationPermission } from '../core/services/useNotificationPermission';

interface StayConnected {
  isPossible: boolean;
  /** Without notifications there is nothing to stay connected for. */
  notifies: boolean;
  /** Undefined until the member has chosen. */
  on: boolean | undefined;
  choose: (on: boolean) => void;
  /** Checked again on every return, such as from the phone's settings. */
  isBatteryLimited: boolean;
  openBatterySettings: () => void;
}

export function useStayConnected(): StayConnected {
  const { device, preferences } = useServices();
  const { notifications, stayConnected: on } = usePreferences();
  const permission = useNotificationPermission();
  const { data: isBatteryLimited = false } = useQuery({
    queryKey: ['batteryLimited'],
    queryFn: () => device.stayConnected?.isBatteryLimited() ?? false,
    networkMode: 'always',
    staleTime: 0,
  });
  const open = useMutation({ mutationFn: async () => device.stayConnected?.openBatterySettings() });
  return {
    on,
    isBatteryLimited,
    isPossible: device.stayConnected !== null,
    notifies: notifications && permission.state === 'granted',
    choose: stayConnected => preferences.setState({ stayConnected }),
    openBatterySettings: () => open.mutate(),
  };
}
