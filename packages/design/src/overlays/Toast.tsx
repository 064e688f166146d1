import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../accessibility';
import { Card } from '../content/Card';
import { Icon, type IconName } from '../text/Icon';
import { Subtitle } from '../text/Subtitle';
import { Text } from '../text/Text';
import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../tokens/colors';
import { spacing } from '../tokens/layout';

const ICONS: Record<Tone, IconName> = {
  accent: 'information',
  muted: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

interface ToastProps {
  title: string;
  body?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

export function Toast({
  title,
  body,
  tone = 'accent',
  icon = ICONS[tone],
  onPress,
}: ToastProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.frame}>
      <Card
        padding="md"
        onPress={onPress}
        style={[styles.card, { boxShadow: `0 8px 24px ${colors.shadow}` }]}
      >
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="secondary" weight="semiBold">
            {title}
          </Text>
          <Subtitle text={body} numberOfLines={3} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 480, paddingHorizontal: spacing.lg },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
