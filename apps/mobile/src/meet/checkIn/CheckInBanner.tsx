import { MINUTE_MS } from '@hereabouts/contracts';
import { Banner } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { checkInsQuery, checkInTime, isForgotten } from './checkIns';

interface CheckInBannerProps {
  /** Without one it stands above the list in Chats, for any conversation. */
  conversationId?: string;
}

/** A check-in that is due waits here until it is answered, in case its notification was missed. */
export function CheckInBanner({ conversationId }: CheckInBannerProps): ReactElement | null {
  const { t } = useTranslation('meet');
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { data: checkIns = [] } = useQuery(checkInsQuery(useServices()));
  const due = checkIns
    .filter(checkIn => !conversationId || checkIn.conversationId === conversationId)
    .filter(checkIn => !isForgotten(checkIn, now))
    .find(({ plan }) => plan.confirmed && now >= checkInTime(plan));
  if (!due) return null;
  return (
    <Banner
      pinned
      tone="accent"
      icon="shield-check-outline"
      title={t('checkIn.title')}
      subtitle={t('checkIn.asked')}
      onPress={() => navigation.navigate('CheckIn', { planId: due.plan.id })}
    />
  );
}
