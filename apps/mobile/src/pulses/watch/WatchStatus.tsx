import type { NearbyPulse, Position } from '@hereabouts/contracts';
import { Banner, spacing } from '@hereabouts/design';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showError } from '../../core/feedback/toast';
import { useForeground } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { useOpenPulse } from '../preview/PreviewProvider';
import { isAt, updateWatch, useWatch, useWatchNews } from './watch';
import { WatchBanner } from './WatchBanner';

const MOST_SHOWN = 2;

interface WatchStatusProps {
  position?: Position;
  /** A `WatchOffer` is on screen too, and speaks for a watch of this very spot. */
  besideOffer: boolean;
}

/** Above the nearby list, which lacks what started at the watched spot if I am somewhere else. */
export function WatchStatus({ position, besideOffer }: WatchStatusProps): ReactNode {
  const { t } = useTranslation('watch');
  const open = useOpenPulse();
  const watch = useWatch();
  const news = useWatchNews();
  useSeeing(news);

  if (!watch || (news.length === 0 && besideOffer && isAt(watch, position))) return null;
  return (
    <View style={styles.status}>
      {news.slice(0, MOST_SHOWN).map(({ id, title }) => (
        <Banner
          key={id}
          icon="bell-ring-outline"
          title={t('started')}
          subtitle={title}
          onPress={() => open({ id })}
        />
      ))}
      {news.length === 0 && <WatchBanner watch={watch} position={position} />}
    </View>
  );
}

/** News stays for as long as the calling screen is in view, and counts as seen after that. */
function useSeeing(news: NearbyPulse[]): void {
  const services = useServices();
  const focused = useIsFocused();
  const inView = useForeground() && focused;
  const markSeen = useEffectEvent(() => {
    if (news.length === 0) return;
    const seenAt = Math.max(...news.map(pulse => Date.parse(pulse.createdAt)));
    updateWatch(services, { seenAt }).catch(showError);
  });
  useEffect(() => (inView ? () => markSeen() : undefined), [inView]);
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
