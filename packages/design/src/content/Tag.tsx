import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../text/Text';
import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../tokens/colors';
import { radius } from '../tokens/layout';
import { pinnedTextScale } from '../tokens/typography';

interface TagProps {
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'accent', style }: TagProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors.tint[tone] }, style]}>
      <Text variant="tag" tone={tone} maxFontSizeMultiplier={pinnedTextScale} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.tag },
  label: { letterSpacing: 0 },
});
