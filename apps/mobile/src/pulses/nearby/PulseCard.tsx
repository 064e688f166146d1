import { barsAt, cleanLine, isBusy, MINUTE_MS, type NearbyPulse } from '@hereabouts/contracts';
import { Card, spacing, Tag, Text, useRoom, type Tone } from '@hereabouts/design';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConversation } from '../../chat/hooks';
import { useNow } from '../../core/services/hooks';
import { formatAgo } from '../../core/text/time';
import { Highlighted } from '../../core/ui/Highlighted';
import { t } from '../../i18n';
import { formatDistance } from '../distance';
import { CountdownRing } from '../life/LifeRing';
import { describeLife, stageName } from '../life/lifeWords';
import { useLife } from '../life/useLife';
import { useOpenPulse } from '../preview/PreviewProvider';
import { PulseFacts } from '../PulseFacts';
import { ActivityBars } from './ActivityBars';

/** The least width, at normal text size, at which the Joined tag leaves the title enough room. */
const TAG_BESIDE_TITLE_FROM = 375;

interface Status {
  text: string;
  tone: Tone;
  weight?: 'bold';
}

function activityStatus({ activity, lastActivityAt }: NearbyPulse, now: number): Status {
  if (isBusy(activity, now)) {
    return { text: t('pulses:nearby.filters.busy'), tone: 'accent', weight: 'bold' };
  }
  const text = activity ? formatAgo(lastActivityAt, now) : t('pulses:nearby.filters.new');
  return { text, tone: 'muted' };
}

interface PulseCardProps {
  pulse: NearbyPulse;
  /** What a search matched. */
  words?: string[];
}

export const PulseCard = memo(function PulseCard({ pulse, words }: PulseCardProps): ReactElement {
  const open = useOpenPulse();
  const now = useNow(MINUTE_MS);
  const { width, cramped } = useRoom();
  const narrow = width < TAG_BESIDE_TITLE_FROM;
  const joined = useConversation(pulse.id);
  const life = useLife(joined?.lifetime ?? pulse);
  const activity = activityStatus(pulse, now);
  const status: Status =
    life.stage === 'lively' ? activity : { text: stageName(life), tone: life.tone };
  const bars = barsAt(pulse.activity?.bars ?? [], Date.parse(pulse.lastActivityAt), now);
  const description = cleanLine(pulse.description ?? '');
  const joinedTag = joined && <Tag label={t('pulses:nearby.filters.joined')} />;
  const spoken = [
    pulse.title,
    formatDistance(pulse.distanceM),
    t('pulses:people', { count: pulse.participantCount }),
    activity.text,
    describeLife(life),
    joined && t('pulses:nearby.filters.joined'),
  ];

  return (
    <Card
      padding="md"
      onPress={() => open({ id: pulse.id, listed: pulse })}
      aria-label={spoken.filter(Boolean).join(', ')}
      style={styles.card}
    >
      {/* The key keeps a recycled card from animating out of another pulse's ring. */}
      <CountdownRing key={pulse.id} life={life} />
      <View style={styles.words}>
        <View style={styles.top}>
          <Highlighted words={words} variant="rowTitle" style={styles.words}>
            {pulse.title}
          </Highlighted>
          {!narrow && joinedTag}
          {!cramped && <ActivityBars bars={bars} />}
        </View>
        {description !== '' && (
          <Highlighted words={words} variant="secondary" tone="muted" numberOfLines={1}>
            {description}
          </Highlighted>
        )}
        <PulseFacts distanceM={pulse.distanceM} people={pulse.participantCount.toLocaleString()}>
          <Text variant="meta" tone={status.tone} weight={status.weight}>
            {status.text}
          </Text>
          {narrow && joinedTag}
        </PulseFacts>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
});
