import { limits, MINUTE_MS, type NearbyPulse, type PlaceAnswer } from '@hereabouts/contracts';
import { Card, Icon, spacing, Tag, Text, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/services/hooks';
import { isolate } from '../../core/text/isolate';
import { formatAgo } from '../../core/text/time';
import { Highlighted } from '../../core/ui/Highlighted';
import { formatDistance } from '../../pulses/distance';
import { LifeRing } from '../../pulses/life/LifeRing';
import { useLife } from '../../pulses/life/useLife';
import { useOpenPulse } from '../../pulses/preview/PreviewProvider';

/** So that a line wraps between facts, and never inside "2 min ago". */
const unbroken = (fact: string): string => fact.replaceAll(' ', '\u00A0');

interface AnswerCardProps {
  answer: PlaceAnswer;
  pulse: NearbyPulse;
  words: string[];
}

export function AnswerCard({
  answer: { message, tip },
  pulse,
  words,
}: AnswerCardProps): ReactElement {
  const { t } = useTranslation(['search', 'board']);
  const { colors } = useTheme();
  const open = useOpenPulse();
  const now = useNow(MINUTE_MS);
  const life = useLife(pulse);
  const text = message.text ?? '';
  const question = message.quote?.text;
  const isConfirmed = tip !== undefined && Date.parse(tip.fadesAt) > now;
  const [reaction] = [...(message.reactions ?? [])].sort((a, b) => b.count - a.count);
  const facts = [
    formatDistance(pulse.distanceM),
    !isConfirmed && formatAgo(message.createdAt, now),
    reaction && `${reaction.emoji} ${reaction.count.toLocaleString()}`,
  ];

  return (
    <Card
      padding="md"
      onPress={() => open({ id: pulse.id, listed: pulse, seq: message.seq })}
      style={styles.card}
    >
      {isConfirmed && (
        <View style={[styles.line, styles.wrapping]}>
          <Tag
            tone="success"
            label={`✓ ${t('board:tip.confirmed', { count: tip.confirmations })}`}
          />
          <Text variant="meta" tone="muted">
            {formatAgo(Date.parse(tip.fadesAt) - limits.tip.lastsMs, now)}
          </Text>
        </View>
      )}
      {question !== undefined && (
        <View style={[styles.question, { borderColor: colors.line }]}>
          <Highlighted
            userText={question}
            words={words}
            variant="secondary"
            tone="muted"
            numberOfLines={2}
          >
            {question}
          </Highlighted>
        </View>
      )}
      <Highlighted userText={text} words={words} numberOfLines={4}>
        {text}
      </Highlighted>
      <View style={styles.line}>
        <LifeRing life={life} size={16} />
        <Text variant="meta" tone="muted" style={styles.source}>
          {[isolate(pulse.title), ...facts.flatMap(fact => (fact ? unbroken(fact) : []))].join(
            ' · '
          )}
        </Text>
        <Icon name="chevron-right" size={18} tone="muted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, marginBottom: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  question: { borderStartWidth: 3, paddingStart: spacing.sm },
  source: { flex: 1 },
});
