import { t } from '../i18n';
import { startWatching } from '../pulses/watch/start';
import { useWatchNews } from '../pulses/watch/watch';
import type { AppFeature } from './AppFeature';

function useNewsDot(): string | undefined {
  return useWatchNews().length > 0 ? t('watch:tabNews') : undefined;
}

export const watchFeature: AppFeature = {
  start: startWatching,
  tabDots: { Nearby: useNewsDot },
};
