import { fadesAt, HOUR_MS, MINUTE_MS, type PulseActivity } from '@hereabouts/contracts';
import { radius, spacing, Text, useTheme, type Tone } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/services/hooks';
import { formatDayAndTime, formatTime } from '../../core/text/time';
import type { Timeline } from './timelineFacts';

const CHART_HEIGHT = 56;
const LEAST_BAR_HEIGHT = 4;
/** A deadline further along the axis than this leaves no room for the label at its end. */
const CROWDED_FROM = 0.7;
const LABEL_WIDTH = 120;

interface ActivityChartProps {
  timeline: Timeline;
  activity: PulseActivity;
  lifetimeH: number;
  tone: Tone;
}

/** Messages over time, above a track of the time chosen and earned, with the deadline marked. */
export function ActivityChart({
  timeline,
  activity,
  lifetimeH,
  tone,
}: ActivityChartProps): ReactElement {
  const { t } = useTranslation('pulses');
  const { colors } = useTheme();
  const now = useNow(MINUTE_MS);
  const { createdAt, expiresAt } = timeline;
  const lifeMs = fadesAt(timeline) - createdAt;
  // A busy first hour earns the whole day, which would squeeze its bars into a corner.
  const spanMs = Math.min(expiresAt - createdAt, Math.max(2.5 * lifeMs, activity.bucketMs));
  const share = (ms: number): `${number}%` => `${Math.min(ms / spanMs, 1) * 100}%`;
  const tallest = Math.max(...activity.buckets, 3);
  const midway = lifeMs / spanMs < CROWDED_FROM && lifeMs / spanMs > 1 - CROWDED_FROM;
  const deadline = <AxisLabel time={createdAt + lifeMs} tone={tone} />;

  return (
    <View
      accessible
      role="img"
      aria-label={t('timeline.chart', {
        count: activity.messageCount,
        time: formatDayAndTime(createdAt, now),
      })}
      style={styles.chart}
    >
      {activity.messageCount > 0 && (
        <View style={styles.bars}>
          {activity.buckets.map((messages, index) => (
            <View key={index} style={{ width: share(activity.bucketMs) }}>
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max((messages / tallest) * CHART_HEIGHT, LEAST_BAR_HEIGHT),
                    backgroundColor: messages > 0 ? colors.accent : colors.line,
                  },
                ]}
              />
            </View>
          ))}
        </View>
      )}
      <View style={styles.track}>
        <View style={[styles.stretch, styles.earned, { backgroundColor: colors.accent }]} />
        <View
          style={[
            styles.stretch,
            { width: share(lifetimeH * HOUR_MS), backgroundColor: colors.accent },
          ]}
        />
        <View
          style={[
            styles.marker,
            { start: share(lifeMs), backgroundColor: colors[tone], borderColor: colors.surface },
          ]}
        />
      </View>
      <View style={styles.axis}>
        <AxisLabel time={createdAt} />
        {midway ? (
          <>
            <View style={[styles.underMarker, { start: share(lifeMs) }]}>{deadline}</View>
            <AxisLabel time={createdAt + spanMs} />
          </>
        ) : (
          deadline
        )}
      </View>
    </View>
  );
}

/** Larger or longer labels would collide. The rows beneath give the times at any size, with days. */
function AxisLabel({ time, tone = 'muted' }: { time: number; tone?: Tone }): ReactElement {
  return (
    <Text variant="meta" tone={tone} align="center" maxFontSizeMultiplier={1}>
      {formatTime(time)}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', height: CHART_HEIGHT, overflow: 'hidden' },
  bar: { width: '72%', borderRadius: 3 },
  track: { height: 22, justifyContent: 'center' },
  stretch: { position: 'absolute', height: 8, borderRadius: radius.pill },
  earned: { width: '100%', opacity: 0.38 },
  marker: {
    position: 'absolute',
    width: 8,
    height: 22,
    marginStart: -4,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  underMarker: { position: 'absolute', width: LABEL_WIDTH, marginStart: -LABEL_WIDTH / 2 },
});
