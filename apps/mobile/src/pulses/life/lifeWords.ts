import { HOUR_MS, MINUTE_MS } from '@hereabouts/contracts';
import { formatCountdown, formatDuration } from '../../core/text/time';
import { t } from '../../i18n';
import { isCountingDown, type Life } from './useLife';

/** "1 h 54 min", or "4:07" in the last minutes. */
export function formatTimeLeft({ stage, msLeft }: Life): string {
  return stage === 'lastMinutes' ? formatCountdown(msLeft) : formatDuration(msLeft);
}

/** "2h", "18m" or "4:07": what fits inside a ring. */
export function formatTimeLeftShort({ stage, msLeft }: Life): string {
  if (stage === 'lastMinutes') return formatCountdown(msLeft);
  return msLeft < HOUR_MS
    ? t('pulses:life.short.minutes', { amount: msLeft / MINUTE_MS })
    : t('pulses:life.short.hours', { amount: Math.round(msLeft / HOUR_MS) });
}

export function stageName({ stage, cause }: Life): string {
  if (cause === 'ended') return t('pulses:stage.ended');
  // Near its 24-hour limit a pulse may be as busy as ever.
  if (cause === 'limit' && stage === 'goingQuiet') return t('pulses:stage.endingSoon');
  return t(`pulses:stage.${stage}`);
}

/** "Going quiet · 18 min left", or "Faded". Never "Lively", which an empty pulse would be too. */
export function describeLife(life: Life): string {
  if (life.stage === 'lively') return t('pulses:life.timeLeft', { time: formatTimeLeft(life) });
  const stage = stageName(life);
  return isCountingDown(life)
    ? t('pulses:life.left', { stage, time: formatTimeLeft(life) })
    : stage;
}
