import { deletesAt, MINUTE_MS, type Lifetime } from '@hereabouts/contracts';
import { Banner } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useTimeLeft } from '../../core/services/hooks';
import { formatDayAndTime, formatDuration } from '../../core/text/time';
import { LifeRing } from './LifeRing';
import { useLife, type Life } from './useLife';

export interface BannerWords {
  title: string;
  subtitle: string;
}

interface LifetimeBannerProps {
  lifetime: Lifetime;
  /** The words while it counts down. */
  describe: (life: Life) => BannerWords;
  /** The title once somebody has ended it. */
  endedTitle: string;
  /** The time left at which the ring is whole. */
  fullMs?: number;
  onPress?: () => void;
}

/** The countdown above a conversation that fades: first to its fading, then to its deletion. */
export function LifetimeBanner({
  lifetime,
  describe,
  endedTitle,
  fullMs,
  onPress,
}: LifetimeBannerProps): ReactElement {
  const { t } = useTranslation('pulses');
  const now = useNow(MINUTE_MS);
  const life = useLife(lifetime);
  const untilDeleted = useTimeLeft(deletesAt(Date.parse(lifetime.fadesAt)));

  function words(): BannerWords {
    if (life.stage === 'unsure') return { title: t('stage.unsure'), subtitle: t('life.unsure') };
    if (life.stage !== 'faded') return describe(life);
    const fadedTitle = t('life.fadedAt', { time: formatDayAndTime(lifetime.fadesAt, now) });
    return {
      title: lifetime.state === 'ended' ? endedTitle : fadedTitle,
      subtitle: t('life.deletedIn', { time: formatDuration(untilDeleted) }),
    };
  }

  return (
    <Banner
      {...words()}
      pinned
      oneLine
      tone={life.tone}
      leading={<LifeRing life={life} size={20} fullMs={fullMs} />}
      onPress={onPress}
    />
  );
}
