import type { Person } from '@hereabouts/contracts';
import { radius, spacing, Text, useIdentityColors, useRoom, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { personSeed } from '../../people/person';

interface QuoteProps {
  author?: Person;
  heading?: string;
  text: string;
  /** For use on a sheet, whose ground it would otherwise share. */
  raised?: boolean;
}

/** A few lines of another message, in a reply and above the composer. */
export function Quote({ author, heading, text, raised }: QuoteProps): ReactElement {
  const { colors } = useTheme();
  const { short } = useRoom();
  const identity = useIdentityColors(author ? personSeed(author) : '');
  const color = author ? identity.name : colors.muted;
  return (
    <View style={[styles.quote, { backgroundColor: raised ? colors.raised : colors.surface }]}>
      <View style={[styles.bar, { backgroundColor: color }]} />
      {heading && (
        <Text variant="meta" weight="bold" color={color} numberOfLines={1}>
          {heading}
        </Text>
      )}
      <Text userText variant="secondary" tone="muted" numberOfLines={short ? 1 : 2}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.input,
  },
  bar: { position: 'absolute', top: 0, bottom: 0, start: 0, width: 3 },
});
