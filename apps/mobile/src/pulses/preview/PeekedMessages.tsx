import { MINUTE_MS, type Message, type Peek } from '@hereabouts/contracts';
import { SkeletonRows, spacing, Text, useIdentityColors } from '@hereabouts/design';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChatExtensions } from '../../chat/extension';
import { HostBadge } from '../../chat/HostBadge';
import { withoutPiledMarks } from '../../chat/messages/folding';
import { PinCard } from '../../chat/pins/PinCard';
import { senderName, summarize } from '../../chat/wording';
import { useNow } from '../../core/services/hooks';
import { formatAgo } from '../../core/text/time';
import { personSeed } from '../../people/person';
import { PersonAvatar } from '../../people/PersonAvatar';
import { TipCard } from '../tips/TipCard';

/** The pins, tips and last messages in a preview. A failure is shown beside Join instead. */
export function PeekedMessages({ peek }: { peek: UseQueryResult<Peek> }): ReactElement | null {
  const { t } = useTranslation(['pulses', 'common']);
  if (peek.isLoading) return <SkeletonRows count={2} label={t('common:loading')} />;
  if (!peek.data) return peek.isPaused ? <Note text={t('preview.offline')} /> : null;

  const { pins, tips, items } = peek.data;
  if (items.length === 0) return <Note text={t('preview.silent')} />;
  return (
    <>
      {pins.length + tips.length > 0 && <Heading text={t('preview.goodToKnow')} />}
      {pins.map(pin => (
        <PinCard key={pin.message.id} pin={pin} />
      ))}
      {tips.map(tip => (
        <TipCard key={tip.message.id} tip={tip} />
      ))}
      <Heading text={t('preview.latest')} />
      {items.map(message => <Line key={message.id} message={message} />).reverse()}
    </>
  );
}

function Heading({ text }: { text: string }): ReactElement {
  return (
    <Text role="heading" aria-level={3} variant="tag" tone="muted" style={styles.heading}>
      {text}
    </Text>
  );
}

function Note({ text }: { text: string }): ReactElement {
  return (
    <Text variant="secondary" tone="muted" align="center">
      {text}
    </Text>
  );
}

function Line({ message }: { message: Message }): ReactElement {
  const { sender, createdAt } = message;
  const { name: color } = useIdentityColors(personSeed(sender));
  const { text } = summarize(message, useChatExtensions());
  return (
    <View style={styles.line}>
      <PersonAvatar person={sender} size={28} />
      <View style={styles.words}>
        <View style={styles.byline}>
          <Text variant="meta" weight="bold" color={color} numberOfLines={1} style={styles.name}>
            {senderName(message)}
          </Text>
          <HostBadge person={sender} />
          <Text variant="meta" tone="muted">
            {formatAgo(createdAt, useNow(MINUTE_MS))}
          </Text>
        </View>
        <Text userText variant="label" numberOfLines={2}>
          {withoutPiledMarks(text)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
});
