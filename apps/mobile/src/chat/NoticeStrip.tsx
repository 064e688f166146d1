import { limits, truncate } from '@hereabouts/contracts';
import {
  Card,
  Icon,
  pinnedTextScale,
  spacing,
  Text,
  useRoom,
  type IconName,
} from '@hereabouts/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

interface NoticeStripProps {
  icon: IconName;
  title: string;
  text: string;
  /** A line of muted text with no card, for something that is not news. */
  plain?: boolean;
  onPress: () => void;
}

/** One line above the messages, which opens the notices that it is the first of. */
export function NoticeStrip({
  icon,
  title,
  text,
  plain = false,
  onPress,
}: NoticeStripProps): ReactElement {
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const folded = useRoom().short || typing || plain;
  const headline = truncate(text, limits.message.quoteLength).replace(/\s+/g, ' ');
  const line = { numberOfLines: 1, maxFontSizeMultiplier: pinnedTextScale };
  return (
    <Card
      padding="none"
      aria-label={`${title}: ${headline}`}
      onPress={onPress}
      style={[styles.strip, plain && styles.plain]}
    >
      <Icon name={icon} size={20} tone={plain ? 'muted' : 'accent'} />
      <View style={styles.words}>
        {!folded && (
          <Text {...line} variant="tag" tone="muted">
            {title}
          </Text>
        )}
        <Text {...line} userText variant="secondary" tone={plain ? 'muted' : 'text'}>
          {headline}
        </Text>
      </View>
      <Icon name="chevron-down" size={20} tone="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 6,
    paddingHorizontal: spacing.md - 1,
    paddingVertical: 6,
  },
  plain: { marginTop: 0, backgroundColor: 'transparent', borderColor: 'transparent' },
  words: { flex: 1 },
});
