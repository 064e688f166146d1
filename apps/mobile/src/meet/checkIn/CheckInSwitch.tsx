import { MINUTE_MS } from '@hereabouts/contracts';
import { SwitchRow } from '@hereabouts/design';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { showError } from '../../core/feedback/toast';
import { useNow, usePreferences } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { useNotificationPermission } from '../../core/services/useNotificationPermission';
import { formatDayAndTime } from '../../core/text/time';
import { checkInsQuery, checkInTime, setCheckIn, type CheckIn } from './checkIns';

interface CheckInSwitchProps extends CheckIn {
  style?: StyleProp<ViewStyle>;
}

export function CheckInSwitch({ style, ...checkIn }: CheckInSwitchProps): ReactElement {
  const { t } = useTranslation('meet');
  const services = useServices();
  const time = formatDayAndTime(checkInTime(checkIn.plan), useNow(MINUTE_MS));
  const { data: checkIns = [] } = useQuery(checkInsQuery(services));
  const wanted = checkIns.some(({ plan }) => plan.id === checkIn.plan.id);
  const permission = useNotificationPermission();
  const canNotify = usePreferences().notifications && (permission.state ?? 'granted') === 'granted';

  async function change(toWanted: boolean): Promise<void> {
    if (toWanted) await permission.request();
    await setCheckIn(services, checkIn, toWanted);
  }

  return (
    <SwitchRow
      icon="shield-check-outline"
      title={t('checkIn.offer')}
      subtitle={t(wanted && !canNotify ? 'checkIn.onlyInApp' : 'checkIn.offerBody', { time })}
      value={wanted}
      onValueChange={toWanted => void change(toWanted).catch(showError)}
      style={style}
    />
  );
}
