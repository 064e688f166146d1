import { Card, spacing, Text, useWholeLine } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface OfferProps {
  title: string;
  body: string;
  /** The button that takes it up. */
  children: ReactNode;
}

export function Offer({ title, body, children }: OfferProps): ReactElement {
  const wholeLine = useWholeLine();
  return (
    <Card padding="md" aria-label={title} style={styles.offer}>
      <View style={[styles.words, wholeLine]}>
        <Text variant="label" weight="bold">
          {title}
        </Text>
        <Text variant="meta" tone="muted">
          {body}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 9,
  },
  words: { flex: 1 },
});
