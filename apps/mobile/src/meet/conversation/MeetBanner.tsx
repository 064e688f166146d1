import { isUpcoming, limits, MINUTE_MS } from '@hereabouts/contracts';
import { spacing } from '@hereabouts/design';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isClosed } from '../../chat/conversationFacts';
import type { ConversationProps } from '../../chat/extension';
import { useNow } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { formatTimeLeft } from '../../pulses/life/lifeWords';
import { LifetimeBanner } from '../../pulses/life/LifetimeBanner';
import { lifetimeOf } from '../../pulses/life/useLife';
import { CheckInBanner } from '../checkIn/CheckInBanner';
import { acceptedNotificationId } from '../notifications';
import { PlanPanel } from '../plan/PlanPanel';
import { useExplain } from './AboutSheet';
import { useMeetChat, usePlan } from './meetChat';

export function MeetSubtitle({ conversation: { id, peer } }: ConversationProps): string | null {
  const { t } = useTranslation('meet');
  const chat = useMeetChat(id).data;
  if (!chat || peer?.kind === 'deleted') return null;
  if (!chat.card) return t('chat.inPulse');
  if (chat.met) return t('chat.nearby');
  return chat.newHere === undefined ? null : t(chat.newHere ? 'card.newHere' : 'card.established');
}

export function MeetEndedPreview({
  conversation,
  text,
}: ConversationProps & { text: string }): string {
  const { t } = useTranslation('meet');
  return useMeetChat(conversation.id).data?.kept ? t('closing.kept.title') : text;
}

/** The plan and a check-in that is due, above a meet chat or the direct chat that it led to. */
export function PlanBanner({
  conversation,
  children,
}: PropsWithChildren<ConversationProps>): ReactElement {
  const plan = usePlan(conversation.id);
  const stands = plan && (plan.confirmed || !isClosed(conversation));
  return (
    <View style={styles.banners}>
      {children}
      <CheckInBanner conversationId={conversation.id} />
      {stands && <PlanPanel conversation={conversation} plan={plan} />}
    </View>
  );
}

export function MeetBanner({ conversation }: ConversationProps): ReactElement {
  const { id } = conversation;
  const { t } = useTranslation('meet');
  const { device } = useServices();
  const explain = useExplain();
  const kept = useMeetChat(id).data?.kept;
  const plan = usePlan(id);
  const now = useNow(MINUTE_MS);
  const isHeldOpen = plan?.confirmed && isUpcoming(plan, now);

  useEffect(() => void device.notifications.cancel(acceptedNotificationId(id)), [device, id]);

  return (
    <PlanBanner conversation={conversation}>
      {!isHeldOpen && (
        <LifetimeBanner
          lifetime={lifetimeOf(conversation)}
          fullMs={limits.meet.chatMs}
          endedTitle={t(kept ? 'keep.moved' : 'closing.ended.title')}
          describe={life => ({
            title: t('chat.fades', { time: formatTimeLeft(life) }),
            subtitle: t('chat.unless'),
          })}
          onPress={explain}
        />
      )}
    </PlanBanner>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});
