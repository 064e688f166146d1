import type { MeetStatus } from '@hereabouts/contracts';
import { Card, Icon, pinnedTextScale, spacing, Text } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

type WavesLinkProps = Pick<MeetStatus, 'received' | 'sent'>;

export function WavesLink({ received, sent }: WavesLinkProps): ReactElement | null {
  const { t } = useTranslation('meet');
  const navigation = useNavigation();
  const waiting = received.length > 0;
  if (!waiting && sent.length === 0) return null;
  return (
    <Card padding="md" onPress={() => navigation.navigate('Waves')} style={styles.link}>
      <Icon name="hand-wave" tone={waiting ? 'warning' : 'muted'} />
      <Text
        variant="label"
        weight="bold"
        maxFontSizeMultiplier={pinnedTextScale}
        style={styles.words}
      >
        {waiting
          ? t('waves.waiting', { count: received.length })
          : t('waves.out', { count: sent.length })}
      </Text>
      <Icon name="chevron-right" size={20} tone="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
