import { t } from '../i18n';

/** "150 m" or "1.25 km". A distance that was rounded to nothing is "Here". */
export function formatDistance(metres: number): string {
  if (metres === 0) return t('pulses:distance.here');
  return metres < 1000
    ? t('pulses:distance.metres', { metres })
    : t('pulses:distance.kilometres', { kilometres: metres / 1000 });
}
