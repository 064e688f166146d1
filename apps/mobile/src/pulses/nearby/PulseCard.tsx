import { cleanLine, type NearbyPulse } from '@hereabouts/contracts';
import { Card, spacing, Tag, Text } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConversation } from '../../chat/hooks';
import { formatDistance } from '../distance';
import { CountdownRing } from '../life/LifeRing';
import { describeLife } from '../life/lifeWords';
import { isCountingDown, useLife } from '../life/useLife';
import { PulseFacts } from './PulseFacts';

interface PulseCardProps {
  pulse: NearbyPulse;
  onPreview: (pulse: NearbyPulse) => void;
}

export const PulseCard = memo(function PulseCard({
  pulse,
  onPreview,
}: PulseCardProps): ReactElement {
  const { t } = useTranslation('pulses');
  const navigation = useNavigation();
  const joined = useConversation(pulse.id);
  const life = useLife(joined?.lifetime ?? pulse);
  const detail = isCountingDown(life) ? cleanLine(pulse.description ?? '') : describeLife(life);
  const spoken = [
    pulse.title,
    formatDistance(pulse.distanceM),
    t('people', { count: pulse.participantCount }),
    describeLife(life),
    joined && t('nearby.joined'),
  ];

  function open(): void {
    if (joined) navigation.navigate('Conversation', { conversationId: pulse.id });
    else onPreview(pulse);
  }

  return (
    <Card onPress={open} aria-label={spoken.filter(Boolean).join(', ')} style={styles.card}>
      {/* The key keeps a recycled card from animating out of another pulse's ring. */}
      <CountdownRing key={pulse.id} life={life} />
      <View style={styles.words}>
        <Text variant="rowTitle">{pulse.title}</Text>
        {detail !== '' && (
          <Text variant="secondary" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        )}
        <PulseFacts pulse={pulse} people={pulse.participantCount.toLocaleString()}>
          {joined && <Tag label={t('nearby.joined')} style={styles.joined} />}
        </PulseFacts>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.md },
  words: { flex: 1 },
  joined: { marginStart: 'auto' },
});
