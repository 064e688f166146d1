import {
  afterActivity,
  fadesAt,
  HOUR_MS,
  limits,
  type LifeFacts,
  type Lifetime,
} from '@hereabouts/contracts';
import type { IconName } from '@hereabouts/design';
import { formatDayAndTime, formatDuration } from '../../core/text/time';
import { t } from '../../i18n';
import { stageName } from '../life/lifeWords';
import type { Life } from '../life/useLife';

/** A pulse's times in epoch milliseconds, with the deadline that binds. */
export interface Timeline extends LifeFacts {
  cause: Lifetime['cause'];
}

export interface Milestone {
  icon: IconName;
  label: string;
  value: string;
  /** Whether this is the deadline that fades the pulse, or did. */
  binds: boolean;
}

export function timelineOf(createdAt: string, lifetime: Lifetime): Timeline {
  return {
    cause: lifetime.cause,
    createdAt: Date.parse(createdAt),
    expiresAt: Date.parse(lifetime.expiresAt),
    lastActivityAt: Date.parse(lifetime.lastActivityAt),
    endedAt: lifetime.cause === 'ended' ? Date.parse(lifetime.fadesAt) : null,
    fadesWhenQuiet: true,
  };
}

function isSilent({ createdAt, lastActivityAt }: Timeline): boolean {
  return lastActivityAt === createdAt;
}

export function headingOf(timeline: Timeline, life: Life): string {
  return life.stage === 'lively' && isSilent(timeline) ? t('pulses:stage.new') : stageName(life);
}

/** Where the pulse stands, and what one more message would do. */
export function summarize(timeline: Timeline, stage: Life['stage'], now: number): string {
  const { cause, expiresAt, lastActivityAt } = timeline;
  if (stage === 'faded') return t(`pulses:reason.${cause}`);
  if (cause === 'limit') return t('pulses:timeline.atLimit');
  const deadline = formatDayAndTime(fadesAt(timeline), now);
  if (stage === 'unsure') return t('pulses:timeline.unsure', { time: deadline });

  const lately = stage === 'lively' ? 'lastMessage' : 'quietSince';
  const activity = t(`pulses:timeline.${isSilent(timeline) ? 'silent' : lately}`, {
    time: formatDayAndTime(lastActivityAt, now),
  });
  const withOneMore = formatDayAndTime(fadesAt(afterActivity(timeline, now)), now);
  const sentences: string[] = [activity];
  if (withOneMore !== deadline) sentences.push(t('pulses:timeline.oneMore', { time: withOneMore }));
  if (expiresAt > fadesAt(timeline))
    sentences.push(t('pulses:timeline.quietFirst', { time: formatDayAndTime(expiresAt, now) }));
  return sentences.join(' ');
}

export function milestonesOf(
  { cause, createdAt, expiresAt, lastActivityAt, endedAt }: Timeline,
  { lifetimeH, messageCount }: { lifetimeH: number; messageCount: number },
  now: number
): Milestone[] {
  const chosenUntil = createdAt + lifetimeH * HOUR_MS;
  const earnedMs = expiresAt - chosenUntil;
  // The deadline is live and the count is not, so the count may lag behind what was earned.
  const count = Math.max(messageCount, Math.ceil(earnedMs / limits.fading.extensionMs));
  const until = (moment: number): string =>
    t('pulses:timeline.until', { time: formatDayAndTime(moment, now) });

  const milestones: Milestone[] = [
    {
      icon: 'timer-sand',
      label: t('pulses:timeline.chosen', { time: formatDuration(lifetimeH * HOUR_MS) }),
      value: until(chosenUntil),
      binds: cause === 'expiry' && earnedMs === 0,
    },
    {
      icon: 'plus-circle-outline',
      label: t('pulses:timeline.earned', { count, time: formatDuration(earnedMs) }),
      value: earnedMs > 0 ? until(expiresAt) : t('pulses:timeline.noneYet'),
      binds: cause === 'expiry' && earnedMs > 0,
    },
    {
      icon: 'weather-night',
      label: t('pulses:timeline.quiet'),
      value: formatDayAndTime(lastActivityAt + limits.fading.quietMs, now),
      binds: cause === 'quiet',
    },
    {
      icon: 'flag-checkered',
      label: t('pulses:timeline.limit'),
      value: formatDayAndTime(createdAt + limits.fading.maxAgeMs, now),
      binds: cause === 'limit',
    },
  ];
  if (endedAt !== null) {
    const [label, value] = [t('pulses:banner.ended'), formatDayAndTime(endedAt, now)];
    milestones.push({ icon: 'stop-circle-outline', label, value, binds: true });
  }
  return milestones;
}
