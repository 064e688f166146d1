import { REACTIONS, type Message } from '@hereabouts/contracts';
import { pinnedTextScale, radius, spacing, Text, Touchable, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { myReaction } from './myReaction';
import { useRowSetting } from './RowContext';
import { useReact } from './useReact';

interface ReactionsProps {
  message: Message;
}

/** The counts beneath a message. */
export function Reactions({ message }: ReactionsProps): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { closed } = useRowSetting();
  const react = useReact(message);
  return (
    <View style={styles.counts}>
      {message.reactions?.map(({ emoji, count, mine }) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={mine}
          disabled={closed}
          onPress={() => react(emoji)}
          style={styles.target}
        >
          <Text
            variant="meta"
            weight="semiBold"
            maxFontSizeMultiplier={pinnedTextScale}
            tone={mine ? 'accent' : 'text'}
            style={[
              styles.count,
              mine
                ? { backgroundColor: colors.tint.accent, borderColor: colors.accent }
                : { backgroundColor: colors.surface, borderColor: colors.line },
            ]}
          >
            {t('message.reaction', { emoji, count })}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface ReactionPickerProps extends ReactionsProps {
  onChosen: () => void;
}

export function ReactionPicker({ message, onChosen }: ReactionPickerProps): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const react = useReact(message);
  const mine = myReaction(message);
  return (
    <View style={styles.picker}>
      {REACTIONS.map(emoji => (
        <Touchable
          key={emoji}
          aria-label={t(emoji === mine ? 'message.unreact' : 'message.react', { emoji })}
          onPress={() => {
            react(emoji);
            onChosen();
          }}
          style={[styles.target, emoji === mine && { backgroundColor: colors.tint.accent }]}
        >
          <Text variant="title" maxFontSizeMultiplier={1}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Each count is drawn smaller than its target, and overlaps the bubble's edge.
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginTop: -spacing.lg + 2,
    marginBottom: -6,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  count: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  picker: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: 6,
    paddingBottom: spacing.sm,
  },
});
