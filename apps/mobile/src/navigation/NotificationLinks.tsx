import { closeOverlays } from '@hereabouts/design';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { z } from 'zod';
import { parseJson } from '../api/parseJson';
import { useServices } from '../core/services/services';

const linkSchema = z.object({ name: z.string(), params: z.looseObject({}).optional() });

/** Opens the screen that a pressed notification names with `notificationLink`. */
export function NotificationLinks(): null {
  const { device } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      device.notifications.onPress(data => {
        const link = parseJson(data.link ?? '', linkSchema);
        if (!link) return;
        closeOverlays();
        navigation.dispatch(CommonActions.navigate(link.name, link.params));
      }),
    [device, navigation]
  );
  return null;
}
