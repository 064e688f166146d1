import { Avatar, Icon, Reach, spacing, Text } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

/** Made-up neighbours, placed in shares of the picture's size. */
const NEIGHBOURS = [
  { seed: 'Quiet Owl', icon: 'owl', size: 0.26, left: -0.04, top: 0.14 },
  { seed: 'Sunny Koala', icon: 'koala', size: 0.22, left: 0.76, top: 0.05 },
  { seed: 'Brisk Penguin', icon: 'penguin', size: 0.24, left: 0.7, top: 0.68 },
] as const;

interface InvitationProps {
  title: string;
  body: string;
  pictureSize?: number;
  children: ReactNode;
}

function Neighbourhood({ pictureSize }: { pictureSize: number }): ReactElement {
  return (
    <Reach size={pictureSize}>
      <Icon name="hand-wave" tone="accent" size={pictureSize * 0.24} />
      {NEIGHBOURS.map(({ size, left, top, ...look }) => (
        <Avatar
          {...look}
          key={look.seed}
          size={Math.round(size * pictureSize)}
          style={[styles.neighbour, { left: left * pictureSize, top: top * pictureSize }]}
        />
      ))}
    </Reach>
  );
}

/** What People shows to someone without an open card. */
export function Invitation({ title, body, pictureSize, children }: InvitationProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      {pictureSize !== undefined && <Neighbourhood pictureSize={pictureSize} />}
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        <Text variant="secondary" tone="muted" align="center">
          {body}
        </Text>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  neighbour: { position: 'absolute' },
  words: { gap: spacing.xs, marginBottom: spacing.xs },
});
