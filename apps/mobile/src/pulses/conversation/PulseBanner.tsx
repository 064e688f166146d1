import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isClosed } from '../../chat/conversationFacts';
import type { SlotProps } from '../../chat/extension';
import { BoardStrip } from '../board/BoardStrip';
import { ReportedMessages } from '../hosts/reported/ReportedMessages';
import { LifetimeBanner, type BannerWords } from '../life/LifetimeBanner';
import { formatTimeLeft } from '../life/lifeWords';
import { lifetimeOf, type Life } from '../life/useLife';
import { TimelineSheet } from '../timeline/TimelineSheet';
import { TimeGained } from './TimeGained';

export function PulseBanner(slot: SlotProps): ReactElement {
  const { t } = useTranslation('pulses');
  const [timelineShown, setTimelineShown] = useState(false);
  const lifetime = lifetimeOf(slot.conversation);

  function describe(life: Life): BannerWords {
    const time = formatTimeLeft(life);
    // Whether its lifetime or the quiet hours come first, a message puts it off.
    return lifetime.cause === 'limit'
      ? { title: t('banner.endsIn', { time }), subtitle: t('banner.limit') }
      : { title: t('banner.fadesIn', { time }), subtitle: t('banner.unless') };
  }

  return (
    <View>
      <LifetimeBanner
        lifetime={lifetime}
        describe={describe}
        endedTitle={t('banner.ended')}
        onPress={() => setTimelineShown(true)}
      />
      {!isClosed(slot.conversation) && <BoardStrip conversation={slot.conversation} />}
      <ReportedMessages conversation={slot.conversation} />
      <TimeGained conversationId={slot.conversation.id} cause={lifetime.cause} />
      <TimelineSheet {...slot} visible={timelineShown} onClose={() => setTimelineShown(false)} />
    </View>
  );
}
