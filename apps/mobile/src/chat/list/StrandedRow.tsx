import { cleanLine, limits, truncate } from '@hereabouts/contracts';
import { Banner, spacing } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface StrandedRowProps {
  conversationId: string;
  text: string;
}

/** It names no conversation, since the title was erased with the rest. */
export function StrandedRow({ conversationId, text }: StrandedRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('failure.notSent')}
      subtitle={truncate(cleanLine(text), limits.message.quoteLength)}
      onPress={() => navigation.navigate('Conversation', { conversationId })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
