import { MINUTE_MS } from '@hereabouts/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SlotProps } from '../../chat/extension';
import { useNow } from '../../core/services/hooks';
import { formatDayAndTime } from '../../core/text/time';
import { LifetimeBanner, type BannerWords } from '../life/LifetimeBanner';
import { describeLife, formatTimeLeft } from '../life/lifeWords';
import { lifetimeOf, type Life } from '../life/useLife';
import { TimelineSheet } from '../timeline/TimelineSheet';
import { TimeGained } from './TimeGained';

export function PulseBanner(slot: SlotProps): ReactElement {
  const { t } = useTranslation('pulses');
  const [timelineShown, setTimelineShown] = useState(false);
  const now = useNow(MINUTE_MS);
  const lifetime = lifetimeOf(slot.conversation);

  function describe(life: Life): BannerWords {
    if (lifetime.cause === 'limit') {
      const title = t('banner.limit', { time: formatDayAndTime(lifetime.fadesAt, now) });
      return { title, subtitle: describeLife(life) };
    }
    const fadesIn = t('banner.goingQuiet', { time: formatTimeLeft(life) });
    return {
      title: life.stage === 'goingQuiet' ? fadesIn : describeLife(life),
      subtitle: t(life.stage === 'lively' ? 'banner.keepsGoing' : 'banner.unless'),
    };
  }

  return (
    <View>
      <LifetimeBanner
        lifetime={lifetime}
        describe={describe}
        endedTitle={t('banner.ended')}
        onPress={() => setTimelineShown(true)}
      />
      <TimeGained conversationId={slot.conversation.id} />
      <TimelineSheet {...slot} visible={timelineShown} onClose={() => setTimelineShown(false)} />
    </View>
  );
}
