import { MINUTE_MS, type Position } from '@hereabouts/contracts';
import { Banner, Button } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../core/feedback/toast';
import { useNow } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { formatDayAndTime } from '../../core/text/time';
import { endWatch, isAt, type Watch } from './watch';

interface WatchBannerProps {
  watch: Watch;
  position?: Position;
  /** Also says when watching works, and who knows the spot. */
  explained?: boolean;
}

export function WatchBanner({ watch, position, explained }: WatchBannerProps): ReactElement {
  const { t } = useTranslation('watch');
  const services = useServices();
  const time = formatDayAndTime(watch.until, useNow(MINUTE_MS));
  return (
    <Banner
      tone="muted"
      icon="bell-check-outline"
      title={t(isAt(watch, position) ? 'watchingHere' : 'watching')}
      subtitle={t(explained ? 'how' : 'until', { time })}
      trailing={
        <Button
          size="small"
          variant="ghost"
          label={t('stop')}
          aria-label={t('stopWatching')}
          onPress={() => void endWatch(services).catch(showError)}
        />
      }
    />
  );
}
