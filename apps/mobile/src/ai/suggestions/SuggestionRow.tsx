import type { Draft } from '@hereabouts/contracts';
import {
  radius,
  Skeleton,
  spacing,
  Text,
  Touchable,
  touchTarget,
  useRoom,
  useTheme,
} from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { personName } from '../../people/person';

const SKELETON_WIDTHS = ['55%', '42%', '64%'] as const;

interface SuggestionRowProps {
  suggestion: Draft;
  stale: boolean;
  onPress: () => void;
}

function useRowStyle(): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [styles.row, { backgroundColor: colors.background, borderColor: colors.line }];
}

export function SuggestionRow({ suggestion, stale, onPress }: SuggestionRowProps): ReactElement {
  const { t } = useTranslation('ai');
  const { cramped } = useRoom();
  const { text, intent, source } = suggestion;
  return (
    <Touchable
      testID="draft"
      accessibilityHint={t('suggestions.pickHint')}
      onPress={onPress}
      style={[useRowStyle(), cramped && styles.stacked]}
    >
      <View style={!cramped && styles.words}>
        <Text userText variant="label" tone={stale ? 'muted' : 'text'}>
          {text}
        </Text>
        {source && (
          <Text variant="meta" tone="accent">
            {t(`suggestions.sources.${source.kind}`, { name: personName(source.sender) })}
          </Text>
        )}
      </View>
      {intent !== 'answer' && intent !== 'reword' && (
        <Text variant="tag" tone="muted">
          {t(`suggestions.intents.${intent}`)}
        </Text>
      )}
    </Touchable>
  );
}

/** As tall as three short suggestions, so that nothing jumps when they arrive. */
export function SuggestionSkeletons({ ready }: { ready: number }): ReactElement[] {
  const rowStyle = useRowStyle();
  return SKELETON_WIDTHS.slice(ready).map(width => (
    <View key={width} style={rowStyle}>
      <Skeleton width={width} />
      <Skeleton width={44} height={10} />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  words: { flex: 1 },
});
