import type { Pin } from '@hereabouts/contracts';
import { Icon, IconButton, spacing, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { personName } from '../../people/person';
import { HostBadge } from '../HostBadge';
import { NoticeCard } from '../NoticeCard';

interface PinCardProps {
  pin: Pin;
  onOpen?: () => void;
  onUnpin?: () => void;
}

export function PinCard({
  pin: { message, pinnedBy },
  onOpen,
  onUnpin,
}: PinCardProps): ReactElement {
  const { t } = useTranslation('board');
  return (
    <NoticeCard
      message={message}
      onOpen={onOpen}
      mark={<Icon name="pin" tone="accent" />}
      facts={
        <View style={styles.facts}>
          <Text variant="meta" tone="muted" style={styles.words}>
            {pinnedBy ? t('pin.by', { name: personName(pinnedBy) }) : t('pin.byTheHost')}
          </Text>
          {pinnedBy && <HostBadge person={pinnedBy} />}
        </View>
      }
      trailing={
        onUnpin && (
          <IconButton
            icon="pin-off-outline"
            tone="muted"
            label={t('pin.remove')}
            onPress={onUnpin}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  words: { flexShrink: 1 },
});
