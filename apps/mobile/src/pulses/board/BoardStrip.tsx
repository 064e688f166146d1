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
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { ConversationProps } from '../../chat/extension';
import { usePins } from '../../chat/pins/queries';
import { useProvided } from '../../core/services/useProvided';
import { usePulse } from '../queries';
import { BoardContext } from './BoardProvider';

/** The board's first line, under the banner. It is there only once the board has something to say. */
export function BoardStrip({ conversation: { id } }: ConversationProps): ReactElement | null {
  const { t } = useTranslation('board');
  const { tips, open } = useProvided(BoardContext);
  const pins = usePins(id).data ?? [];
  const description = usePulse(id).data?.description;
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const folded = useRoom().short || typing;

  const notices = [...pins, ...tips.filter(tip => tip.confirmations > 0)];
  const first = notices[0]?.message.text ?? description;
  if (!first) return null;
  const headline = truncate(first, limits.message.quoteLength).replace(/\s+/g, ' ');
  const title = notices.length > 0 ? t('titleWithCount', { count: notices.length }) : t('title');
  const otherIcon: IconName = notices.length > 0 ? 'lightbulb-outline' : 'text';
  const line = { numberOfLines: 1, maxFontSizeMultiplier: pinnedTextScale };
  return (
    <Card padding="none" aria-label={`${title}: ${headline}`} onPress={open} style={styles.strip}>
      <Icon name={pins.length > 0 ? 'pin-outline' : otherIcon} size={20} tone="accent" />
      <View style={styles.words}>
        {!folded && (
          <Text {...line} variant="tag" tone="muted">
            {title}
          </Text>
        )}
        <Text {...line} userText variant="secondary">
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
  words: { flex: 1 },
});
