import { limits, MINUTE_MS, type Tip } from '@hereabouts/contracts';
import { Icon, Ring, Text, type Tone } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { NOTICE_MARK_SIZE, NoticeCard } from '../../chat/NoticeCard';
import { useNow } from '../../core/services/hooks';
import { formatAgo, formatDuration } from '../../core/text/time';
import { t } from '../../i18n';

const { lastsMs, dimsMs } = limits.tip;

interface TipCardProps {
  tip: Tip;
  onOpen?: () => void;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A tip in its ring, which holds the number of confirmations and empties over the hour. */
export function TipCard({ tip, ...card }: TipCardProps): ReactElement {
  const now = useNow(MINUTE_MS);
  const { confirmations: count } = tip;
  const msLeft = Date.parse(tip.fadesAt) - now;
  const dimmed = msLeft <= dimsMs;
  const freshTone = count > 0 ? 'success' : 'muted';
  const tone = dimmed ? 'warning' : freshTone;
  const { lead, leadTone, rest } = factsOf(tip, now);
  return (
    <NoticeCard
      {...card}
      message={tip.message}
      dimmed={dimmed}
      mark={
        <Ring progress={Math.min(msLeft / lastsMs, 1)} tone={tone} size={NOTICE_MARK_SIZE}>
          {count > 0 ? (
            <Text aria-hidden variant="caption" weight="bold" tone={tone} maxFontSizeMultiplier={1}>
              {count < 1000
                ? count
                : t('board:tip.thousands', { amount: Math.floor(count / 1000) })}
            </Text>
          ) : (
            <Icon name="lightbulb-outline" size={16} tone={tone} />
          )}
        </Ring>
      }
      facts={
        <Text variant="meta" tone="muted">
          <Text variant="meta" tone={leadTone}>
            {lead}
          </Text>
          {` · ${rest}`}
        </Text>
      }
    />
  );
}

function factsOf(
  { confirmations: count, fadesAt, myAnswer, message }: Tip,
  now: number
): { lead: string; leadTone: Tone; rest: string } {
  const msLeft = Date.parse(fadesAt) - now;
  const confirmed = t('board:tip.confirmed', { count });
  if (msLeft <= dimsMs) {
    const time = formatDuration(Math.max(msLeft, MINUTE_MS));
    return { lead: t('board:tip.fadesIn', { time }), leadTone: 'warning', rest: confirmed };
  }
  if (myAnswer?.stillTrue === false)
    return { lead: t('board:tip.youDoubted'), leadTone: 'warning', rest: confirmed };
  const rest = formatAgo(Date.parse(fadesAt) - lastsMs, now);
  return myAnswer && !message.mine && count > 0
    ? { lead: t('board:tip.youConfirmed', { count: count - 1 }), leadTone: 'success', rest }
    : { lead: confirmed, leadTone: 'muted', rest };
}
