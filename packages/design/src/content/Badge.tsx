import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { labelledAs } from '../accessibility';
import { Text } from '../text/Text';
import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../tokens/colors';
import { radius } from '../tokens/layout';
import { pinnedTextScale } from '../tokens/typography';

const MOST_SHOWN = 99;

interface BadgeProps {
  count: number;
  /** A sign for what is counted, such as "@". */
  prefix?: string;
  tone?: Tone;
  /** What a screen reader says in place of the bare number. */
  label?: string;
  /** For a badge that sits on its own tone. */
  inverted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  count,
  prefix,
  tone = 'accent',
  label,
  inverted = false,
  style,
}: BadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View
      {...(label ? labelledAs('img', label) : null)}
      style={[styles.badge, { backgroundColor: colors[inverted ? 'onAccent' : tone] }, style]}
    >
      <Text
        variant="meta"
        weight="bold"
        tone={inverted ? tone : 'onAccent'}
        align="center"
        maxFontSizeMultiplier={pinnedTextScale}
      >
        {prefix ? `${prefix}\u202F` : null}
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 21, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.pill },
});
