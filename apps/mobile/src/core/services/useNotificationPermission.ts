import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { PermissionState } from '../../native/device';
import { permissionKey } from './askToNotify';
import { useServices } from './services';

interface NotificationPermission {
  /** Checked again on every return, such as from the phone's settings. */
  state: PermissionState | undefined;
  request: () => Promise<PermissionState>;
}

export function useNotificationPermission(): NotificationPermission {
  const { device, queryClient } = useServices();
  const { data: state } = useQuery({
    queryKey: permissionKey,
    queryFn: () => device.notifications.checkPermission(),
    enabled: useIsFocused(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function request(): Promise<PermissionState> {
    const answer = await device.notifications.requestPermission();
    queryClient.setQueryData(permissionKey, answer);
    return answer;
  }

  return { state, request };
}
