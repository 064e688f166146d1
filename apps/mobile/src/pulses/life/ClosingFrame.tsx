import { deletesAt, MINUTE_MS, type Lifetime } from '@hereabouts/contracts';
import { Card, spacing, Text } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useNow } from '../../core/hooks';
import { formatTime, isSameDay } from '../../core/time';
import { useRising } from './useRising';

interface ClosingFrameProps {
  lifetime: Lifetime;
  title: string;
  /** Why it closed, as a sentence. When it will be deleted is added. */
  reason: string;
  children?: ReactNode;
}

/** The card that takes the composer's place once a conversation has faded. */
export function ClosingFrame({
  lifetime,
  title,
  reason,
  children,
}: ClosingFrameProps): ReactElement {
  const { t } = useTranslation('pulses');
  const deletion = deletesAt(Date.parse(lifetime.fadesAt));
  const today = isSameDay(deletion, useNow(MINUTE_MS));
  const rising = useRising(true);
  return (
    <Animated.View style={rising}>
      <Card aria-label={title} style={styles.card}>
        <Text role="heading" aria-level={2} aria-live="polite" variant="heading">
          {title}
        </Text>
        <Text variant="secondary" tone="muted">
          {reason}{' '}
          {t(today ? 'life.readableToday' : 'life.readableTomorrow', {
            time: formatTime(deletion),
          })}
        </Text>
        {children}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
