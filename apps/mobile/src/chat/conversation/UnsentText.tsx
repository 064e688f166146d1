import { Button, Card, spacing, TapGuard, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useChat } from '../ChatContext';
import { ownText } from '../engine/drafts';
import { useChatState } from '../hooks';
import { useCopy } from '../useCopy';

interface UnsentCardProps {
  label: string;
  tone: 'muted' | 'danger';
  text: string;
  onDelete: () => void;
}

function UnsentCard({ label, tone, text, onDelete }: UnsentCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const copy = useCopy();
  return (
    <Card padding="md" aria-label={label} style={styles.card}>
      <View style={styles.words}>
        <Text variant="tag" tone={tone}>
          {label}
        </Text>
        <Text userText variant="secondary" numberOfLines={3}>
          {text}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button variant="secondary" size="small" label={t('copy')} onPress={() => copy(text)} />
        <Button variant="secondary" size="small" label={t('menu.delete')} onPress={onDelete} />
      </View>
    </Card>
  );
}

interface UnsentProps {
  conversationId: string;
}

/** The draft, where there is no composer to hold it. */
export function UnsentDraft({ conversationId: id }: UnsentProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { drafts } = useChat();
  const text = ownText(useChatState(state => state.drafts[id]));
  if (!text) return null;
  return (
    <UnsentCard
      label={t('composer.unsent')}
      tone="muted"
      text={text}
      onDelete={() => drafts.clear(id)}
    />
  );
}

/** The outbox and draft of a conversation that cannot be shown. */
export function UnsentTexts({ conversationId: id }: UnsentProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { outbox } = useChat();
  const hasDraft = useChatState(state => id in state.drafts);
  const unsent = useChatState(
    useShallow(state => state.outbox.filter(({ conversationId }) => conversationId === id))
  );
  if (unsent.length === 0 && !hasDraft) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.list}
      contentContainerStyle={styles.cards}
    >
      {unsent.map(outgoing => (
        <UnsentCard
          key={outgoing.clientId}
          label={t('failure.notSent')}
          tone="danger"
          text={outgoing.text}
          onDelete={() => outbox.discard(outgoing)}
        />
      ))}
      <UnsentDraft conversationId={id} />
      {/* Deleting one card moves the next one's Delete under the finger. */}
      <TapGuard key={unsent.length + Number(hasDraft)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  cards: { gap: spacing.sm, padding: spacing.md },
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
